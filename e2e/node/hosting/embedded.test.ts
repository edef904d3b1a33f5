import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { callerFor, signUp } from '../../../scripts/lib/caller';
import { openDatabase } from '../../../server/src/db/engine/openDatabase';
import { dumpTables } from '../../../server/src/testing/dump';
import { onPostgresServer } from '../../../server/src/testing/testDatabase';
import { expectMainJobToWork } from '../support/acceptance';
import { COACH, startAnswerLoad } from '../support/answerLoad';
import { runDocumented } from '../support/documented';
import { scratchFolder, spawnServer, startServerProcess } from '../support/serverProcess';

async function dumpFolder(dataDir) {
  const engine = await openDatabase({ databaseUrl: null, dataDir });
  return dumpTables(engine.pool).finally(() => engine.close());
}

describe.skipIf(onPostgresServer)('the embedded database', { timeout: 180_000 }, () => {
  test('loses no acknowledged answer when the server is killed in mid-write, and restarts unaided', async () => {
    const settings = { DATA_DIR: scratchFolder(), LOG_LEVEL: 'warn' };
    let server = await startServerProcess(settings);
    const { token } = await signUp(server.url, COACH);
    const load = await startAnswerLoad(() => callerFor(server.url, token), 8);

    const second = spawnServer(settings);
    expect(await second.exited).toBe(1);
    expect(second.output()).toMatch(/^Another server is using the data folder .* set DATA_DIR/);

    for (let kill = 0; kill < 3; kill += 1) {
      await load.progress(40);
      await server.stop('SIGKILL');
      server = await startServerProcess({ ...settings, PORT: new URL(server.url).port });
    }
    await load.progress(40);
    await load.stopAndExpectNothingLost();
  });

  test.skipIf(process.platform === 'win32')(
    'is restored with the same data by the documented steps',
    async () => {
      const folder = scratchFolder();
      const [original, restored] = ['original', 'restored'].map((name) => ({ DATA_DIR: join(folder, name) }));
      const server = await startServerProcess(original);
      await expectMainJobToWork(server.url);
      expect(await server.stop()).toBe(0);

      runDocumented('tar -czf', folder, original);
      runDocumented('tar -xzf', folder, restored);
      const dump = await dumpFolder(restored.DATA_DIR);
      expect(dump.events).toHaveLength(8);
      expect(dump).toEqual(await dumpFolder(original.DATA_DIR));
    },
  );
});
