import { expect, test } from 'vitest';
import { answer, lapse, makeUser, noticesOf, withFamily, withTestServer } from '../../testing';

const server = withTestServer();
const f = withFamily(server);
const rosterPath = () => `/teams/${f.team.id}/members`;
const hasAccess = async (person) => (await person.send('GET', `/teams/${f.team.id}`)).status === 200;

test('the roster sorts names as people do, and follows a changed profile', async () => {
  for (const name of ['Zoe', 'ärne', 'Player 10', 'Player 9'])
    await f.coach.post(rosterPath(), { name, birthday: '2015-01-01' });
  await f.teammate.patch('/me', { name: 'Bea', birthday: '1990-12-24' });
  const { items } = await f.coach.get(rosterPath());
  expect(items.map(({ name }) => name)).toEqual([
    'ärne',
    'Bea',
    'Carla Coach',
    'Kim',
    'Lea',
    'Player 9',
    'Player 10',
    'Zoe',
  ]);
  expect(items[1]).toMatchObject({ birthday: '1990-12-24', birthdayMonthDay: '12-24', mine: false });
});

test('the last coach can neither leave nor be demoted, and a coach needs an account', async () => {
  const own = `/members/${f.coach.memberId}`;
  expect((await f.coach.refusal('DELETE', own)).code).toBe('last_coach');
  expect((await f.coach.refusal('PATCH', own, { role: 'player' })).code).toBe('last_coach');
  expect((await f.coach.refusal('PATCH', `/members/${f.kim}`, { role: 'coach' })).fields).toEqual({
    role: 'needs_account',
  });

  await f.coach.patch(`/members/${f.teammate.memberId}`, { role: 'coach' });
  await f.coach.delete(own);
  expect(await hasAccess(f.coach)).toBe(false);
  const { members } = await f.coach.post(`/invites/${f.team.inviteCode}/join`, { myself: true });
  expect(members).toMatchObject([{ id: f.coach.memberId, role: 'player' }]);
});

test("a parent's access ends with their last child, or with their last link", async () => {
  for (const status of ['in', 'out']) await answer(f.coach, f.match, f.lea, status);
  await f.mother.delete(`/members/${f.kim}`);
  expect(await hasAccess(f.mother)).toBe(true);
  expect(await noticesOf(f.mother)).toHaveLength(1);
  await f.coach.delete(`/members/${f.lea}/guardians/${f.mother.userId}`);
  expect(await hasAccess(f.mother)).toBe(false);
  expect(await noticesOf(f.mother)).toEqual([]);
  expect((await f.coach.get(rosterPath())).items[1]).toMatchObject({ id: f.lea, guardians: [] });
});

test('whoever leaves gives up their absences, cars and duties of the days to come', async () => {
  const { memberId } = f.teammate;
  await f.teammate.post(`/teams/${f.team.id}/absences`, {
    memberId,
    from: '2027-06-01',
    to: null,
    kind: 'other',
  });
  const car = await f.teammate.post(`/events/${f.match.id}/carpools`, { driverMemberId: memberId, seats: 2 });
  await f.mother.put(`/carpools/${car.id}/rides/${f.kim}`);
  await f.coach.post(`/events/${f.match.id}/duties`, { title: 'Cake', assigneeMemberId: memberId });
  await f.teammate.delete(`/members/${memberId}`);

  expect(await f.coach.get(`/events/${f.match.id}`)).toMatchObject({
    cars: [],
    openDuties: [{ title: 'Cake' }],
    counts: { in: 0, none: 3 },
  });
  expect(await f.coach.get(`/teams/${f.team.id}/absences`)).toEqual({ items: [] });
  expect(await noticesOf(f.mother)).toMatchObject([{ kind: 'car_dissolved', memberIds: [f.kim] }]);
});

test('a lapsed team lets people leave, but not be removed', async () => {
  await lapse(server, f.team);
  expect((await f.coach.refusal('DELETE', `/members/${f.lea}`)).code).toBe('team_read_only');
  await f.mother.delete(`/members/${f.kim}`);
  await f.teammate.delete(`/members/${f.teammate.memberId}`);
  expect((await f.coach.get(rosterPath())).items.map(({ name }) => name)).toEqual(['Carla Coach', 'Lea']);
});

test('a team has at most 500 members', async () => {
  await server.context.engine.pool.query(`
    insert into members (id, team_id, name, birthday, joined_at)
    select gen_random_uuid(), id, 'Player ' || n, '2015-01-01', created_at from teams, generate_series(1, 495) n`);
  const entry = { name: 'Max', birthday: '2015-01-01' };
  await f.coach.post(rosterPath(), entry);
  expect((await f.coach.refusal('POST', rosterPath(), entry)).fields).toEqual({
    name: 'too_many_members:500',
  });
  const newcomer = await makeUser(server, 'Nina New');
  expect(
    (await newcomer.refusal('POST', `/invites/${f.team.inviteCode}/join`, { myself: true })).fields,
  ).toEqual({ myself: 'too_many_members:500' });
  expect((await f.coach.get(rosterPath())).items).toHaveLength(500);
});
