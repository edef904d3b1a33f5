import { type Moment, toMillis } from './calendar';
import type { AnswerGroup, AnswerSource, AnswerStatus, Relation } from './vocabulary';

export interface ExplicitAnswer {
  status: AnswerStatus;
  source: Relation;
}

export interface StandingAnswer {
  status: AnswerStatus | null;
  source: AnswerSource | null;
  despiteAbsence: boolean;
}

/**
 * The one rule: the explicit answer if there is one, otherwise Out when an absence overlaps the event
 * (see `coveringAbsence`), otherwise no answer.
 */
export function standingAnswer(explicit: ExplicitAnswer | null, absent: boolean): StandingAnswer {
  if (explicit) {
    const { status, source } = explicit;
    return { status, source, despiteAbsence: absent && status !== 'out' };
  }
  return absent
    ? { status: 'out', source: 'absence', despiteAbsence: false }
    : { status: null, source: null, despiteAbsence: false };
}

/** What a person said, leaving out an automatic Out. */
export function explicitPart({
  status,
  source,
}: Omit<StandingAnswer, 'despiteAbsence'>): ExplicitAnswer | null {
  return status === null || source === null || source === 'absence' ? null : { status, source };
}

export interface AnswerWindow {
  startsAt: Moment;
  deadlineAt: Moment | null;
  answersLocked: boolean;
  cancelled: boolean;
}

export type ClosedReason = 'event_cancelled' | 'answers_locked' | 'deadline_passed';

/** The last instant at which an answer is still in time. */
export function answersCloseAt(event: Pick<AnswerWindow, 'startsAt' | 'deadlineAt'>): number {
  return toMillis(event.deadlineAt ?? event.startsAt);
}

/** Why this person cannot answer now, or null when they can. Coaches always can. */
export function closedReason(event: AnswerWindow, now: Moment, isCoach: boolean): ClosedReason | null {
  if (isCoach) return null;
  if (event.cancelled) return 'event_cancelled';
  if (event.answersLocked) return 'answers_locked';
  return toMillis(now) > answersCloseAt(event) ? 'deadline_passed' : null;
}

/** For players and parents. */
export function takesAnswers(event: AnswerWindow, now: Moment): boolean {
  return closedReason(event, now, false) === null;
}

export function hasStarted(event: { startsAt: Moment }, now: Moment): boolean {
  return toMillis(event.startsAt) <= toMillis(now);
}

export function isOver(event: { endsAt: Moment }, now: Moment): boolean {
  return toMillis(event.endsAt) <= toMillis(now);
}

/** Whether "Set these to Out too?" withdraws this explicit answer on an event that the absence covers. */
export function yieldsToAbsence(
  explicitStatus: AnswerStatus | null,
  event: AnswerWindow,
  now: Moment,
  isCoach: boolean,
): boolean {
  const attending = explicitStatus === 'in' || explicitStatus === 'unsure';
  return attending && !hasStarted(event, now) && closedReason(event, now, isCoach) === null;
}

export type AnswerCounts = Record<AnswerGroup, number>;

export function groupOf(answer: { status: AnswerStatus | null }): AnswerGroup {
  return answer.status ?? 'none';
}

export function countAnswers(answers: readonly { status: AnswerStatus | null }[]): AnswerCounts {
  const counts: AnswerCounts = { in: 0, unsure: 0, out: 0, none: 0 };
  for (const answer of answers) counts[groupOf(answer)] += 1;
  return counts;
}
