import type { RefusalCode } from '@attendance/core/contract';
import type { AnswerStatus, Relation } from '@attendance/core/rules';

export interface Pair {
  eventId: string;
  memberId: string;
}

export interface Tap extends Pair {
  opId: string;
  teamId: string;
  /** Null withdraws. */
  status: AnswerStatus | null;
  reason: string | null;
  source: Relation;
  /** The version of the answer that the person was looking at. */
  baseVersion: number;
  /** Names the tap if it is refused after its event has gone from the device. */
  about: { memberName: string; eventTitle: string; day: string };
}

/** Stored on the device as JSON, so a change of this shape needs a migration. */
export type QueuedAnswer = Tap & ({ state: 'waiting' | 'sent' } | { state: 'refused'; refusal: RefusalCode });

export type RefusedAnswer = Extract<QueuedAnswer, { state: 'refused' }>;

export type Queue = readonly QueuedAnswer[];

export const samePair = (a: Pair, b: Pair): boolean => a.eventId === b.eventId && a.memberId === b.memberId;

export const isRefused = (entry: QueuedAnswer): entry is RefusedAnswer => entry.state === 'refused';

export const nextToSend = (queue: Queue): QueuedAnswer | undefined =>
  queue.find((entry) => !isRefused(entry));

export const without = (queue: Queue, opId: string): Queue => queue.filter((entry) => entry.opId !== opId);

/** A tap replaces its pair's unsent tap or refusal. One that was sent stays: the server may have it. */
export function withTap(queue: Queue, tap: Tap): Queue {
  // An earlier tap hid whatever others answered meanwhile, so this one is no better informed.
  const earlier = queue.find((entry) => samePair(entry, tap) && !isRefused(entry));
  const kept = queue.filter((entry) => !samePair(entry, tap) || entry.state === 'sent');
  return [...kept, { ...tap, baseVersion: earlier?.baseVersion ?? tap.baseVersion, state: 'waiting' }];
}

export function withNextSent(queue: Queue): Queue {
  const next = nextToSend(queue);
  return queue.map((entry) => (entry === next ? { ...next, state: 'sent' } : entry));
}

/** The pair's next tap builds on the version that this one made. */
export function withSaved(queue: Queue, opId: string, version: number): Queue {
  const saved = queue.find((entry) => entry.opId === opId);
  if (!saved) return queue;
  return without(queue, opId).map((entry) =>
    samePair(entry, saved) ? { ...entry, baseVersion: version } : entry,
  );
}

/** A refusal stays on its answer, unless a later tap has already replaced it. */
export function withRefusal(queue: Queue, opId: string, refusal: RefusalCode): Queue {
  const refused = queue.find((entry) => entry.opId === opId);
  if (!refused) return queue;
  if (queue.some((entry) => entry !== refused && samePair(entry, refused))) return without(queue, opId);
  return queue.map((entry) => (entry === refused ? { ...entry, state: 'refused', refusal } : entry));
}
