import { randomUUID } from 'node:crypto';
import type { User } from '@attendance/core/contract';
import { type Day, dayIn, isAdultOn, type Language } from '@attendance/core/rules';
import { sql } from 'kysely';
import type { Db } from '../../db/db';
import type { Instant } from '../../db/tables';
import type { Write } from '../../db/transact';
import { imageUrl } from '../../http/imageUrl';
import { invalidInput, Refusal } from '../../http/refusal';

// An account has no time zone. Where the day begins first, nobody is turned away on their 16th birthday.
const EARLIEST_ZONE = 'Pacific/Kiritimati';

export function accountToday(now: Instant): Day {
  return dayIn(now, EARLIEST_ZONE);
}

export async function findOrCreateUser(
  { db, now }: Write,
  email: string,
  language: Language,
): Promise<string> {
  const user = await db
    .insertInto('users')
    .values({ id: randomUUID(), email, language, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ createdAt: sql`users.created_at` }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

export async function loadUser({ db, now }: Pick<Write, 'db' | 'now'>, userId: string): Promise<User> {
  const pushTokens = sql<string[]>`array(
    select distinct push_token from sessions where user_id = users.id and push_token is not null)`;
  const row = await db
    .selectFrom('users')
    .selectAll()
    .select(pushTokens.as('pushTokens'))
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!row) throw new Refusal('signed_out');
  const { photoId, ...user } = row;
  const isAdult = user.birthday !== null && isAdultOn(user.birthday, accountToday(now));
  return { ...user, photoUrl: imageUrl(photoId), isAdult };
}

export interface Profile {
  name: string;
  birthday: Day;
  photoId: string | null;
}

/** Nobody enters a team before giving a name and an age. Locks the user until the commit. */
export async function requireProfile(db: Db, userId: string): Promise<Profile> {
  const user = await db
    .selectFrom('users')
    .select(['name', 'birthday', 'photoId'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) throw new Refusal('signed_out');
  const { name, birthday, photoId } = user;
  if (name === null || birthday === null) throw invalidInput({ profile: 'profile_incomplete' });
  return { name, birthday, photoId };
}
