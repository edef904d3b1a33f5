import type { Member } from '@attendance/core/contract';
import { requestAllPages } from './http';

export const fetchMembers = (teamId: string): Promise<Member[]> =>
  requestAllPages(`/teams/${teamId}/members`);
