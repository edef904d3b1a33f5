import { DAY_MS } from '@attendance/core/rules';
import { describe, expect, test } from 'vitest';
import {
  answer,
  answerSeenBy,
  berlin,
  makeEvent,
  makeParent,
  makeSecondParent,
  makeUser,
  noticesOf,
  withFamily,
  withTestServer,
} from '../../testing';

const server = withTestServer();
const f = withFamily(server);
const joinPath = (code = f.team.inviteCode) => `/invites/${code}/join`;
const roster = async () => (await f.coach.get(`/teams/${f.team.id}/members`)).items;
const invite = async (issuer, memberId, as) =>
  (await issuer.post(`/members/${memberId}/invite`, { as })).code;
const KIM = { name: 'Kim', birthday: '2017-03-09' };

describe('the team link', () => {
  test('previews name, sport and logo, however it was typed', async () => {
    const newcomer = await makeUser(server, 'Nina New');
    const typed = encodeURIComponent(` ${f.team.inviteCode.toLowerCase().replace(/(.{4})/g, '$1-')} `);
    expect(await newcomer.get(`/invites/${typed}`)).toEqual({
      name: 'Lions',
      sport: 'Football',
      logoUrl: null,
      kind: 'team',
      memberName: null,
    });
    expect((await newcomer.refusal('GET', '/invites/2AAAAAAAAAAA')).code).toBe('not_found');
  });

  test('gives a parent access through the child, who can be answered for at once', async () => {
    expect(await f.mother.get(`/teams/${f.team.id}`)).toMatchObject({
      isCoach: false,
      selfMemberId: null,
      inviteCode: f.team.inviteCode,
    });
    expect(
      (await roster()).map(({ name, hasAccount, guardians }) => [
        name,
        hasAccount,
        guardians.map((parent) => parent.name),
      ]),
    ).toEqual([
      ['Carla Coach', true, []],
      ['Kim', false, ['Maria Mother']],
      ['Lea', false, ['Maria Mother']],
      ['Paul Player', true, []],
    ]);
    expect((await answer(f.mother, f.tuesday, f.kim, 'in')).status).toBe('in');
  });

  test('creates nothing twice', async () => {
    const body = {
      myself: true,
      children: [
        { ...KIM, name: ' kim ' },
        { name: 'Max', birthday: '2019-01-01' },
        { name: 'MAX', birthday: '2019-01-01' },
      ],
    };
    const joined = await f.mother.post(joinPath(), body);
    expect(joined.members.map(({ name, mine }) => [name, mine])).toEqual(
      ['Kim', 'Lea', 'Maria Mother', 'Max'].map((name) => [name, true]),
    );
    expect(await f.mother.post(joinPath(), body)).toEqual(joined);
    await f.coach.post(joinPath(), { myself: true });
    expect((await roster()).map(({ role }) => role)).toEqual(['coach', ...Array(5).fill('player')]);
  });

  test("never merges different parents' children, or claims a roster entry", async () => {
    await f.coach.post(`/teams/${f.team.id}/members`, KIM);
    const other = await makeParent(server, f.team, 'Olga Other', ['Kim']);
    expect(other.childIds).not.toContain(f.kim);
    expect((await roster()).filter(({ name }) => name === 'Kim')).toHaveLength(3);
  });

  test('takes children under 16 only, and at least one person', async () => {
    const faults = async (body) => (await f.mother.refusal('POST', joinPath(), body)).fields;
    const born = (...birthdays) => ({ children: birthdays.map((birthday) => ({ name: 'Max', birthday })) });
    expect(await faults({})).toEqual({ myself: 'nobody_chosen' });
    expect(await faults(born('2011-05-04', '2011-05-03', '2027-05-04'))).toEqual({
      'children.1.birthday': 'not_a_child',
      'children.2.birthday': 'in_the_future',
    });
    expect(await roster()).toHaveLength(4);
  });

  test('stops working once a coach regenerates it', async () => {
    const { inviteCode } = await f.coach.post(`/teams/${f.team.id}/invite`);
    const newcomer = await makeUser(server, 'Nina New');
    expect((await newcomer.refusal('POST', joinPath(), { myself: true })).code).toBe('not_found');
    expect((await newcomer.post(joinPath(inviteCode), { myself: true })).teamId).toBe(f.team.id);
  });

  test('takes back a child who left, with history and absences but without the other parent', async () => {
    const father = await makeSecondParent(server, f.mother, f.kim);
    await answer(f.mother, f.tuesday, f.kim, 'in');
    await f.away('2027-05-13', null);
    server.clock.set(berlin('2027-05-12 12:00'));
    await f.mother.delete(`/members/${f.kim}`);
    const meanwhile = await makeEvent(f.coach, f.team, { startsAt: berlin('2027-06-01 17:00') });
    await f.mother.post(joinPath(), { children: [KIM] });
    expect(await f.states(f.tuesday, f.thursday, meanwhile)).toEqual([
      'in',
      'automatic out',
      'automatic out',
    ]);
    expect(await father.get('/teams')).toEqual({ items: [] });
  });

  test('is closed to someone who was removed, until it is regenerated', async () => {
    for (const memberId of [f.teammate.memberId, f.kim]) await f.coach.delete(`/members/${memberId}`);
    const attempts = [
      [f.teammate, { myself: true }],
      [f.teammate, { children: [KIM] }],
      [f.mother, { children: [KIM] }],
    ];
    for (const [person, body] of attempts)
      expect((await person.refusal('POST', joinPath(), body)).code).toBe('not_allowed');

    const { inviteCode } = await f.coach.post(`/teams/${f.team.id}/invite`);
    expect((await f.teammate.post(joinPath(inviteCode), { myself: true })).members[0].id).toBe(
      f.teammate.memberId,
    );
    expect((await f.mother.post(joinPath(inviteCode), { children: [KIM] })).members[0].id).toBe(f.kim);
  });
});

