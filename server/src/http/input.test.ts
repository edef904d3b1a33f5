import { expect, test } from 'vitest';
import { makeUser, withTestServer } from '../testing';

const server = withTestServer();
const body = JSON.stringify({ name: 'Jörg' });

async function patchMe(payload, contentType) {
  const user = await makeUser(server, 'Carla Coach');
  return user.send('PATCH', '/me', payload, { headers: contentType ? { 'content-type': contentType } : {} });
}

test.each([
  ['a byte-order mark', `\ufeff${body}`, 'application/json'],
  ['a charset', body, 'application/json; charset=UTF-8'],
  ["curl's default content type", body, 'application/x-www-form-urlencoded'],
  ['no content type', body, undefined],
  [
    'a decomposed, padded name',
    JSON.stringify({ name: '\u00a0Jo\u0308rg\u200b\r\n', unknown: 1 }),
    'application/json',
  ],
])('a body with %s reads like a clean one', async (_name, payload, contentType) => {
  expect((await patchMe(payload, contentType)).body.name).toBe('Jörg');
});

test.each([
  ['cut short', body.slice(0, -1)],
  ['not UTF-8', Buffer.from(body, 'latin1')],
])('a body that is %s is refused, not misread', async (_name, payload) => {
  expect((await patchMe(payload, 'application/json')).body.error).toMatchObject({
    code: 'invalid_input',
    fields: { body: 'bad_json' },
  });
});

test('a body past 64 kB is refused with the limit', async () => {
  const { status, body: refusal } = await patchMe({ name: 'x'.repeat(64 * 1024) });
  expect([status, refusal.error]).toEqual([
    413,
    { code: 'too_large', message: expect.stringContaining('65536') },
  ]);
});

test.each([{}, { 'content-type': 'application/json' }])(
  'a write needs no body, with headers %o',
  async (headers) => {
    const user = await makeUser(server, 'Carla Coach');
    expect((await user.send('POST', '/auth/sign-out', undefined, { headers })).status).toBe(204);
  },
);

test("every response carries the server's clock, refusals too", async () => {
  for (const url of ['/health', '/me'])
    expect((await server.visitor.send('GET', url)).headers['x-server-time']).toBe(server.clock.now());
});
