import { z } from 'zod';
import { DAY_MS, daysBetween, type Moment, toMillis } from '../rules/calendar';
import { LIMITS } from '../rules/limits';
import { seriesDays, type WeeklyPlan } from '../rules/series';
import { EVENT_TYPES } from '../rules/vocabulary';
import { answerShape } from './answers';
import { fault, type FieldFaults } from './faults';
import {
  crossCheck,
  cursorField,
  day,
  dayField,
  hoursField,
  id,
  instant,
  instantField,
  lineField,
  nameField,
  nullableLineField,
  opIdField,
  queryInt,
  timeField,
  weekdaysField,
} from './fields';

const eventType = z.enum(EVENT_TYPES);
const homeAway = z.enum(['home', 'away']);

export const eventShape = z.object({
  id,
  teamId: id,
  seriesId: id.nullable(),
  type: eventType,
  title: z.string(),
  startsAt: instant,
  endsAt: instant,
  meetAt: instant.nullable(),
  place: z.string(),
  opponent: z.string().nullable(),
  homeAway: homeAway.nullable(),
  deadlineAt: instant.nullable(),
  answersLocked: z.boolean(),
  cancelled: z.boolean(),
  reminderSentAt: instant.nullable(),
  counts: z.object({ in: z.int(), unsure: z.int(), out: z.int(), none: z.int() }),
  answers: z.array(answerShape).describe("In a list, the caller's own people; otherwise everyone who counts"),
  cars: z.array(z.object({ driverMemberId: id, seats: z.int(), riders: z.int() })),
});
export type TeamEvent = z.infer<typeof eventShape>;

export const eventDetailShape = eventShape.extend({
  openDuties: z.array(z.object({ id, title: z.string() })),
});
export type EventDetail = z.infer<typeof eventDetailShape>;

interface EventTimes {
  startsAt: Moment;
  endsAt: Moment;
  meetAt?: Moment | null;
  deadlineAt?: Moment | null;
}

/** Also run on an edited event, once the patch is merged. */
export function eventTimeFaults(event: EventTimes): FieldFaults {
  const faults: FieldFaults = {};
  const start = toMillis(event.startsAt);
  const length = toMillis(event.endsAt) - start;
  if (length <= 0) faults.endsAt = 'not_after_start';
  if (length > LIMITS.eventDays * DAY_MS) faults.endsAt = fault('event_too_long', LIMITS.eventDays);
  if (event.meetAt && toMillis(event.meetAt) > start) faults.meetAt = 'after_start';
  if (event.deadlineAt && toMillis(event.deadlineAt) > start) faults.deadlineAt = 'after_start';
  return faults;
}

const placeField = lineField(LIMITS.name).nullable().optional();

const eventFields = z.object({
  type: eventType,
  title: nameField,
  startsAt: instantField,
  endsAt: instantField,
  place: placeField,
  meetAt: instantField.nullable().optional(),
  opponent: nullableLineField(LIMITS.name).optional(),
  homeAway: homeAway.nullable().optional(),
  deadlineAt: instantField.nullable().optional().describe("Left out: the team's default. Null: no deadline."),
});

export const eventInput = eventFields.extend({ opId: opIdField }).superRefine(crossCheck(eventTimeFaults));
export type EventInput = z.infer<typeof eventInput>;

export const eventPatch = eventFields
  .extend({ answersLocked: z.boolean(), cancelled: z.boolean() })
  .partial();
export type EventPatch = z.infer<typeof eventPatch>;

export const scopeQuery = z.object({ scope: z.enum(['this', 'following']).default('this') });
export type EventScope = z.infer<typeof scopeQuery>['scope'];

export const eventListQuery = z.object({
  from: instantField.optional().describe('Events that end after this, earliest first. Default: now.'),
  before: instantField.optional().describe('Instead: events that ended by then, latest first'),
  limit: queryInt(1, LIMITS.pageSize).default(30),
  cursor: cursorField.optional(),
});

function seriesFaults(plan: WeeklyPlan): FieldFaults {
  if (plan.endDate < plan.startDate) return { endDate: 'before_start' };
  if (daysBetween(plan.startDate, plan.endDate) > LIMITS.seriesWeeks * 7) {
    return { endDate: fault('series_too_long', LIMITS.seriesWeeks) };
  }
  return seriesDays(plan).length === 0 ? { weekdays: 'no_day_in_range' } : {};
}

export const seriesInput = z
  .object({
    title: nameField,
    place: placeField,
    weekdays: weekdaysField,
    startTime: timeField,
    durationMin: z
      .int()
      .min(1, 'not_after_start')
      .max(LIMITS.eventDays * 24 * 60, fault('event_too_long', LIMITS.eventDays)),
    startDate: dayField,
    endDate: dayField,
    type: eventType.optional().describe('Default: training'),
    meetMinutesBefore: z
      .int()
      .min(0)
      .max(24 * 60)
      .nullable()
      .optional(),
    deadlineHours: hoursField
      .nullable()
      .optional()
      .describe("Left out: the team's default. Null: no deadline."),
    opId: opIdField,
  })
  .superRefine(crossCheck(seriesFaults));
export type SeriesInput = z.infer<typeof seriesInput>;

export const seriesShape = z.object({
  id,
  teamId: id,
  title: z.string(),
  place: z.string(),
  weekdays: z.array(z.int()),
  startTime: z.string(),
  durationMin: z.int(),
  startDate: day,
  endDate: day,
  events: z.array(eventShape),
});
export type Series = z.infer<typeof seriesShape>;

export const remindedShape = z.object({ reminded: z.int() });
export type Reminded = z.infer<typeof remindedShape>;
