import { MINUTE_MS, toMillis } from '@attendance/core/rules';
import { StackActions } from '@react-navigation/native';
import { fetchLatestNotices, registerPushToken } from '../api/noticeAlerts';
import { navigator } from '../navigation/navigator';
import { devicePushToken, openNoticeDisplay } from '../platform/notifications';
import type { NoticeTarget } from '../platform/types';
import { serverNow } from '../stores/clock';
import { closeAllSheets } from '../stores/sheets';

/** What came while the app slept for longer waits under the bell, so that waking brings no burst of alerts. */
const NEWS_FOR_MS = 10 * MINUTE_MS;

export interface NoticeAlerts {
  /** Shows the notices that came since the last look. */
  look(): void;
  stop(): void;
}

function openTarget({ teamId, eventId }: NoticeTarget): void {
  closeAllSheets();
  // Pushing leaves a half-filled form, or another event, where it is.
  navigator.dispatch(
    eventId ? StackActions.push('Event', { teamId, eventId }) : StackActions.push('Notices'),
  );
}

export function startNoticeAlerts(sessionToken: string): NoticeAlerts {
  let stopped = false;
  let known: Set<string> | null = null;
  let looking = Promise.resolve();
  let stopWaiting = (): void => {};

  const display = openNoticeDisplay((target) => {
    if (navigator.isReady()) return openTarget(target);
    stopWaiting();
    stopWaiting = navigator.addListener('ready', () => {
      stopWaiting();
      openTarget(target);
    });
  });

  async function showNews(): Promise<void> {
    if (stopped) return;
    const { items } = await fetchLatestNotices(sessionToken);
    const before = known;
    known = new Set(items.map(({ id }) => id));
    // The first look only learns what was there already.
    if (stopped || !before) return;
    const news = items.filter(
      ({ id, read, createdAt }) =>
        !before.has(id) && !read && serverNow() - toMillis(createdAt) < NEWS_FOR_MS,
    );
    for (const notice of news.reverse()) await display.show(notice);
  }

  // A look or a registration that fails costs nothing that the bell does not make up for.
  const look = (): void => void (looking = looking.then(showNews).catch(() => {}));
  look();
  devicePushToken()
    .then((pushToken) => (pushToken && !stopped ? registerPushToken(pushToken, sessionToken) : undefined))
    .catch(() => {});

  return {
    look,
    stop() {
      stopped = true;
      stopWaiting();
      display.close();
    },
  };
}
