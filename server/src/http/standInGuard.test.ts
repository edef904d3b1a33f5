import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { Client, socketUrl, startTestServer, withTestServer } from '../testing';

const server = withTestServer();
const credentials = { email: 'coach@example.com', code: '123456' };

async function signIn() {
  expect(await server.visitor.post('/auth/code', credentials)).toEqual({
    delivery: 'standIn',
    resendAfterSeconds: 60,
  });
  return (await server.visitor.post('/auth/verify', credentials)).token;
}

test.each([
  { host: 'localhost:3000' },
  { host: '127.0.0.1:3000', origin: 'http://localhost:8081' },
  { host: '[::1]:3000' },
])('code 123456 serves this machine: %o', async (headers) => {
  expect((await server.visitor.send('POST', '/auth/code', credentials, { headers })).status).toBe(200);
});

test.each([
  { 'x-forwarded-for': '127.0.0.1' },
  { 'x-forwarded-proto': 'https' },
  { forwarded: 'for=192.0.2.1' },
  { 'x-real-ip': '192.0.2.1' },
  { via: '1.1 proxy' },
  { host: 'team.example.org' },
  { host: 'localhost.example.org' },
  { host: '127.0.0.1.example.org' },
  { origin: 'https://team.example.org' },
  { origin: 'null' },
])('a server with code 123456 refuses every request with %o, and names the settings', async (headers) => {
  await server.visitor.post('/auth/code', credentials);
  for (const [method, url] of [
    ['POST', '/auth/verify'],
    ['GET', '/health'],
    ['GET', '/'],
    ['GET', '/nothing'],
  ]) {
    const { status, body } = await server.visitor.send(
      method,
      url,
      method === 'POST' ? credentials : undefined,
      { headers },
    );
    expect([status, body.error.message]).toEqual([403, expect.stringMatching(/PUBLIC_URL and SMTP_URL/)]);
  }
});

test('it refuses a socket from another origin too', async () => {
  const socket = new WebSocket(await socketUrl(server), { origin: 'https://team.example.org' });
  const [error] = await once(socket, 'error');
  expect(error.message).toContain('403');
});

test.each([
  { HOST: '0.0.0.0' },
  { DATABASE_URL: 'postgres://127.0.0.1/unused' },
  { SMTP_URL: 'smtp://127.0.0.1' },
  { SMTP_URL: 'smtp://127.0.0.1', PUBLIC_URL: 'https://team.example.org' },
])('with %o, neither 123456 nor a session that it gave works', async (env) => {
  const token = await signIn();
  await server.visitor.post('/auth/code', credentials);
  const sent = [];
  const hosted = await startTestServer({
    env,
    clock: server.clock,
    mail: { send: async ({ text }) => void sent.push(text) },
  });
  onTestFinished(() => hosted.app.close());

  expect((await new Client(hosted.app, token).refusal('GET', '/me')).code).toBe('signed_out');
  expect((await hosted.visitor.refusal('POST', '/auth/verify', credentials)).code).toBe('wrong_code');
  server.clock.advance(60_000);
  await hosted.visitor.post('/auth/code', credentials);
  expect((await hosted.visitor.refusal('POST', '/auth/verify', credentials)).code).toBe('wrong_code');
  const [code] = /\d{6}/.exec([...sent, ...hosted.printed].join());
  expect((await hosted.visitor.post('/auth/verify', { ...credentials, code })).user.email).toBe(
    credentials.email,
  );
});
