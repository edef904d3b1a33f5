import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { id, idField, noteField } from './fields';

export const carpoolShape = z.object({
  id,
  eventId: id,
  driverMemberId: id,
  driverName: z.string().nullable().describe('The parent at the wheel, when the driving member is a child'),
  seats: z.int(),
  note: z.string().nullable(),
  riderMemberIds: z.array(id),
});
export type Carpool = z.infer<typeof carpoolShape>;

export const carpoolListShape = z.object({ items: z.array(carpoolShape), noRideMemberIds: z.array(id) });
export type CarpoolList = z.infer<typeof carpoolListShape>;

export const carpoolInput = z.object({
  driverMemberId: idField,
  seats: z.int().min(1).max(LIMITS.seats),
  note: noteField.optional(),
});
export type CarpoolInput = z.infer<typeof carpoolInput>;
