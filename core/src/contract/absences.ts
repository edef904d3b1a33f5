import { z } from 'zod';
import { type AbsencePeriod, absenceCovers } from '../rules/absences';
import { shiftDay } from '../rules/calendar';
import { ABSENCE_KINDS, ANSWER_STATUSES, RELATIONS } from '../rules/vocabulary';
import { eventShape } from './events';
import type { FieldFaults } from './faults';
import {
  crossCheck,
  cursorField,
  day,
  dayField,
  id,
  idField,
  noteField,
  opIdField,
  weekdaysField,
} from './fields';

export const absenceShape = z.object({
  id,
  teamId: id,
  memberId: id,
  from: day,
  to: day.nullable().describe('Null: until further notice'),
  weekdays: z.array(z.int()).nullable().describe('Null: every day'),
  kind: z.enum(ABSENCE_KINDS).nullable().describe('Null for teammates'),
  note: z.string().nullable(),
});
export type Absence = z.infer<typeof absenceShape>;

/** Also run on an edited absence, once the patch is merged. */
export function absencePeriodFaults({
  from,
  to,
  weekdays = null,
}: Omit<AbsencePeriod, 'weekdays'> & Partial<AbsencePeriod>): FieldFaults {
  if (to !== null && to < from) return { to: 'before_start' };
  const firstWeek = { from, to: shiftDay(from, 6) };
  return absenceCovers({ from, to, weekdays }, firstWeek) ? {} : { weekdays: 'no_day_in_range' };
}

const absenceFields = z.object({
  memberId: idField,
  from: dayField,
  to: dayField.nullable(),
  kind: z.enum(ABSENCE_KINDS),
  note: noteField.optional(),
  weekdays: weekdaysField.nullable().optional(),
  replaceAnswers: z.boolean().optional().describe('Withdraws the In and Unsure answers that would stand'),
});

export const absenceInput = absenceFields
  .extend({ opId: opIdField })
  .superRefine(crossCheck(absencePeriodFaults));
export type AbsenceInput = z.infer<typeof absenceInput>;

export const absencePatch = absenceFields.partial();
export type AbsencePatch = z.infer<typeof absencePatch>;

export const absenceListQuery = z.object({
  from: dayField.optional().describe('Leaves out absences that ended before this day'),
  cursor: cursorField.optional(),
});

const scheduledEventShape = eventShape
  .pick({
    id: true,
    title: true,
    startsAt: true,
    endsAt: true,
    deadlineAt: true,
    answersLocked: true,
    cancelled: true,
  })
  .extend({
    explicit: z.object({ status: z.enum(ANSWER_STATUSES), source: z.enum(RELATIONS) }).nullable(),
    carRole: z.enum(['driver', 'rider']).nullable(),
  });
export type ScheduledEvent = z.infer<typeof scheduledEventShape>;

/** All that `previewAbsence` needs for one member: their absences, and every event of the team by start. */
export const memberScheduleShape = z.object({
  absences: z.array(absenceShape),
  events: z.array(scheduledEventShape),
});
export type MemberSchedule = z.infer<typeof memberScheduleShape>;
