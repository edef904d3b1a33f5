import type { List } from '@attendance/core/contract';
import {
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { FlatListProps } from 'react-native';

function allPages<T>(data: InfiniteData<List<T>>): T[] {
  return data.pages.flatMap((page) => page.items);
}

/** A list that grows without end, fetched a page at a time. */
export function pagesQuery<T>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<List<T>>,
): UseInfiniteQueryOptions<List<T>, Error, T[], QueryKey, string> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: allPages<T>,
  };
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
