import { createJSONStorage, type PersistOptions } from 'zustand/middleware';
import { settingsStorage } from '../platform/settingsStorage';

/** Options for zustand's `persist`. The launch reads each such store before the first screen. */
export function persistedOnDevice<S>(): Pick<PersistOptions<S>, 'storage' | 'skipHydration'> {
  return { skipHydration: true, storage: createJSONStorage(() => settingsStorage) };
}
