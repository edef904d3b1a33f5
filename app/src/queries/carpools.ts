import type { CarpoolList } from '@attendance/core/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { fetchCarpools } from '../api/carpools';
import { eventKey } from './queryClient';

export function carpoolsQuery(teamId: string, eventId: string): UseQueryOptions<CarpoolList> {
  return { queryKey: eventKey(teamId, eventId, 'carpools'), queryFn: () => fetchCarpools(eventId) };
}

export function useCarpools(teamId: string, eventId: string): UseQueryResult<CarpoolList> {
  return useQuery(carpoolsQuery(teamId, eventId));
}
