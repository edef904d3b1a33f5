import {
  answersCloseAt,
  type AnswerWindow,
  closedReason,
  type ClosedReason,
  hasStarted,
  takesAnswers,
} from './answers';
import { HOUR_MS, MINUTE_MS, type Moment, toMillis } from './calendar';

/** Why a coach cannot remind now, or null. A passed deadline does not stop a coach; the start does. */
export function reminderRefusal(event: AnswerWindow, now: Moment): ClosedReason | null {
  const closed = closedReason({ ...event, deadlineAt: null }, now, false);
  return closed ?? (hasStarted(event, now) ? 'deadline_passed' : null);
}

/** Milliseconds until a coach may remind again: once an hour for each event. */
export function waitUntilNextReminder(lastAt: Moment | null, now: Moment): number {
  return lastAt === null ? 0 : Math.max(0, toMillis(lastAt) + HOUR_MS - toMillis(now));
}

/** An overdue reminder still goes out, but never after the deadline. So an offset of 0 means the last minute. */
export function automaticReminderIsDue(event: AnswerWindow, reminderHours: number, now: Moment): boolean {
  const open = takesAnswers(event, now) && !hasStarted(event, now);
  return open && toMillis(now) >= answersCloseAt(event) - Math.max(reminderHours * HOUR_MS, MINUTE_MS);
}
