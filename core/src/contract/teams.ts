import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { SUBSCRIPTION_STATUSES } from '../rules/vocabulary';
import { hoursField, id, instant, nameField, opIdField, requiredLineField, timeZoneField } from './fields';

export const teamShape = z.object({
  id,
  name: z.string(),
  sport: z.string(),
  logoUrl: z.string().nullable(),
  timeZone: z.string(),
  inviteCode: z.string(),
  trialEndsAt: instant,
  subscriptionStatus: z.enum(SUBSCRIPTION_STATUSES),
  subscriptionOwnerId: id.nullable(),
  subscriptionExpiresAt: instant.nullable(),
  defaultDeadlineHours: z.int(),
  reminderHours: z.int(),
  createdAt: instant,
  isCoach: z.boolean(),
  selfMemberId: id.nullable().describe('Null for a parent who does not play'),
  childMemberIds: z.array(id),
  unansweredEvents: z
    .int()
    .describe("Events open for answers that one of the caller's people has yet to answer"),
});
export type Team = z.infer<typeof teamShape>;

const teamFields = z.object({
  name: requiredLineField(LIMITS.teamName),
  sport: nameField,
  timeZone: timeZoneField,
});

export const teamInput = teamFields.extend({ opId: opIdField });
export type TeamInput = z.infer<typeof teamInput>;

export const teamPatch = teamFields
  .extend({ defaultDeadlineHours: hoursField, reminderHours: hoursField })
  .partial();
export type TeamPatch = z.infer<typeof teamPatch>;

export const subscriptionShape = z.object({
  status: z.enum(SUBSCRIPTION_STATUSES),
  expiresAt: instant.nullable(),
  trialEndsAt: instant,
});
export type Subscription = z.infer<typeof subscriptionShape>;
