import type { Notice } from '@attendance/core/contract';
import { MINUTE_MS, toMillis } from '@attendance/core/rules';
import { StackActions } from '@react-navigation/native';
import { registerPushToken } from '../api/notices';
import { navigator } from '../navigation/navigator';
import { inTurn } from '../offline/inTurn';
import { devicePushToken, openNoticeDisplay } from '../platform/notifications';
import type { NoticeTarget } from '../platform/types';
import { noticeText, watchNotices } from '../queries/notices';
import { knownTeams } from '../queries/teams';
import { serverNow } from '../stores/clock';
import { closeAllSheets } from '../stores/sheets';

/** What came while the app slept for longer waits under the bell, so that waking brings no burst of alerts. */
const NEWS_FOR_MS = 10 * MINUTE_MS;

function openTarget({ teamId, eventId }: NoticeTarget): void {
  closeAllSheets();
  // Pushing leaves a half-filled form, or another event, where it is.
  navigator.dispatch(
    eventId ? StackActions.push('Event', { teamId, eventId }) : StackActions.push('Notices'),
  );
}

/** Shows each new notice of whoever is signed in, until the returned function is called. */
export function startNoticeAlerts(): () => void {
  let stopped = false;
  let known: Set<string> | null = null;
  let stopWaiting = (): void => {};
  const takeTurn = inTurn();

  const display = openNoticeDisplay((target) => {
    if (navigator.isReady()) return openTarget(target);
    stopWaiting();
    stopWaiting = navigator.addListener('ready', () => {
      stopWaiting();
      openTarget(target);
    });
  });

  function showNews(notices: Notice[]): void {
    const before = known;
    known = new Set(notices.map(({ id }) => id));
    // The first list only tells what was there already.
    if (!before) return;
    const news = notices.filter(
      ({ id, read, createdAt }) =>
        !before.has(id) && !read && serverNow() - toMillis(createdAt) < NEWS_FOR_MS,
    );
    for (const notice of news.reverse())
      void takeTurn(() => display.show({ ...notice, text: noticeText(notice, knownTeams()) }));
  }

  const stopWatching = watchNotices(showNews);
  // A registration that fails costs nothing that the bell does not make up for.
  devicePushToken()
    .then((pushToken) => (pushToken && !stopped ? registerPushToken(pushToken) : undefined))
    .catch(() => {});

  return () => {
    stopped = true;
    stopWatching();
    stopWaiting();
    display.close();
  };
}
