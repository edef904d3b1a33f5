import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Without these, the Expo CLI sends telemetry, calls its API and downloads tools. */
export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs a fixed command line in the project's root, and ends this process when it fails. */
export function runOrExit(command: string, env: NodeJS.ProcessEnv = {}): void {
  const { status } = spawnSync(command, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...env },
    // On Windows, only a shell finds npm.
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
