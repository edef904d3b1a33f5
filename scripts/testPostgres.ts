// Runs the tests on a throwaway PostgreSQL server on loopback. Arguments go to vitest.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PROJECT_ROOT } from './lib/commands';
import { startThrowawayPostgres } from './lib/throwawayPostgres';

const postgres = await startThrowawayPostgres();
try {
  const vitest = spawn(
    process.execPath,
    ['node_modules/vitest/vitest.mjs', 'run', ...process.argv.slice(2)],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, TEST_DATABASE_URL: postgres.url },
      stdio: 'inherit',
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => vitest.kill(signal));
  const [status] = (await once(vitest, 'exit')) as [number | null];
  process.exitCode = status ?? 1;
} finally {
  await postgres.stop();
}
