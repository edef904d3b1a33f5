import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { LANGUAGES } from '../rules/vocabulary';
import { day, dayField, emailField, id, instant, lineField, nameField, requiredLineField } from './fields';

const accountKind = z.enum(['player', 'parent']);

export const userShape = z.object({
  id,
  email: z.string(),
  name: z.string().nullable().describe('Null until the profile is set up'),
  birthday: day.nullable(),
  photoUrl: z.string().nullable(),
  isAdult: z.boolean(),
  accountKind: accountKind.describe('Only presets the choice when joining a team'),
  language: z.enum(LANGUAGES),
  mailNotices: z.boolean(),
  pushTokens: z.array(z.string()),
  createdAt: instant,
});
export type User = z.infer<typeof userShape>;

export const codeRequestInput = z.object({ email: emailField, language: z.enum(LANGUAGES).optional() });
export type CodeRequestInput = z.infer<typeof codeRequestInput>;

export const codeSentShape = z.object({
  delivery: z.enum(['standIn', 'terminal', 'mail']).describe('With `standIn` the code is 123456'),
  resendAfterSeconds: z.int(),
});
export type CodeSent = z.infer<typeof codeSentShape>;

export const verifyInput = codeRequestInput.extend({
  code: lineField(LIMITS.name)
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'bad_code'),
});
export type VerifyInput = z.infer<typeof verifyInput>;

export const sessionShape = z.object({ token: z.string(), user: userShape });
export type Session = z.infer<typeof sessionShape>;

export const profileInput = z.object({ name: nameField, birthday: dayField, accountKind });

export const userPatch = profileInput
  .extend({ language: z.enum(LANGUAGES), mailNotices: z.boolean() })
  .partial();
export type UserPatch = z.infer<typeof userPatch>;

export const pushTokenInput = z.object({ token: requiredLineField(LIMITS.note) });

export const deletionPreviewShape = z.object({
  lastCoachOf: z.array(z.object({ id, name: z.string() })),
  childrenWithoutOtherParent: z.array(z.object({ id, name: z.string() })),
});
export type DeletionPreview = z.infer<typeof deletionPreviewShape>;

export const aboutShape = z.object({
  dataLocation: z.string().nullable().describe('As the operator configured it'),
  sendsMail: z.boolean(),
});
export type About = z.infer<typeof aboutShape>;
