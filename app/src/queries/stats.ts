import type { Attendance, Season, Stats } from '@attendance/core/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchAttendance, fetchSeasons, fetchStats } from '../api/stats';
import { eventKey, teamKey } from './queryClient';

/** Latest first. */
export function useSeasons(teamId: string): UseQueryResult<Season[]> {
  return useQuery({ queryKey: teamKey(teamId, 'seasons'), queryFn: () => fetchSeasons(teamId) });
}

/** With no season, the one that holds today. */
export function useStats(teamId: string, seasonId?: string): UseQueryResult<Stats> {
  return useQuery({
    queryKey: teamKey(teamId, 'stats', seasonId ?? 'current'),
    queryFn: () => fetchStats(teamId, seasonId),
  });
}

export function useAttendance(teamId: string, eventId: string): UseQueryResult<Attendance> {
  return useQuery({
    queryKey: eventKey(teamId, eventId, 'attendance'),
    queryFn: () => fetchAttendance(eventId),
  });
}
