/** What a phone keeps while the app restarts. It lives on the global object, which a module reset spares. */
function newPhone() {
  return {
    database: new globalThis.host.Database(),
    keychain: new Map<string, string>(),
    clipboard: '',
    link: null as string | null,
    timeZone: 'Europe/Berlin',
    offline: false,
    networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
    sockets: new Set<{ terminate(): void }>(),
  };
}

export function phone(): ReturnType<typeof newPhone> {
  return (globalThis.currentPhone ??= newPhone());
}

export function takeNewPhone() {
  globalThis.currentPhone = undefined;
}
