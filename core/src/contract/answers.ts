import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { ABSENCE_KINDS, ANSWER_SOURCES, ANSWER_STATUSES } from '../rules/vocabulary';
import { day, id, instant, nullableLineField, opIdField, queryInt } from './fields';

const LARGEST_VERSION = 2 ** 31 - 1;

export const answerShape = z.object({
  memberId: id,
  memberName: z.string().nullable().describe('Null once the account is deleted'),
  status: z.enum(ANSWER_STATUSES).nullable(),
  source: z.enum(ANSWER_SOURCES).nullable(),
  reason: z.string().nullable(),
  version: z.int(),
  despiteAbsence: z.boolean(),
  absence: z
    .object({ id, kind: z.enum(ABSENCE_KINDS), from: day, to: day.nullable() })
    .nullable()
    .describe('An absence that overlaps the event, also under an explicit answer. Null for teammates.'),
  answeredBy: id.nullable(),
  answeredByName: z.string().nullable(),
  updatedAt: instant.nullable(),
});
export type Answer = z.infer<typeof answerShape>;

export const answerInput = z.object({
  status: z.enum(ANSWER_STATUSES),
  reason: nullableLineField(LIMITS.reason).optional(),
  opId: opIdField,
  baseVersion: z.int().min(0).max(LARGEST_VERSION).optional(),
});
export type AnswerInput = z.infer<typeof answerInput>;

export const withdrawalQuery = z.object({
  opId: opIdField,
  baseVersion: queryInt(0, LARGEST_VERSION).optional(),
});
