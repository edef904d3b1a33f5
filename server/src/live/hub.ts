import type { LiveMessage } from '@attendance/core/contract';
import { SOCKET_SIGNED_OUT } from '@attendance/core/rules';
import type { WebSocket } from 'ws';
import type { Caller } from '../access/sessions';
import type { Broadcast } from './announcer';

export interface Listener extends Caller {
  socket: WebSocket;
  /** Whether it hears each team. A lost team stays as false, so that a slower read cannot bring it back. */
  teams: Map<string, boolean>;
}

// A client this far behind has stopped reading. It fetches everything again when it reconnects.
const MOST_BUFFERED_BYTES = 256 * 1024;

class ListenerIndex {
  private readonly sets = new Map<string, Set<Listener>>();

  add(key: string, listener: Listener): void {
    this.sets.set(key, (this.sets.get(key) ?? new Set<Listener>()).add(listener));
  }

  remove(key: string, listener: Listener): void {
    const set = this.sets.get(key);
    if (set?.delete(listener) && set.size === 0) this.sets.delete(key);
  }

  of(keys: string[]): Listener[] {
    return keys.flatMap((key) => [...(this.sets.get(key) ?? [])]);
  }
}

export function sendTo(sockets: readonly { socket: WebSocket }[], message: LiveMessage): void {
  const text = JSON.stringify(message);
  for (const { socket } of sockets) {
    if (socket.bufferedAmount > MOST_BUFFERED_BYTES) socket.terminate();
    else socket.send(text);
  }
}

/** This instance's signed-in sockets, and which of them each broadcast is for. */
export class LiveHub {
  private readonly bySession = new ListenerIndex();
  private readonly byUser = new ListenerIndex();
  private readonly byTeam = new ListenerIndex();

  /** Add a socket before reading its teams, so that no change of access falls between the two. */
  add(socket: WebSocket, caller: Caller): Listener {
    const listener = { ...caller, socket, teams: new Map<string, boolean>() };
    this.bySession.add(caller.sessionId, listener);
    this.byUser.add(caller.userId, listener);
    return listener;
  }

  admit(listener: Listener, teamIds: readonly string[]): void {
    for (const teamId of teamIds) if (!listener.teams.has(teamId)) this.setAccess(listener, teamId, true);
  }

  remove(listener: Listener): void {
    this.bySession.remove(listener.sessionId, listener);
    this.byUser.remove(listener.userId, listener);
    for (const teamId of listener.teams.keys()) this.byTeam.remove(teamId, listener);
  }

  deliver(broadcast: Broadcast): void {
    switch (broadcast.kind) {
      case 'team': {
        const { type, teamId, eventId } = broadcast;
        return sendTo(this.byTeam.of([teamId]), { type, teamId, eventId });
      }
      case 'notice':
        return sendTo(this.byUser.of(broadcast.userIds), { type: 'notice.added' });
      case 'gained':
      case 'lost': {
        const listeners = this.byUser.of(broadcast.userIds);
        for (const listener of listeners)
          this.setAccess(listener, broadcast.teamId, broadcast.kind === 'gained');
        return sendTo(listeners, { type: 'access.changed' });
      }
      case 'signedOut':
        return this.signOut(this.byUser.of(broadcast.userIds));
      case 'sessionEnded':
        return this.signOut(this.bySession.of([broadcast.sessionId]));
    }
  }

  private setAccess(listener: Listener, teamId: string, hears: boolean): void {
    listener.teams.set(teamId, hears);
    if (hears) this.byTeam.add(teamId, listener);
    else this.byTeam.remove(teamId, listener);
  }

  private signOut(listeners: Listener[]): void {
    for (const { socket } of listeners) socket.close(SOCKET_SIGNED_OUT);
  }
}
