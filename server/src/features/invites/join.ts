import type { Joined, JoinInput } from '@attendance/core/contract';
import { ownMemberIds } from '@attendance/core/rules';
import { loadAccess, lockTeam, refuseIfLapsed, type TeamWrite } from '../../access/teamAccess';
import type { Write } from '../../db/transact';
import { found } from '../../http/refusal';
import { reconcileAbsences } from '../absences/reconcile';
import { requireProfile } from '../accounts/users';
import { listMembers } from '../members/memberViews';
import { findInvite } from './findInvite';
import { usePersonalInvite } from './personalInvites';
import { refuseBarredUser, useTeamLink } from './teamLink';

/** The absences of those who come back apply again, also to events that were made while they were gone. */
async function reviveAbsences(write: TeamWrite, memberIds: string[]): Promise<void> {
  const events = await write.db
    .selectFrom('events')
    .select(['id', 'firstDay', 'lastDay'])
    .where('teamId', '=', write.team.id)
    .execute();
  await reconcileAbsences(write, events, memberIds);
}

export async function joinTeam(
  write: Write,
  userId: string,
  text: string,
  input: JoinInput,
): Promise<Joined> {
  const { db, now, live } = write;
  const teamId = found(await findInvite(db, now, text)).team.id;
  const profile = await requireProfile(db, userId);
  await lockTeam(db, ['teams', teamId]);
  // Read again: the code may have been used or regenerated while this waited for the lock.
  const { code, team, personal } = found(await findInvite(db, now, text));
  const joinWrite = { ...write, team, userId, profile };

  if (!personal) await refuseBarredUser(joinWrite);
  refuseIfLapsed(team, now);
  if (personal) await usePersonalInvite(joinWrite, code, personal);
  const returningIds = personal ? [] : await useTeamLink(joinWrite, input);

  const access = await loadAccess(write, userId, ['teams', teamId]);
  if (returningIds.length > 0) await reviveAbsences({ ...write, ...access }, returningIds);
  live.access('gained', teamId, [userId]);
  live.changed('team.changed', teamId);
  return { teamId, members: await listMembers(access, ownMemberIds(access.standing)) };
}
