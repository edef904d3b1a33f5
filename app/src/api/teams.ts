import type { Team, TeamInput, TeamPatch } from '@attendance/core/contract';
import { request, requestAllPages } from './http';

export const fetchTeams = (): Promise<Team[]> => requestAllPages('/teams');

export const createTeam = (data: TeamInput): Promise<Team> => request('POST', '/teams', { data });

export const updateTeam = (teamId: string, data: TeamPatch): Promise<Team> =>
  request('PATCH', `/teams/${teamId}`, { data });

export const deleteTeam = (teamId: string): Promise<void> => request('DELETE', `/teams/${teamId}`);
