import type { Row } from '../../db/tables';
import type { Write } from '../../db/transact';
import type { Profile } from '../accounts/users';

/** A write, under the team's lock, by someone who may have no access to the team yet. */
export interface JoinWrite extends Write {
  team: Row<'teams'>;
  userId: string;
  profile: Profile;
}

export async function linkGuardian({ db, team, userId }: JoinWrite, memberIds: string[]): Promise<void> {
  if (memberIds.length === 0) return;
  const links = memberIds.map((memberId) => ({ teamId: team.id, memberId, parentUserId: userId }));
  await db.insertInto('guardianLinks').values(links).execute();
}
