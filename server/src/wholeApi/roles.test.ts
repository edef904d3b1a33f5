import { expect, test } from 'vitest';
import { makeUser, withTestServer } from '../testing';
import { ROUTE_CASES } from './routeCases';
import { callRoute, documentedRoutes, takeSnapshot, verdictOf } from './routes';
import { makeScene } from './scene';

const server = withTestServer();

const ROLES = ['signedOut', 'stranger', 'otherCoach', 'removed', 'teammate', 'parent', 'coach'];
const EXPECTED = {
  anyone: ['ok', 'ok', 'ok', 'ok', 'ok', 'ok', 'ok'],
  signedIn: [401, 'ok', 'ok', 'ok', 'ok', 'ok', 'ok'],
  team: [401, 404, 404, 404, 'ok', 'ok', 'ok'],
  family: [401, 404, 404, 404, 403, 'ok', 'ok'],
  coach: [401, 404, 404, 404, 403, 403, 'ok'],
};
const EXCEPTIONS = { 'POST /invites/{code}/join as removed': 403 };

test('the stated expectations and the OpenAPI document name the same routes', async () => {
  const documented = (await documentedRoutes(server)).map(({ name }) => name);
  expect(documented.sort()).toEqual(Object.keys(ROUTE_CASES).sort());
});

test('every route serves its audience, refuses everyone else, and a refusal changes nothing', async () => {
  const { ids, people } = await makeScene(server, 'Lions');
  const callers = {
    ...people,
    signedOut: server.visitor,
    stranger: await makeUser(server, 'Sam Stranger'),
    otherCoach: (await makeScene(server, 'Rivals')).people.coach,
  };
  const snapshot = await takeSnapshot(server);

  for (const route of await documentedRoutes(server)) {
    for (const [index, role] of ROLES.entries()) {
      const label = `${route.name} as ${role}`;
      const expected = EXCEPTIONS[label] ?? route.status ?? EXPECTED[route.audience][index];
      const verdict = verdictOf(await callRoute(callers[role], route, route.sample(ids)));
      expect.soft(verdict, label).toBe(expected);
      if (route.method === 'GET') continue;
      if (verdict === 'ok') await snapshot.restore();
      else expect(await snapshot.isUnchanged(), label).toBe(true);
    }
  }
});

test("no route mixes two teams' ids, not even for someone who coaches both", async () => {
  const [ours, theirs] = [await makeScene(server, 'Lions'), await makeScene(server, 'Rivals')];
  const both = ours.people.teammate;
  await ours.people.coach.patch(`/members/${ours.ids.teammate}`, { role: 'coach' });
  const { members } = await both.post(`/invites/${theirs.ids.inviteCode}/join`, { myself: true });
  await theirs.people.coach.patch(`/members/${members[0].id}`, { role: 'coach' });
  const snapshot = await takeSnapshot(server);

  let mixtures = 0;
  for (const route of await documentedRoutes(server)) {
    const request = JSON.stringify(route.sample(ours.ids));
    const named = Object.keys(ours.ids).filter((name) => request.includes(ours.ids[name]));
    for (const name of named.length > 1 ? named : []) {
      const mixed = route.sample({ ...ours.ids, [name]: theirs.ids[name] });
      for (const caller of [both, ours.people.coach, ours.people.parent]) {
        const label = `${route.name} with their ${name}, as ${caller.name}`;
        const { status } = await callRoute(caller, route, mixed);
        expect.soft(status, label).toBeOneOf(caller === ours.people.parent ? [403, 404] : [404]);
        expect(await snapshot.isUnchanged(), label).toBe(true);
      }
      mixtures += 1;
    }
  }
  expect(mixtures).toBeGreaterThanOrEqual(24);
});
