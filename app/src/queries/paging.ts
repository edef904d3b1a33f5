import type { List } from '@attendance/core/contract';
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { FlatListProps } from 'react-native';

function allPages<T>(data: InfiniteData<List<T>>): T[] {
  return data.pages.flatMap((page) => page.items);
}

/** A list that grows without end, fetched a page at a time. */
export function usePages<T>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<List<T>>,
): UseInfiniteQueryResult<T[]> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: allPages<T>,
  });
}

/** The list props that fetch the next page as the end comes near. */
export function pagedList<T>(
  query: UseInfiniteQueryResult<T[]>,
): Pick<FlatListProps<T>, 'data' | 'onEndReached'> {
  return {
    data: query.data,
    onEndReached: () => void (query.hasNextPage && !query.isFetching && query.fetchNextPage()),
  };
}
