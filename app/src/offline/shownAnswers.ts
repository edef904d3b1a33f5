import type { Answer, TeamEvent } from '@attendance/core/contract';
import { groupOf, standingAnswer } from '@attendance/core/rules';
import { isRefused, type QueuedAnswer, type RefusedAnswer } from './queuedAnswers';

/** The server's answer with this device's unsent tap laid over it. */
export interface ShownAnswer extends Answer {
  pending?: boolean;
  refused?: RefusedAnswer;
}

export type ShownEvent<E extends TeamEvent = TeamEvent> = Omit<E, 'answers'> & { answers: ShownAnswer[] };

/** The event with one member's answer changed, and its counts moved to match. */
function withAnswer<E extends TeamEvent>(event: E, answer: ShownAnswer): E {
  const before = event.answers.find((other) => other.memberId === answer.memberId);
  if (!before) return event;
  const counts = { ...event.counts };
  counts[groupOf(before)] -= 1;
  counts[groupOf(answer)] += 1;
  return { ...event, counts, answers: event.answers.map((other) => (other === before ? answer : other)) };
}

/** The event with an answer that the server gave, unless it already holds a later one. */
export function withKeptAnswer<E extends TeamEvent>(event: E, answer: Answer): E {
  const known = event.answers.find((other) => other.memberId === answer.memberId);
  return known && known.version <= answer.version ? withAnswer(event, answer) : event;
}

function overlay(answer: Answer, entry: QueuedAnswer): ShownAnswer {
  if (isRefused(entry)) return { ...answer, refused: entry };
  const explicit = entry.status && { status: entry.status, source: entry.source };
  return {
    ...answer,
    ...standingAnswer(explicit, answer.absence !== null),
    reason: entry.reason,
    pending: true,
  };
}

/** Taps are laid over the cache and never written into it, so no refetch can overwrite one. */
export function withQueue<E extends TeamEvent>(event: E, queue: readonly QueuedAnswer[]): ShownEvent<E> {
  return queue.reduce((shown, entry) => {
    const answer =
      entry.eventId === event.id && event.answers.find((other) => other.memberId === entry.memberId);
    return answer ? withAnswer(shown, overlay(answer, entry)) : shown;
  }, event);
}
