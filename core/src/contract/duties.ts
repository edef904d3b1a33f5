import { z } from 'zod';
import { id, idField, nameField, opIdField } from './fields';

export const dutyShape = z.object({
  id,
  eventId: id,
  title: z.string(),
  assigneeMemberId: id.nullable(),
  assigneeIsOut: z.boolean(),
  done: z.boolean(),
});
export type Duty = z.infer<typeof dutyShape>;

const dutyFields = z.object({ title: nameField, assigneeMemberId: idField.nullable().optional() });

export const dutyInput = dutyFields.extend({ opId: opIdField });
export type DutyInput = z.infer<typeof dutyInput>;

export const dutyPatch = dutyFields.extend({ done: z.boolean() }).partial();
export type DutyPatch = z.infer<typeof dutyPatch>;
