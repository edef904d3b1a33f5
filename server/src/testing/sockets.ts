import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { LiveMessage } from '@attendance/core/contract';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { transact } from '../db/transact';
import type { Person } from './people';
import type { TestServer } from './testServer';

export interface TestSocket {
  socket: WebSocket;
  messages: LiveMessage[];
  /** The close code. */
  closed: Promise<number>;
}

export async function socketUrl({ app }: TestServer): Promise<string> {
  if (!app.server.listening) await app.listen({ host: '127.0.0.1', port: 0 });
  return `ws://127.0.0.1:${(app.server.address() as AddressInfo).port}/live`;
}

export async function openSocket(server: TestServer, firstMessage: unknown): Promise<TestSocket> {
  const socket = new WebSocket(await socketUrl(server));
  onTestFinished(() => socket.terminate());
  const messages: LiveMessage[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data)) as LiveMessage));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify(firstMessage));
  return { socket, messages, closed };
}

/** A signed-in socket. `heard` returns all that was committed for it since the last call. */
export async function listenAs(
  server: TestServer,
  person: Person,
): Promise<TestSocket & { heard(): Promise<LiveMessage[]> }> {
  const opened = await openSocket(server, { token: person.token });
  const { messages } = opened;
  await vi.waitUntil(() => messages.shift()?.type === 'ready', { interval: 2, timeout: 10_000 });

  async function heard(): Promise<LiveMessage[]> {
    // Broadcasts arrive in the order of their commits, so two about a made-up team mark the end.
    const marker = randomUUID();
    await transact(server.context, async ({ live }) => {
      live.access('gained', marker, [person.userId]);
      live.changed('team.changed', marker);
    });
    const isMarker = (message: LiveMessage): boolean => 'teamId' in message && message.teamId === marker;
    await vi.waitUntil(() => messages.some(isMarker), { interval: 2, timeout: 10_000 });
    return messages.splice(0).slice(0, -2);
  }
  return { ...opened, heard };
}
