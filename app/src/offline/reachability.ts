import { checkHealth } from '../api/auth';
import { onNetworkChange } from '../platform/network';
import { setOffline, useConnection } from '../stores/connection';
import { createBackoff } from './backoff';

const STEADY_MS = 30_000;

/** Every request reports whether it reached the server, so asking is all that a probe does. */
export async function probeServer(): Promise<void> {
  await checkHealth().catch(() => {});
}

/** Goes offline when the network does, and then asks with backoff until the server is back. */
export function watchReachability(): () => void {
  const backoff = createBackoff();
  let watching = true;
  let changedAt = 0;
  const probeUntilBack = async (): Promise<void> => {
    await probeServer();
    if (watching && useConnection.getState().offline) backoff.retry(() => void probeUntilBack());
  };
  const stopWatchingState = useConnection.subscribe(({ offline }) => {
    // A connection that keeps coming and going is asked ever less often, like one that stays away.
    if (Date.now() - changedAt > STEADY_MS) backoff.reset();
    changedAt = Date.now();
    if (offline) backoff.retry(() => void probeUntilBack());
    else backoff.cancel();
  });
  const stopWatchingNetwork = onNetworkChange((connected) => {
    if (!connected) setOffline(true);
    else if (useConnection.getState().offline) void probeUntilBack();
  });
  return () => {
    watching = false;
    stopWatchingState();
    stopWatchingNetwork();
    backoff.cancel();
  };
}
