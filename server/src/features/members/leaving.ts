import type { TeamWrite } from '../../access/teamAccess';
import { loadTeamUsers, userIdsOf } from '../../access/teamUsers';
import { isAnyOf } from '../../db/expressions';
import { releaseCarPlaces } from '../answers/carPlaces';

/**
 * Runs a change to the roster that may cost someone their access, and returns those it did. Their sockets
 * stop hearing of the team, and their personal invites and notices of it go.
 */
export async function withAccessLoss(
  { db, team, live }: TeamWrite,
  change: () => Promise<unknown>,
): Promise<string[]> {
  const before = userIdsOf(await loadTeamUsers(db, team.id));
  await change();
  const after = new Set(userIdsOf(await loadTeamUsers(db, team.id)));
  const lost = before.filter((userId) => !after.has(userId));
  await db
    .deleteFrom('personalInvites')
    .where('teamId', '=', team.id)
    .where(isAnyOf('issuedBy', lost))
    .execute();
  await db.deleteFrom('notices').where('teamId', '=', team.id).where(isAnyOf('userId', lost)).execute();
  live.access('lost', team.id, lost);
  live.changed('team.changed', team.id);
  return lost;
}

/** The members leave the team. Events that are over keep their answers. Returns the users who lost access. */
export function deactivateMembers(write: TeamWrite, memberIds: readonly string[]): Promise<string[]> {
  const { db, now, team } = write;
  const notOver = db
    .selectFrom('events')
    .select('id')
    .where('teamId', '=', team.id)
    .where('endsAt', '>', now);
  return withAccessLoss(write, async () => {
    await Promise.all([
      db.updateTable('members').set({ active: false }).where(isAnyOf('id', memberIds)).execute(),
      db
        .deleteFrom('personalInvites')
        .where('teamId', '=', team.id)
        .where(isAnyOf('memberId', memberIds))
        .execute(),
      db
        .deleteFrom('answers')
        .where(isAnyOf('memberId', memberIds))
        .where('eventId', 'in', notOver)
        .execute(),
      db
        .updateTable('duties')
        .set({ assigneeMemberId: null })
        .where(isAnyOf('assigneeMemberId', memberIds))
        .where('eventId', 'in', notOver)
        .execute(),
    ]);
    await releaseCarPlaces(write);
  });
}
