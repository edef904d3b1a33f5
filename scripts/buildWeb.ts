// Writes the web app to app/dist. With --if-stale, only when its sources changed since the last build.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT, QUIET_EXPO, runOrExit } from './lib/commands';

const SOURCE_FOLDERS = ['app', 'core'];
const NO_SOURCE = /^(node_modules|dist|generated|ios|android|\..*|.*\.test\.tsx?)$/;
const STAMP = join(PROJECT_ROOT, 'app/dist/.sources');

function sourcesIn(folder: string): string[] {
  return readdirSync(join(PROJECT_ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !NO_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourcesIn(join(folder, entry.name)) : join(folder, entry.name),
    );
}

const hash = createHash('sha256');
for (const file of ['package-lock.json', ...SOURCE_FOLDERS.flatMap(sourcesIn)].sort()) {
  hash.update(file).update(readFileSync(join(PROJECT_ROOT, file)));
}
const sources = hash.digest('hex');

const upToDate = existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources;
if (!(upToDate && process.argv.includes('--if-stale'))) {
  console.log('Building the web app. This takes about a minute.');
  // The web app talks to the server that serves it, whatever address a phone build was given.
  runOrExit('npm run build:web -w app', { ...QUIET_EXPO, EXPO_PUBLIC_SERVER_URL: undefined });
  writeFileSync(STAMP, sources);
}
