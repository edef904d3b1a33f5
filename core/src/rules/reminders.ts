import { answersCloseAt, type AnswerWindow, closedReason, type ClosedReason, hasStarted } from './answers';
import { HOUR_MS, type Moment, toMillis } from './calendar';

/** Why a coach cannot remind now, or null. A passed deadline does not stop a coach, only the start does. */
export function reminderRefusal(event: AnswerWindow, now: Moment): ClosedReason | null {
  return (
    closedReason({ ...event, deadlineAt: null }, now, false) ??
    (hasStarted(event, now) ? 'deadline_passed' : null)
  );
}

/** Seconds until a coach may remind again: once an hour for each event. */
export function secondsUntilNextReminder(lastAt: Moment | null, now: Moment): number {
  return lastAt === null ? 0 : Math.max(0, Math.ceil((toMillis(lastAt) + HOUR_MS - toMillis(now)) / 1000));
}

/** An overdue reminder still goes out, but never after the deadline. */
export function automaticReminderIsDue(event: AnswerWindow, reminderHours: number, now: Moment): boolean {
  const open = closedReason(event, now, false) === null && !hasStarted(event, now);
  return open && toMillis(now) >= answersCloseAt(event) - reminderHours * HOUR_MS;
}
