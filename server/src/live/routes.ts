import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { WebSocket, WebSocketServer } from 'ws';
import type { Feature } from '../http/api';
import { Refusal } from '../http/refusal';
import { type Broadcast, LIVE_CHANNEL } from './announcer';
import { serveSocket, TRY_AGAIN } from './connection';
import { LiveHub } from './hub';

const MOST_MESSAGE_BYTES = 1024;
const HEARTBEAT_MS = 30_000;

/** Drops sockets whose other end is gone, and keeps proxies from closing the quiet ones. */
function startHeartbeat(server: WebSocketServer): NodeJS.Timeout {
  const silent = new WeakSet<WebSocket>();
  return setInterval(() => {
    for (const socket of server.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.once('pong', () => silent.delete(socket));
      socket.ping();
    }
  }, HEARTBEAT_MS).unref();
}

/** Call before any hook that can refuse a request: the plugin closes only those refused upgrades that it saw. */
export async function acceptSockets(app: FastifyInstance): Promise<void> {
  await app.register(websocket, { options: { maxPayload: MOST_MESSAGE_BYTES } });
  const heartbeat = startHeartbeat(app.websocketServer);
  app.addHook('onClose', async () => clearInterval(heartbeat));
}

export const liveRoutes: Feature = async (api, context) => {
  const hub = new LiveHub();
  await context.engine.listen(
    LIVE_CHANNEL,
    (payload) => hub.deliver(JSON.parse(payload) as Broadcast),
    // Broadcasts were missed, lost access among them. Clients reconnect and fetch again.
    () => api.websocketServer.clients.forEach((socket) => socket.close(TRY_AGAIN)),
  );

  api.route({
    method: 'GET',
    url: '/live',
    config: { public: true },
    schema: { summary: 'WebSocket for live changes; the first message holds the token' },
    wsHandler: (socket, request) => serveSocket(context, hub, socket, request.log),
    handler: () => {
      throw new Refusal('not_found', { message: 'This route is a WebSocket.' });
    },
  });
};
