import type { InvitePreview } from '@attendance/core/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchInvitePreview } from '../api/invites';

export function useInvitePreview(code: string): UseQueryResult<InvitePreview> {
  return useQuery({
    queryKey: ['invite', code],
    queryFn: () => fetchInvitePreview(code),
    // Joining uses a personal invite up, so a second fetch would call it invalid just as it worked.
    enabled: (query) => query.state.dataUpdatedAt === 0,
    gcTime: 0,
  });
}
