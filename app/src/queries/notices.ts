import type { Notice } from '@attendance/core/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { fetchNotices, markNoticesRead } from '../api/notices';
import { usePages } from './paging';
import { refresh } from './queryClient';

const NOTICES_KEY = ['notices'];

export function useNotices(): UseInfiniteQueryResult<Notice[]> {
  return usePages(NOTICES_KEY, fetchNotices);
}

export function refreshNotices(): Promise<void> {
  return refresh(NOTICES_KEY);
}

/** Offline they stay marked as new, which loses nothing. */
export function readNotices(): void {
  markNoticesRead().then(refreshNotices, () => {});
}
