import { expect, test } from 'vitest';
import { countQueries, withTestServer } from '../testing';
import { callRoute, documentedRoutes, takeSnapshot, verdictOf } from './routes';
import { makeScene } from './scene';

const server = withTestServer();

test('no route makes more queries for a team with more members and events', async () => {
  const scenes = [await makeScene(server, 'Small', 1), await makeScene(server, 'Large', 6)];
  const snapshot = await takeSnapshot(server);

  for (const route of await documentedRoutes(server)) {
    if (route.audience === 'anyone') continue;
    const counts = [];
    for (const { ids, people } of scenes) {
      const call = async () =>
        expect(verdictOf(await callRoute(people.coach, route, route.sample(ids)))).toBe('ok');
      counts.push(await countQueries(call));
    }
    expect.soft(counts[0], route.name).toBeGreaterThan(0);
    expect.soft(counts[1], route.name).toBe(counts[0]);
    if (route.method !== 'GET') await snapshot.restore();
  }
});
