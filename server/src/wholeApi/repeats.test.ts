import { expect, test } from 'vitest';
import { withTestServer } from '../testing';
import { callRoute, documentedRoutes, takeSnapshot } from './routes';
import { makeScene } from './scene';

const server = withTestServer();

async function creations() {
  const routes = await documentedRoutes(server);
  return routes.filter(({ method, jsonBody }) => method === 'POST' && jsonBody?.properties?.opId);
}

function create(person, route, ids, opId) {
  const sample = route.sample(ids);
  return callRoute(person, route, { ...sample, body: { ...sample.body, opId } });
}

test('whatever could exist twice takes an opId', async () => {
  expect((await creations()).map(({ path }) => path).sort()).toEqual([
    '/events/{id}/duties',
    '/teams',
    '/teams/{id}/absences',
    '/teams/{id}/events',
    '/teams/{id}/members',
    '/teams/{id}/series',
  ]);
});

test('a creation that is repeated, at once or later, gets the same reply and writes nothing', async () => {
  const { ids, people } = await makeScene(server, 'Lions');
  for (const route of await creations()) {
    const send = () => create(people.coach, route, ids, 'tap-1');
    const atOnce = await Promise.all([send(), send(), send()]);
    const snapshot = await takeSnapshot(server);
    for (const reply of [...atOnce, await send()])
      expect([reply.status, reply.body], route.name).toEqual([201, atOnce[0].body]);
    expect(await snapshot.isUnchanged(), route.name).toBe(true);
  }
});

test('another opId, none, another user or another team makes something new', async () => {
  const [lions, bears] = [await makeScene(server, 'Lions'), await makeScene(server, 'Bears')];
  await lions.people.coach.patch(`/members/${lions.ids.teammate}`, { role: 'coach' });
  for (const route of await creations()) {
    const replies = [
      await create(lions.people.coach, route, lions.ids, 'tap-1'),
      await create(lions.people.coach, route, lions.ids, 'tap-2'),
      await create(lions.people.coach, route, lions.ids, undefined),
      await create(lions.people.coach, route, lions.ids, undefined),
      await create(lions.people.teammate, route, lions.ids, 'tap-1'),
      await create(bears.people.coach, route, bears.ids, 'tap-1'),
    ];
    const ids = replies.filter(({ status }) => status === 201).map(({ body }) => body.id);
    expect(new Set(ids).size, route.name).toBe(replies.length);
  }
});
