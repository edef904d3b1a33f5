import { toInstant, toMillis } from '@attendance/core/rules';
import { SESSION_IDLE_MS } from '../../access/sessions';
import type { ServerContext } from '../../context';
import { CODES_COUNT_FOR_MS } from './codes';

/** Deletes the codes, counters, sessions and personal invites that no longer have any effect. */
export async function purgeExpired({ db, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  const ago = (millis: number): string => toInstant(toMillis(now) - millis);
  await db.deleteFrom('signInCodes').where('sentAt', '<=', ago(CODES_COUNT_FOR_MS)).execute();
  await db.deleteFrom('sessions').where('lastUsedAt', '<=', ago(SESSION_IDLE_MS)).execute();
  await db.deleteFrom('requestCounts').where('resetsAt', '<=', now).execute();
  await db.deleteFrom('personalInvites').where('expiresAt', '<', now).execute();
}
