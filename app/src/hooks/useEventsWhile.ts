import type { TeamEvent } from '@attendance/core/contract';
import { useMemo } from 'react';
import { serverNow, useByClock } from '../stores/clock';

/** The events for which something still holds that time can only end. It redraws when one drops out. */
export function useEventsWhile(
  events: TeamEvent[] | undefined,
  holds: (event: TeamEvent, now: number) => boolean,
): TeamEvent[] | undefined {
  const count = useByClock((now) => events?.filter((event) => holds(event, now)).length ?? 0);
  return useMemo(
    () => (count === events?.length ? events : events?.filter((event) => holds(event, serverNow()))),
    [events, holds, count],
  );
}
