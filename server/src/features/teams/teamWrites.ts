import { randomUUID } from 'node:crypto';
import type { Team, TeamInput, TeamPatch } from '@attendance/core/contract';
import { DAY_MS, toInstant, toMillis, TRIAL_DAYS } from '@attendance/core/rules';
import type { Updateable } from 'kysely';
import { loadAccess, type TeamWrite } from '../../access/teamAccess';
import { loadTeamUsers, userIdsOf } from '../../access/teamUsers';
import { newRowId } from '../../db/newRowId';
import type { Tables } from '../../db/tables';
import type { Write } from '../../db/transact';
import { newInviteCode } from '../../services/secrets';
import { requireProfile } from '../accounts/users';
import { redateEvents } from '../events/eventStore';
import { viewTeam } from './teamViews';

export async function createTeam(write: Write, userId: string, { opId, ...input }: TeamInput): Promise<Team> {
  const { db, now, live } = write;
  const profile = await requireProfile(db, userId);
  const { id, repeated } = await newRowId({ db, userId }, { table: 'teams', ownerId: userId, opId });
  const view = async (): Promise<Team> => viewTeam(await loadAccess(write, userId, ['teams', id]));
  if (repeated) return view();
  const trialEndsAt = toInstant(toMillis(now) + TRIAL_DAYS * DAY_MS);
  await db
    .insertInto('teams')
    .values({ ...input, id, inviteCode: newInviteCode(), trialEndsAt, createdAt: now })
    .execute();
  await db
    .insertInto('members')
    .values({ ...profile, id: randomUUID(), teamId: id, userId, role: 'coach', joinedAt: now })
    .execute();
  live.access('gained', id, [userId]);
  return view();
}

/** Stores and announces the change, and returns the write as it sees the team from now on. */
export async function changeTeam(write: TeamWrite, change: Updateable<Tables['teams']>): Promise<TeamWrite> {
  const { id } = write.team;
  if (Object.keys(change).length === 0) return write;
  const team = await write.db
    .updateTable('teams')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  write.live.changed('team.changed', id);
  return { ...write, team };
}

export async function updateTeam(write: TeamWrite, patch: TeamPatch): Promise<Team> {
  const changed = await changeTeam(write, patch);
  if (changed.team.timeZone !== write.team.timeZone) await redateEvents(changed);
  return viewTeam(changed);
}

/** Those who were removed are barred from the old link only. */
export async function regenerateInvite(write: TeamWrite): Promise<Team> {
  const { db, team } = write;
  await db.deleteFrom('barredUsers').where('teamId', '=', team.id).execute();
  await db
    .updateTable('members')
    .set({ barred: false })
    .where('teamId', '=', team.id)
    .where('barred', '=', true)
    .execute();
  return viewTeam(await changeTeam(write, { inviteCode: newInviteCode() }));
}

export async function deleteTeam({ db, live, team }: TeamWrite): Promise<void> {
  live.access('lost', team.id, userIdsOf(await loadTeamUsers(db, team.id)));
  await db.deleteFrom('teams').where('id', '=', team.id).execute();
}
