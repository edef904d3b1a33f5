import { expect, test } from 'vitest';
import { berlin, lapse, makeTeam, withTestServer } from '../../testing';

const server = withTestServer();

async function setUp() {
  const { team, coach } = await makeTeam(server);
  const path = `/teams/${team.id}/seasons`;
  const spans = async () =>
    (await coach.get(path)).items.map(({ startDate, endDate }) => `${startDate} ${endDate}`);
  return { team, coach, path, spans };
}

test("the next season begins on 1 July on the team's clock, once, also when lapsed", async () => {
  const { team, spans } = await setUp();
  server.clock.set(berlin('2027-06-30 23:59'));
  expect(await spans()).toEqual(['2026-07-01 2027-06-30']);

  server.clock.set(berlin('2027-07-01 00:00'));
  await lapse(server, team);
  const seen = await Promise.all([spans(), spans(), spans()]);
  expect(seen).toEqual(Array(3).fill(['2027-07-01 2028-06-30', '2026-07-01 2027-06-30']));
});

test('a season holds today again after the current one is shortened or deleted', async () => {
  const { coach, path, spans } = await setUp();
  const [season] = (await coach.get(path)).items;
  await coach.patch(`/seasons/${season.id}`, { name: 'Autumn', endDate: '2026-12-31' });
  expect(await spans()).toEqual(['2027-01-01 2027-06-30', '2026-07-01 2026-12-31']);

  for (const { id } of (await coach.get(path)).items) await coach.delete(`/seasons/${id}`);
  expect(await spans()).toEqual(['2026-07-01 2027-06-30']);
});

test('seasons do not overlap, and do not end before they start', async () => {
  const { coach, path } = await setUp();
  const [season] = (await coach.get(path)).items;
  const add = async (startDate, endDate) =>
    (await coach.refusal('POST', path, { name: 'Cup', startDate, endDate })).fields;
  expect(await add('2027-06-30', '2027-08-01')).toEqual({ startDate: 'seasons_overlap' });
  expect(await add('2026-01-01', '2026-07-01')).toEqual({ endDate: 'seasons_overlap' });
  expect(await add('2028-02-01', '2028-01-01')).toEqual({ endDate: 'before_start' });
  expect((await coach.refusal('PATCH', `/seasons/${season.id}`, { endDate: '2026-06-01' })).fields).toEqual({
    endDate: 'before_start',
  });
  expect((await coach.get(path)).items).toEqual([season]);
});
