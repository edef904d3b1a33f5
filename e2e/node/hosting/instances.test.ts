import { once } from 'node:events';
import { dirname } from 'node:path';
import { HOUR_MS, toInstant } from '@attendance/core/rules';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { callerFor, signUp } from '../../../scripts/lib/caller';
import { postgresProgram, startThrowawayPostgres } from '../../../scripts/lib/throwawayPostgres';
import { dumpTables } from '../../../server/src/testing/dump';
import { createDatabase, onPostgresServer } from '../../../server/src/testing/testDatabase';
import { formWith, makePicture } from '../../../server/src/testing/uploads';
import { COACH, createEvent, createTeam, startAnswerLoad } from '../support/answerLoad';
import { runDocumented } from '../support/documented';
import { scratchFolder, startServerProcess } from '../support/serverProcess';

const KILLS = 20;
const REMINDERS = 600;

async function withClient(url, use) {
  const client = new pg.Client(url);
  await client.connect();
  return use(client).finally(() => client.end());
}

async function listen(url, token) {
  const socket = new WebSocket(`${url}/live`);
  const types = [];
  socket.on('message', (data) => types.push(JSON.parse(String(data)).type));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await expect.poll(() => types, { timeout: 10_000 }).toContain('ready');
  return { types, closed: once(socket, 'close') };
}

// A server of their own, since they crash it.
describe.runIf(onPostgresServer)('instances on one PostgreSQL server', { timeout: 600_000 }, () => {
  let postgres;
  beforeAll(async () => void (postgres = await startThrowawayPostgres()));
  afterAll(() => postgres.stop());

  /** Both start at once on an empty database, so both want to migrate it. */
  async function startTwo(name) {
    const settings = { DATABASE_URL: await createDatabase(postgres.url, name), LOG_LEVEL: 'warn' };
    const servers = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
    const { token } = await signUp(servers[0].url, COACH, servers[0].printedCode);
    return { settings, servers, token, callers: servers.map(({ url }) => callerFor(url, token)) };
  }

  test('share sign-in limits and live messages, also after the database restarts', async () => {
    const { servers, token, callers } = await startTwo('live');
    await callers[0]('POST', '/auth/code', { email: 'new@example.com' });
    await expect(callers[1]('POST', '/auth/code', { email: 'new@example.com' })).rejects.toThrow('too_soon');

    const team = await createTeam(callers[0]);
    const before = await listen(servers[1].url, token);
    await createEvent(callers[0], team);
    await expect.poll(() => before.types).toContain('event.changed');

    await postgres.crashAndRestart();
    // It may have missed messages, so it is sent off to reconnect and fetch again.
    await before.closed;
    const after = await listen(servers[1].url, token);
    await createEvent(callers[0], team);
    await expect.poll(() => after.types).toContain('event.changed');
  });

  test(`lose no answer and queue no reminder twice through ${KILLS} kills and a database crash`, async () => {
    const { settings, servers, token, callers } = await startTwo('faults');
    let turn = 0;
    const load = await startAnswerLoad(() => callers[(turn += 1) % 2], 8);
    const reminded = await createTeam(callers[0]);
    const player = await signUp(
      servers[0].url,
      { ...COACH, email: 'player@example.com' },
      servers[0].printedCode,
    );
    await player.call('POST', `/invites/${reminded.inviteCode}/join`, { myself: true });

    for (let kill = 0; kill < KILLS; kill += 1) {
      // Each dies twice in a row, the second time while it works off the reminders that it found at its start.
      const victim = Math.floor(kill / 2) % 2;
      await servers[victim].stop('SIGKILL');
      const deadlineAt = toInstant(Date.now() + HOUR_MS);
      const survivor = callerFor(servers[1 - victim].url, token);
      for (let event = 0; event < REMINDERS / KILLS; event += 1)
        await createEvent(survivor, reminded, { deadlineAt });
      servers[victim] = await startServerProcess({ ...settings, PORT: new URL(servers[victim].url).port });
      if (kill === KILLS / 2) await postgres.crashAndRestart();
      await load.progress(kill === KILLS / 2 ? 200 : 10);
    }
    await load.stopAndExpectNothingLost();

    const countReminders = async (client) => {
      const { rows } = await client.query(
        "select count(*)::int as all, count(distinct (user_id, event_id))::int as distinct from notices where kind = 'reminder'",
      );
      return rows[0];
    };
    await expect
      .poll(() => withClient(settings.DATABASE_URL, countReminders), { timeout: 30_000 })
      .toEqual({ all: 2 * REMINDERS, distinct: 2 * REMINDERS });
    console.info(`${load.acknowledged()} acknowledged answers and ${2 * REMINDERS} reminders checked.`);
  });

  test('give a backup that the documented steps restore with the same data', async () => {
    const { settings, servers, token, callers } = await startTwo('original');
    const team = await createTeam(callers[0]);
    const event = await createEvent(callers[0], team);
    await callers[0]('PUT', `/events/${event.id}/answers/${team.selfMemberId}`, {
      status: 'out',
      reason: 'Prüfung 🏆',
    });
    const body = formWith(await makePicture().png().toBuffer());
    await fetch(`${servers[0].url}/me/photo`, {
      method: 'PUT',
      body,
      headers: { authorization: `Bearer ${token}` },
    });

    const folder = scratchFolder();
    const PATH = `${dirname(postgresProgram('pg_dump'))}:${process.env.PATH}`;
    const restored = { DATABASE_URL: await createDatabase(postgres.url, 'restored') };
    runDocumented('pg_dump --', folder, { PATH, ...settings });
    runDocumented('pg_restore --', folder, { PATH, ...restored });

    const dump = await withClient(restored.DATABASE_URL, dumpTables);
    expect(dump).toMatchObject({
      answers: [expect.stringContaining('Prüfung 🏆')],
      images: [expect.any(String)],
    });
    expect(dump).toEqual(await withClient(settings.DATABASE_URL, dumpTables));
    const { url } = await startServerProcess(restored);
    await callerFor(url, token)('POST', `/events/${event.id}/duties`, { title: 'Cake' });
  });
});
