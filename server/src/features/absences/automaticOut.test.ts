import { describe, expect, test } from 'vitest';
import {
  answer,
  answerPath,
  answerSeenBy,
  berlin,
  makeEvent,
  withFamily,
  withTestServer,
} from '../../testing';

const server = withTestServer();
const f = withFamily(server);
const AUTO = 'automatic out';
const schoolWeek = (rest) => f.away('2027-05-10', '2027-05-14', rest);
const eventAt = (start, end) =>
  makeEvent(f.coach, f.team, { startsAt: berlin(start), ...(end && { endsAt: berlin(end) }) });

describe('an absence', () => {
  test('answers Out for the events that it overlaps, and for that twin alone', async () => {
    const absence = await schoolWeek();
    expect(await f.states(f.tuesday, f.thursday, f.match)).toEqual([AUTO, AUTO, 'unanswered']);
    expect(await answerSeenBy(f.mother, f.tuesday, f.kim)).toMatchObject({
      version: 0,
      answeredBy: null,
      absence: { id: absence.id, kind: 'holiday', from: '2027-05-10', to: '2027-05-14' },
    });
    expect((await answerSeenBy(f.mother, f.tuesday, f.lea)).status).toBeNull();
  });

  test('leaves an earlier In standing', async () => {
    await answer(f.mother, f.thursday, f.kim, 'in');
    await schoolWeek();
    expect(await f.states(f.thursday)).toEqual(['in despite absence']);
  });

  test('yields to a later In, also one that was queued before it', async () => {
    await schoolWeek();
    await answer(f.mother, f.thursday, f.kim, 'in', { baseVersion: 0 });
    expect(await f.states(f.tuesday, f.thursday)).toEqual([AUTO, 'in despite absence']);
  });

  test('applies again when the In is withdrawn', async () => {
    await schoolWeek();
    await answer(f.mother, f.thursday, f.kim, 'in');
    expect(await f.mother.delete(answerPath(f.thursday, f.kim))).toMatchObject({
      status: 'out',
      source: 'absence',
      version: 2,
      answeredBy: null,
    });
    expect(await f.states(f.thursday)).toEqual([AUTO]);
  });

  test('reaches events that are locked, past their deadline, cancelled or over', async () => {
    await f.coach.patch(`/events/${f.thursday.id}`, { answersLocked: true });
    await f.coach.patch(`/events/${f.match.id}`, { cancelled: true });
    server.clock.set(berlin('2027-05-13 12:00'));
    const { id } = await f.away('2027-05-10', '2027-05-16');
    expect(await f.states(f.tuesday, f.thursday, f.match)).toEqual([AUTO, AUTO, AUTO]);
    await f.mother.delete(`/absences/${id}`);
    expect(await f.states(f.tuesday, f.thursday, f.match)).toEqual(Array(3).fill('unanswered'));
  });

  test('never changes ticked attendance', async () => {
    server.clock.set(berlin('2027-05-20 12:00'));
    await f.coach.put(`/events/${f.tuesday.id}/attendance`, {
      entries: [{ memberId: f.kim, present: true }],
    });
    const stats = await f.coach.get(`/teams/${f.team.id}/stats`);
    await schoolWeek();
    expect(await f.states(f.tuesday)).toEqual([AUTO]);
    expect(stats.rate).toBe(1);
    expect(await f.coach.get(`/teams/${f.team.id}/stats`)).toEqual(stats);
  });

  test('on Thursdays with no end covers every later Thursday, and no other day', async () => {
    await f.away('2027-05-10', null, { weekdays: [4] });
    const [before, yearsLater] = [await eventAt('2027-05-06 17:00'), await eventAt('2031-01-02 17:00')];
    expect(await f.states(f.thursday, yearsLater)).toEqual([AUTO, AUTO]);
    expect(await f.states(before, f.tuesday, f.match)).toEqual(Array(3).fill('unanswered'));
  });
});

