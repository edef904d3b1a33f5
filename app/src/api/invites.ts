import type {
  InvitePreview,
  Joined,
  JoinInput,
  PersonalInvite,
  PersonalInviteInput,
  Team,
} from '@attendance/core/contract';
import { request } from './http';

export const fetchInvitePreview = (code: string): Promise<InvitePreview> =>
  request('GET', `/invites/${code}`);

export const joinTeam = (code: string, data: JoinInput): Promise<Joined> =>
  request('POST', `/invites/${code}/join`, { data });

export const regenerateTeamLink = (teamId: string): Promise<Team> =>
  request('POST', `/teams/${teamId}/invite`);

export const issuePersonalInvite = (memberId: string, data: PersonalInviteInput): Promise<PersonalInvite> =>
  request('POST', `/members/${memberId}/invite`, { data });
