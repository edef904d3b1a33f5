import { DAY_MS, HOUR_MS, MINUTE_MS } from '@attendance/core/rules';
import { describe, expect, test } from 'vitest';
import { ADDRESS_LIMITS } from '../../http/addressLimits';
import { Client, makeUser, withTestServer } from '../../testing';
import { purgeExpired } from './purge';

// On a home network, where codes are random and printed.
const server = withTestServer({ env: { HOST: '0.0.0.0' } });
const email = 'coach@example.com';

async function askForCode(address = email) {
  await server.visitor.post('/auth/code', { email: address });
  return server.printed.at(-1).slice(-6);
}
const verify = (code, address = email) => server.visitor.post('/auth/verify', { email: address, code });
const refusalOf = (code) => server.visitor.refusal('POST', '/auth/verify', { email, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const signIn = async () => new Client(server.app, (await verify(await askForCode())).token);

describe('a code', () => {
  test('signs in to one account, however address and code are typed', async () => {
    const code = await askForCode('Coach@Example.com ');
    const first = await verify(` ${code.slice(0, 3)} ${code.slice(3)}`);
    expect(first.user).toMatchObject({ email, name: null, isAdult: false });
    expect((await verify(await askForCode(), ' COACH@example.com')).user).toEqual(first.user);
  });

  test('works once, for ten minutes, and until the next is asked for', async () => {
    expect((await refusalOf('123456')).code).toBe('code_expired');
    const used = await askForCode();
    server.clock.advance(10 * MINUTE_MS);
    await verify(used);
    expect((await refusalOf(used)).code).toBe('code_expired');

    const late = await askForCode();
    server.clock.advance(10 * MINUTE_MS + 1);
    expect((await refusalOf(late)).code).toBe('code_expired');

    const voided = await askForCode();
    server.clock.advance(MINUTE_MS);
    const latest = await askForCode();
    expect((await refusalOf(voided === latest ? otherThan(latest) : voided)).code).toBe('wrong_code');
    await verify(latest);
  });

  test('takes five attempts, also when they come at once', async () => {
    const code = await askForCode();
    const refusals = await Promise.all(Array.from({ length: 20 }, () => refusalOf(otherThan(code))));
    expect(refusals.flatMap(({ attemptsLeft }) => attemptsLeft ?? []).sort()).toEqual([0, 1, 2, 3, 4]);
    expect((await refusalOf(code)).code).toBe('code_expired');
  });

  test('can be asked for again after 60 seconds, and ten times an hour', async () => {
    const ask = () => server.visitor.send('POST', '/auth/code', { email });
    expect((await Promise.all([ask(), ask(), ask()])).map(({ status }) => status).sort()).toEqual([
      200, 429, 429,
    ]);
    server.clock.advance(59_000);
    expect(await ask()).toMatchObject({
      body: { error: { code: 'too_soon', retryAfterSeconds: 1 } },
      headers: { 'retry-after': '1' },
    });
    server.clock.advance(1000);
    for (let count = 2; count <= 10; count++) await signIn();
    expect((await ask()).body.error.retryAfterSeconds).toBe(59 * 60);
    server.clock.advance(59 * MINUTE_MS);
    expect((await ask()).status).toBe(200);
  });

  test('is neither stored nor logged, and nor is the token', async () => {
    const code = await askForCode();
    const { token } = await verify(code);
    const { rows } = await server.context.engine.pool.query(
      'select to_json(c) c, to_json(s) s from sign_in_codes c, sessions s',
    );
    expect(rows).toHaveLength(1);
    for (const secret of [`"${code}"`, token, email])
      expect(JSON.stringify(rows) + server.logged.join('')).not.toContain(secret);
  });
});

test('one IP address has room for a team, and then waits', async () => {
  for (let person = 0; person < ADDRESS_LIMITS.code; person++)
    await askForCode(`player${person}@example.com`);
  const askFrom = async (remoteAddress, headers) =>
    (await server.visitor.send('POST', '/auth/code', { email }, { remoteAddress, headers })).status;
  expect(await askFrom('127.0.0.1', { 'x-forwarded-for': '192.0.2.9' })).toBe(429);
  expect(await askFrom('192.0.2.1')).toBe(200);
  server.clock.advance(10 * MINUTE_MS);
  expect(await askFrom('127.0.0.1')).toBe(200);
});

describe('a session', () => {
  test('ends at sign-out with its push token, and leaves other devices signed in', async () => {
    const [phone, tablet] = [await signIn(), await signIn()];
    await phone.put('/me/push-token', { token: 'phone' });
    await tablet.put('/me/push-token', { token: 'tablet' });
    expect((await tablet.get('/me')).pushTokens.sort()).toEqual(['phone', 'tablet']);
    await phone.post('/auth/sign-out');
    expect(await phone.refusal('GET', '/me')).toMatchObject({ status: 401, code: 'signed_out' });
    expect((await tablet.get('/me')).pushTokens).toEqual(['tablet']);
  });

  test('ends after 180 days without use, and is then purged', async () => {
    const [used, idle] = [await signIn(), await signIn()];
    server.clock.advance(180 * DAY_MS - HOUR_MS);
    await used.get('/me');
    server.clock.advance(HOUR_MS);
    expect((await idle.refusal('GET', '/me')).code).toBe('signed_out');
    await purgeExpired(server.context);
    await used.get('/me');
    const { rows } = await server.context.engine.pool.query(
      'select 1 from sessions union all select 1 from sign_in_codes union all select 1 from request_counts',
    );
    expect(rows).toHaveLength(1);
  });
});

describe('an account', () => {
  test('needs a birthday 16 or more years ago', async () => {
    const user = await makeUser(server, 'Tom', '2011-05-03');
    expect(await user.refusal('PATCH', '/me', { name: 'Tim', birthday: '2011-05-04' })).toMatchObject({
      status: 400,
      code: 'too_young',
    });
    expect((await user.refusal('PATCH', '/me', { birthday: '2031-01-01' })).fields).toEqual({
      birthday: 'in_the_future',
    });
    expect(await user.get('/me')).toMatchObject({ name: 'Tom', birthday: '2011-05-03', isAdult: true });
  });

  test('enters no team before it has a name and a birthday', async () => {
    const refusal = await (
      await signIn()
    ).refusal('POST', '/teams', { name: 'Lions', sport: 'Football', timeZone: 'UTC' });
    expect(refusal.fields).toEqual({ profile: 'profile_incomplete' });
  });
});
