import type { TeamEvent } from '@attendance/core/contract';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { type ShownEvent, withQueue } from '../offline/shownAnswers';
import { useAnswerQueue } from '../offline/userQueue';

/** The event with this device's queued taps. A tap on another event does not redraw the caller. */
export function useShownEvent<E extends TeamEvent>(event: E): ShownEvent<E> {
  const entries = useAnswerQueue(
    useShallow((queue) => queue.entries.filter((entry) => entry.eventId === event.id)),
  );
  return useMemo(() => withQueue(event, entries), [event, entries]);
}
