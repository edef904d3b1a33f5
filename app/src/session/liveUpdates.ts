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
import { startNoticeAlerts } from './notifications';
import { syncAccount } from './syncAccount';

function catchUp(): void {
  void useAnswerQueue.getState().queue?.resume();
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
  const alerts = startNoticeAlerts(token);
  const socket = openLiveSocket(token, {
    onMessage(message) {
      if (message.type === 'notice.added' || message.type === 'ready') alerts.look();
      onMessage(message);
    },
    onDropped: () => void probeServer(),
  });
  // Catching up does not wait for the socket, which some networks block.
  const wake = (): void => {
    socket.reconnect();
    catchUp();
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
    alerts.stop();
  };
}
