import { DAY_MS, toInstant, toMillis } from '@attendance/core/rules';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { prepared } from '../db/prepared';
import type { Write } from '../db/transact';
import { Refusal } from '../http/refusal';
import { hashSecret, newSessionToken } from '../services/secrets';
import type { Settings } from '../settings';

export interface Caller {
  userId: string;
  /** The hash of the session's token. */
  sessionId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not `public`. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** Opts out of sign-in. */
    public?: boolean;
  }
}

export const SESSION_IDLE_MS = 180 * DAY_MS;

const selectSession = prepared<{ sessionId: string }>()((db, argument) =>
  db
    .selectFrom('sessions')
    .select(['userId', 'mode', 'lastUsedAt'])
    .where('tokenHash', '=', argument('sessionId')),
);

export async function startSession(
  { db, now }: Write,
  userId: string,
  mode: Settings['signIn'],
): Promise<string> {
  const token = newSessionToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashSecret(token), userId, mode, lastUsedAt: now })
    .execute();
  return token;
}

export async function findCaller(
  { db, clock, settings }: ServerContext,
  token: string,
): Promise<Caller | null> {
  const sessionId = hashSecret(token);
  const [session] = await selectSession(db, { sessionId });
  if (!session || (session.mode === 'standIn' && settings.signIn !== 'standIn')) return null;

  const now = toMillis(clock.now());
  const idle = now - toMillis(session.lastUsedAt);
  if (idle >= SESSION_IDLE_MS) return null;
  // Noting each use would turn every read into a write.
  if (idle >= DAY_MS) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: toInstant(now) })
      .where('tokenHash', '=', sessionId)
      .execute();
  }
  return { userId: session.userId, sessionId };
}

export function requireSignIn(api: FastifyInstance, context: ServerContext): void {
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.public) return;
    const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token === undefined ? null : await findCaller(context, token);
    if (!caller) throw new Refusal('signed_out');
    request.caller = caller;
  });
}
