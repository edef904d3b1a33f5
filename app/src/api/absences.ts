import type { Absence, AbsenceInput, AbsencePatch, MemberSchedule } from '@attendance/core/contract';
import type { Day } from '@attendance/core/rules';
import { request, requestAllPages } from './http';

export const fetchTeamAbsences = (teamId: string, from: Day): Promise<Absence[]> =>
  requestAllPages(`/teams/${teamId}/absences`, { from });

export const fetchSchedule = (memberId: string): Promise<MemberSchedule> =>
  request('GET', `/members/${encodeURIComponent(memberId)}/schedule`);

export const createAbsence = (teamId: string, data: AbsenceInput): Promise<Absence> =>
  request('POST', `/teams/${teamId}/absences`, { data });

export const updateAbsence = (absenceId: string, data: AbsencePatch): Promise<Absence> =>
  request('PATCH', `/absences/${absenceId}`, { data });

export const deleteAbsence = (absenceId: string): Promise<void> =>
  request('DELETE', `/absences/${absenceId}`);
