import { z } from 'zod';
import { canonicalTimeZone, isRealDay, toInstant } from '../rules/calendar';
import { LIMITS } from '../rules/limits';
import { type Fault, fault, type FieldFaults } from './faults';

/** A failed check that stops there, so that later checks only ever see well-formed values. */
const fatal = (error: Fault): { error: Fault; abort: true } => ({ error, abort: true });

/** For `superRefine`: reports the faults that a rule finds between fields. */
export function crossCheck<T>(rule: (value: T) => FieldFaults): (value: T, context: z.RefinementCtx) => void {
  return (value, context) => {
    for (const [field, message] of Object.entries(rule(value))) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  };
}

// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
// Zero-width space, direction marks and byte-order mark, which ride along when people paste.
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

function tidyText(limit: number, tidy: (text: string) => string): z.ZodString {
  return z
    .string()
    .refine((text) => !UNSTORABLE.test(text), fatal('bad_characters'))
    .overwrite((text) => tidy(text.replace(INVISIBLE, '').normalize('NFC')).trim())
    .refine((text) => [...text].length <= limit, fatal(fault('too_long', limit)))
    .meta({ maxLength: limit });
}

export const lineField = (limit: number): z.ZodString => tidyText(limit, (text) => text.replace(/\s+/g, ' '));

export const requiredLineField = (limit: number): z.ZodString => lineField(limit).min(1, fatal('required'));

const blankAsNull = (text: z.ZodString): z.ZodType<string | null, string | null> =>
  text.nullable().overwrite((value) => value || null);

export const nullableLineField = (limit: number): z.ZodType<string | null, string | null> =>
  blankAsNull(lineField(limit));

export const noteField = blankAsNull(tidyText(LIMITS.note, (text) => text.replace(/\r\n?/g, '\n')));

export const nameField = requiredLineField(LIMITS.name);

/** Lets the server tell a repeated request from a new one. */
export const opIdField = requiredLineField(LIMITS.name).optional();

export const idField = z
  .string()
  .trim()
  .toLowerCase()
  .check(z.guid(fatal('bad_id')));

export const emailField = requiredLineField(LIMITS.email)
  .toLowerCase()
  .regex(z.regexes.html5Email, fatal('bad_email'))
  .regex(/@.+\./, fatal('bad_email'));

const inYearRange = (text: string): boolean => {
  const year = Number(text.slice(0, 4));
  return year >= LIMITS.firstYear && year <= LIMITS.lastYear;
};

export const dayField = z
  .string()
  .trim()
  .min(1, fatal('required'))
  .refine(isRealDay, fatal('bad_day'))
  .refine(inYearRange, fatal('year_out_of_range'))
  .meta({ format: 'date' });

export const timeField = z
  .string()
  .trim()
  .min(1, fatal('required'))
  .overwrite((time) => time.padStart(5, '0'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, fatal('bad_time'));

const isoInstant = z.union([
  z.iso.datetime({ offset: true }),
  z.iso.datetime({ offset: true, precision: -1 }),
]);

export const instantField = z
  .string()
  .trim()
  .min(1, fatal('required'))
  // A space for the T, and an offset without its colon, as Python and PostgreSQL print them.
  .overwrite((text) =>
    text
      .replace(' ', 'T')
      .replace(/(T.*[+-]\d\d)(\d\d)?$/, (_, head, minutes = '00') => `${head}:${minutes}`),
  )
  .refine((text) => isoInstant.safeParse(text).success, fatal('bad_instant'))
  .refine(inYearRange, fatal('year_out_of_range'))
  .overwrite((text) => (Number.isNaN(Date.parse(text)) ? text : toInstant(text)))
  .meta({ format: 'date-time' });

export const timeZoneField = requiredLineField(LIMITS.name)
  .refine((name) => canonicalTimeZone(name) !== null, fatal('bad_time_zone'))
  .overwrite((name) => canonicalTimeZone(name) ?? name);

export const weekdaysField = z
  .array(z.int().min(1).max(7))
  .min(1, fatal('no_weekday'))
  .overwrite((weekdays) => [...new Set(weekdays)].sort());

export const hoursField = z.int().min(0).max(LIMITS.offsetHours);

export const cursorField = z.string().max(200, fatal('bad_cursor'));

/** A whole number in a query string. */
export const queryInt = (min: number, max: number): z.ZodType<number> =>
  z.coerce.number().int().min(min).max(max);

export function listOf<S extends z.ZodType>(
  item: S,
): z.ZodObject<{ items: z.ZodArray<S>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}

export interface List<T> {
  items: T[];
  nextCursor?: string;
}

// Plain strings for responses, which the server has already made well-formed.
export const id = z.string().meta({ format: 'uuid' });
export const day = z.string().meta({ format: 'date' });
export const instant = z.string().meta({ format: 'date-time' });
