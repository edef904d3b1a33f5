import type { TeamEvent } from '@attendance/core/contract';
import { useShallow } from 'zustand/react/shallow';

export type EventOutline<E extends TeamEvent = TeamEvent> = Omit<E, 'answers' | 'counts'>;

/** The event without its answers. It stays the same object when someone answers, so what shows it is not redrawn. */
export function useEventOutline<E extends TeamEvent>(event: E): EventOutline<E> {
  return useShallow(({ answers: _, counts: __, ...outline }: E) => outline)(event);
}
