import type { Team, TeamEvent } from '@attendance/core/contract';
import { MINUTE_MS, ownMemberIds } from '@attendance/core/rules';
import type { FetchQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useConnection } from '../stores/connection';
import { scheduleQuery, teamAbsencesQuery } from './absences';
import { carpoolsQuery } from './carpools';
import { dutiesQuery } from './duties';
import { detailQuery } from './events';
import { queryClient } from './queryClient';

const EVENTS_WITH_DETAILS = 12;
const EVENTS_WITH_CARS_AND_DUTIES = 3;
// The first screen and its taps come first.
const START_AFTER_MS = 300;

function prefetch<T>(query: FetchQueryOptions<T>): () => Promise<void> {
  return () => queryClient.prefetchQuery({ ...query, staleTime: 10 * MINUTE_MS });
}

/** Fetches what is needed at the pitch ahead of time, so that it opens with no signal. */
export function useKeepReady(team: Team, events: TeamEvent[] | undefined, fetchedAt: number): void {
  useEffect(() => {
    let wanted = true;
    const next = (count: number): string[] => (events ?? []).slice(0, count).map(({ id }) => id);
    const fetches = [
      ...next(EVENTS_WITH_DETAILS).map((id) => prefetch(detailQuery(team.id, id))),
      ...ownMemberIds(team).map((id) => prefetch(scheduleQuery(team.id, id))),
      prefetch(teamAbsencesQuery(team)),
      ...next(EVENTS_WITH_CARS_AND_DUTIES).flatMap((id) => [
        prefetch(carpoolsQuery(team.id, id)),
        prefetch(dutiesQuery(team.id, id)),
      ]),
    ];
    const timer = setTimeout(async () => {
      for (const fetchOne of fetches) if (wanted && !useConnection.getState().offline) await fetchOne();
    }, START_AFTER_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [team, events, fetchedAt]);
}
