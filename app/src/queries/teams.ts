import type { Team } from '@attendance/core/contract';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchTeams } from '../api/teams';
import { clearImageCache } from '../platform/imageCache';
import { queryClient, refresh } from './queryClient';

function forgetLostTeams(teams: Team[]): void {
  const lost = queryClient.getQueryCache().findAll({
    queryKey: ['team'],
    predicate: ({ queryKey }) => !teams.some((team) => team.id === queryKey[1]),
  });
  for (const query of lost) queryClient.getQueryCache().remove(query);
  if (lost.length > 0) void clearImageCache();
}

const teamsQuery = queryOptions({
  queryKey: ['teams'],
  queryFn: async ({ signal }) => {
    const teams = await fetchTeams();
    if (!signal.aborted) forgetLostTeams(teams);
    return teams;
  },
});

export function useTeams(): UseQueryResult<Team[]> {
  return useQuery(teamsQuery);
}

/** Null when the user is not in it. The count belongs to the team list: it moves with every tap, and would redraw all. */
export function useTeamById(teamId: string | null): UseQueryResult<Team | null> {
  return useQuery({
    ...teamsQuery,
    select(teams) {
      const team = teams.find(({ id }) => id === teamId);
      return team ? { ...team, unansweredEvents: 0 } : null;
    },
  });
}

export function knownTeams(): Team[] | undefined {
  return queryClient.getQueryData(teamsQuery.queryKey);
}

export function refreshTeams(): Promise<void> {
  return refresh(teamsQuery.queryKey);
}

/** After creating or joining a team: resolves once the list holds it. */
export async function loadTeams(): Promise<void> {
  await queryClient.cancelQueries(teamsQuery);
  await queryClient.prefetchQuery(teamsQuery);
}
