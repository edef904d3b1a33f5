import type { Duty } from '@attendance/core/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { fetchDuties } from '../api/duties';
import { eventKey } from './queryClient';

export function dutiesQuery(teamId: string, eventId: string): UseQueryOptions<Duty[]> {
  return { queryKey: eventKey(teamId, eventId, 'duties'), queryFn: () => fetchDuties(eventId) };
}

export function useDuties(teamId: string, eventId: string): UseQueryResult<Duty[]> {
  return useQuery(dutiesQuery(teamId, eventId));
}
