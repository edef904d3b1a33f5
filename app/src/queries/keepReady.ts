import type { Team, TeamEvent } from '@attendance/core/contract';
import { MINUTE_MS, ownMemberIds } from '@attendance/core/rules';
import { useEffect } from 'react';
import { useConnection } from '../stores/connection';
import { scheduleQuery, teamAbsencesQuery } from './absences';
import { detailQuery } from './events';
import { queryClient } from './queryClient';

const DETAILS_KEPT = 12;
const staleTime = 10 * MINUTE_MS;
// The first screen and its taps come first.
const START_AFTER_MS = 300;

/** Fetches the next events' details and the absences ahead of need, so that they open with no signal. */
export function useKeepReady(team: Team, events: TeamEvent[] | undefined, fetchedAt: number): void {
  useEffect(() => {
    let wanted = true;
    const fetches = [
      ...(events ?? []).slice(0, DETAILS_KEPT).map(
        ({ id }) =>
          () =>
            queryClient.prefetchQuery({ ...detailQuery(team.id, id), staleTime }),
      ),
      ...ownMemberIds(team).map(
        (id) => () => queryClient.prefetchQuery({ ...scheduleQuery(team.id, id), staleTime }),
      ),
      () => queryClient.prefetchQuery({ ...teamAbsencesQuery(team), staleTime }),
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
