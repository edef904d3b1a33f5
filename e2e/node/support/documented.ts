import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GUIDE = readFileSync(new URL('../../../docs/hosting.md', import.meta.url), 'utf8');

/** Runs the line of the hosting guide that holds `marker`, so that the guide cannot drift from what works. */
export function runDocumented(marker: string, cwd: string, env: Record<string, string>) {
  const command = GUIDE.split('\n').find((line) => line.includes(marker));
  if (!command) throw new Error(`The hosting guide has no line with "${marker}".`);
  execSync(command, { cwd, env: { ...process.env, ...env } });
}
