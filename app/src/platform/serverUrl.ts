/** Set when the app is built or started. The fallback reaches a server beside an iOS simulator. */
export const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:3000')
  .trim()
  .replace(/\/+$/, '');
