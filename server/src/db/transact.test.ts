import { expect, onTestFinished, test } from 'vitest';
import { createDatabase, makeTeam, noticesOf, onPostgresServer, withTestServer } from '../testing';
import { IN_MEMORY } from '../settings';
import { openDatabase } from './engine/openDatabase';
import { migrate } from './migrate';
import { transact } from './transact';

const server = withTestServer();

test.each([
  ['throws', () => Promise.reject(new Error('refused'))],
  [
    'swallows a failed statement',
    (db) =>
      db
        .updateTable('teams')
        .set({ name: null })
        .execute()
        .catch(() => undefined),
  ],
])('a transaction that %s fails, and leaves neither data nor notices', async (_name, fail) => {
  const { team, coach } = await makeTeam(server);
  const attempt = transact(server.context, async ({ db, push }) => {
    await db.updateTable('teams').set({ name: 'Tigers' }).execute();
    push.send([coach.userId], { kind: 'member_linked', team, memberIds: [] });
    await fail(db);
  });
  await expect(attempt).rejects.toThrow();
  expect(await coach.get(`/teams/${team.id}`)).toEqual(team);
  expect(await noticesOf(coach)).toEqual([]);
});

test.each(['1900-01-01T00:00:00.000Z', '2027-10-31T00:30:00.250Z', '2199-12-31T23:59:59.999Z'])(
  'the instant %s reads back as written',
  async (instant) => {
    expect(
      (await server.context.engine.pool.query('select $1::timestamptz as read', [instant])).rows,
    ).toEqual([{ read: instant }]);
  },
);

test.runIf(onPostgresServer)('instances that start together migrate once', async () => {
  const databaseUrl = await createDatabase(process.env.TEST_DATABASE_URL, 'attendance_test_migration');
  const engines = await Promise.all(
    [1, 2, 3, 4].map(() => openDatabase({ databaseUrl, dataDir: IN_MEMORY })),
  );
  onTestFinished(() => Promise.all(engines.map((engine) => engine.close())));
  await Promise.all(engines.map(({ pool }) => migrate(pool)));
  expect((await engines[0].pool.query('select name from kysely_migration')).rows).toContainEqual({
    name: '001-accounts',
  });
});
