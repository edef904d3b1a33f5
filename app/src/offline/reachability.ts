import { checkHealth } from '../api/auth';
import { onNetworkChange } from '../platform/network';
import { setOffline, useConnection } from '../stores/connection';
import { createBackoff } from './backoff';

/** Every request reports whether it reached the server, so asking is all that a probe does. */
export async function probeServer(): Promise<void> {
  await checkHealth().catch(() => {});
}

/** Goes offline when the network does, and then asks with backoff until the server is back. */
export function watchReachability(): () => void {
  const backoff = createBackoff();
  let watching = true;
  const probeUntilBack = async (): Promise<void> => {
    await probeServer();
    if (watching && useConnection.getState().offline) backoff.retry(() => void probeUntilBack());
  };
  const stopWatchingState = useConnection.subscribe(({ offline }) => {
    backoff.reset();
    if (offline) backoff.retry(() => void probeUntilBack());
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
