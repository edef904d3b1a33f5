import type { Team, TeamInput } from '@attendance/core/contract';
import { request, requestAllPages } from './http';

export const fetchTeams = (): Promise<Team[]> => requestAllPages('/teams');

export const createTeam = (data: TeamInput): Promise<Team> => request('POST', '/teams', { data });
