import { checkInput, dayField, type Team, type TeamEvent, timeField } from '@attendance/core/contract';
import {
  type Day,
  dayIn,
  deadlineBefore,
  type EventType,
  HOUR_MS,
  instantAt,
  MINUTE_MS,
  shiftDay,
  type Time,
  toInstant,
  toMillis,
  wallClock,
} from '@attendance/core/rules';
import { t } from 'i18next';

export type DeadlineChoice = 'teamDefault' | 'own' | 'none';

/** What the editor's fields hold. Days and times are the team's wall clock, and may be half typed. */
export interface EventDraft {
  type: EventType;
  title: string;
  place: string;
  /** Where the team trains, which a new event starts with. */
  trainingPlace: string;
  opponent: string;
  homeAway: TeamEvent['homeAway'];
  startDay: Day;
  startTime: Time;
  /** The last start that could be read, in wall-clock milliseconds. The other times keep their distance to it. */
  anchor: number;
  endDay: Day;
  endTime: Time;
  meets: boolean;
  meetDay: Day;
  meetTime: Time;
  /** Null until the coach chooses: the team's default or, at short notice, none. */
  deadline: DeadlineChoice | null;
  deadlineDay: Day;
  deadlineTime: Time;
  /** A series' own deadline. */
  deadlineHours: string;
  repeats: boolean;
  /** These two follow the start while they are null. */
  weekdays: number[] | null;
  untilDay: Day | null;
}

export type EditorTeam = Pick<Team, 'timeZone' | 'defaultDeadlineHours'>;

type Point = 'start' | 'end' | 'meet' | 'deadline';
type PointFields<P extends Point> = Record<`${P}Day` | `${P}Time`, string>;

const USUAL_START = '17:00';
const USUAL_LENGTH_MS = 90 * MINUTE_MS;
const USUAL_MEETING_MS = 30 * MINUTE_MS;

function fieldsOf<P extends Point>(point: P, moment: string | number, timeZone: string): PointFields<P> {
  const { day, time } = wallClock(moment, timeZone);
  return { [`${point}Day`]: day, [`${point}Time`]: time } as PointFields<P>;
}

/** Null while the day or the time cannot be read. */
export function instantOf(draft: EventDraft, point: Point, timeZone: string): string | null {
  const day = checkInput(dayField, draft[`${point}Day`]).value;
  const time = checkInput(timeField, draft[`${point}Time`]).value;
  return day && time ? instantAt(day, time, timeZone) : null;
}

type DraftSource = Pick<
  TeamEvent,
  'type' | 'title' | 'place' | 'opponent' | 'homeAway' | 'startsAt' | 'endsAt' | 'meetAt' | 'deadlineAt'
>;

export function draftOf(event: DraftSource, { timeZone, defaultDeadlineHours }: EditorTeam): EventDraft {
  const start = fieldsOf('start', event.startsAt, timeZone);
  const byDefault = deadlineBefore(event.startsAt, defaultDeadlineHours);
  return {
    type: event.type,
    title: event.title,
    place: event.place,
    trainingPlace: '',
    opponent: event.opponent ?? '',
    homeAway: event.homeAway,
    ...start,
    anchor: toMillis(instantAt(start.startDay, start.startTime, 'UTC')),
    ...fieldsOf('end', event.endsAt, timeZone),
    meets: event.meetAt !== null,
    ...fieldsOf('meet', event.meetAt ?? toMillis(event.startsAt) - USUAL_MEETING_MS, timeZone),
    deadline: event.deadlineAt === byDefault ? null : event.deadlineAt ? 'own' : 'none',
    ...fieldsOf('deadline', event.deadlineAt ?? byDefault, timeZone),
    deadlineHours: String(defaultDeadlineHours),
    repeats: false,
    weekdays: null,
    untilDay: null,
  };
}

/** A training at the time and place of the team's next one, on the first day that leaves time to answer. */
export function newDraft(team: EditorTeam, upcoming: TeamEvent[], now: number): EventDraft {
  const { timeZone, defaultDeadlineHours } = team;
  const usual = upcoming.find((event) => event.type === 'training');
  const time = usual ? wallClock(usual.startsAt, timeZone).time : USUAL_START;
  const length = usual ? toMillis(usual.endsAt) - toMillis(usual.startsAt) : USUAL_LENGTH_MS;
  const day = shiftDay(dayIn(now + defaultDeadlineHours * HOUR_MS, timeZone), 1);
  const startsAt = instantAt(day, time, timeZone);
  const draft = draftOf(
    {
      type: 'training',
      title: t('schedule.types.training'),
      place: usual?.place ?? '',
      opponent: null,
      homeAway: null,
      startsAt,
      endsAt: toInstant(toMillis(startsAt) + length),
      meetAt: null,
      deadlineAt: deadlineBefore(startsAt, defaultDeadlineHours),
    },
    team,
  );
  return { ...draft, trainingPlace: draft.place };
}

/** The changes that go with a new start: end, meeting time and deadline move along. */
export function withStart(draft: EventDraft, start: Partial<PointFields<'start'>>): Partial<EventDraft> {
  const moved = instantOf({ ...draft, ...start }, 'start', 'UTC');
  if (moved === null) return start;
  const anchor = toMillis(moved);
  const followers = (['end', 'meet', 'deadline'] as const).map((point) => {
    const before = instantOf(draft, point, 'UTC');
    return before && fieldsOf(point, toMillis(before) + anchor - draft.anchor, 'UTC');
  });
  return Object.assign({ ...start, anchor }, ...followers) as Partial<EventDraft>;
}

export const canRepeat = (type: EventType): boolean => type === 'training' || type === 'other';

/** A title that only names the type follows it, and the training's place is not taken for a match's. */
export function withType(draft: EventDraft, type: EventType): Partial<EventDraft> {
  const plain = draft.title.trim() === '' || draft.title === t(`schedule.types.${draft.type}`);
  return {
    type,
    title: plain ? t(`schedule.types.${type}`) : draft.title,
    place: draft.place === draft.trainingPlace && type !== 'training' ? '' : draft.place,
    repeats: draft.repeats && canRepeat(type),
  };
}
