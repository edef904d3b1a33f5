import type { Duty } from '@attendance/core/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchDuties } from '../api/duties';
import { eventKey } from './queryClient';

export function useDuties(teamId: string, eventId: string): UseQueryResult<Duty[]> {
  return useQuery({ queryKey: eventKey(teamId, eventId, 'duties'), queryFn: () => fetchDuties(eventId) });
}
