// The server and Expo's development server, both open to the local network. Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { networkUrls } from '../server/src/addresses';
import { runServer } from '../server/src/runServer';
import { PROJECT_ROOT, QUIET_EXPO } from './lib/commands';

const appFolder = join(PROJECT_ROOT, 'app');
const expoCli = createRequire(join(appFolder, 'package.json')).resolve('expo/bin/cli');

const server = await runServer({ HOST: '0.0.0.0', LOG_LEVEL: 'warn', ...process.env });
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? networkUrls(server.port)[0];

if (serverUrl === undefined) {
  console.error('This computer is on no local network. Join the Wi-Fi of the phone, and try again.');
  process.exitCode = 1;
  await server.close();
} else {
  console.log(`The phone app will use ${serverUrl}. For another address, set EXPO_PUBLIC_SERVER_URL.\n`);
  const expo = spawn(process.execPath, [expoCli, 'start', ...process.argv.slice(2)], {
    cwd: appFolder,
    env: {
      ...process.env,
      ...QUIET_EXPO,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      // So that Expo's QR code names the same network.
      REACT_NATIVE_PACKAGER_HOSTNAME: new URL(serverUrl).hostname,
    },
    stdio: 'inherit',
  });
  process.on('exit', () => expo.kill());
  // Expo reads the keyboard, so Ctrl+C reaches it alone.
  expo.on('exit', (status) => void server.close().then(() => process.exit(status ?? 0)));
}
