import { z } from 'zod';
import type { Day } from '../rules/calendar';
import { LIMITS } from '../rules/limits';
import type { FieldFaults } from './faults';
import { crossCheck, day, dayField, id, idField, instant, nameField } from './fields';

export const attendanceInput = z.object({
  entries: z.array(z.object({ memberId: idField, present: z.boolean() })).max(LIMITS.membersPerTeam),
});

export const attendanceShape = z.object({
  entries: z.array(z.object({ memberId: id, present: z.boolean() })),
});
export type Attendance = z.infer<typeof attendanceShape>;

export const seasonShape = z.object({ id, teamId: id, name: z.string(), startDate: day, endDate: day });
export type Season = z.infer<typeof seasonShape>;

/** Also run on an edited season, once the patch is merged. */
export function seasonFaults(season: { startDate: Day; endDate: Day }): FieldFaults {
  return season.endDate < season.startDate ? { endDate: 'before_start' } : {};
}

const seasonFields = z.object({ name: nameField, startDate: dayField, endDate: dayField });
export const seasonInput = seasonFields.superRefine(crossCheck(seasonFaults));
export type SeasonInput = z.infer<typeof seasonInput>;
export const seasonPatch = seasonFields.partial();

export const statsQuery = z.object({ seasonId: idField.optional() });

const rate = z.number().nullable().describe('0 to 1; null when nothing was ticked');
const tally = { present: z.int(), ticked: z.int(), rate };
const tickedEvent = { eventId: id, title: z.string(), startsAt: instant };

export const statsShape = z.object({
  season: seasonShape,
  rate,
  members: z.array(z.object({ memberId: id, name: z.string(), ...tally })),
  events: z.array(z.object({ ...tickedEvent, ...tally })).describe('Ticked events, latest first'),
  recent: z
    .array(z.object({ memberId: id, events: z.array(z.object({ ...tickedEvent, present: z.boolean() })) }))
    .describe("For each of the caller's own people, their last 10 ticked events, latest first"),
});
export type Stats = z.infer<typeof statsShape>;
