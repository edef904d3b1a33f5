import { DAY_MS } from '@attendance/core/rules';
import { hashKey, type Query, type QueryKey } from '@tanstack/react-query';
import { refusalOf } from '../api/failure';
import { deviceStore } from '../platform/deviceStore';
import { queryClient } from '../queries/queryClient';

// Raising the number makes every device start with an empty cache.
const CACHE_PREFIX = 'cache/1/';
const KEEP_EVENTS_MS = 45 * DAY_MS;

interface CachedQuery {
  queryKey: QueryKey;
  data: unknown;
  savedAt: number;
}

let lastWrite: Promise<unknown> = Promise.resolve();

const prefixOf = (userId: string): string => `${CACHE_PREFIX}${userId}/`;

/** Resolves once all that the cache holds now is on the device. */
export function cacheWritten(): Promise<unknown> {
  return lastWrite;
}

export async function restoreCache(userId: string): Promise<void> {
  for (const text of await deviceStore.readAll(prefixOf(userId))) {
    const { queryKey, data, savedAt } = JSON.parse(text) as CachedQuery;
    const forgotten = queryKey.includes('event') && Date.now() - savedAt > KEEP_EVENTS_MS;
    if (forgotten) void deviceStore.removeAll(prefixOf(userId) + hashKey(queryKey));
    else queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
  }
}

/** Mirrors the server data that the app holds onto the device, until the returned function is called. */
export function mirrorCache(userId: string): () => void {
  const written = new WeakMap<Query, unknown>();
  return queryClient.getQueryCache().subscribe((change) => {
    const query: Query = change.query;
    const key = prefixOf(userId) + query.queryHash;
    const { data, error } = query.state;
    const action = change.type === 'updated' ? change.action.type : null;

    if (change.type === 'removed' || (action === 'error' && refusalOf(error)?.code === 'not_found')) {
      void deviceStore.removeAll(key);
    } else if (action === 'success' && written.get(query) !== data) {
      written.set(query, data);
      const cached: CachedQuery = { queryKey: query.queryKey, data, savedAt: Date.now() };
      // A full disk costs only the offline copy.
      lastWrite = deviceStore.write(key, JSON.stringify(cached)).catch(() => {});
    }
  });
}

export function wipeCache(): Promise<void> {
  return deviceStore.removeAll('cache/');
}
