import type { Member } from '@attendance/core/contract';
import { type Day, mayActFor, ownMemberIds, type TeamStanding } from '@attendance/core/rules';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { TeamAccess } from '../../access/teamAccess';
import type { Db } from '../../db/db';
import { isAnyOf } from '../../db/expressions';
import type { Row, Tables } from '../../db/tables';
import { imageUrl } from '../../http/imageUrl';
import { found } from '../../http/refusal';
import { byName } from './byName';

export type ActiveMember = Row<'members'> & { name: string; birthday: Day; guardians: Member['guardians'] };

function activeMembers(db: Db): SelectQueryBuilder<Tables, 'members', ActiveMember> {
  const guardians = sql<Member['guardians']>`(
    select coalesce(json_agg(json_build_object('userId', users.id, 'name', users.name) order by users.name), '[]')
    from guardian_links join users on users.id = parent_user_id where member_id = members.id)`;
  return db
    .selectFrom('members')
    .selectAll()
    .select(guardians.as('guardians'))
    .where('active', '=', true)
    .$castTo<ActiveMember>();
}

/** Undefined for someone who has left. */
export function loadMember(db: Db, memberId: string): Promise<ActiveMember | undefined> {
  return activeMembers(db).where('id', '=', memberId).executeTakeFirst();
}

function toMember(
  { id, name, role, userId, guardians, photoId, birthday }: ActiveMember,
  viewer: TeamStanding,
): Member {
  return {
    id,
    name,
    role,
    hasAccount: userId !== null,
    guardians,
    mine: ownMemberIds(viewer).includes(id),
    photoUrl: imageUrl(photoId),
    birthday: mayActFor(viewer, id) ? birthday : null,
    birthdayMonthDay: birthday.slice(5),
  };
}

export async function viewMember({ db, standing }: TeamAccess, memberId: string): Promise<Member> {
  return toMember(found(await loadMember(db, memberId)), standing);
}

/** All active members by name, or those of the given ids. */
export async function listMembers({ db, team, standing }: TeamAccess, ids?: string[]): Promise<Member[]> {
  const query = activeMembers(db).where('teamId', '=', team.id);
  const rows = await (ids ? query.where(isAnyOf('id', ids)) : query).execute();
  return rows.sort(byName).map((row) => toMember(row, standing));
}
