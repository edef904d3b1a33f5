import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { MEMBER_ROLES } from '../rules/vocabulary';
import { day, dayField, id, instant, nameField, opIdField } from './fields';

export const memberShape = z.object({
  id,
  name: z.string(),
  role: z.enum(MEMBER_ROLES),
  hasAccount: z.boolean(),
  guardians: z.array(z.object({ userId: id, name: z.string() })),
  mine: z.boolean(),
  photoUrl: z.string().nullable(),
  birthday: day.nullable().describe('Null for teammates'),
  birthdayMonthDay: z.string().describe('MM-DD'),
});
export type Member = z.infer<typeof memberShape>;

export const personInput = z.object({ name: nameField, birthday: dayField });
export type PersonInput = z.infer<typeof personInput>;

export const rosterEntryInput = personInput.extend({ opId: opIdField });
export type RosterEntryInput = z.infer<typeof rosterEntryInput>;

export const memberPatch = z.object({ role: z.enum(MEMBER_ROLES) });

export const personalInviteInput = z.object({ as: z.enum(['guardian', 'self']) });
export type PersonalInviteInput = z.infer<typeof personalInviteInput>;

export const personalInviteShape = z.object({ code: z.string(), expiresAt: instant });
export type PersonalInvite = z.infer<typeof personalInviteShape>;

export const invitePreviewShape = z.object({
  name: z.string(),
  sport: z.string(),
  logoUrl: z.string().nullable(),
  kind: z.enum(['team', 'guardian', 'self']),
  memberName: z.string().nullable().describe('Whom a personal invite links'),
});
export type InvitePreview = z.infer<typeof invitePreviewShape>;

export const joinInput = z.object({
  myself: z.boolean().optional(),
  children: z.array(personInput).max(LIMITS.childrenPerJoin).optional(),
});
export type JoinInput = z.infer<typeof joinInput>;

export const joinedShape = z.object({ teamId: id, members: z.array(memberShape) });
export type Joined = z.infer<typeof joinedShape>;
