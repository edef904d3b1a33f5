import { expect, test } from 'vitest';
import { runStatement } from '../db/statements';
import { countQueries } from './queryCount';
import { onPostgresServer, testDatabase } from './testDatabase';

test('the database’s own upkeep does not count as a query', async () => {
  const { pool } = await testDatabase();
  const action = () => Promise.all([runStatement(pool, 'select 1'), pool.query('CHECKPOINT')]);
  expect(await countQueries(action)).toBe(1);
});

test.runIf(onPostgresServer)('nor does opening a connection', async () => {
  const { pool } = await testDatabase();
  const idle = await Promise.all(Array.from({ length: pool.idleCount }, () => pool.connect()));
  for (const client of idle) client.release(true);

  const action = () => Promise.all([runStatement(pool, 'select 1'), runStatement(pool, 'select 2')]);
  expect(await countQueries(action)).toBe(2);
});
