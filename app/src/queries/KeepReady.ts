import type { Team } from '@attendance/core/contract';
import { MINUTE_MS, ownMemberIds } from '@attendance/core/rules';
import type { FetchQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useTeam } from '../hooks/useTeam';
import { useConnection } from '../stores/connection';
import { scheduleQuery, teamAbsencesQuery } from './absences';
import { carpoolsQuery } from './carpools';
import { dutiesQuery } from './duties';
import { detailQuery, useUpcomingEvents } from './events';
import { queryClient } from './queryClient';

const EVENTS_WITH_DETAILS = 12;
const EVENTS_WITH_CARS_AND_DUTIES = 3;
// The first screen and its taps come first.
const START_AFTER_MS = 300;
// Answers come in runs, and each outdates some of this.
const RENEW_AFTER_QUIET_MS = 3000;

function prefetch<T>(query: FetchQueryOptions<T>): () => Promise<void> {
  return () => queryClient.prefetchQuery({ ...query, staleTime: 10 * MINUTE_MS });
}

/** Fetches what is missing or outdated, one request at a time. Returns the way to call it off. */
function fetchAfter(delayMs: number, team: Team, eventIds: string[]): () => void {
  let wanted = true;
  const timer = setTimeout(async () => {
    const fetches = [
      ...eventIds.map((id) => prefetch(detailQuery(team.id, id))),
      ...ownMemberIds(team).map((id) => prefetch(scheduleQuery(team.id, id))),
      prefetch(teamAbsencesQuery(team)),
      ...eventIds
        .slice(0, EVENTS_WITH_CARS_AND_DUTIES)
        .flatMap((id) => [prefetch(carpoolsQuery(team.id, id)), prefetch(dutiesQuery(team.id, id))]),
    ];
    for (const fetchOne of fetches) if (wanted && !useConnection.getState().offline) await fetchOne();
  }, delayMs);
  return () => {
    wanted = false;
    clearTimeout(timer);
  };
}

/**
 * Fetches what is needed at the pitch ahead of time, so that it opens with no signal.
 * A component, since a hook would redraw its screen at every fetch.
 */
export function KeepReady(): null {
  const team = useTeam();
  const { data, dataUpdatedAt } = useUpcomingEvents(team.id);
  const eventIds = useShallow((events: typeof data = []) =>
    events.slice(0, EVENTS_WITH_DETAILS).map(({ id }) => id),
  )(data);
  useEffect(() => fetchAfter(START_AFTER_MS, team, eventIds), [team, eventIds]);
  useEffect(() => fetchAfter(RENEW_AFTER_QUIET_MS, team, eventIds), [team, eventIds, dataUpdatedAt]);
  return null;
}
