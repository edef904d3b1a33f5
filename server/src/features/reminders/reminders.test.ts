import { MINUTE_MS } from '@attendance/core/rules';
import { expect, test } from 'vitest';
import {
  answer,
  berlin,
  makeAbsence,
  makeEvent,
  makeParent,
  makePlayer,
  makeSecondParent,
  makeTeam,
  noticesOf,
  withTestServer,
} from '../../testing';

const server = withTestServer();

async function setUp() {
  const { team, coach } = await makeTeam(server);
  const event = await makeEvent(coach, team);
  return { team, coach, event, player: await makePlayer(server, team), path: `/events/${event.id}/remind` };
}

test('the unanswered are reminded, a parent once for all their children, and never the sender', async () => {
  const { team, coach, event, player, path } = await setUp();
  const mother = await makeParent(server, team, 'Maria Mother', ['Ada', 'Ben', 'Cem', 'Dua']);
  const [ada, ben, cem, dua] = mother.childIds;
  const father = await makeSecondParent(server, coach, ada);
  await mother.post('/me/notices/read');
  await answer(mother, event, cem, 'unsure');
  await makeAbsence(mother, team, { memberId: dua, from: '2027-05-11', to: null });
  await coach.post(`/teams/${team.id}/members`, { name: 'Nobody Reaches', birthday: '2015-01-01' });

  expect(await coach.post(path)).toEqual({ reminded: 3 });
  const reminders = async (person) => (await noticesOf(person)).filter(({ kind }) => kind === 'reminder');
  expect(await reminders(player)).toMatchObject([{ eventId: event.id, memberIds: [player.memberId] }]);
  expect(await reminders(father)).toMatchObject([{ memberIds: [ada] }]);
  expect(await reminders(mother)).toMatchObject([
    { memberIds: expect.arrayContaining([ada, ben]), text: expect.stringContaining('for Ada and Ben:') },
  ]);
  expect(await reminders(coach)).toEqual([]);
});

test('a second tap within the hour is refused with the time left, also at the same moment', async () => {
  const { coach, player, path } = await setUp();
  const taps = await Promise.all([coach.send('POST', path), coach.send('POST', path)]);
  expect(taps.map(({ status }) => status).sort()).toEqual([200, 429]);

  server.clock.advance(59 * MINUTE_MS);
  expect(await coach.refusal('POST', path)).toMatchObject({ code: 'too_soon', retryAfterSeconds: 60 });
  server.clock.advance(MINUTE_MS);
  await coach.post(path);
  expect(await noticesOf(player)).toHaveLength(2);
});

test('nobody is reminded of a locked, cancelled or started event', async () => {
  const { coach, event, player, path } = await setUp();
  await coach.patch(`/events/${event.id}`, { answersLocked: true });
  expect((await coach.refusal('POST', path)).code).toBe('answers_locked');
  await coach.patch(`/events/${event.id}`, { answersLocked: false, cancelled: true });
  expect((await coach.refusal('POST', path)).code).toBe('event_cancelled');
  await coach.patch(`/events/${event.id}`, { cancelled: false });
  server.clock.set(event.startsAt);
  expect(await coach.refusal('POST', path)).toMatchObject({ status: 409, code: 'deadline_passed' });
  expect(await noticesOf(player)).toEqual([]);
});

test.each([
  ['21:59', false],
  ['22:00', true],
])('a reminder at %s team time is silent: %s', async (time, silent) => {
  const { coach, player, path } = await setUp();
  server.clock.set(berlin(`2027-05-04 ${time}`));
  await coach.post(path);
  expect(await noticesOf(player)).toMatchObject([{ silent }]);
});
