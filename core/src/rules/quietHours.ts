import { type Moment, wallClock } from './calendar';

/** From 22:00 to 07:00 team time, notices arrive without sound. */
export function isQuietTime(now: Moment, timeZone: string): boolean {
  const { time } = wallClock(now, timeZone);
  return time >= '22:00' || time < '07:00';
}
