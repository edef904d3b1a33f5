import { DAY_MS } from '@attendance/core/rules';
import { expect, test } from 'vitest';
import { answer, answerPath, makeEvent, makePlayer, makeTeam, withTestServer } from '../../testing';

const server = withTestServer();

async function setUp() {
  const { team, coach } = await makeTeam(server, { trial: true });
  return { team, coach, player: await makePlayer(server, team), path: `/teams/${team.id}/subscription` };
}

test('after the trial, events are readable and answering is refused until a coach subscribes', async () => {
  const { team, coach, player, path } = await setUp();
  const event = await makeEvent(coach, team, { deadlineAt: null });
  expect(await player.get(path)).toEqual({ status: 'trial', expiresAt: null, trialEndsAt: team.trialEndsAt });

  server.clock.advance(7 * DAY_MS);
  expect((await player.get(path)).status).toBe('lapsed');
  expect((await player.get(`/teams/${team.id}/events`)).items).toHaveLength(1);
  expect((await player.refusal('PUT', answerPath(event, player.memberId), { status: 'in' })).status).toBe(
    402,
  );

  expect((await player.refusal('POST', `${path}/purchase`)).status).toBe(403);
  expect((await player.get(path)).status).toBe('lapsed');

  expect(await coach.post(`${path}/purchase`)).toMatchObject({
    status: 'active',
    expiresAt: '2028-05-09T08:00:00.000Z',
  });
  expect((await coach.get(`/teams/${team.id}`)).subscriptionOwnerId).toBe(coach.userId);
  expect((await answer(player, event, player.memberId, 'in')).status).toBe('in');
});

test('a coach ends trial and subscription at once, and restoring brings the subscription back', async () => {
  const { coach, path } = await setUp();
  await coach.post(`${path}/purchase`);
  const now = server.clock.now();
  expect(await coach.post(`${path}/lapse`)).toEqual({ status: 'lapsed', expiresAt: now, trialEndsAt: now });
  expect((await coach.post(`${path}/restore`)).status).toBe('active');
});

test('restoring changes nothing for a team that never subscribed, or still does', async () => {
  const { coach, path } = await setUp();
  const lapsed = await coach.post(`${path}/lapse`);
  expect(await coach.post(`${path}/restore`)).toEqual({ ...lapsed, expiresAt: null });

  const bought = await coach.post(`${path}/purchase`);
  server.clock.advance(30 * DAY_MS);
  expect(await coach.post(`${path}/restore`)).toEqual(bought);
});
