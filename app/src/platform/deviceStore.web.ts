import { createStore, get, promisifyRequest, set, update } from 'idb-keyval';
import type { DeviceStore } from './types';

// IndexedDB, because expo-sqlite on the web starts slowly and throws in a second tab.
const entries = createStore('attendance', 'entries');
const otherTabs = new BroadcastChannel('attendance');

const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const deviceStore: DeviceStore = {
  read: async (key) => (await get<string>(key, entries)) ?? null,
  readAll: (prefix) => entries('readonly', (store) => promisifyRequest(store.getAll(startingWith(prefix)))),
  write: (key, value) => set(key, value, entries),
  async update(key, change) {
    let changed = false;
    let value = '';
    const apply = (stored?: string): string => {
      value = change(stored ?? null);
      changed = value !== stored;
      return value;
    };
    await update(key, apply, entries);
    if (changed) otherTabs.postMessage(key);
    return value;
  },
  removeAll: (prefix) =>
    entries('readwrite', (store) => {
      store.delete(startingWith(prefix));
      return promisifyRequest(store.transaction);
    }),
  onUpdateElsewhere(key, listener) {
    const onMessage = (message: MessageEvent): void => {
      if (message.data === key) listener();
    };
    otherTabs.addEventListener('message', onMessage);
    return () => otherTabs.removeEventListener('message', onMessage);
  },
};
