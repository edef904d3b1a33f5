import {
  type Checked,
  checkInput,
  dayField,
  eventInput,
  type EventInput,
  type EventPatch,
  type FieldFaults,
  seriesInput,
  type SeriesInput,
  timeField,
} from '@attendance/core/contract';
import {
  dayIn,
  deadlineBefore,
  instantAt,
  MINUTE_MS,
  shiftDay,
  toMillis,
  weekdayOf,
} from '@attendance/core/rules';
import { changesSince } from '../../forms/changesSince';
import { deadlineChoice, type EditorContext } from './draftDeadline';
import { type EventDraft, instantOf } from './eventDraft';

export type DraftRequest = { event: EventInput } | { series: SeriesInput };

/** The editor's field for each field of a request that is named otherwise. */
export const DRAFT_FIELDS = {
  startsAt: 'startDay',
  endsAt: 'endTime',
  meetAt: 'meetTime',
  deadlineAt: 'deadlineDay',
  startDate: 'startDay',
  endDate: 'untilDay',
  durationMin: 'endTime',
  meetMinutesBefore: 'meetTime',
} as const satisfies Record<string, keyof EventDraft>;

const USUAL_SERIES_DAYS = 12 * 7 - 1;

export function weeklyPlan(draft: EventDraft): { weekdays: number[]; startDate: string; endDate: string } {
  const startDate = dayIn(draft.anchor, 'UTC');
  return {
    startDate,
    weekdays: draft.weekdays ?? [weekdayOf(startDate)],
    endDate: draft.untilDay ?? shiftDay(startDate, USUAL_SERIES_DAYS),
  };
}

function unreadableFields(draft: EventDraft, hasOwnDeadline: boolean): FieldFaults {
  const faults: FieldFaults = {};
  const used = { start: true, end: true, meet: draft.meets, deadline: hasOwnDeadline };
  for (const point of ['start', 'end', 'meet', 'deadline'] as const) {
    const day = used[point] && checkInput(dayField, draft[`${point}Day`]).faults?.body;
    const time = used[point] && checkInput(timeField, draft[`${point}Time`]).faults?.body;
    if (day) faults[`${point}Day`] = day;
    if (time) faults[`${point}Time`] = time;
  }
  return faults;
}

function checkEvent(draft: EventDraft, context: EditorContext): Checked<EventInput> {
  const { timeZone, defaultDeadlineHours } = context.team;
  const choice = deadlineChoice(draft, context);
  const faults = unreadableFields(draft, choice === 'own' && !draft.repeats);
  if (Object.keys(faults).length > 0) return { faults };

  const { type, title, place } = draft;
  const startsAt = instantAt(draft.startDay, draft.startTime, timeZone);
  const deadlines = {
    teamDefault: deadlineBefore(startsAt, defaultDeadlineHours),
    own: instantOf(draft, 'deadline', timeZone),
    none: null,
  };
  return checkInput(eventInput, {
    type,
    title,
    place,
    opponent: type === 'match' ? draft.opponent : null,
    homeAway: type === 'match' ? draft.homeAway : null,
    startsAt,
    endsAt: instantOf(draft, 'end', timeZone),
    meetAt: draft.meets ? instantOf(draft, 'meet', timeZone) : null,
    deadlineAt: draft.repeats ? null : deadlines[choice],
  });
}

function seriesDeadlineHours(draft: EventDraft, context: EditorContext): number | null {
  const typed = draft.deadlineHours.trim();
  const hours = {
    teamDefault: context.team.defaultDeadlineHours,
    own: typed ? Number(typed) : NaN,
    none: null,
  };
  return hours[deadlineChoice(draft, context)];
}

export function checkSeries(draft: EventDraft, context: EditorContext): Checked<SeriesInput> {
  // In UTC, so that a clock change on the first day does not stretch every event.
  const first = checkEvent(draft, { ...context, team: { ...context.team, timeZone: 'UTC' } });
  if (first.faults) return first;
  const { type, title, place, startsAt, endsAt, meetAt } = first.value;
  const minutesFromStart = (instant: string): number =>
    Math.abs(toMillis(instant) - toMillis(startsAt)) / MINUTE_MS;
  return checkInput(seriesInput, {
    type,
    title,
    place,
    ...weeklyPlan(draft),
    startTime: draft.startTime,
    durationMin: minutesFromStart(endsAt),
    meetMinutesBefore: meetAt && minutesFromStart(meetAt),
    deadlineHours: seriesDeadlineHours(draft, context),
  });
}

export function checkDraft(draft: EventDraft, context: EditorContext): Checked<DraftRequest> {
  if (draft.repeats) {
    const series = checkSeries(draft, context);
    return series.faults ? series : { value: { series: series.value } };
  }
  const event = checkEvent(draft, context);
  return event.faults ? event : { value: { event: event.value } };
}

/**
 * Only what the coach changed, so that later events of a series keep what is their own. An end, meeting time
 * or deadline that merely moved along with the start is left for the server to move.
 */
export function changedFields(after: EventInput, earlier: (DraftRequest | undefined)[]): EventPatch {
  const events = earlier.map((request) => (request && 'event' in request ? request.event : undefined));
  return changesSince(events, after, (event, field) => {
    const value = event[field];
    const followsStart = field === 'endsAt' || field === 'meetAt' || field === 'deadlineAt';
    return followsStart && value ? toMillis(value) - toMillis(event.startsAt) : value;
  });
}
