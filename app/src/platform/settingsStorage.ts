import type { StateStorage } from 'zustand/middleware';
import { deviceStore } from './deviceStore';

export const settingsStorage: StateStorage = {
  getItem: deviceStore.read,
  setItem: deviceStore.write,
  removeItem: deviceStore.removeAll,
};
