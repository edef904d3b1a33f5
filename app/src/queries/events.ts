import type { Answer, EventDetail, List, TeamEvent } from '@attendance/core/contract';
import { MINUTE_MS, toInstant } from '@attendance/core/rules';
import {
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchEvent, fetchPastEvents, fetchUpcomingEvents } from '../api/events';
import { withAnswer } from '../offline/shownAnswers';
import { serverNow } from '../stores/clock';
import { usePages } from './paging';
import { eventKey, queryClient, refresh, teamKey } from './queryClient';

const DETAILS_KEPT_READY = 12;
const DETAILS_FRESH_MS = 10 * MINUTE_MS;

const upcomingKey = (teamId: string): QueryKey => teamKey(teamId, 'upcoming');
const pastKey = (teamId: string): QueryKey => teamKey(teamId, 'past');

function detailQuery(
  teamId: string,
  eventId: string,
): { queryKey: QueryKey; queryFn(): Promise<EventDetail> } {
  return { queryKey: eventKey(teamId, eventId), queryFn: () => fetchEvent(eventId) };
}

/** So that the next events open with no signal. One after another, to leave the line free for taps. */
async function keepDetailsReady(events: TeamEvent[], signal: AbortSignal): Promise<void> {
  for (const { teamId, id } of events.slice(0, DETAILS_KEPT_READY)) {
    if (signal.aborted || !queryClient.getQueryState(upcomingKey(teamId))) return;
    await queryClient.prefetchQuery({ ...detailQuery(teamId, id), staleTime: DETAILS_FRESH_MS });
  }
}

function upcomingQuery(teamId: string): {
  queryKey: QueryKey;
  queryFn(context: { signal: AbortSignal }): Promise<TeamEvent[]>;
} {
  return {
    queryKey: upcomingKey(teamId),
    queryFn: async ({ signal }) => {
      const events = await fetchUpcomingEvents(teamId);
      void keepDetailsReady(events, signal);
      return events;
    },
  };
}

export function useUpcomingEvents(teamId: string): UseQueryResult<TeamEvent[]> {
  return useQuery(upcomingQuery(teamId));
}

export function usePastEvents(teamId: string): UseInfiniteQueryResult<TeamEvent[]> {
  return usePages(pastKey(teamId), (cursor) => fetchPastEvents(teamId, toInstant(serverNow()), cursor));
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

/** Puts an answer that the server gave into the list and the detail, unless they hold a later one. */
export function keepAnswer({ teamId, eventId }: { teamId: string; eventId: string }, answer: Answer): void {
  const patch = <E extends TeamEvent>(event: E): E => {
    const known = event.answers.find((other) => other.memberId === answer.memberId);
    return known && known.version <= answer.version ? withAnswer(event, answer) : event;
  };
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
