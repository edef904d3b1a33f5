/** What a phone keeps while the app restarts. It lives on the global object, which a module reset spares. */
function newPhone() {
  return {
    database: new globalThis.host.Database(),
    keychain: new Map<string, string>(),
    clipboard: '',
    link: null as string | null,
    timeZone: 'Europe/Berlin',
    offline: false,
    pushToken: null as string | null,
    notifications: [] as { content: { body: string } }[],
    lastNotificationTap: null as object | null,
    notificationListeners: new Set<(tap: object) => void>(),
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
