import { MINUTE_MS, toInstant, toMillis } from '@attendance/core/rules';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { hashSecret } from '../services/secrets';
import { tooSoon } from './refusal';

const WINDOW_MS = 10 * MINUTE_MS;

/** Requests in ten minutes from one IP address: room for a large team and its parents on one Wi-Fi. */
export const ADDRESS_LIMITS = { code: 200, verify: 600, invite: 1000 } as const;

/** An `onRequest` hook. It counts in the database, so the limit holds across instances. */
export function limitByAddress(
  { db, clock, settings }: ServerContext,
  name: keyof typeof ADDRESS_LIMITS,
): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    if (settings.signIn === 'standIn') return;
    const now = clock.now();
    const over = sql`request_counts.resets_at <= ${now}`;
    const { count, resetsAt } = await db
      .insertInto('requestCounts')
      .values({
        key: hashSecret(`${name} ${request.ip}`),
        count: 1,
        resetsAt: toInstant(toMillis(now) + WINDOW_MS),
      })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          count: sql`case when ${over} then 1 else request_counts.count + 1 end`,
          resetsAt: sql`case when ${over} then excluded.resets_at else request_counts.resets_at end`,
        }),
      )
      .returning(['count', 'resetsAt'])
      .executeTakeFirstOrThrow();
    if (count > ADDRESS_LIMITS[name]) throw tooSoon(toMillis(resetsAt) - toMillis(now));
  };
}
