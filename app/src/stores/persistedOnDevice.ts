import { createJSONStorage, type PersistOptions } from 'zustand/middleware';
import { deviceStore } from '../platform/deviceStore';

/** Options for zustand's `persist`. The launch reads each such store before the first screen. */
export function persistedOnDevice<S>(): Pick<PersistOptions<S>, 'storage' | 'skipHydration'> {
  return {
    skipHydration: true,
    storage: createJSONStorage(() => ({
      getItem: deviceStore.read,
      setItem: deviceStore.write,
      removeItem: deviceStore.removeAll,
    })),
  };
}
