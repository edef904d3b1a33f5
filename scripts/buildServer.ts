// Bundles the server with core into the package's command, which then needs neither tsx nor the workspaces.
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { PROJECT_ROOT } from './lib/commands';

const manifest = readFileSync(join(PROJECT_ROOT, 'package.json'), 'utf8');
const { dependencies } = JSON.parse(manifest) as { dependencies: Record<string, string> };
const outdir = join(PROJECT_ROOT, 'server/dist');

rmSync(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: PROJECT_ROOT,
  entryPoints: ['server/src/main.ts'],
  outdir,
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
