import { describe, expect, test } from 'vitest';
import {
  answer,
  berlin,
  countQueries,
  makeEvent,
  makePlayer,
  noticesOf,
  withFamily,
  withTestServer,
} from '../../testing';

const server = withTestServer();
const f = withFamily(server);
const edit = (event, patch, scope = 'this') => f.coach.patch(`/events/${event.id}?scope=${scope}`, patch);
const list = (query = '') => f.coach.get(`/teams/${f.team.id}/events?${query}`);
const idsOf = (events) => events.map(({ id }) => id);

const TUESDAYS = {
  title: 'Tuesdays',
  place: 'Pitch',
  weekdays: [2],
  startTime: '17:00',
  durationMin: 90,
  startDate: '2027-10-19',
  endDate: '2027-11-09',
};
const makeSeries = async (change = {}) =>
  (await f.coach.post(`/teams/${f.team.id}/series`, { ...TUESDAYS, ...change })).events;
const seriesNow = async () => (await list('from=2027-10-01T00:00Z')).items;

describe('a series', () => {
  test('keeps its wall-clock time across a clock change, also in the past', async () => {
    const events = await makeSeries({
      weekdays: [4, 2],
      startDate: '2027-03-16',
      endDate: '2027-04-08',
      meetMinutesBefore: 15,
    });
    expect(events.map(({ startsAt }) => startsAt.slice(5, 13))).toEqual([
      '03-16T16',
      '03-18T16',
      '03-23T16',
      '03-25T16',
      '03-30T15',
      '04-01T15',
      '04-06T15',
      '04-08T15',
    ]);
    expect(events[0]).toMatchObject({
      type: 'training',
      place: 'Pitch',
      meetAt: berlin('2027-03-16 16:45'),
      deadlineAt: berlin('2027-03-15 17:00'),
    });
  });

  test('takes a new local time and length on each own date, keeping ids and answers', async () => {
    const events = await makeSeries();
    await answer(f.mother, events[3], f.kim, 'in');
    await edit(
      events[1],
      {
        startsAt: berlin('2027-10-26 18:00'),
        endsAt: berlin('2027-10-26 20:00'),
        meetAt: berlin('2027-10-26 17:30'),
      },
      'following',
    );
    const moved = (day) => ({
      startsAt: berlin(`${day} 18:00`),
      endsAt: berlin(`${day} 20:00`),
      meetAt: berlin(`${day} 17:30`),
    });
    const edited = await seriesNow();
    expect(edited).toMatchObject([
      events[0],
      moved('2027-10-26'),
      moved('2027-11-02'),
      { ...moved('2027-11-09'), deadlineAt: berlin('2027-11-08 18:00'), counts: { in: 1 } },
    ]);
    expect(idsOf(edited)).toEqual(idsOf(events));
  });

  test('brings no deleted date back, and keeps what was changed on one event', async () => {
    const events = await makeSeries();
    await f.coach.delete(`/events/${events[2].id}`);
    await edit(events[1], { startsAt: berlin('2027-10-27 16:00') });
    await edit(events[0], { place: 'Hall' }, 'following');
    expect(await seriesNow()).toMatchObject([
      { id: events[0].id, place: 'Hall' },
      { id: events[1].id, place: 'Hall', startsAt: berlin('2027-10-27 16:00') },
      { id: events[3].id, place: 'Hall' },
    ]);
  });

  test('keeps its past when the following events are changed or deleted', async () => {
    const events = await makeSeries();
    server.clock.set(events[1].startsAt);
    await edit(events[0], { title: 'Indoors', cancelled: true }, 'following');
    expect((await seriesNow()).map(({ title, cancelled }) => `${title} ${cancelled}`)).toEqual([
      'Tuesdays false',
      'Tuesdays false',
      'Indoors true',
      'Indoors true',
    ]);
    await f.coach.delete(`/events/${events[0].id}?scope=following`);
    expect(idsOf(await seriesNow())).toEqual(idsOf(events.slice(0, 2)));
  });

  test('is at most 52 weeks long, and a team has at most 10,000 events', async () => {
    const refuse = async (path, body) =>
      (await f.coach.refusal('POST', `/teams/${f.team.id}/${path}`, body)).fields;
    expect(await refuse('series', { ...TUESDAYS, endDate: '2028-10-18' })).toEqual({
      endDate: 'series_too_long:52',
    });
    await server.context.engine.pool.query(`
      insert into events (id, team_id, type, title, place, starts_at, ends_at, first_day, last_day)
      select gen_random_uuid(), team_id, type, title, place, starts_at, ends_at, first_day, last_day
      from (select * from events limit 1) one, generate_series(1, 9996)`);
    expect(await refuse('series', TUESDAYS)).toEqual({ endDate: 'too_many_events:10000' });
    const { type, title, startsAt, endsAt } = await makeEvent(f.coach, f.team);
    expect(await refuse('events', { type, title, startsAt, endsAt })).toEqual({
      startsAt: 'too_many_events:10000',
    });
  });

  test('takes as many queries for a year as for two weeks', async () => {
    await f.away('2027-10-01', null);
    async function queriesUntil(endDate) {
      let events;
      const counts = [await countQueries(async () => (events = await makeSeries({ endDate })))];
      for (const event of events) await answer(f.mother, event, f.lea, 'in');
      counts.push(
        await countQueries(() => edit(events[0], { startsAt: berlin('2027-10-19 18:00') }, 'following')),
      );
      counts.push(await countQueries(() => f.coach.delete(`/events/${events[0].id}?scope=following`)));
      return counts;
    }
    expect(await queriesUntil('2028-10-10')).toEqual(await queriesUntil('2027-10-26'));
  });
});

