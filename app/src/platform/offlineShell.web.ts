/** The service worker keeps the app's files, so that a reload works with no network. */
export function keepAppOnDevice(): void {
  // Browsers offer none over plain HTTP on a home network; the app then needs the network to load.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => {});
}
