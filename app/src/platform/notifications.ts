import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { showNoticeToast } from './noticeToast';
import type { NoticeDisplay, NoticeTarget } from './types';

/** On Android the sound belongs to the channel, and the permission prompt needs one to exist. */
async function channelFor(silent: boolean): Promise<string> {
  const channelId = silent ? 'quiet' : 'notices';
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: t(silent ? 'alerts.quietChannel' : 'alerts.channel'),
      importance: Notifications.AndroidImportance.HIGH,
      ...(silent && { sound: null, enableVibrate: false }),
    });
  }
  return channelId;
}

/** Asks with the first notice, when the question explains itself. */
async function mayNotify(): Promise<boolean> {
  const permission = await Notifications.getPermissionsAsync();
  // Android 13 says "denied" before it was ever asked, so the status cannot decide this.
  if (permission.granted || !permission.canAskAgain) return permission.granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export function openNoticeDisplay(onTap: (target: NoticeTarget) => void): NoticeDisplay {
  let open = true;
  // Without a handler, an app in the foreground shows nothing.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: !request.content.data?.silent,
      shouldSetBadge: false,
    }),
  });

  const onResponse = (response: Notifications.NotificationResponse | null): void => {
    const { teamId, eventId } = response?.notification.request.content.data ?? {};
    if (typeof teamId !== 'string') return;
    Notifications.clearLastNotificationResponse();
    onTap({ teamId, eventId: typeof eventId === 'string' ? eventId : null });
  };
  const taps = Notifications.addNotificationResponseReceivedListener(onResponse);
  // A tap that launched the app came before the listener.
  onResponse(Notifications.getLastNotificationResponse());

  const notify: NoticeDisplay['show'] = async ({ id, text, silent, teamId, eventId }) => {
    const channelId = await channelFor(silent);
    if (!(await mayNotify())) throw new Error('Notifications are not allowed');
    if (!open) return;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { body: text, sound: !silent, data: { teamId, silent, ...(eventId && { eventId }) } },
      trigger: { channelId },
    });
  };

  return {
    show: (notice) =>
      notify(notice).catch(() => {
        if (open) showNoticeToast(notice.text, () => onTap(notice));
      }),
    close() {
      open = false;
      taps.remove();
      Notifications.dismissAllNotificationsAsync().catch(() => {});
    },
  };
}

/** The device's own APNs or FCM token. Null in Expo Go on Android, and in a build without push credentials. */
export function devicePushToken(): Promise<string | null> {
  return Notifications.getDevicePushTokenAsync().then(
    ({ data }) => String(data),
    () => null,
  );
}
