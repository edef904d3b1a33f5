import { DAY_MS } from '@attendance/core/rules';
import { expect, test } from 'vitest';
import { makeTeam, makeUser, withTestServer } from '../../testing';

const server = withTestServer();

test('whoever creates a team is its coach, on a trial of seven days that ends by itself', async () => {
  const { team, coach } = await makeTeam(server, { trial: true });
  expect(team).toMatchObject({
    isCoach: true,
    subscriptionStatus: 'trial',
    trialEndsAt: '2027-05-10T08:00:00.000Z',
    defaultDeadlineHours: 24,
    reminderHours: 12,
  });
  expect(await coach.get('/teams')).toEqual({ items: [team] });

  server.clock.advance(7 * DAY_MS - 1);
  await coach.patch(`/teams/${team.id}`, { name: 'Tigers' });
  server.clock.advance(1);
  expect(await coach.refusal('PATCH', `/teams/${team.id}`, { name: 'Bears' })).toMatchObject({
    status: 402,
    code: 'team_read_only',
  });
  expect(await coach.get(`/teams/${team.id}`)).toMatchObject({
    name: 'Tigers',
    subscriptionStatus: 'lapsed',
  });

  expect((await coach.send('DELETE', `/teams/${team.id}`)).status).toBe(204);
  expect(await coach.get('/teams')).toEqual({ items: [] });
});

test('a team is 404 to a stranger, and 401 without a session', async () => {
  const { team } = await makeTeam(server);
  const stranger = await makeUser(server, 'Sam Stranger');
  expect((await stranger.refusal('GET', `/teams/${team.id}`)).status).toBe(404);
  expect((await stranger.refusal('PATCH', `/teams/${team.id}`, { name: 'Mine' })).status).toBe(404);
  expect((await stranger.refusal('GET', '/teams/not-an-id')).status).toBe(404);
  expect((await server.visitor.refusal('GET', `/teams/${team.id}`)).code).toBe('signed_out');
});

test('bad team input names each field and its cause', async () => {
  const user = await makeUser(server, 'Carla Coach');
  const { fields } = await user.refusal('POST', '/teams', { name: 'x'.repeat(51), timeZone: 'Berlin' });
  expect(fields).toEqual({ name: 'too_long:50', sport: 'required', timeZone: 'bad_time_zone' });
});

test('the OpenAPI document is public', async () => {
  expect((await server.visitor.get('/openapi.json')).paths['/teams'].post.responses).toHaveProperty('201');
});
