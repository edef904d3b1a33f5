import type { Absence, ScheduledEvent } from '@attendance/core/contract';
import { type AbsencePeriod, type EventPreview, previewAbsence } from '@attendance/core/rules';
import type { ScheduledPerson } from '../../queries/myPeople';
import { serverNow } from '../../stores/clock';

export type Effect = EventPreview<ScheduledEvent>;

export interface PlannedChange {
  before: Absence | null;
  after: AbsencePeriod | null;
  replaceAnswers?: boolean;
}

/** What the change does to this person's events, by the rule that the server runs. */
export function effectsOf(
  { team, schedule }: ScheduledPerson,
  { before, after, replaceAnswers = false }: PlannedChange,
  events: ScheduledEvent[] = schedule.events,
): Effect[] {
  const others = schedule.absences.filter((absence) => absence.id !== before?.id);
  const viewer = { timeZone: team.timeZone, now: serverNow(), isCoach: team.isCoach };
  return previewAbsence(events, { before, after, others, replaceAnswers }, viewer);
}