describe('those who answered', () => {
  test('get one notice of a new time or place, however many events and children', async () => {
    const events = await makeSeries();
    for (const event of events.slice(1))
      for (const twin of [f.kim, f.lea]) await answer(f.mother, event, twin, 'in');
    await edit(events[0], { title: 'Indoors', answersLocked: true }, 'following');
    await edit(events[0], { place: 'Hall' }, 'following');
    const notices = await noticesOf(f.mother);
    expect(notices).toMatchObject([{ kind: 'event_changed', eventId: events[1].id }]);
    expect(notices[0].memberIds.toSorted()).toEqual([f.kim, f.lea].sort());
    expect(notices[0].text).toMatch(
      /^Changed: Indoors \(Tue,? 26 Oct.* 17:00\) and 2 later events\. Place: Hall\.$/,
    );
    expect(await noticesOf(f.teammate)).toEqual([]);
  });

  test('hear of a cancellation or deletion once, unlike the coach who made it', async () => {
    const other = await makePlayer(server, f.team, 'Nina New');
    for (const person of [f.coach, f.teammate]) await answer(person, f.match, person.memberId, 'unsure');
    await answer(other, f.thursday, other.memberId, 'in');
    await edit(f.match, { cancelled: true });
    await edit(f.match, { cancelled: true, place: 'Hall' });
    for (const event of [f.match, f.thursday]) await f.coach.delete(`/events/${event.id}`);
    expect(await noticesOf(f.teammate)).toMatchObject([
      { kind: 'event_cancelled', text: expect.stringContaining('Cancelled: Match') },
    ]);
    expect(await noticesOf(other)).toMatchObject([{ kind: 'event_cancelled', eventId: null }]);
    expect(await noticesOf(f.coach)).toEqual([]);
  });

  test('hear that a cancelled event is back on, with its time and place as they are now', async () => {
    await answer(f.mother, f.match, f.kim, 'in');
    await edit(f.match, { cancelled: true });
    await edit(f.match, { place: 'Hall', meetAt: berlin('2027-05-15 09:15') });
    await edit(f.match, { cancelled: false });
    await edit(f.match, { cancelled: false });
    const notices = await noticesOf(f.mother);
    expect(notices).toMatchObject([
      { kind: 'event_restored', eventId: f.match.id },
      { kind: 'event_cancelled' },
    ]);
    expect(notices[0].text).toMatch(
      /^Back on: Match \(Sat,? 15 May.* 10:00\)\. Meet: 09:15\. Place: Hall\.$/,
    );
    expect(await noticesOf(f.teammate)).toEqual([]);
  });

  test('hear nothing of a correction to an event that is over', async () => {
    await answer(f.mother, f.tuesday, f.kim, 'in');
    server.clock.set(berlin('2027-05-20 12:00'));
    await edit(f.tuesday, { startsAt: berlin('2027-05-11 18:00') });
    expect(await noticesOf(f.mother)).toEqual([]);
  });
});
