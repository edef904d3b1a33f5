import { type AbsencePeriod, absenceCovers, coveringAbsence } from './absences';
import {
  type AnswerWindow,
  type ExplicitAnswer,
  hasStarted,
  standingAnswer,
  yieldsToAbsence,
} from './answers';
import { daysTouched, type Moment } from './calendar';
import { type CarRole, givesUpPlace } from './carpools';

export interface PreviewEvent extends AnswerWindow {
  endsAt: Moment;
  explicit: ExplicitAnswer | null;
  carRole: CarRole | null;
}

export interface AbsenceChange {
  /** Null when the absence is being added. */
  before: AbsencePeriod | null;
  /** Null when it is being deleted. */
  after: AbsencePeriod | null;
  /** The member's other absences. */
  others: readonly AbsencePeriod[];
  replaceAnswers: boolean;
}

export const ABSENCE_EFFECTS = [
  'becomesOut',
  'answerStands',
  'alreadyOut',
  'backToUnanswered',
  'staysOutByOtherAbsence',
  'keepsOwnAnswer',
] as const;
export type AbsenceEffect = (typeof ABSENCE_EFFECTS)[number];

export interface EventPreview<E> {
  event: E;
  effect: AbsenceEffect;
  /** An In or Unsure that `replaceAnswers` withdraws. */
  replaceable: boolean;
  givesUp: CarRole | null;
}

/** What adding, editing or deleting an absence does to each event that it covers, or covered. */
export function previewAbsence<E extends PreviewEvent>(
  events: readonly E[],
  change: AbsenceChange,
  viewer: { timeZone: string; now: Moment; isCoach: boolean },
): EventPreview<E>[] {
  return events.flatMap((event) => {
    const days = daysTouched(event, viewer.timeZone);
    const covered = change.before !== null && absenceCovers(change.before, days);
    const covers = change.after !== null && absenceCovers(change.after, days);
    if (!covered && !covers) return [];

    const coveredByOther = coveringAbsence(change.others, days) !== null;
    const replaceable =
      covers && yieldsToAbsence(event.explicit?.status ?? null, event, viewer.now, viewer.isCoach);
    const explicit = replaceable && change.replaceAnswers ? null : event.explicit;
    const was = standingAnswer(event.explicit, covered || coveredByOther);
    const will = standingAnswer(explicit, covers || coveredByOther);

    let effect: AbsenceEffect;
    if (will.status === null) effect = 'backToUnanswered';
    else if (!covers) effect = explicit ? 'keepsOwnAnswer' : 'staysOutByOtherAbsence';
    else if (will.despiteAbsence) effect = 'answerStands';
    else effect = was.status === 'out' ? 'alreadyOut' : 'becomesOut';

    const { carRole } = event;
    const leavesCar =
      carRole !== null && !hasStarted(event, viewer.now) && givesUpPlace(carRole, will.status);
    return [{ event, effect, replaceable, givesUp: leavesCar ? carRole : null }];
  });
}
