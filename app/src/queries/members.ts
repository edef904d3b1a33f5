import type { Member } from '@attendance/core/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { fetchMembers } from '../api/members';
import { teamKey } from './queryClient';

export function membersQuery(teamId: string): UseQueryOptions<Member[]> {
  return { queryKey: teamKey(teamId, 'members'), queryFn: () => fetchMembers(teamId) };
}

export function useMembers(teamId: string): UseQueryResult<Member[]> {
  return useQuery(membersQuery(teamId));
}
