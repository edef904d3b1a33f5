import { create } from 'zustand';

/** Offline means that the server cannot be reached: no network, or a request that failed or hung. */
export const useConnection = create<{ offline: boolean }>(() => ({ offline: false }));

export function setOffline(offline: boolean): void {
  if (useConnection.getState().offline !== offline) useConnection.setState({ offline });
}

export function useOffline(): boolean {
  return useConnection((connection) => connection.offline);
}
