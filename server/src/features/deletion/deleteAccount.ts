import type { DeletionPreview } from '@attendance/core/contract';
import { sql } from 'kysely';
import { lockAccount, type TeamWrite } from '../../access/teamAccess';
import type { Db } from '../../db/db';
import { isAnyOf } from '../../db/expressions';
import type { Write } from '../../db/transact';
import { Refusal } from '../../http/refusal';
import { dissolveParentsCars } from '../carpools/dissolveCars';
import { dropUnusedImages } from '../images/images';
import { byName } from '../members/byName';
import { deactivateMembers } from '../members/leaving';

interface VanishingMember {
  id: string;
  teamId: string;
  userId: string | null;
  name: string;
  active: boolean;
}

/** The user's own rows, and their children who have neither an account nor another parent. Former ones too. */
function loadVanishingMembers(db: Db, userId: string): Promise<VanishingMember[]> {
  const members = db
    .selectFrom('members')
    .select(['id', 'teamId', 'userId', 'name', 'active'])
    .$narrowType<{ name: string }>();
  const children = members
    .where('userId', 'is', null)
    .where('name', 'is not', null)
    .where('id', 'in', db.selectFrom('guardianLinks').select('memberId').where('parentUserId', '=', userId))
    .where(
      sql<boolean>`not exists (select from guardian_links where member_id = members.id and parent_user_id <> ${userId})`,
    );
  return members.where('userId', '=', userId).unionAll(children).execute();
}

function loadTeamsCoachedAlone(db: Db, userId: string): Promise<DeletionPreview['lastCoachOf']> {
  return db
    .selectFrom('memberUsers as me')
    .innerJoin('teams', 'teams.id', 'me.teamId')
    .select(['teams.id', 'teams.name'])
    .where('me.userId', '=', userId)
    .where('me.isCoach', '=', true)
    .where(
      sql<boolean>`not exists (select from member_users where team_id = teams.id and is_coach and user_id <> me.user_id)`,
    )
    .execute();
}

export async function previewDeletion(db: Db, userId: string): Promise<DeletionPreview> {
  const [teams, members] = await Promise.all([
    loadTeamsCoachedAlone(db, userId),
    loadVanishingMembers(db, userId),
  ]);
  const children = members.filter((member) => member.userId === null).map(({ id, name }) => ({ id, name }));
  return { lastCoachOf: teams.sort(byName), childrenWithoutOtherParent: children.sort(byName) };
}

async function leaveTeam(write: TeamWrite, vanishing: VanishingMember[]): Promise<void> {
  const { team, userId } = write;
  await dissolveParentsCars(write, userId);
  const leaving = vanishing.filter((member) => member.active && member.teamId === team.id);
  await deactivateMembers(
    write,
    leaving.map(({ id }) => id),
  );
}

/** Answers and ticks stay as counts. Absences are deleted without releasing their automatic Outs, for the same reason. */
async function anonymise(db: Db, userId: string, memberIds: string[]): Promise<void> {
  await Promise.all([
    db
      .updateTable('members')
      .set({ name: null, birthday: null, photoId: null })
      .where(isAnyOf('id', memberIds))
      .execute(),
    db.updateTable('answers').set({ reason: null }).where(isAnyOf('memberId', memberIds)).execute(),
    db.deleteFrom('absences').where(isAnyOf('memberId', memberIds)).execute(),
    db.deleteFrom('guardianLinks').where(isAnyOf('memberId', memberIds)).execute(),
    db
      .updateTable('carpools')
      .set({ note: null })
      .where((row) => row.or([row('driverUserId', '=', userId), isAnyOf('driverMemberId', memberIds)]))
      .execute(),
  ]);
}

export async function deleteAccount(write: Write, userId: string): Promise<void> {
  const { db, live } = write;
  const teams = await lockAccount(db, userId);
  if ((await loadTeamsCoachedAlone(db, userId)).length > 0) throw new Refusal('last_coach');

  const vanishing = await loadVanishingMembers(db, userId);
  // It may be a former team, so the user acts with no rights.
  const standing = { isCoach: false, selfMemberId: null, childMemberIds: [] };
  for (const team of teams) await leaveTeam({ ...write, team, userId, standing }, vanishing);

  await anonymise(
    db,
    userId,
    vanishing.map(({ id }) => id),
  );
  await dropUnusedImages(
    db,
    teams.map(({ id }) => id),
  );
  // Sessions, push tokens, notices, parent links and the photo go with this row.
  await db.deleteFrom('users').where('id', '=', userId).execute();
  live.signedOut(userId);
}
