import pg from 'pg';
import { vi } from 'vitest';

/**
 * How many statements go through `runStatement` while `action` runs, as all of a route's do. The engine sends
 * its own as plain text, whenever it opens a connection or its upkeep is due.
 */
export async function countQueries(action: () => Promise<unknown>): Promise<number> {
  const spy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await action();
    return spy.mock.calls.filter(([statement]) => typeof statement !== 'string').length;
  } finally {
    spy.mockRestore();
  }
}
