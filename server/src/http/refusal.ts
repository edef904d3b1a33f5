import {
  describeFaults,
  type FieldFaults,
  type RefusalBody,
  type RefusalCode,
} from '@attendance/core/contract';

const MESSAGES: Record<RefusalCode, string> = {
  invalid_input: 'The input is not valid.',
  wrong_code: 'That code is wrong.',
  code_expired: 'That code is no longer valid. Ask for a new one.',
  too_young: 'An account needs an age of 16 or more. A parent can add you as their child.',
  signed_out: 'Sign in first.',
  team_read_only: 'The team has no trial or subscription running, so it is read-only.',
  not_allowed: 'You may not do this.',
  not_found: 'There is no such thing, or you cannot see it.',
  deadline_passed: 'The deadline for answers has passed.',
  answers_locked: 'A coach has locked the answers.',
  event_cancelled: 'The event is cancelled.',
  answer_changed: 'Someone else changed this answer in the meantime.',
  car_full: 'The car is full.',
  already_in_car: 'This member is already in a car.',
  duty_taken: 'Someone else has taken this duty.',
  last_coach: 'A team needs a coach. Name another one first, or delete the team.',
  not_started: 'The event has not started yet.',
  too_large: 'The request is too large.',
  too_soon: 'Wait a little, then try again.',
  server_error: 'Something went wrong on the server.',
  mail_down: 'The e-mail could not be sent. Try again.',
  unavailable: 'The server cannot reach its database. Try again.',
};

/** Throw one anywhere: it rolls the transaction back and becomes the response. */
export class Refusal extends Error {
  readonly body: RefusalBody;

  constructor(code: RefusalCode, details: Partial<Omit<RefusalBody, 'code'>> = {}) {
    super(code);
    this.body = { code, message: MESSAGES[code], ...details };
  }
}

export function invalidInput(fields: FieldFaults): Refusal {
  return new Refusal('invalid_input', { message: describeFaults(fields), fields });
}

export function refuseFaults(fields: FieldFaults): void {
  if (Object.keys(fields).length > 0) throw invalidInput(fields);
}

export function tooSoon(waitMs: number): Refusal {
  return new Refusal('too_soon', { retryAfterSeconds: Math.max(1, Math.ceil(waitMs / 1000)) });
}

export function found<T>(thing: T | null | undefined): T {
  if (thing === null || thing === undefined) throw new Refusal('not_found');
  return thing;
}
