import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { sendAnswer } from '../api/answers';
import { deviceStore } from '../platform/deviceStore';
import { keepAnswer, refreshEvent } from '../queries/events';
import { refreshTeams } from '../queries/teams';
import { useConnection } from '../stores/connection';
import { type AnswerQueue, createAnswerQueue } from './answerQueue';
import { createBackoff } from './backoff';
import { cacheWritten } from './cache';
import { isRefused, type QueuedAnswer } from './queuedAnswers';

interface UserQueue {
  entries: readonly QueuedAnswer[];
  queue: AnswerQueue | null;
}

/** The answer queue of whoever is signed in. */
export const useAnswerQueue = create<UserQueue>(() => ({ entries: [], queue: null }));

const storageKey = (userId: string): string => `queue/1/${userId}`;

/** A tap looks the same whether it is stored or sent, so those steps keep its object and redraw nothing. */
function show(queue: readonly QueuedAnswer[]): void {
  const shown = useAnswerQueue.getState().entries;
  const entries = queue.map(
    (entry) => shown.find((old) => old.opId === entry.opId && isRefused(old) === isRefused(entry)) ?? entry,
  );
  if (!shallow(entries, shown)) useAnswerQueue.setState({ entries });
}

/** The queue is tied to this user's key and token, so it can never be sent as someone else. */
export async function openUserQueue(userId: string, token: string): Promise<() => void> {
  const queue = createAnswerQueue({
    updateStored: (change) => deviceStore.update(storageKey(userId), change),
    send: (entry) => sendAnswer(entry, token),
    async keep(entry, answer) {
      keepAnswer(entry, answer);
      await cacheWritten();
    },
    online: () => !useConnection.getState().offline,
    show,
    onRefused(entry) {
      void refreshEvent(entry.teamId, entry.eventId);
      void refreshTeams();
    },
    backoff: createBackoff(),
  });
  useAnswerQueue.setState({ queue });
  const stopListening = deviceStore.onUpdateElsewhere(storageKey(userId), () => void queue.resume());
  await queue.resume();
  return () => {
    stopListening();
    queue.stop();
    useAnswerQueue.setState({ entries: [], queue: null });
  };
}

export function wipeUserQueue(userId: string): Promise<void> {
  return deviceStore.removeAll(storageKey(userId));
}
