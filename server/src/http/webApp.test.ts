import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gunzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { startTestServer, withTestServer } from '../testing';

const folder = mkdtempSync(join(tmpdir(), 'attendance-web-'));
const BUNDLE = '/_expo/static/js/web/index-0a1b.js';
const FILES = {
  'dist/index.html': '<title>App</title>',
  'dist/sw.js': '// worker',
  'dist/.sources': 'hidden',
  'dist/assets/_node_modules/@fonts/inter.0a1b.ttf': 'font',
  [`dist${BUNDLE}`]: 'run()',
  [`dist${BUNDLE}.br`]: brotliCompressSync('run()'),
  'outside.txt': 'hidden',
};
for (const [name, content] of Object.entries(FILES)) {
  mkdirSync(dirname(join(folder, name)), { recursive: true });
  writeFileSync(join(folder, name), content);
}
afterAll(() => rmSync(folder, { recursive: true }));

const server = withTestServer({ env: { WEB_DIR: join(folder, 'dist') } });
const get = (url, headers = {}) => server.app.inject({ url, headers });

test.each([
  '/',
  '/join',
  '/join/2ABCDEFGHJKM?from=chat',
  '/join/2ABCDEFGHJKM/',
  '/app',
  '/app/teams/1/events/2',
])('%s is the app, never cached blindly', async (url) => {
  const { body, headers } = await get(url);
  expect([body, headers['cache-control']]).toEqual(['<title>App</title>', 'no-cache']);
});

test('files with a hash in their name are cached for good, and the service worker is not', async () => {
  const caching = async (url) => (await get(url)).headers['cache-control'];
  expect(await caching(BUNDLE)).toContain('immutable');
  expect(await caching('/assets/_node_modules/@fonts/inter.0a1b.ttf')).toContain('immutable');
  expect(await caching('/sw.js')).toBe('no-cache');
  expect(await caching('/_expo/static/js/web/gone.js')).toBe('no-store');
  expect(await caching('/health')).toBe('no-store');
});

test('a precompressed file goes to those who accept it', async () => {
  const { rawPayload, headers } = await get(BUNDLE, { 'accept-encoding': 'gzip, br' });
  expect(rawPayload).toEqual(FILES[`dist${BUNDLE}.br`]);
  expect(headers).toMatchObject({
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
  });
  expect(String(headers.vary)).toMatch(/accept-encoding/i);
  expect((await get(BUNDLE)).body).toBe('run()');
});

test('a large API response is compressed', async () => {
  const { rawPayload } = await get('/openapi.json', { 'accept-encoding': 'gzip' });
  expect(JSON.parse(gunzipSync(rawPayload).toString()).openapi).toBe('3.1.0');
});

test.each(['/nothing', '/.sources', '/..%2foutside.txt', '/assets/', '/%00', '/%zz'])(
  '%s is refused in JSON',
  async (url) => {
    const response = await get(url);
    expect(response.statusCode).toBeOneOf([400, 403, 404]);
    expect(response.json()).toHaveProperty('error.code');
  },
);

test('the page may load nothing from another origin, and still works over plain http', async () => {
  const { headers } = await get('/');
  expect(headers['content-security-policy']).toMatch(/^default-src 'self';/);
  expect(headers['content-security-policy']).not.toMatch(/https?:|\*|'unsafe-eval'|upgrade-insecure/);
  expect(headers).toMatchObject({ 'referrer-policy': 'no-referrer', 'x-content-type-options': 'nosniff' });
  expect(headers).not.toHaveProperty('strict-transport-security');
});

test('with an https address browsers are told to keep to it, and a missing build is explained', async () => {
  const env = {
    PUBLIC_URL: 'https://team.example.org',
    SMTP_URL: 'smtp://127.0.0.1:1',
    WEB_DIR: join(folder, 'none'),
  };
  const { app } = await startTestServer({ env });
  const response = await app.inject('/');
  await app.close();
  expect(response.headers['strict-transport-security']).toMatch(/^max-age=/);
  expect(response.json().error.message).toContain('npm run build:web');
});