describe('a personal invite', () => {
  test('links a second parent to that one child, once, and the first is told', async () => {
    const code = await invite(f.mother, f.kim, 'guardian');
    const father = await makeUser(server, 'Frank Father');
    expect(await father.get(`/invites/${code}`)).toMatchObject({ kind: 'guardian', memberName: 'Kim' });
    await f.mother.post(joinPath(code), {});
    expect((await father.post(joinPath(code), {})).members).toMatchObject([
      { id: f.kim, guardians: [{ name: 'Frank Father' }, { name: 'Maria Mother' }] },
    ]);
    expect((await f.teammate.refusal('POST', joinPath(code), {})).code).toBe('not_found');
    expect(await noticesOf(f.mother)).toMatchObject([
      { kind: 'member_linked', text: 'Frank Father is now also a parent of Kim.' },
    ]);
  });

  test('is valid for 14 days', async () => {
    const code = await invite(f.coach, f.kim, 'guardian');
    server.clock.advance(14 * DAY_MS);
    await f.teammate.get(`/invites/${code}`);
    server.clock.advance(1);
    expect((await f.teammate.refusal('POST', joinPath(code), {})).code).toBe('not_found');
  });

  test('lets a child who turned 16 claim their member, history and parent link included', async () => {
    const { members } = await f.mother.post(joinPath(), {
      children: [{ name: 'Tom', birthday: '2011-05-05' }],
    });
    const { id } = members.find(({ name }) => name === 'Tom');
    await answer(f.mother, f.match, id, 'in');
    expect((await f.mother.refusal('POST', `/members/${id}/invite`, { as: 'self' })).code).toBe('too_young');
    const tooLate = await invite(f.mother, id, 'guardian');

    server.clock.set(berlin('2027-05-05 00:00'));
    expect((await f.teammate.refusal('POST', joinPath(tooLate), {})).fields).toEqual({ as: 'not_a_child' });
    const code = await invite(f.mother, id, 'self');
    for (const person of [f.mother, f.teammate])
      expect((await person.refusal('POST', joinPath(code), {})).fields).toEqual({ code: 'already_member' });
    const tom = await makeUser(server, 'Tom Taler', '2011-05-05');
    expect((await tom.post(joinPath(code), {})).members).toMatchObject([
      { id, name: 'Tom Taler', hasAccount: true, guardians: [{ name: 'Maria Mother' }] },
    ]);
    expect((await answerSeenBy(tom, f.match, id)).status).toBe('in');
    expect((await answer(tom, f.match, id, 'out')).source).toBe('self');
    expect(await noticesOf(f.mother)).toMatchObject([{ text: 'Tom Taler now has their own account.' }]);
    expect((await f.coach.refusal('POST', `/members/${id}/invite`, { as: 'self' })).fields).toEqual({
      as: 'has_account',
    });
  });

  test('links a roster entry to someone who was once a member under another row', async () => {
    await f.teammate.delete(`/members/${f.teammate.memberId}`);
    const { id } = await f.coach.post(`/teams/${f.team.id}/members`, {
      name: 'Paul',
      birthday: '1985-04-12',
    });
    await f.teammate.post(joinPath(await invite(f.coach, id, 'self')), {});
    expect((await f.teammate.post(joinPath(), { myself: true })).members).toMatchObject([{ id }]);
  });

  test('dies when its issuer loses the right to issue it', async () => {
    await f.coach.patch(`/members/${f.teammate.memberId}`, { role: 'coach' });
    const codes = [await invite(f.mother, f.kim, 'guardian'), await invite(f.teammate, f.lea, 'guardian')];
    await f.coach.delete(`/members/${f.kim}/guardians/${f.mother.userId}`);
    await f.coach.patch(`/members/${f.teammate.memberId}`, { role: 'player' });
    const father = await makeUser(server, 'Frank Father');
    for (const code of codes)
      expect((await father.refusal('POST', joinPath(code), {})).code).toBe('not_found');
  });
});
