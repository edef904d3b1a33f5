import type { List, Notice } from '@attendance/core/contract';
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { fetchNotices } from '../api/notices';
import { refresh } from './queryClient';

const NOTICES_KEY = ['notices'];

const allPages = (data: InfiniteData<List<Notice>>): Notice[] => data.pages.flatMap((page) => page.items);

export function useNotices(): UseInfiniteQueryResult<Notice[]> {
  return useInfiniteQuery({
    queryKey: NOTICES_KEY,
    queryFn: ({ pageParam }) => fetchNotices(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: allPages,
  });
}

export function refreshNotices(): Promise<void> {
  return refresh(NOTICES_KEY);
}
