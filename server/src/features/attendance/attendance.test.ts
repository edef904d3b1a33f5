import { expect, test } from 'vitest';
import { berlin, makeAbsence, makeEvent, makeParent, makeTeam, withTestServer } from '../../testing';

const server = withTestServer();

async function setUp() {
  const { team, coach } = await makeTeam(server);
  const parent = await makeParent(server, team, 'Maria Mother', ['Ada', 'Ben', 'Cem', 'Dua']);
  const eventAt = (time) => makeEvent(coach, team, { startsAt: berlin(time) });
  const tick = (event, ticks) =>
    coach.put(`/events/${event.id}/attendance`, {
      entries: Object.entries(ticks).map(([memberId, present]) => ({ memberId, present })),
    });
  const stats = (query = '') => parent.get(`/teams/${team.id}/stats${query}`);
  return { team, coach, parent, eventAt, tick, stats };
}

test('three of four players present is 75% for the match, whatever the coach did', async () => {
  const { coach, parent, eventAt, tick, stats } = await setUp();
  const [ada, ben, cem, dua] = parent.childIds;
  const match = await eventAt('2027-05-01 11:00');
  await tick(match, { [ada]: true, [ben]: true, [cem]: true, [dua]: false, [coach.memberId]: true });

  const { rate, events, members } = await stats();
  expect(rate).toBe(0.75);
  expect(events).toMatchObject([{ eventId: match.id, present: 3, ticked: 4, rate: 0.75 }]);
  expect(members.map((member) => [member.name, member.rate])).toEqual([
    ['Ada', 1],
    ['Ben', 1],
    ['Carla Coach', 1],
    ['Cem', 1],
    ['Dua', 0],
  ]);
});

test('ticking opens when the event starts, and can be corrected', async () => {
  const { coach, parent, eventAt, tick } = await setUp();
  const [ada, ben] = parent.childIds;
  const event = await eventAt('2027-05-11 17:00');
  const path = `/events/${event.id}/attendance`;
  server.clock.set(Date.parse(event.startsAt) - 1);
  expect(await coach.refusal('PUT', path, { entries: [] })).toMatchObject({
    status: 409,
    code: 'not_started',
  });
  expect(await coach.get(path)).toEqual({ entries: [] });

  server.clock.advance(1);
  await tick(event, { [ada]: true, [ben]: true });
  await tick(event, { [ben]: false });
  const { entries } = await coach.get(path);
  expect(Object.fromEntries(entries.map(({ memberId, present }) => [memberId, present]))).toEqual({
    [ada]: true,
    [ben]: false,
  });
});

test('a list with someone from another team saves nothing', async () => {
  const { coach, parent, eventAt } = await setUp();
  const rival = await makeTeam(server, { coachName: 'Rita Rival' });
  const path = `/events/${(await eventAt('2027-05-01 11:00')).id}/attendance`;
  const entries = [parent.childIds[0], rival.coach.memberId].map((memberId) => ({ memberId, present: true }));
  expect((await coach.refusal('PUT', path, { entries })).status).toBe(404);
  expect(await coach.get(path)).toEqual({ entries: [] });
});

test("a member's rate counts the events in which they were ticked, and no data is null", async () => {
  const { parent, eventAt, tick, stats } = await setUp();
  const [ada, ben] = parent.childIds;
  expect(await stats()).toMatchObject({ rate: null, events: [] });
  await tick(await eventAt('2027-04-20 17:00'), { [ada]: true });
  await tick(await eventAt('2027-04-22 17:00'), { [ada]: false, [ben]: true });
  await eventAt('2027-04-27 17:00');

  const { members, rate } = await stats();
  expect(members.slice(0, 4)).toMatchObject([
    { present: 1, ticked: 2, rate: 0.5 },
    { present: 1, ticked: 1, rate: 1 },
    { rate: null },
    { present: 0, ticked: 0, rate: null },
  ]);
  expect(rate).toBe(2 / 3);
});

test('a cancelled event does not count, and neither a later absence nor leaving changes a tick', async () => {
  const { team, coach, parent, eventAt, tick, stats } = await setUp();
  const [ada, ben] = parent.childIds;
  const [kept, cancelled] = [await eventAt('2027-04-20 17:00'), await eventAt('2027-04-22 17:00')];
  await tick(kept, { [ada]: true, [ben]: false });
  await tick(cancelled, { [ada]: false });
  await coach.patch(`/events/${cancelled.id}`, { cancelled: true });
  await makeAbsence(parent, team, { memberId: ada, from: '2027-04-01', to: '2027-04-30' });
  await parent.delete(`/members/${ben}`);
  expect(await stats()).toMatchObject({ rate: 0.5, events: [{ eventId: kept.id, present: 1, ticked: 2 }] });
});

test("an event belongs to the season of its start on the team's clock", async () => {
  const { team, coach, parent, eventAt, tick, stats } = await setUp();
  const [ada] = parent.childIds;
  const earlier = await coach.post(`/teams/${team.id}/seasons`, {
    name: 'Last',
    startDate: '2025-07-01',
    endDate: '2026-06-30',
  });
  await tick(await eventAt('2026-06-30 23:30'), { [ada]: false });
  await tick(await eventAt('2026-07-01 00:30'), { [ada]: true });
  expect(await stats()).toMatchObject({ season: { name: '2026/27' }, rate: 1 });
  expect(await stats(`?seasonId=${earlier.id}`)).toMatchObject({ season: earlier, rate: 0 });
});

test('my own view lists the last ten ticked events of my people only, latest first', async () => {
  const { coach, parent, eventAt, tick, stats } = await setUp();
  const [ada] = parent.childIds;
  const ids = [];
  for (let day = 10; day < 22; day += 1) {
    const event = await eventAt(`2027-04-${day} 17:00`);
    await tick(event, { [ada]: day === 21, [coach.memberId]: true });
    ids.unshift(event.id);
  }
  const { recent } = await stats();
  expect(recent.map(({ memberId }) => memberId)).toEqual(parent.childIds);
  expect(recent.find(({ memberId }) => memberId === ada).events).toMatchObject(
    ids.slice(0, 10).map((eventId, index) => ({ eventId, present: index === 0 })),
  );
});
