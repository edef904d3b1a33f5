import { tzOffset } from '@date-fns/tz/tzOffset';
import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar day, `YYYY-MM-DD`. Days compare as strings, and no device zone shifts them. */
export type Day = string;
/** A wall-clock time, `HH:mm`. */
export type Time = string;
/** A point in time: ISO 8601, epoch milliseconds or a Date. */
export type Moment = string | number | Date;

export interface DayRange {
  from: Day;
  to: Day;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toMillis(moment: Moment): number {
  return typeof moment === 'string' ? Date.parse(moment) : moment.valueOf();
}

export function toInstant(moment: Moment): string {
  return new Date(moment).toISOString();
}

/** The day as a device-local Date. Noon, because a clock change can skip midnight. */
export function dayToLocalDate(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function localDateToDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function isRealDay(text: string): boolean {
  const millis = Date.parse(`${text}T00:00:00Z`);
  return /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(millis) && toInstant(millis).startsWith(text);
}

export function shiftDay(day: Day, days: number): Day {
  return localDateToDay(addDays(dayToLocalDate(day), days));
}

/** 29 February becomes 28 February in a year that has none. */
export function shiftYears(day: Day, years: number): Day {
  return localDateToDay(addYears(dayToLocalDate(day), years));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(dayToLocalDate(to), dayToLocalDate(from));
}

export function weekdayOf(day: Day): number {
  return getISODay(dayToLocalDate(day));
}

export function daysOf({ from, to }: DayRange): Day[] {
  const days: Day[] = [];
  for (let day = from; day <= to; day = shiftDay(day, 1)) days.push(day);
  return days;
}

/** Monday to Sunday. */
export function weekOf(day: Day): DayRange {
  const from = localDateToDay(startOfISOWeek(dayToLocalDate(day)));
  return { from, to: shiftDay(from, 6) };
}

function offsetMillis(millis: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(millis)) * MINUTE_MS;
}

export function wallClock(moment: Moment, timeZone: string): { day: Day; time: Time } {
  const millis = toMillis(moment);
  const local = toInstant(millis + offsetMillis(millis, timeZone));
  return { day: local.slice(0, 10), time: local.slice(11, 16) };
}

export function dayIn(moment: Moment, timeZone: string): Day {
  return wallClock(moment, timeZone).day;
}

/** A time that a clock change repeats means its first occurrence; one that it skips moves forward. */
export function instantAt(day: Day, time: Time, timeZone: string): string {
  const local = Date.parse(`${day}T${time}:00Z`);
  const candidates = [local - DAY_MS, local + DAY_MS].map((near) => local - offsetMillis(near, timeZone));
  const exact = candidates.find((millis) => millis + offsetMillis(millis, timeZone) === local);
  return toInstant(exact ?? Math.max(...candidates));
}

/** The days that an event touches. One that ends at midnight does not touch the next day. */
export function daysTouched(event: { startsAt: Moment; endsAt: Moment }, timeZone: string): DayRange {
  return { from: dayIn(event.startsAt, timeZone), to: dayIn(toMillis(event.endsAt) - 1, timeZone) };
}

/** The zone's name in its usual spelling, or null when there is no such zone. */
export function canonicalTimeZone(name: string): string | null {
  if (!/^[A-Za-z][\w+/-]*$/.test(name)) return null;
  try {
    const resolved = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
    // Intl swaps some current names for older aliases (Kyiv to Kiev), which nobody asked for.
    return resolved.toLowerCase() === name.toLowerCase() ? resolved : name;
  } catch {
    return null;
  }
}
