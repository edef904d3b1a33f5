import type { Session } from '@attendance/core/contract';
import { revokeSession } from '../api/auth';
import { mirrorCache, restoreCache, wipeCache } from '../offline/cache';
import { openUserQueue, wipeUserQueue } from '../offline/userQueue';
import { forgetWaitingLink } from '../platform/appLinks';
import { clearImageCache } from '../platform/imageCache';
import { tokenVault } from '../platform/tokenVault';
import { queryClient } from '../queries/queryClient';
import { useAccount, useSession } from '../stores/session';
import { closeAllSheets } from '../stores/sheets';
import { hideToast } from '../stores/toasts';
import { startLiveUpdates } from './liveUpdates';
import { startNoticeAlerts } from './notifications';

let running: (() => void)[] = [];

/** Opens the user's cache and queue, and only then lets the screens in. */
export async function enterSession(userId: string, token: string): Promise<void> {
  await restoreCache(userId);
  running = [mirrorCache(userId), await openUserQueue(userId, token), startLiveUpdates(token)];
  useSession.setState({ token, expired: false });
  running.push(startNoticeAlerts());
}

/** Stops all that runs for the user. What is stored on the device stays. */
export function leaveSession(): void {
  running.splice(0).forEach((stop) => stop());
  queryClient.clear();
  closeAllSheets();
  hideToast();
}

async function forgetAccount(): Promise<void> {
  useAccount.setState({ user: null, currentTeamId: null });
  await Promise.all([wipeCache(), clearImageCache()]);
}

export async function signIn({ token, user }: Session): Promise<void> {
  // After a 401 the last user's cache is still here. Their queue waits for them under their own key.
  if (useAccount.getState().user?.id !== user.id) await forgetAccount();
  useAccount.setState({ user });
  await tokenVault.write(token);
  await enterSession(user.id, token);
}

/** Wipes cache and queue, so ask first when answers are unsent. Works offline too. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  const { user } = useAccount.getState();
  leaveSession();
  await Promise.all([tokenVault.clear(), wipeCache(), user && wipeUserQueue(user.id)]);
  useSession.setState({ token: null, expired: false });
  if (token) revokeSession(token).catch(() => {});
  await forgetAccount();
  forgetWaitingLink();
}
