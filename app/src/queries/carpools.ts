import type { CarpoolList } from '@attendance/core/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchCarpools } from '../api/carpools';
import { eventKey } from './queryClient';

export function useCarpools(teamId: string, eventId: string): UseQueryResult<CarpoolList> {
  return useQuery({ queryKey: eventKey(teamId, eventId, 'carpools'), queryFn: () => fetchCarpools(eventId) });
}
