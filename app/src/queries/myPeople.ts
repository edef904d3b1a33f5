import type { Member, MemberSchedule, Team } from '@attendance/core/contract';
import { useQueries } from '@tanstack/react-query';
import type { Loadable } from '../components/kit/Loaded';
import { scheduleQuery } from './absences';
import { membersQuery } from './members';
import { useTeams } from './teams';

/** One member of one team. A child who plays in two teams is two of these. */
export interface TeamPerson {
  team: Team;
  member: Member;
}

/** Whatever has loaded is shown, so one team that is not on the device does not hide the others. */
function joined<T, R>(queries: Loadable<T>[], itemsOf: (data: T, index: number) => R[]): Loadable<R[]> {
  const waiting = queries.some((query) => query.data === undefined && !query.error);
  const nothing = queries.length > 0 && queries.every((query) => query.data === undefined);
  return {
    data:
      waiting || nothing
        ? undefined
        : queries.flatMap(({ data }, index) => (data ? itemsOf(data, index) : [])),
    error: waiting || !nothing ? null : (queries[0]?.error ?? null),
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}

/** Every member that I may act for in any of my teams; `member.mine` marks myself and my children. */
export function usePeopleInMyCare(): Loadable<TeamPerson[]> {
  const teams = useTeams().data ?? [];
  const squads = useQueries({ queries: teams.map((team) => membersQuery(team.id)) });
  return joined(squads, (members, index) => {
    const team = teams[index];
    return team
      ? members.filter((member) => member.mine || team.isCoach).map((member) => ({ team, member }))
      : [];
  });
}

export type ScheduledPerson = TeamPerson & { schedule: MemberSchedule };

/** `checked` is false until the server has been asked, since the device's copy may be days old. */
export function useSchedules(people: TeamPerson[]): Loadable<ScheduledPerson[]> & { checked: boolean } {
  const schedules = useQueries({
    queries: people.map(({ team, member }) => scheduleQuery(team.id, member.id)),
  });
  return {
    ...joined(schedules, (schedule, index) => (people[index] ? [{ ...people[index], schedule }] : [])),
    checked: schedules.every((query) => query.isFetchedAfterMount),
  };
}
