import { randomUUID } from 'node:crypto';
import type { Team, User } from '@attendance/core/contract';
import { sql } from 'kysely';
import { lockAccount, type TeamWrite } from '../../access/teamAccess';
import type { Db } from '../../db/db';
import { isAnyOf } from '../../db/expressions';
import type { Row } from '../../db/tables';
import type { Write } from '../../db/transact';
import { invalidInput } from '../../http/refusal';
import { loadUser } from '../accounts/users';
import { viewTeam } from '../teams/teamViews';
import { changeTeam } from '../teams/teamWrites';
import { IMAGE_TYPE, type Reencoded } from './reencode';

/** Each upload gets a new id, so a picture can be cached for good. */
async function storeImage(
  db: Db,
  owner: { teamId: string } | { userId: string },
  picture: Reencoded,
): Promise<string> {
  if ('fault' in picture) throw invalidInput({ file: picture.fault });
  const id = randomUUID();
  await db
    .insertInto('images')
    .values({ id, ...owner, contentType: IMAGE_TYPE, bytes: picture.bytes })
    .execute();
  return id;
}

/** Deletes the pictures of these teams that are no longer a logo or a member's photo. */
export async function dropUnusedImages(db: Db, teamIds: readonly string[]): Promise<void> {
  await db
    .deleteFrom('images')
    .where(isAnyOf('teamId', teamIds))
    .where(sql<boolean>`not exists (select from teams where id = images.team_id and logo_id = images.id)`)
    .where(
      sql<boolean>`not exists (select from members where team_id = images.team_id and photo_id = images.id)`,
    )
    .execute();
}

export async function setLogo(write: TeamWrite, picture: Reencoded): Promise<Team> {
  const { db, team } = write;
  const changed = await changeTeam(write, { logoId: await storeImage(db, { teamId: team.id }, picture) });
  await dropUnusedImages(db, [team.id]);
  return viewTeam(changed);
}

export async function setMemberPhoto(
  { db, live, team }: TeamWrite,
  memberId: string,
  picture: Reencoded,
): Promise<void> {
  const photoId = await storeImage(db, { teamId: team.id }, picture);
  await db.updateTable('members').set({ photoId }).where('id', '=', memberId).execute();
  await dropUnusedImages(db, [team.id]);
  live.changed('team.changed', team.id);
}

/** An account's photo shows in all its teams. */
export async function setUserPhoto(write: Write, userId: string, picture: Reencoded): Promise<User> {
  const { db, live } = write;
  const teamIds = (await lockAccount(db, userId)).map(({ id }) => id);
  // Refuses an account that was deleted while its picture was on the way.
  await loadUser(write, userId);
  await db.deleteFrom('images').where('userId', '=', userId).execute();
  const photoId = await storeImage(db, { userId }, picture);
  await db.updateTable('users').set({ photoId }).where('id', '=', userId).execute();
  await db.updateTable('members').set({ photoId }).where('userId', '=', userId).execute();
  await dropUnusedImages(db, teamIds);
  for (const teamId of teamIds) live.changed('team.changed', teamId);
  return loadUser(write, userId);
}

/** One's own photo, a logo or an active member's photo in one's teams, or the logo of the team one is invited to. */
export function findVisibleImage(
  db: Db,
  id: string,
  { userId, invitedLogoId }: { userId: string; invitedLogoId: string | null },
): Promise<Pick<Row<'images'>, 'contentType' | 'bytes'> | undefined> {
  const myTeams = sql`(select team_id from member_users where user_id = ${userId})`;
  return db
    .selectFrom('images')
    .select(['contentType', 'bytes'])
    .where('id', '=', id)
    .where(
      sql<boolean>`(user_id = ${userId} or id = ${invitedLogoId}
        or exists (select from teams where logo_id = images.id and teams.id in ${myTeams})
        or exists (select from members where photo_id = images.id and active and team_id in ${myTeams}))`,
    )
    .executeTakeFirst();
}
