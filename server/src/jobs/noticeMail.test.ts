import { HOUR_MS } from '@attendance/core/rules';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createMailService } from '../services/mail';
import { readSettings } from '../settings';
import { answer, makeEvent, makeParent, makePlayer, makeTeam, noticesOf, withTestServer } from '../testing';
import { strictRun } from '../testing/jobRun';
import { startSmtpSink } from '../testing/smtpSink';
import { CLAIM_MS, mailNotices, RETRY_AFTER_MS } from './noticeMail';

const APP_URL = 'https://team.example.org';
const sink = await startSmtpSink();
const env = { SMTP_URL: sink.url, PUBLIC_URL: APP_URL };
const server = withTestServer({ env, mail: createMailService(readSettings(env)) });
const failures = [];
const deliver = (context = server.context) =>
  mailNotices(context, APP_URL, { ...strictRun, onError: (error) => failures.push(error) });

beforeEach(() => {
  Object.assign(sink, { received: [], refusing: false, refused: 0 });
  failures.length = 0;
});
afterAll(() => sink.close());

async function setUp() {
  const { team, coach } = await makeTeam(server);
  const event = await makeEvent(coach, team);
  const player = await makePlayer(server, team);
  return { team, coach, event, player, remind: () => coach.post(`/events/${event.id}/remind`) };
}

test("a notice is mailed once, in the reader's language, with a link to the event", async () => {
  const { team, event, player, remind } = await setUp();
  await player.patch('/me', { language: 'de' });
  await remind();
  await Promise.all([deliver(), deliver()]);
  server.clock.advance(HOUR_MS);
  await deliver();

  expect(sink.received).toMatchObject([{ recipients: [player.email], from: 'no-reply@team.example.org' }]);
  const [{ subject, text }] = sink.received;
  expect(subject).toMatch(/^Lions: Bitte antworte für Paul Player: Training/);
  expect(text).toContain(`\n${APP_URL}/app/teams/${team.id}/events/${event.id}\n`);
});

test('whoever turned the mail off still has the notice in the app', async () => {
  const { player, remind } = await setUp();
  await player.patch('/me', { mailNotices: false });
  await remind();
  await deliver();
  expect(sink.received).toEqual([]);
  expect(await noticesOf(player)).toHaveLength(1);
});

test('a failed mail is retried twice, then dropped, and the failure names no address', async () => {
  const { player, remind } = await setUp();
  sink.refusing = true;
  await remind();
  const tries = [];
  for (const wait of [0, RETRY_AFTER_MS[0] - 1, 1, RETRY_AFTER_MS[1], HOUR_MS]) {
    server.clock.advance(wait);
    await deliver();
    tries.push(sink.refused);
  }
  expect(tries).toEqual([1, 1, 2, 3, 3]);
  expect(failures.map(String)).toEqual(Array(3).fill('Error: Mail was not sent: EENVELOPE 450'));
  expect(await noticesOf(player)).toHaveLength(1);
});

test('a retry gets through once the mail server is back', async () => {
  const { remind } = await setUp();
  sink.refusing = true;
  await remind();
  await deliver();
  sink.refusing = false;
  server.clock.advance(RETRY_AFTER_MS[0]);
  await deliver();
  expect(sink.received).toHaveLength(1);
});

test('a mail whose instance died while sending is taken over by another', async () => {
  const { remind } = await setUp();
  await remind();
  await new Promise((sending) => {
    void deliver({ ...server.context, mail: { send: () => new Promise(() => sending(null)) } });
  });
  await deliver();
  expect(sink.received).toEqual([]);
  server.clock.advance(CLAIM_MS);
  await deliver();
  expect(sink.received).toHaveLength(1);
});

test('names with markup, quotes or line breaks stay text, and no reason is mailed', async () => {
  const name = '<b>"Löwen"</b>\r\nBcc: thief@example.com';
  const { team, coach } = await makeTeam(server, { name });
  const event = await makeEvent(coach, team, { title: name });
  const parent = await makeParent(server, team);
  await answer(parent, event, parent.childIds[0], 'in');
  await answer(coach, event, parent.childIds[0], 'out', { reason: 'concussion' });
  await deliver();

  expect(sink.received).toMatchObject([{ recipients: [parent.email], hasHtml: false }]);
  const [{ subject, text, headerNames }] = sink.received;
  expect(headerNames).not.toContain('bcc');
  for (const part of [subject, text]) {
    expect(part).toContain('<b>"Löwen"</b> Bcc: thief@example.com');
    expect(part).not.toContain('concussion');
  }
});

test('a sign-in code arrives by mail, and sign-in says so when mail is down', async () => {
  const email = 'new@example.com';
  sink.refusing = true;
  expect(await server.visitor.refusal('POST', '/auth/code', { email })).toMatchObject({
    status: 503,
    code: 'mail_down',
  });
  sink.refusing = false;
  await server.visitor.post('/auth/code', { email });

  const [code] = /\d{6}/.exec(sink.received[0].text);
  expect((await server.visitor.post('/auth/verify', { email, code })).user.email).toBe(email);
  expect(server.logged.join()).not.toContain(email);
});
