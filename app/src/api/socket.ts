import type { LiveMessage } from '@attendance/core/contract';
import { SOCKET_SIGNED_OUT } from '@attendance/core/rules';
import { createBackoff } from '../offline/backoff';
import { serverUrl } from '../platform/serverUrl';
import { expireSession, PATIENCE_MS } from './http';

const PING_AFTER_MS = 20_000;

export interface LiveSocket {
  /** Drops the connection, which may have died unnoticed, and makes a new one. */
  reconnect(): void;
  close(): void;
}

export function openLiveSocket(
  token: string,
  listeners: { onMessage(message: LiveMessage): void; onDropped(): void },
): LiveSocket {
  let socket: WebSocket | null = null;
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  const backoff = createBackoff();

  function close(): void {
    clearTimeout(watchdog);
    backoff.cancel();
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function drop(): void {
    close();
    backoff.retry(connect);
    listeners.onDropped();
  }

  function ping(): void {
    socket?.send(JSON.stringify({ type: 'ping' }));
    watchdog = setTimeout(drop, PATIENCE_MS);
  }

  function connect(): void {
    close();
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/live`);
    watchdog = setTimeout(drop, PATIENCE_MS);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onclose = ({ code }) => (code === SOCKET_SIGNED_OUT ? expireSession(token) : drop());
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      backoff.reset();
      clearTimeout(watchdog);
      watchdog = setTimeout(ping, PING_AFTER_MS);
      listeners.onMessage(JSON.parse(data) as LiveMessage);
    };
  }

  connect();
  return { reconnect: connect, close };
}
