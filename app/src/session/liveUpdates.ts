import type { LiveMessage } from '@attendance/core/contract';
import { AppState } from 'react-native';
import { openLiveSocket } from '../api/socket';
import { probeServer } from '../offline/reachability';
import { useAnswerQueue } from '../offline/userQueue';
import { refreshAbsences } from '../queries/absences';
import { refreshEvent } from '../queries/events';
import { refreshNotices } from '../queries/notices';
import { refresh, teamKey } from '../queries/queryClient';
import { refreshTeams } from '../queries/teams';
import { useConnection } from '../stores/connection';
import { syncAccount } from './syncAccount';

// A new socket brings a catch-up of its own, but some networks block sockets.
const SOCKET_GRACE_MS = 1000;

function sendQueued(): void {
  void useAnswerQueue.getState().queue?.resume();
}

function catchUp(): void {
  sendQueued();
  void refresh();
  void syncAccount();
}

function onMessage(message: LiveMessage): void {
  if (message.type === 'ready' || message.type === 'access.changed') return catchUp();
  if (message.type === 'notice.added') return void refreshNotices();
  if (!('teamId' in message)) return;

  const { type, teamId, eventId } = message;
  if (eventId && type !== 'event.changed') {
    void refreshEvent(teamId, eventId);
    void refreshAbsences(teamId);
  } else {
    void refresh(teamKey(teamId));
  }
  if (type !== 'carpool.changed') void refreshTeams();
}

/** Keeps what is on screen current, until the returned function is called. */
export function startLiveUpdates(token: string): () => void {
  let withoutSocket: ReturnType<typeof setTimeout> | undefined;
  const socket = openLiveSocket(token, {
    onMessage(message) {
      if (message.type === 'ready') clearTimeout(withoutSocket);
      onMessage(message);
    },
    onDropped: () => void probeServer(),
  });
  const wake = (): void => {
    sendQueued();
    socket.reconnect();
    clearTimeout(withoutSocket);
    withoutSocket = setTimeout(catchUp, SOCKET_GRACE_MS);
  };
  const stopWatchingConnection = useConnection.subscribe(({ offline }) => {
    if (!offline) wake();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') wake();
  });
  return () => {
    stopWatchingConnection();
    foreground.remove();
    socket.close();
    clearTimeout(withoutSocket);
  };
}
