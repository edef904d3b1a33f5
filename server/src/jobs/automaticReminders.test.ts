import { expect, test } from 'vitest';
import {
  answer,
  berlin,
  lapse,
  makeEvent,
  makePlayer,
  makeTeam,
  noticesOf,
  startTestServer,
  withTestServer,
} from '../testing';
import { strictRun } from '../testing/jobRun';
import { sendAutomaticReminders } from './automaticReminders';

const server = withTestServer();

// By default the event starts on 11 May at 17:00, its deadline is a day before, its reminder 12 hours before that.
async function setUp(input = {}) {
  const { team, coach } = await makeTeam(server);
  const event = await makeEvent(coach, team, input);
  const player = await makePlayer(server, team);
  const remindersAt = async (time) => {
    server.clock.set(berlin(time));
    await sendAutomaticReminders(server.context, strictRun);
    return (await noticesOf(player)).filter(({ kind }) => kind === 'reminder').length;
  };
  return { team, coach, event, player, remindersAt };
}

test("one reminder goes to the unanswered, at the deadline minus the team's offset", async () => {
  const { coach, event, remindersAt } = await setUp();
  await answer(coach, event, coach.memberId, 'in');
  expect(await remindersAt('2027-05-10 04:59')).toBe(0);
  expect(await remindersAt('2027-05-10 05:00')).toBe(1);
  expect(await remindersAt('2027-05-10 12:00')).toBe(1);
  expect(await noticesOf(coach)).toEqual([]);
  expect((await coach.get(`/events/${event.id}`)).reminderSentAt).toBe(berlin('2027-05-10 05:00'));
});

test('with no deadline it counts from the start', async () => {
  const { remindersAt } = await setUp({ deadlineAt: null });
  expect(await remindersAt('2027-05-11 04:59')).toBe(0);
  expect(await remindersAt('2027-05-11 05:00')).toBe(1);
});

test.each([
  [0, '2027-05-10 16:58', '2027-05-10 16:59'],
  [48, '2027-05-08 16:59', '2027-05-08 17:00'],
])('an offset of %i hours holds for events that exist already', async (reminderHours, before, due) => {
  const { team, coach, remindersAt } = await setUp();
  await coach.patch(`/teams/${team.id}`, { reminderHours });
  expect(await remindersAt(before)).toBe(0);
  expect(await remindersAt(due)).toBe(1);
});

test.each([
  ['2027-05-10 17:00', 1],
  ['2027-05-10 17:01', 0],
])('after downtime until %s, %i overdue reminder goes out', async (time, reminders) => {
  const { remindersAt } = await setUp();
  expect(await remindersAt(time)).toBe(reminders);
});

test.each([
  ['cancelled', ({ coach, event }) => coach.patch(`/events/${event.id}`, { cancelled: true })],
  ['locked', ({ coach, event }) => coach.patch(`/events/${event.id}`, { answersLocked: true })],
  ['in a lapsed team', ({ team }) => lapse(server, team)],
])('there is none for an event that is %s', async (_, change) => {
  const scene = await setUp();
  await change(scene);
  expect(await scene.remindersAt('2027-05-10 06:00')).toBe(0);
});

test("it neither waits for a coach's reminder nor holds one back", async () => {
  const { coach, event, remindersAt } = await setUp();
  server.clock.set(berlin('2027-05-10 04:30'));
  await coach.post(`/events/${event.id}/remind`);
  expect(await remindersAt('2027-05-10 05:15')).toBe(2);
  server.clock.set(berlin('2027-05-10 05:30'));
  await coach.post(`/events/${event.id}/remind`);
  expect(await remindersAt('2027-05-10 05:31')).toBe(3);
});

test('two instances that scan at once, and one that starts later, send it once', async () => {
  const { team, coach, player } = await setUp();
  for (let more = 0; more < 9; more += 1) await makeEvent(coach, team);
  server.clock.set(berlin('2027-05-10 06:00'));
  const second = await startTestServer({ clock: server.clock });
  await Promise.all([server, second].map(({ context }) => sendAutomaticReminders(context, strictRun)));
  await second.app.close();

  const restarted = await startTestServer({ clock: server.clock });
  await sendAutomaticReminders(restarted.context, strictRun);
  await restarted.app.close();
  const notices = await noticesOf(player);
  expect([notices.length, new Set(notices.map(({ eventId }) => eventId)).size]).toEqual([10, 10]);
});
