import pg from 'pg';
import { vi } from 'vitest';
import { SESSION_SETTINGS } from '../db/engine/databaseEngine';

/** How many statements `action` sends to the database, whether or not the pool has to open connections for it. */
export async function countQueries(action: () => Promise<unknown>): Promise<number> {
  const spy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await action();
    return spy.mock.calls.filter(([statement]) => statement !== SESSION_SETTINGS).length;
  } finally {
    spy.mockRestore();
  }
}
