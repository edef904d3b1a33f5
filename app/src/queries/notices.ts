import type { Notice, Team } from '@attendance/core/contract';
import { InfiniteQueryObserver, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { fetchNotices, markNoticesRead } from '../api/notices';
import { pagesQuery } from './paging';
import { queryClient, refresh } from './queryClient';

const noticesQuery = pagesQuery(['notices'], fetchNotices);

export function useNotices(): UseInfiniteQueryResult<Notice[]> {
  return useInfiniteQuery(noticesQuery);
}

/** Keeps the list current on every screen, and reports it each time that it has come from the server. */
export function watchNotices(listener: (notices: Notice[]) => void): () => void {
  return new InfiniteQueryObserver(queryClient, noticesQuery).subscribe(({ data, dataUpdatedAt }) => {
    // The device's copy is restored with no time.
    if (data && dataUpdatedAt > 0) listener(data);
  });
}

/** To someone in several teams, "Cancelled: Training" must also say whose. */
export function noticeText({ teamId, text }: Notice, teams: Team[] = []): string {
  const team = teams.length > 1 && teams.find(({ id }) => id === teamId);
  return team ? `${team.name}: ${text}` : text;
}

export function refreshNotices(): Promise<void> {
  return refresh(noticesQuery.queryKey);
}

/** Offline they stay marked as new, which loses nothing. */
export function readNotices(): void {
  markNoticesRead().then(refreshNotices, () => {});
}
