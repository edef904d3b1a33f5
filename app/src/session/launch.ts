import { watchReachability } from '../offline/reachability';
import { loadFonts } from '../platform/fonts';
import { keepAppOnDevice } from '../platform/offlineShell';
import { tokenVault } from '../platform/tokenVault';
import { startClock, useClockOffset } from '../stores/clock';
import { usePreferences } from '../stores/preferences';
import { useAccount, useSession } from '../stores/session';
import { enterSession, leaveSession } from './userSession';

async function restore(): Promise<void> {
  const [token] = await Promise.all([
    tokenVault.read(),
    loadFonts(),
    usePreferences.persist.rehydrate(),
    useAccount.persist.rehydrate(),
    useClockOffset.persist.rehydrate(),
  ]);
  const { user } = useAccount.getState();
  if (token && user) await enterSession(user.id, token);
}

/** Starts the app from what the device holds, with no wait for the network. Returns the way to stop it. */
export function launch(): () => void {
  const stopWatchingExpiry = useSession.subscribe((now, before) => {
    if (!now.expired || before.expired) return;
    leaveSession();
    void tokenVault.clear();
  });
  const running = [stopWatchingExpiry, startClock(), watchReachability(), leaveSession];
  void restore().finally(() => {
    useSession.setState({ launched: true });
    keepAppOnDevice();
  });
  return () => running.forEach((stop) => stop());
}
