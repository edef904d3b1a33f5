// netinfo listens only to navigator.connection where there is one, and misses some of these events.
export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  const listening = new AbortController();
  addEventListener('online', report, { signal: listening.signal });
  addEventListener('offline', report, { signal: listening.signal });
  report();
  return () => listening.abort();
}
