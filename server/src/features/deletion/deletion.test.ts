import { expect, test } from 'vitest';
import {
  answer,
  answerSeenBy,
  berlin,
  makeAbsence,
  makeEvent,
  makeParent,
  makePlayer,
  makeSecondParent,
  makeTeam,
  makeUser,
  noticesOf,
  withTestServer,
} from '../../testing';
import { dumpTables } from '../../testing/dump';
import { upload } from '../../testing/uploads';

const server = withTestServer();

test('a deleted account leaves nothing personal in any table, and past counts stay', async () => {
  const { team, coach } = await makeTeam(server);
  const user = await makeUser(server, 'Zelda Quirin', '1983-11-27');
  const joining = { myself: true, children: [{ name: 'Xaver Quirin', birthday: '2016-08-19' }] };
  const { members } = await user.post(`/invites/${team.inviteCode}/join`, joining);
  const [child, self] = members.map(({ id }) => id);
  const [past, covered, upcoming] = await Promise.all(
    ['11', '13', '25'].map((day) => makeEvent(coach, team, { startsAt: berlin(`2027-05-${day} 17:00`) })),
  );
  await upload(user, '/me/photo');
  await upload(user, `/members/${child}/photo`);
  await user.put('/me/push-token', { token: 'secret-device' });
  await server.visitor.post('/auth/code', { email: user.email });
  await user.post(`/members/${child}/invite`, { as: 'guardian' });
  await coach.patch(`/members/${self}`, { role: 'coach' });
  await user.post(`/teams/${team.id}/subscription/purchase`);
  await user.post(`/events/${past.id}/remind`);
  for (const event of [past, upcoming]) {
    await answer(user, event, self, 'out', { reason: 'secret dentist' });
    await user.post(`/events/${event.id}/carpools`, {
      driverMemberId: child,
      seats: 2,
      note: 'secret address',
    });
  }
  await coach.patch(`/events/${covered.id}`, { answersLocked: true });
  await makeAbsence(user, team, {
    memberId: child,
    from: '2027-05-13',
    to: '2027-05-13',
    note: 'secret asthma',
  });
  server.clock.set(berlin('2027-05-20 12:00'));
  const entries = [
    { memberId: child, present: true },
    { memberId: self, present: false },
  ];
  await user.put(`/events/${past.id}/attendance`, { entries });

  const history = async () => {
    const { rate, events } = await coach.get(`/teams/${team.id}/stats`);
    const { counts } = await coach.get(`/events/${past.id}`);
    return { rate, events, counts, automaticOuts: (await coach.get(`/events/${covered.id}`)).counts.out };
  };
  const before = await history();
  expect(before).toMatchObject({ rate: 1, counts: { in: 1, out: 1 }, automaticOuts: 1 });
  const PERSONAL = /quirin|secret|1983-11-27|2016-08-19/i;
  expect(JSON.stringify(await dumpTables(server.context.engine.pool))).toMatch(PERSONAL);

  await user.delete('/me');
  const dump = await dumpTables(server.context.engine.pool);
  expect(JSON.stringify(dump)).not.toMatch(PERSONAL);
  expect(dump).toMatchObject({ images: [], absences: [], personal_invites: [], guardian_links: [] });
  expect(JSON.stringify(await noticesOf(coach))).not.toMatch(PERSONAL);
  expect(await history()).toEqual(before);
  expect(await answerSeenBy(coach, past, self)).toMatchObject({
    status: 'out',
    memberName: null,
    answeredBy: null,
  });
  expect(await coach.get(`/events/${upcoming.id}`)).toMatchObject({
    counts: { in: 0, out: 0, none: 1 },
    cars: [],
  });
  expect((await coach.get(`/teams/${team.id}`)).subscriptionStatus).toBe('active');
  expect((await user.refusal('GET', '/me')).code).toBe('signed_out');
});

test('a child with another parent stays, and the car that the deleted parent drove is dissolved', async () => {
  const { team, coach } = await makeTeam(server);
  const event = await makeEvent(coach, team);
  const mother = await makeParent(server, team, 'Maria Mother', ['Ada', 'Ben']);
  const [ada, ben] = mother.childIds;
  const father = await makeSecondParent(server, mother, ada);
  const car = await mother.post(`/events/${event.id}/carpools`, { driverMemberId: ada, seats: 2 });
  await coach.put(`/carpools/${car.id}/rides/${coach.memberId}`);
  expect(await mother.get('/me/deletion')).toEqual({
    lastCoachOf: [],
    childrenWithoutOtherParent: [{ id: ben, name: 'Ben' }],
  });

  await mother.delete('/me');
  expect((await father.get(`/teams/${team.id}/members`)).items).toMatchObject([
    { name: 'Ada', guardians: [{ name: 'Frank Father' }] },
    { name: 'Carla Coach' },
  ]);
  expect(await father.get(`/events/${event.id}`)).toMatchObject({ counts: { in: 1 }, cars: [] });
  expect(await noticesOf(coach)).toMatchObject([{ kind: 'car_dissolved' }]);
});

test('what a family left behind in a former team goes too', async () => {
  const { team } = await makeTeam(server);
  const parent = await makeParent(server, team, 'Zelda Quirin', ['Xaver Quirin']);
  await makeAbsence(parent, team, {
    memberId: parent.childIds[0],
    from: '2027-05-13',
    to: null,
    note: 'Quirin is ill',
  });
  await parent.delete(`/members/${parent.childIds[0]}`);
  await parent.delete('/me');
  expect(JSON.stringify(await dumpTables(server.context.engine.pool))).not.toMatch(/quirin/i);
});

test('the last coach first names a successor', async () => {
  const { team, coach } = await makeTeam(server);
  const player = await makePlayer(server, team);
  expect((await coach.get('/me/deletion')).lastCoachOf).toEqual([{ id: team.id, name: 'Lions' }]);
  expect(await coach.refusal('DELETE', '/me')).toMatchObject({ status: 409, code: 'last_coach' });

  await coach.patch(`/members/${player.memberId}`, { role: 'coach' });
  const outcomes = await Promise.all([coach.send('DELETE', '/me'), player.send('DELETE', '/me')]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual([204, 409]);
});
