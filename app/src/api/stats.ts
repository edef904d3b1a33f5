import type { Attendance, Season, Stats } from '@attendance/core/contract';
import { request, requestAllPages } from './http';

export const fetchSeasons = (teamId: string): Promise<Season[]> =>
  requestAllPages(`/teams/${teamId}/seasons`);

export const fetchStats = (teamId: string, seasonId?: string): Promise<Stats> =>
  request('GET', `/teams/${teamId}/stats`, { params: { seasonId } });

export const fetchAttendance = (eventId: string): Promise<Attendance> =>
  request('GET', `/events/${encodeURIComponent(eventId)}/attendance`);

export const saveAttendance = (eventId: string, data: Attendance): Promise<Attendance> =>
  request('PUT', `/events/${eventId}/attendance`, { data });
