import { fault, type Member, type RosterEntryInput } from '@attendance/core/contract';
import { dayIn, LIMITS, type MemberRole, relationTo } from '@attendance/core/rules';
import { sql } from 'kysely';
import type { TeamWrite } from '../../access/teamAccess';
import { loadTeamUsers } from '../../access/teamUsers';
import type { Db } from '../../db/db';
import { newRowId } from '../../db/newRowId';
import { invalidInput, Refusal } from '../../http/refusal';
import { dissolveParentsCars } from '../carpools/dissolveCars';
import { deactivateMembers, withAccessLoss } from './leaving';
import { type ActiveMember, viewMember } from './memberViews';

/** Call after adding members: the refusal rolls them back. */
export async function refuseOverfullTeam(db: Db, teamId: string, field: string): Promise<void> {
  const { count } = await db
    .selectFrom('members')
    .select(sql<number>`count(*)::int`.as('count'))
    .where('teamId', '=', teamId)
    .where('active', '=', true)
    .executeTakeFirstOrThrow();
  if (count > LIMITS.membersPerTeam)
    throw invalidInput({ [field]: fault('too_many_members', LIMITS.membersPerTeam) });
}

async function refuseLastCoach({ db, team }: TeamWrite, member: ActiveMember): Promise<void> {
  if (member.role !== 'coach') return;
  const users = await loadTeamUsers(db, team.id);
  if (!users.some((user) => user.isCoach && user.memberId !== member.id)) throw new Refusal('last_coach');
}

async function barFromTeamLink({ db, team }: TeamWrite, userIds: string[]): Promise<void> {
  await sql`insert into barred_users select ${team.id}::uuid, unnest(${userIds}::uuid[]) on conflict do nothing`.execute(
    db,
  );
}

export async function addRosterEntry(
  write: TeamWrite,
  { opId, ...person }: RosterEntryInput,
): Promise<Member> {
  const { db, now, team, live } = write;
  if (person.birthday > dayIn(now, team.timeZone)) throw invalidInput({ birthday: 'in_the_future' });
  const { id, repeated } = await newRowId(write, { table: 'members', ownerId: team.id, opId });
  if (repeated) return viewMember(write, id);
  await db
    .insertInto('members')
    .values({ ...person, id, teamId: team.id, joinedAt: now })
    .execute();
  await refuseOverfullTeam(db, team.id, 'name');
  live.changed('team.changed', team.id);
  return viewMember(write, id);
}

export async function changeRole(write: TeamWrite, member: ActiveMember, role: MemberRole): Promise<Member> {
  if (role === 'coach' && member.userId === null) throw invalidInput({ role: 'needs_account' });
  if (role !== 'coach') await refuseLastCoach(write, member);
  await write.db.updateTable('members').set({ role }).where('id', '=', member.id).execute();
  write.live.changed('team.changed', write.team.id);
  return viewMember(write, member.id);
}

/** Whoever leaves may come back with the same link. Whoever a coach removes may not. */
export async function removeMember(write: TeamWrite, member: ActiveMember): Promise<void> {
  await refuseLastCoach(write, member);
  const lost = await deactivateMembers(write, [member.id]);
  if (relationTo(write.standing, member.id) !== 'coach') return;
  await write.db.updateTable('members').set({ barred: true }).where('id', '=', member.id).execute();
  await barFromTeamLink(write, lost);
}

export async function unlinkGuardian(write: TeamWrite, memberId: string, userId: string): Promise<void> {
  const { db } = write;
  const lost = await withAccessLoss(write, () =>
    db
      .deleteFrom('guardianLinks')
      .where('memberId', '=', memberId)
      .where('parentUserId', '=', userId)
      .execute(),
  );
  await dissolveParentsCars(write, userId, memberId);
  await barFromTeamLink(write, lost);
}
