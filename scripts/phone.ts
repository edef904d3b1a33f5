// The server and Expo's development server, both open to the local network.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import QRCode from 'qrcode';
import { networkUrls } from '../server/src/addresses';
import { runServer } from '../server/src/runServer';
import { PROJECT_ROOT, QUIET_EXPO } from './lib/commands';

const EXPO_PORT = '8081';
const appFolder = join(PROJECT_ROOT, 'app');
const expoCli = createRequire(join(appFolder, 'package.json')).resolve('expo/bin/cli');

const server = await runServer({ HOST: '0.0.0.0', ...process.env });
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? networkUrls(server.port)[0];
const host = URL.parse(serverUrl ?? '')?.hostname;

if (host) {
  // Kept quiet, Expo prints no QR code of its own.
  const expoUrl = `exp://${host}:${EXPO_PORT}`;
  console.log(await QRCode.toString(expoUrl, { type: 'terminal', small: true }));
  console.log(`Scan this to open ${expoUrl} in Expo Go. The app will use the server at ${serverUrl}.\n`);

  const expo = spawn(process.execPath, [expoCli, 'start', '--port', EXPO_PORT], {
    cwd: appFolder,
    env: {
      ...process.env,
      ...QUIET_EXPO,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    stdio: 'inherit',
  });
  process.on('exit', () => expo.kill());
  expo.on('exit', (status) => void server.close().then(() => process.exit(status ?? 0)));
} else {
  console.error(
    "Found no address for the phone. Join its Wi-Fi, or set EXPO_PUBLIC_SERVER_URL to this computer's address, like http://192.168.1.20:3000.",
  );
  process.exitCode = 1;
  await server.close();
}
