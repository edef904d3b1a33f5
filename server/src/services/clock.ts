import type { Instant } from '../db/tables';

/** The only source of the time. SQL never calls `now()`. */
export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };
