import { randomUUID } from 'node:crypto';
import { SOCKET_SIGNED_OUT } from '@attendance/core/rules';
import { expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import {
  answer,
  answerPath,
  berlin,
  listenAs,
  makeTeam,
  makeUser,
  openSocket,
  socketUrl,
  startTestServer,
  withFamily,
  withTestServer,
} from '../testing';
import { Announcer } from './announcer';

const server = withTestServer();
const f = withFamily(server);
const about = (type, event) => ({ type, teamId: f.team.id, ...(event && { eventId: event.id }) });

test('an answer reaches the team, and no other', async () => {
  const outsider = (await makeTeam(server, { coachName: 'Otto Other' })).coach;
  const [coach, mother, other] = await Promise.all(
    [f.coach, f.mother, outsider].map((person) => listenAs(server, person)),
  );
  await answer(f.mother, f.thursday, f.kim, 'in');
  expect(await coach.heard()).toEqual([about('answer.changed', f.thursday)]);
  expect(await mother.heard()).toEqual([about('answer.changed', f.thursday)]);
  expect(await other.heard()).toEqual([]);
});

test('one write sends one message a type, without an event when it touched many', async () => {
  await f.mother.post(`/events/${f.thursday.id}/carpools`, { driverMemberId: f.kim, seats: 2 });
  const { heard } = await listenAs(server, f.teammate);
  await f.away('2027-05-10', '2027-05-14', { replaceAnswers: true });
  expect(await heard()).toEqual([about('answer.changed'), about('carpool.changed', f.thursday)]);
  await f.away('2028-01-01', '2028-01-01');
  expect(await heard()).toEqual([about('answer.changed')]);
  await f.coach.patch(`/events/${f.match.id}`, { startsAt: berlin('2027-05-14 10:00') });
  expect(await heard()).toEqual([about('answer.changed', f.match), about('event.changed', f.match)]);
  await f.coach.patch(`/teams/${f.team.id}`, { name: 'Tigers' });
  expect(await heard()).toEqual([about('team.changed')]);
});

test('a refusal and a retry send nothing, and a notice goes to its reader alone', async () => {
  await answer(f.mother, f.thursday, f.kim, 'in', { opId: 'tap' });
  const [mother, teammate] = [await listenAs(server, f.mother), await listenAs(server, f.teammate)];
  await answer(f.mother, f.thursday, f.kim, 'in', { opId: 'tap' });
  await f.mother.refusal('PUT', answerPath(f.thursday, f.kim), { status: 'out', baseVersion: 0 });
  await answer(f.coach, f.thursday, f.kim, 'out');
  expect(await mother.heard()).toEqual([about('answer.changed', f.thursday), { type: 'notice.added' }]);
  expect(await teammate.heard()).toEqual([about('answer.changed', f.thursday)]);
});

test('an open socket hears a team from joining it until being removed', async () => {
  const newcomer = await makeUser(server, 'Nina New');
  const { heard } = await listenAs(server, newcomer);
  const { members } = await newcomer.post(`/invites/${f.team.inviteCode}/join`, { myself: true });
  await answer(f.mother, f.tuesday, f.kim, 'in');
  expect(await heard()).toEqual([
    { type: 'access.changed' },
    about('team.changed'),
    about('answer.changed', f.tuesday),
  ]);
  await f.coach.delete(`/members/${members[0].id}`);
  await answer(f.mother, f.thursday, f.kim, 'in');
  expect(await heard()).toEqual([{ type: 'access.changed' }]);
});

test('deleting a team tells all who lose it', async () => {
  const { heard } = await listenAs(server, f.mother);
  await f.coach.delete(`/teams/${f.team.id}`);
  expect(await heard()).toEqual([{ type: 'access.changed' }]);
});

test('a ping gets a pong', async () => {
  const { socket, messages } = await listenAs(server, f.mother);
  socket.send(JSON.stringify({ type: 'ping' }));
  await vi.waitFor(() => expect(messages).toEqual([{ type: 'pong' }]), 10_000);
});

test('a wrong token closes the socket, and so does signing out, for that session alone', async () => {
  for (const first of [{ token: 'wrong' }, {}, 7])
    expect(await (await openSocket(server, first)).closed).toBe(SOCKET_SIGNED_OUT);
  const [phone, tablet] = [
    await listenAs(server, f.mother),
    await listenAs(server, await makeUser(server, f.mother.name)),
  ];
  await f.mother.post('/auth/sign-out');
  expect(await phone.closed).toBe(SOCKET_SIGNED_OUT);
  await answer(f.coach, f.tuesday, f.kim, 'in');
  expect(await tablet.heard()).toEqual([about('answer.changed', f.tuesday)]);
});

test.each(['/live', '/teams', '/join/2ABCDEFGHJKM', '/nothing', '/%zz'])(
  'a refused socket on %s is closed, and holds up no shutdown',
  async (path) => {
    const instance = await startTestServer();
    const url = (await socketUrl(instance)).replace('/live', path);
    const refused = [
      new WebSocket(url, { origin: 'https://team.example.org' }),
      new WebSocket(url.replace('/live', '/me')),
    ];
    await Promise.all(
      refused.map((socket) => new Promise((resolve) => socket.on('error', resolve).on('close', resolve))),
    );
    await instance.app.close();
    expect(instance.logged.join()).not.toContain('2ABCDEFGHJKM');
  },
);

test('a broadcast to a thousand users is split into payloads that PostgreSQL takes', () => {
  const userIds = Array.from({ length: 1000 }, () => randomUUID());
  const announcer = new Announcer();
  announcer.access('lost', randomUUID(), userIds);
  const payloads = announcer.payloads();
  expect(Math.max(...payloads.map((payload) => payload.length))).toBeLessThan(8000);
  expect(payloads.flatMap((payload) => JSON.parse(payload).userIds)).toEqual(userIds);
});
