import type { z } from 'zod';

/** What can be wrong with one field, in the API's words. `#` stands for the limit. The app has its own wording. */
const FAULT_TEXTS = {
  required: 'is required',
  wrong_type: 'has the wrong type',
  not_an_option: 'is not one of the allowed values',
  bad_characters: 'contains characters that cannot be stored',
  bad_email: 'is not an e-mail address',
  bad_code: 'must be 6 digits',
  bad_id: 'is not an id',
  bad_day: 'is not a day of the calendar (YYYY-MM-DD)',
  bad_time: 'is not a time of day (HH:mm)',
  bad_instant: 'is not an ISO 8601 instant with Z or an offset',
  bad_time_zone: 'is not an IANA time zone',
  bad_cursor: 'is not a cursor of this list',
  bad_json: 'is not valid JSON',
  year_out_of_range: 'must lie in the years 1900 to 2199',
  too_long: 'may have at most # characters',
  too_many: 'may have at most # entries',
  too_small: 'must be at least #',
  too_big: 'must be at most #',
  in_the_future: 'lies in the future',
  before_start: 'lies before the start',
  not_after_start: 'must lie after the start',
  after_start: 'lies after the start',
  event_too_long: 'makes the event longer than # days',
  series_too_long: 'makes the series longer than # weeks',
  no_weekday: 'needs at least one weekday',
  no_day_in_range: 'names no weekday that falls between the two dates',
  nobody_chosen: 'needs at least one person',
  not_a_child: 'belongs to someone who is 16 or older and needs their own account',
  has_account: 'belongs to a member who already has an account',
  already_member: 'is for someone who is not in the team yet, and you already are',
  needs_account: 'needs a member with an account',
  profile_incomplete: 'needs a name and a birthday in your profile first',
  seasons_overlap: 'overlaps another season',
  member_is_out: 'is Out for this event',
  not_an_image: 'is not a JPEG, PNG, WebP, GIF or AVIF image',
  too_many_pixels: 'may have at most # megapixels',
  too_many_members: 'would give the team more than # members',
  too_many_events: 'would give the team more than # events',
  too_many_absences: 'would give the member more than # absences',
} as const;

export type FaultCode = keyof typeof FAULT_TEXTS;
/** A code, followed by the limit where one was passed: `too_long:50`. */
export type Fault = FaultCode | `${FaultCode}:${number}`;
/** Faults by field. A nested field is a dotted path: `children.0.birthday`. */
export type FieldFaults = Record<string, Fault>;

export function fault(code: FaultCode, limit?: number): Fault {
  return limit === undefined ? code : `${code}:${limit}`;
}

function isFault(message: string): message is Fault {
  return Object.hasOwn(FAULT_TEXTS, message.split(':')[0] ?? '');
}

function faultOf(issue: z.core.$ZodIssue): Fault {
  if (isFault(issue.message)) return issue.message;
  if (issue.input === undefined || issue.input === null) return 'required';
  switch (issue.code) {
    case 'too_big':
      return fault(issue.origin === 'array' ? 'too_many' : 'too_big', Number(issue.maximum));
    case 'too_small':
      return fault('too_small', Number(issue.minimum));
    case 'invalid_value':
      return 'not_an_option';
    default:
      return 'wrong_type';
  }
}

export type Checked<T> = { value: T; faults?: never } | { value?: never; faults: FieldFaults };

/** Forms and routes both check input through this, so they name the same faults. */
export function checkInput<S extends z.ZodType>(schema: S, input: unknown): Checked<z.output<S>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const faults: FieldFaults = {};
  for (const issue of result.error.issues) faults[issue.path.join('.') || 'body'] ??= faultOf(issue);
  return { faults };
}

export function describeFaults(faults: FieldFaults): string {
  return Object.entries(faults)
    .map(([field, found]) => {
      const [code, limit = ''] = found.split(':') as [FaultCode, string?];
      return `${field} ${FAULT_TEXTS[code].replace('#', limit)}.`;
    })
    .join(' ');
}
