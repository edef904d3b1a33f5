import { expect, test } from 'vitest';
import { countQueries } from './queryCount';
import { onPostgresServer, testDatabase } from './testDatabase';

test.runIf(onPostgresServer)('opening a connection does not count as a query', async () => {
  const { pool } = await testDatabase();
  const idle = await Promise.all(Array.from({ length: pool.idleCount }, () => pool.connect()));
  for (const client of idle) client.release(true);

  expect(await countQueries(() => Promise.all([pool.query('select 1'), pool.query('select 2')]))).toBe(2);
});
