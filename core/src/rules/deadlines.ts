import { HOUR_MS, type Moment, toInstant, toMillis } from './calendar';

export function deadlineBefore(startsAt: Moment, hours: number): string {
  return toInstant(toMillis(startsAt) - hours * HOUR_MS);
}
