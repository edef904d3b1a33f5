import type { Answer, RefusalBody, RefusalCode } from '@attendance/core/contract';
import { refusalOf } from '../api/failure';
import type { Backoff } from './backoff';
import { inTurn } from './inTurn';
import {
  nextToSend,
  type Pair,
  type Queue,
  type QueuedAnswer,
  type Tap,
  withNextSent,
  without,
  withRefusal,
  withSaved,
  withTap,
} from './queuedAnswers';

type Change = (queue: Queue) => Queue;

export interface QueueParts {
  /** Changes the stored queue in one step, and resolves with what is stored now. */
  updateStored(change: (stored: string | null) => string): Promise<string>;
  /** Throws a `RequestFailure`. */
  send(entry: QueuedAnswer): Promise<Answer>;
  /** Keeps the server's answer on the device. The tap leaves the queue only after this. */
  keep(entry: QueuedAnswer, answer: Answer): Promise<void>;
  /** While this is false nothing is sent, so taps on one pair collapse. `resume` starts again. */
  online(): boolean;
  show(queue: Queue): void;
  onRefused(entry: QueuedAnswer): void;
  backoff: Backoff;
}

export interface AnswerQueue {
  /** Shows the tap at once. Rejects, and takes it back, when the device cannot store it. */
  add(tap: Tap): Promise<void>;
  dismiss(opId: string): Promise<void>;
  /** Reads the stored queue, which a restart or another tab may have filled, and starts sending. */
  resume(): Promise<void>;
  stop(): void;
}

/** These say nothing about the answer, so it stays queued. */
const PASSING_REFUSALS: readonly RefusalCode[] = ['signed_out', 'too_soon', 'server_error', 'unavailable'];

const pairKey = ({ eventId, memberId }: Pair): string => `${eventId}/${memberId}`;

export function createAnswerQueue(parts: QueueParts): AnswerQueue {
  let stored: Queue = [];
  let unstored: Change[] = [];
  let sending = false;
  let stopped = false;
  const takeTurn = inTurn();
  // An Undo holds the version from before its own tap was saved.
  const ownVersions = new Map<string, number>();

  function show(): void {
    if (!stopped) parts.show(unstored.reduce((queue, change) => change(queue), stored));
  }

  function apply(change: Change): Promise<void> {
    unstored = [...unstored, change];
    show();
    return takeTurn(async () => {
      try {
        if (stopped) return;
        const update = (text: string | null): string =>
          JSON.stringify(change(JSON.parse(text ?? '[]') as Queue));
        stored = JSON.parse(await parts.updateStored(update)) as Queue;
      } finally {
        unstored = unstored.slice(1);
        show();
      }
    });
  }

  async function settleRefusal(entry: QueuedAnswer, refusal: RefusalBody): Promise<void> {
    if (refusal.current) await parts.keep(entry, refusal.current);
    await apply((queue) => withRefusal(queue, entry.opId, refusal.code));
    parts.onRefused(entry);
  }

  async function deliver(entry: QueuedAnswer): Promise<void> {
    let answer: Answer;
    try {
      answer = await parts.send(entry);
    } catch (error) {
      const refusal = refusalOf(error);
      if (stopped || !refusal || PASSING_REFUSALS.includes(refusal.code)) throw error;
      return settleRefusal(entry, refusal);
    }
    if (stopped) return;
    ownVersions.set(pairKey(entry), answer.version);
    await parts.keep(entry, answer);
    await apply((queue) => withSaved(queue, entry.opId, answer.version));
  }

  async function sendAll(): Promise<void> {
    if (sending) return;
    sending = true;
    parts.backoff.cancel();
    try {
      for (let next = nextToSend(stored); next && !stopped && parts.online(); next = nextToSend(stored)) {
        await (next.state === 'sent' ? deliver(next) : apply(withNextSent));
      }
      parts.backoff.reset();
    } catch {
      if (!stopped) parts.backoff.retry(() => void sendAll());
    } finally {
      sending = false;
    }
  }

  return {
    async add(tap) {
      const baseVersion = Math.max(tap.baseVersion, ownVersions.get(pairKey(tap)) ?? 0);
      // Marking it as sent in the same step spares a second write before the request.
      const advance = parts.online() ? withNextSent : (queue: Queue): Queue => queue;
      await apply((queue) => advance(withTap(queue, { ...tap, baseVersion })));
      void sendAll();
    },
    dismiss: (opId) => apply((queue) => without(queue, opId)),
    async resume() {
      await apply((queue) => queue);
      void sendAll();
    },
    stop() {
      stopped = true;
      parts.backoff.cancel();
    },
  };
}
