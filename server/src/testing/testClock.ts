import { type Moment, toInstant, toMillis } from '@attendance/core/rules';
import type { Clock } from '../services/clock';

/** Monday, 10:00 in Berlin. */
export const TEST_START = '2027-05-03T08:00:00.000Z';

/** Stands still until a test moves it. */
export class TestClock implements Clock {
  private current = TEST_START;

  now(): string {
    return this.current;
  }

  set(moment: Moment): void {
    this.current = toInstant(moment);
  }

  advance(millis: number): void {
    this.set(toMillis(this.current) + millis);
  }
}
