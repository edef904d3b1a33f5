import { deadlineBefore, hasStarted, toMillis } from '@attendance/core/rules';
import { type DeadlineChoice, type EditorTeam, type EventDraft, instantOf } from './eventDraft';

export interface EditorContext {
  team: EditorTeam;
  now: number;
  /** The event as it was when the editor opened; left out for a new one. */
  original?: EventDraft;
}

/** Whether an event that is still to come would be closed for answers from the outset. */
export function closesAtOnce(event: { startsAt: string; deadlineAt: string | null }, now: number): boolean {
  return event.deadlineAt !== null && toMillis(event.deadlineAt) < now && !hasStarted(event, now);
}

export function isShortNotice(draft: EventDraft, { team, now, original }: EditorContext): boolean {
  const startsAt = instantOf(draft, 'start', team.timeZone);
  // An event that keeps its day was announced in time, even if its deadline has passed since.
  if (startsAt === null || draft.startDay === original?.startDay) return false;
  return closesAtOnce({ startsAt, deadlineAt: deadlineBefore(startsAt, team.defaultDeadlineHours) }, now);
}

/** A series keeps the default, since only its first events can be at short notice. */
export function deadlineChoice(draft: EventDraft, context: EditorContext): DeadlineChoice {
  return draft.deadline ?? (!draft.repeats && isShortNotice(draft, context) ? 'none' : 'teamDefault');
}