describe('removing an absence', () => {
  test('keeps an explicit Out and its reason', async () => {
    const { id } = await schoolWeek();
    await answer(f.mother, f.thursday, f.kim, 'out', { reason: 'exam' });
    await f.mother.delete(`/absences/${id}`);
    expect(await f.states(f.tuesday)).toEqual(['unanswered']);
    expect(await answerSeenBy(f.mother, f.thursday, f.kim)).toMatchObject({
      status: 'out',
      source: 'parent',
      reason: 'exam',
      absence: null,
    });
  });

  test('keeps the Outs that another absence covers', async () => {
    const first = await schoolWeek();
    const second = await f.away('2027-05-13', '2027-05-16');
    await f.mother.delete(`/absences/${first.id}`);
    expect(await f.states(f.tuesday, f.thursday, f.match)).toEqual(['unanswered', AUTO, AUTO]);
    expect((await answerSeenBy(f.mother, f.thursday, f.kim)).absence.id).toBe(second.id);
  });

  test('in part releases only the days that were cut off', async () => {
    const { id } = await schoolWeek();
    await f.mother.patch(`/absences/${id}`, { to: '2027-05-12' });
    expect(await f.states(f.tuesday, f.thursday)).toEqual([AUTO, 'unanswered']);
  });

  test('from one twin to the other moves its Outs', async () => {
    const { id } = await schoolWeek();
    await f.mother.patch(`/absences/${id}`, { memberId: f.lea });
    expect(await f.states(f.tuesday)).toEqual(['unanswered']);
    expect((await answerSeenBy(f.mother, f.tuesday, f.lea)).source).toBe('absence');
  });
});

describe('the schedule changing under an absence', () => {
  test('moves the Outs with the events', async () => {
    await schoolWeek();
    await f.coach.patch(`/events/${f.thursday.id}`, { startsAt: berlin('2027-05-18 17:00') });
    await f.coach.patch(`/events/${f.match.id}`, { startsAt: berlin('2027-05-14 10:00') });
    expect(await f.states(f.thursday, f.match)).toEqual(['unanswered', AUTO]);
  });

  test('answers Out on a new event and a new series', async () => {
    await schoolWeek();
    const event = await eventAt('2027-05-12 17:00');
    const { events } = await f.coach.post(`/teams/${f.team.id}/series`, {
      title: 'Wednesdays',
      weekdays: [3],
      startTime: '18:00',
      durationMin: 60,
      startDate: '2027-05-12',
      endDate: '2027-05-19',
    });
    expect(await f.states(event, ...events)).toEqual([AUTO, AUTO, 'unanswered']);
    expect([event, ...events].map(({ counts }) => counts.out)).toEqual([1, 1, 0]);
  });

  test("follows the team's time zone", async () => {
    await f.away('2027-05-12', '2027-05-12');
    await f.coach.patch(`/teams/${f.team.id}`, { timeZone: 'Pacific/Auckland' });
    expect(await f.states(f.tuesday)).toEqual([AUTO]);
    await f.coach.patch(`/teams/${f.team.id}`, { timeZone: 'Europe/Berlin' });
    expect(await f.states(f.tuesday)).toEqual(['unanswered']);
  });
});

test.each([
  ['ends at the midnight that begins it', '05-10', '05-14', '05-09 22:00', '05-10 00:00', 'unanswered'],
  ['ends a minute into it', '05-10', '05-14', '05-09 22:00', '05-10 00:01', AUTO],
  ['starts at the midnight that ends it', '05-10', '05-14', '05-15 00:00', '05-15 01:00', 'unanswered'],
  ['starts just after midnight on its one day', '03-10', '03-10', '03-10 00:30', '03-10 00:45', AUTO],
  ['is in the evening of its one day', '03-10', '03-10', '03-10 19:00', '03-10 20:30', AUTO],
  ['starts just after its one day', '03-10', '03-10', '03-11 00:30', '03-11 00:45', 'unanswered'],
  ['is a tournament that it partly covers', '06-13', '06-13', '06-12 09:00', '06-13 16:00', AUTO],
  ['follows a day of 23 hours', '03-28', '03-28', '03-29 00:30', '03-29 02:00', 'unanswered'],
  ['is in the last hour of a day of 25', '10-31', '10-31', '10-31 23:15', '10-31 23:45', AUTO],
])(
  "an absence counts whole days on the team's clock: an event that %s",
  async (_name, from, to, start, end, state) => {
    const earlier = await eventAt(`2027-${start}`, `2027-${end}`);
    await f.away(`2027-${from}`, `2027-${to}`);
    const later = await eventAt(`2027-${start}`, `2027-${end}`);
    expect(await f.states(earlier, later)).toEqual([state, state]);
  },
);

test('the meeting time does not bring an event into an absence', async () => {
  await schoolWeek();
  await f.coach.patch(`/events/${f.match.id}`, { meetAt: berlin('2027-05-14 20:00') });
  expect(await f.states(f.match)).toEqual(['unanswered']);
});
