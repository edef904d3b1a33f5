import { z } from 'zod';
import { id, idField, nameField } from './fields';

export const dutyShape = z.object({
  id,
  eventId: id,
  title: z.string(),
  assigneeMemberId: id.nullable(),
  assigneeIsOut: z.boolean(),
  done: z.boolean(),
});
export type Duty = z.infer<typeof dutyShape>;

export const dutyInput = z.object({ title: nameField, assigneeMemberId: idField.nullable().optional() });
export type DutyInput = z.infer<typeof dutyInput>;

export const dutyPatch = dutyInput.extend({ done: z.boolean() }).partial();
export type DutyPatch = z.infer<typeof dutyPatch>;
