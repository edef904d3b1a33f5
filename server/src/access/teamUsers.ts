import type { Db } from '../db/db';
import type { Row } from '../db/tables';

export type TeamUser = Omit<Row<'memberUsers'>, 'teamId'>;

/** Everyone with access to the team, once for each member that they are or are a parent of. */
export function loadTeamUsers(db: Db, teamId: string): Promise<TeamUser[]> {
  return db
    .selectFrom('memberUsers')
    .select(['memberId', 'userId', 'relation', 'isCoach'])
    .where('teamId', '=', teamId)
    .execute();
}

export function userIdsOf(users: readonly TeamUser[]): string[] {
  return [...new Set(users.map((user) => user.userId))];
}

/** For each user who is, or is a parent of, one of these members: which of them. */
export function familiesOf(users: readonly TeamUser[], memberIds: readonly string[]): Map<string, string[]> {
  const wanted = new Set(memberIds);
  const families = new Map<string, string[]>();
  for (const { userId, memberId } of users) {
    if (wanted.has(memberId)) families.set(userId, [...(families.get(userId) ?? []), memberId]);
  }
  return families;
}
