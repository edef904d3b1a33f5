import type { Absence, MemberSchedule, Team } from '@attendance/core/contract';
import { dayIn } from '@attendance/core/rules';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { fetchSchedule, fetchTeamAbsences } from '../api/absences';
import { serverNow } from '../stores/clock';
import { refresh, teamKey } from './queryClient';

export function teamAbsencesQuery(team: Team): UseQueryOptions<Absence[]> {
  return {
    queryKey: teamKey(team.id, 'absences', 'all'),
    queryFn: () => fetchTeamAbsences(team.id, dayIn(serverNow(), team.timeZone)),
  };
}

/** The team's absences that have not ended. Kind and note are null where the caller may not see them. */
export function useTeamAbsences(team: Team): UseQueryResult<Absence[]> {
  return useQuery(teamAbsencesQuery(team));
}

export function scheduleQuery(teamId: string, memberId: string): UseQueryOptions<MemberSchedule> {
  return { queryKey: teamKey(teamId, 'absences', memberId), queryFn: () => fetchSchedule(memberId) };
}

export function refreshAbsences(teamId: string): Promise<void> {
  return refresh(teamKey(teamId, 'absences'));
}
