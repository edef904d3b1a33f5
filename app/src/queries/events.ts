import type { Answer, EventDetail, List, TeamEvent } from '@attendance/core/contract';
import { toInstant } from '@attendance/core/rules';
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchEvent, fetchPastEvents, fetchUpcomingEvents } from '../api/events';
import { withKeptAnswer } from '../offline/shownAnswers';
import { serverNow } from '../stores/clock';
import { pagesQuery } from './paging';
import { eventKey, queryClient, refresh, teamKey } from './queryClient';

const upcomingKey = (teamId: string): QueryKey => teamKey(teamId, 'upcoming');
const pastKey = (teamId: string): QueryKey => teamKey(teamId, 'past');

export function detailQuery(
  teamId: string,
  eventId: string,
): { queryKey: QueryKey; queryFn(): Promise<EventDetail> } {
  return { queryKey: eventKey(teamId, eventId), queryFn: () => fetchEvent(eventId) };
}

export function useUpcomingEvents(teamId: string): UseQueryResult<TeamEvent[]> {
  return useQuery({ queryKey: upcomingKey(teamId), queryFn: () => fetchUpcomingEvents(teamId) });
}

export function usePastEvents(teamId: string): UseInfiniteQueryResult<TeamEvent[]> {
  return useInfiniteQuery(
    pagesQuery(pastKey(teamId), (cursor) => fetchPastEvents(teamId, toInstant(serverNow()), cursor)),
  );
}

export function useEventDetail(teamId: string, eventId: string): UseQueryResult<EventDetail> {
  return useQuery(detailQuery(teamId, eventId));
}

/** What Home knows of an event: all but the teammates' answers. */
export function listedEvent(teamId: string, eventId: string): TeamEvent | undefined {
  return queryClient.getQueryData<TeamEvent[]>(upcomingKey(teamId))?.find((event) => event.id === eventId);
}

function patchCached<T>(queryKey: QueryKey, patch: (data: T) => T): void {
  const fetching = queryClient.getQueryState(queryKey)?.fetchStatus === 'fetching';
  // A reply that is under way may be older than the patch, and would undo it.
  if (fetching) void queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData<T>(queryKey, (data) => data && patch(data));
  if (fetching) void queryClient.refetchQueries({ queryKey, exact: true });
}

function patchListed(teamId: string, eventId: string, patch: (event: TeamEvent) => TeamEvent): void {
  const patchAll = (events: TeamEvent[]): TeamEvent[] =>
    events.map((event) => (event.id === eventId ? patch(event) : event));
  patchCached(upcomingKey(teamId), patchAll);
  patchCached<InfiniteData<List<TeamEvent>>>(pastKey(teamId), (past) => ({
    ...past,
    pages: past.pages.map((page) => ({ ...page, items: patchAll(page.items) })),
  }));
}

/** Puts an answer that the server gave into the list and the detail. */
export function keepAnswer({ teamId, eventId }: { teamId: string; eventId: string }, answer: Answer): void {
  const patch = <E extends TeamEvent>(event: E): E => withKeptAnswer(event, answer);
  patchListed(teamId, eventId, patch);
  patchCached<EventDetail>(eventKey(teamId, eventId), patch);
}

/** Fetches one event and updates its row, which spares fetching a season for each teammate's tap. */
export async function refreshEvent(teamId: string, eventId: string): Promise<void> {
  const query = detailQuery(teamId, eventId);
  void queryClient.invalidateQueries({
    queryKey: query.queryKey,
    predicate: ({ queryKey }) => queryKey.length > query.queryKey.length,
  });
  await queryClient.cancelQueries({ queryKey: query.queryKey, exact: true });
  await queryClient.prefetchQuery(query);

  const { data, error } = queryClient.getQueryState<EventDetail>(query.queryKey) ?? {};
  if (error || !data) return refresh(upcomingKey(teamId));
  const { openDuties: _, answers, ...fields } = data;
  patchListed(teamId, eventId, (listed) => ({
    ...fields,
    answers: listed.answers.map((own) => answers.find((answer) => answer.memberId === own.memberId) ?? own),
  }));
}
