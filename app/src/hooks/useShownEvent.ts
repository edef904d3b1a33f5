import type { TeamEvent } from '@attendance/core/contract';
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Queue } from '../offline/queuedAnswers';
import { type ShownEvent, withQueue } from '../offline/shownAnswers';
import { useAnswerQueue } from '../offline/userQueue';

// A screen under the one that was tapped must not take from that tap's frame.
const COVERED_SCREEN_DELAY_MS = 150;

/** The event with this device's queued taps. A tap on another event does not redraw the caller. */
export function useShownEvent<E extends TeamEvent>(event: E): ShownEvent<E> {
  const navigation = useContext(NavigationContext);
  const ofEvent = useShallow((queue: Queue) => queue.filter((entry) => entry.eventId === event.id));
  const subscribe = useCallback(
    (redraw: () => void) =>
      useAnswerQueue.subscribe(() =>
        navigation?.isFocused() === false ? setTimeout(redraw, COVERED_SCREEN_DELAY_MS) : redraw(),
      ),
    [navigation],
  );
  const entries = useSyncExternalStore(subscribe, () => ofEvent(useAnswerQueue.getState().entries));
  return useMemo(() => withQueue(event, entries), [event, entries]);
}
