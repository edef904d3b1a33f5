import { SOCKET_SIGNED_OUT } from '@attendance/core/rules';
import { sql } from 'kysely';
import type { FastifyBaseLogger } from 'fastify';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';
import { findCaller } from '../access/sessions';
import type { ServerContext } from '../context';
import { type LiveHub, sendTo } from './hub';

/** The standard close code that asks a client to reconnect. */
export const TRY_AGAIN = 1013;
const SIGN_IN_WITHIN_MS = 10_000;

const clientMessage = z.object({ token: z.string().optional(), type: z.string().optional() });

function readMessage(data: RawData): z.infer<typeof clientMessage> {
  try {
    return clientMessage.parse(JSON.parse(String(data)));
  } catch {
    return {};
  }
}

async function signIn(
  context: ServerContext,
  hub: LiveHub,
  socket: WebSocket,
  token: string | undefined,
): Promise<void> {
  const caller = token === undefined ? null : await findCaller(context, token);
  if (!caller) return socket.close(SOCKET_SIGNED_OUT);
  if (socket.readyState !== socket.OPEN) return;

  const listener = hub.add(socket, caller);
  socket.once('close', () => hub.remove(listener));
  // From the session, in case it ended before the hub knew of this socket.
  const session = await context.db
    .selectFrom('sessions')
    .select(
      sql<string[]>`array(select team_id from member_users where user_id = sessions.user_id)`.as('teamIds'),
    )
    .where('tokenHash', '=', caller.sessionId)
    .executeTakeFirst();
  if (!session) return socket.close(SOCKET_SIGNED_OUT);
  if (socket.readyState !== socket.OPEN) return;
  hub.admit(listener, session.teamIds);
  sendTo([listener], { type: 'ready' });
}

/** The first message holds the token. After it, only pings mean anything. */
export function serveSocket(
  context: ServerContext,
  hub: LiveHub,
  socket: WebSocket,
  log: FastifyBaseLogger,
): void {
  // Not "signed out": a slow network must not end a session.
  const impatience = setTimeout(() => socket.close(TRY_AGAIN), SIGN_IN_WITHIN_MS);
  socket.once('close', () => clearTimeout(impatience));
  socket.once('message', (first) => {
    clearTimeout(impatience);
    socket.on('message', (data) => {
      if (readMessage(data).type === 'ping') sendTo([{ socket }], { type: 'pong' });
    });
    signIn(context, hub, socket, readMessage(first).token).catch((error: unknown) => {
      log.error({ err: error }, 'socket sign-in failed');
      socket.close(TRY_AGAIN);
    });
  });
}
