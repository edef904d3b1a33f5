const { spawn } = require('node:child_process');
const { join } = require('node:path');

/** Global setup for Playwright and Jest: the real server, in memory, on a free port. Resolves with its stop. */
module.exports = function startTestServer() {
  const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    cwd: join(__dirname, '../..'),
    env: {
      PATH: process.env.PATH,
      WEB_DIR: process.env.WEB_DIR,
      DATA_DIR: ':memory:',
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const stop = () => void server.kill();
  process.on('exit', stop);
  return new Promise((resolve, reject) => {
    server.on('exit', () => reject(new Error('The test server did not start')));
    server.stdout.on('data', (output) => {
      const url = /running at (\S+)/.exec(output)?.[1];
      if (!url) return void process.stdout.write(output);
      process.env.EXPO_PUBLIC_SERVER_URL = url;
      server.stdout.unref();
      server.unref();
      resolve(stop);
    });
  });
};
