import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, toInstant, toMillis } from '@attendance/core/rules';
import { sql } from 'kysely';
import type { Db } from '../../db/db';
import type { Row } from '../../db/tables';
import type { Write } from '../../db/transact';
import { Refusal, tooSoon } from '../../http/refusal';
import { hashSecret } from '../../services/secrets';

export const CODE_MINUTES = 10;
export const RESEND_SECONDS = 60;
export const CODES_COUNT_FOR_MS = HOUR_MS;
const CODES_AN_HOUR = 10;
const ATTEMPTS = 5;

const hashCode = (id: string, code: string): string => hashSecret(`${id} ${code}`);

/** The last hour's codes, latest first, under a lock on the address that holds across instances. */
async function lockCodes({ db, now }: Write, emailHash: string): Promise<Row<'signInCodes'>[]> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${emailHash}, 0))`.execute(db);
  return db
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .where('sentAt', '>', toInstant(toMillis(now) - CODES_COUNT_FOR_MS))
    .orderBy('seq', 'desc')
    .execute();
}

/** Only an address's latest code counts, so this voids the one before. Returns the new code's id. */
export async function issueCode(write: Write, email: string, code: string): Promise<string> {
  const emailHash = hashSecret(email);
  const codes = await lockCodes(write, emailHash);
  const [latest] = codes;
  const oldestCounted = codes[CODES_AN_HOUR - 1];
  const allowedAt = Math.max(
    latest && !latest.used ? toMillis(latest.sentAt) + RESEND_SECONDS * 1000 : 0,
    oldestCounted ? toMillis(oldestCounted.sentAt) + CODES_COUNT_FOR_MS : 0,
  );
  if (allowedAt > toMillis(write.now)) throw tooSoon(allowedAt - toMillis(write.now));

  const id = randomUUID();
  await write.db
    .insertInto('signInCodes')
    .values({ id, emailHash, codeHash: hashCode(id, code), sentAt: write.now })
    .execute();
  return id;
}

/** For a code that could not be mailed. One that was guessed at meanwhile stays, so its guesses keep counting. */
export async function retractCode(db: Db, id: string): Promise<void> {
  await db.deleteFrom('signInCodes').where('id', '=', id).where('wrongAttempts', '=', 0).execute();
}

/** Returns its refusal instead of throwing it, because a wrong attempt has to be committed. */
export async function redeemCode(write: Write, email: string, code: string): Promise<Refusal | null> {
  const [latest] = await lockCodes(write, hashSecret(email));
  if (!latest || latest.used || latest.wrongAttempts >= ATTEMPTS) return new Refusal('code_expired');
  if (toMillis(write.now) > toMillis(latest.sentAt) + CODE_MINUTES * MINUTE_MS)
    return new Refusal('code_expired');

  const used = latest.codeHash === hashCode(latest.id, code);
  const wrongAttempts = latest.wrongAttempts + (used ? 0 : 1);
  await write.db
    .updateTable('signInCodes')
    .set({ used, wrongAttempts })
    .where('id', '=', latest.id)
    .execute();
  return used ? null : new Refusal('wrong_code', { attemptsLeft: ATTEMPTS - wrongAttempts });
}
