import type { Member, RosterEntryInput } from '@attendance/core/contract';
import type { MemberRole } from '@attendance/core/rules';
import { request, requestAllPages } from './http';

export const fetchMembers = (teamId: string): Promise<Member[]> =>
  requestAllPages(`/teams/${teamId}/members`);

export const addRosterEntry = (teamId: string, data: RosterEntryInput): Promise<Member> =>
  request('POST', `/teams/${teamId}/members`, { data });

export const changeRole = (memberId: string, role: MemberRole): Promise<Member> =>
  request('PATCH', `/members/${memberId}`, { data: { role } });

export const removeMember = (memberId: string): Promise<void> => request('DELETE', `/members/${memberId}`);

export const unlinkParent = (memberId: string, userId: string): Promise<void> =>
  request('DELETE', `/members/${memberId}/guardians/${userId}`);
