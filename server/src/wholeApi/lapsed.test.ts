import { expect, test } from 'vitest';
import { lapse, withTestServer } from '../testing';
import { callRoute, documentedRoutes, takeSnapshot, verdictOf } from './routes';
import { makeScene } from './scene';

const server = withTestServer();

const WAYS_BACK_IN_AND_OUT = [
  'POST /teams/{id}/subscription/purchase as coach',
  'POST /teams/{id}/subscription/restore as coach',
  'PATCH /members/{id} as coach',
  'DELETE /members/{id} as parent',
  'DELETE /teams/{id} as coach',
];

test('a lapsed team stays readable, and refuses every write that is no way out or back in', async () => {
  const { team, ids, people } = await makeScene(server, 'Lions');
  await lapse(server, team);
  const snapshot = await takeSnapshot(server);

  for (const route of await documentedRoutes(server)) {
    if (route.status !== undefined) continue;
    // A route without an id or invite in its path belongs to the account, not to a team.
    const writesToTeam = route.method !== 'GET' && route.path.includes('{');
    for (const role of route.audience === 'coach' ? ['coach'] : ['coach', 'parent']) {
      const label = `${route.name} as ${role}`;
      const verdict = verdictOf(await callRoute(people[role], route, route.sample(ids)));
      expect.soft(verdict, label).toBe(writesToTeam && !WAYS_BACK_IN_AND_OUT.includes(label) ? 402 : 'ok');
      if (verdict !== 'ok') expect(await snapshot.isUnchanged(), label).toBe(true);
      else if (route.method !== 'GET') await snapshot.restore();
    }
  }
});

test('in a lapsed team a coach can be named, but not demoted', async () => {
  const { team, ids, people } = await makeScene(server, 'Lions');
  await lapse(server, team);
  await people.coach.patch(`/members/${ids.teammate}`, { role: 'coach' });
  expect((await people.coach.refusal('PATCH', `/members/${ids.teammate}`, { role: 'player' })).status).toBe(
    402,
  );
});
