import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_FOLDER = fileURLToPath(new URL('..', import.meta.url));

/** Runs the Expo CLI with no telemetry and no downloads. */
export function runExpo(...words) {
  execFileSync(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...words], {
    cwd: APP_FOLDER,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'inherit',
  });
}
