import type { Season, SeasonInput } from '@attendance/core/contract';
import { request } from './http';

export const createSeason = (teamId: string, data: SeasonInput): Promise<Season> =>
  request('POST', `/teams/${teamId}/seasons`, { data });

export const updateSeason = (seasonId: string, data: Partial<SeasonInput>): Promise<Season> =>
  request('PATCH', `/seasons/${seasonId}`, { data });

export const deleteSeason = (seasonId: string): Promise<void> => request('DELETE', `/seasons/${seasonId}`);
