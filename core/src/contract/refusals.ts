import { z } from 'zod';
import { answerShape } from './answers';
import type { FieldFaults } from './faults';

export const REFUSAL_STATUS = {
  invalid_input: 400,
  wrong_code: 400,
  code_expired: 400,
  too_young: 400,
  signed_out: 401,
  team_read_only: 402,
  not_allowed: 403,
  not_found: 404,
  deadline_passed: 409,
  answers_locked: 409,
  event_cancelled: 409,
  answer_changed: 409,
  car_full: 409,
  already_in_car: 409,
  duty_taken: 409,
  last_coach: 409,
  not_started: 409,
  too_large: 413,
  too_soon: 429,
  server_error: 500,
  mail_down: 503,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const refusalShape = z.object({
  error: z.object({
    code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    attemptsLeft: z.int().optional(),
    retryAfterSeconds: z.int().optional(),
    current: answerShape.optional(),
  }),
});
export type RefusalBody = Omit<z.infer<typeof refusalShape>['error'], 'fields'> & { fields?: FieldFaults };
