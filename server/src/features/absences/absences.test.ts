import { previewAbsence, shiftDay } from '@attendance/core/rules';
import { describe, expect, test } from 'vitest';
import {
  answer,
  answerPath,
  answerSeenBy,
  berlin,
  countQueries,
  lapse,
  makeTeam,
  noticesOf,
  withFamily,
  withTestServer,
} from '../../testing';

const server = withTestServer();
const f = withFamily(server);
const AUTO = 'automatic out';
const schoolWeek = (rest) => f.away('2027-05-10', '2027-05-14', rest);
const lock = (event) => f.coach.patch(`/events/${event.id}`, { answersLocked: true });

describe('replacing answers', () => {
  test('withdraws an In, so deleting the absence leaves no answer', async () => {
    await answer(f.mother, f.thursday, f.kim, 'in');
    const { id } = await schoolWeek({ replaceAnswers: true });
    expect(await answerSeenBy(f.mother, f.thursday, f.kim)).toMatchObject({ source: 'absence', version: 2 });
    await f.mother.delete(`/absences/${id}`);
    expect(await f.states(f.thursday)).toEqual(['unanswered']);
  });

  test('spares an explicit Out, a sibling, and events outside the absence', async () => {
    await answer(f.mother, f.tuesday, f.kim, 'out', { reason: 'exam' });
    await answer(f.mother, f.thursday, f.kim, 'unsure', { reason: 'knee' });
    await answer(f.mother, f.thursday, f.lea, 'in');
    await answer(f.mother, f.match, f.kim, 'in');
    await schoolWeek({ replaceAnswers: true });
    expect(await f.states(f.tuesday, f.thursday, f.match)).toEqual(['out', AUTO, 'in']);
    expect((await answerSeenBy(f.mother, f.tuesday, f.kim)).reason).toBe('exam');
    expect((await answerSeenBy(f.mother, f.thursday, f.kim)).reason).toBeNull();
    expect((await answerSeenBy(f.mother, f.thursday, f.lea)).status).toBe('in');
  });

  test('leaves a locked In standing for a parent, and the coaches are told', async () => {
    await answer(f.mother, f.thursday, f.kim, 'in');
    await lock(f.thursday);
    await schoolWeek({ replaceAnswers: true });
    expect(await f.states(f.thursday)).toEqual(['in despite absence']);
    expect(await noticesOf(f.coach)).toMatchObject([
      { kind: 'late_absence', eventId: f.thursday.id, memberIds: [f.kim] },
    ]);
  });

  test('by a coach passes a lock but not a start, and the family is told', async () => {
    await answer(f.mother, f.tuesday, f.kim, 'in');
    await answer(f.mother, f.thursday, f.kim, 'in');
    await lock(f.thursday);
    const { id } = await schoolWeek();
    server.clock.set(f.tuesday.startsAt);
    await f.coach.patch(`/absences/${id}`, { replaceAnswers: true });
    expect(await f.states(f.tuesday, f.thursday)).toEqual(['in despite absence', AUTO]);
    expect(await noticesOf(f.mother)).toMatchObject([{ kind: 'answer_changed', eventId: f.thursday.id }]);
  });

  test('makes an In that was queued before it stale', async () => {
    await answer(f.mother, f.thursday, f.kim, 'unsure');
    await schoolWeek({ replaceAnswers: true });
    const refusal = await f.mother.refusal('PUT', answerPath(f.thursday, f.kim), {
      status: 'in',
      baseVersion: 1,
    });
    expect(refusal).toMatchObject({ code: 'answer_changed', current: { source: 'absence', version: 2 } });
  });
});

describe('late news', () => {
  test('of a locked event reaches the coaches once, and deleting the absence sends none', async () => {
    await lock(f.tuesday);
    await lock(f.thursday);
    const { id } = await schoolWeek({ kind: 'illness' });
    expect(await f.states(f.thursday)).toEqual([AUTO]);
    await f.mother.patch(`/absences/${id}`, { note: 'Fever', to: '2027-05-16' });
    await f.mother.delete(`/absences/${id}`);
    expect(await f.states(f.thursday)).toEqual(['unanswered']);
    expect((await noticesOf(f.coach)).map(({ text }) => text)).toEqual([
      expect.stringMatching(
        /^New absence for Kim after answers closed: Training \(Tue,? 11 May.* 17:00\) and 1 later event\.$/,
      ),
    ]);
    expect(await noticesOf(f.teammate)).toEqual([]);
  });

  test('is sent when an edit newly covers an event that is past its deadline', async () => {
    server.clock.set(berlin('2027-05-13 09:00'));
    const { id } = await f.away('2027-05-10', '2027-05-12');
    expect(await noticesOf(f.coach)).toEqual([]);
    await f.mother.patch(`/absences/${id}`, { to: null });
    expect(await noticesOf(f.coach)).toMatchObject([{ kind: 'late_absence', eventId: f.thursday.id }]);
  });

  test('is not sent for an open or a cancelled event', async () => {
    await f.coach.patch(`/events/${f.thursday.id}`, { answersLocked: true, cancelled: true });
    await schoolWeek();
    expect(await noticesOf(f.coach)).toEqual([]);
  });
});

test('bad input names its cause and changes nothing', async () => {
  const path = `/teams/${f.team.id}/absences`;
  const week = { memberId: f.kim, from: '2027-05-10', to: '2027-05-14', kind: 'injury' };
  const refuse = (change) => f.mother.refusal('POST', path, { ...week, ...change });
  expect((await refuse({ to: '2027-05-09' })).fields).toEqual({ to: 'before_start' });
  expect((await refuse({ from: '2027-02-31' })).fields).toEqual({ from: 'bad_day' });
  expect((await refuse({ weekdays: [] })).fields).toEqual({ weekdays: 'no_weekday' });
  expect((await refuse({ weekdays: [7] })).fields).toEqual({ weekdays: 'no_day_in_range' });
  expect((await refuse({ note: 'x'.repeat(501) })).fields).toEqual({ note: 'too_long:500' });
  expect((await refuse({ memberId: f.teammate.memberId })).code).toBe('not_allowed');
  expect(
    (await refuse({ memberId: (await makeTeam(server, { coachName: 'Otto' })).coach.memberId })).code,
  ).toBe('not_found');

  const absence = await f.away('2027-06-01', '2027-06-05');
  const edit = (patch) => f.mother.refusal('PATCH', `/absences/${absence.id}`, patch);
  expect((await edit({ from: '2027-06-06' })).fields).toEqual({ to: 'before_start' });
  expect((await edit({ memberId: f.teammate.memberId })).code).toBe('not_allowed');
  await lapse(server, f.team);
  expect((await refuse({})).code).toBe('team_read_only');
  expect(await f.mother.get(path)).toEqual({ items: [absence] });
  expect(await f.states(f.tuesday)).toEqual(['unanswered']);
});

test('a member has at most 500 absences, and the list pages through them', async () => {
  for (let day = 0; day < 500; day++) await f.away(shiftDay('2025-01-01', day), shiftDay('2025-01-01', day));
  const path = `/teams/${f.team.id}/absences`;
  const { fields } = await f.mother.refusal('POST', path, {
    memberId: f.kim,
    from: '2027-05-10',
    to: null,
    kind: 'other',
  });
  expect(fields).toEqual({ memberId: 'too_many_absences:500' });

  let page = await f.mother.get(`${path}?from=2025-02-01`);
  const days = page.items.map(({ from }) => from);
  while (page.nextCursor) {
    page = await f.mother.get(`${path}?from=2025-02-01&cursor=${page.nextCursor}`);
    days.push(...page.items.map(({ from }) => from));
  }
  expect(days).toEqual(Array.from({ length: 469 }, (_, day) => shiftDay('2025-02-01', day)));
  expect((await f.mother.refusal('GET', `${path}?cursor=junk`)).fields).toEqual({ cursor: 'bad_cursor' });
});

test("the preview from a member's schedule says what saving then does", async () => {
  await answer(f.mother, f.thursday, f.kim, 'in');
  await f.mother.post(`/events/${f.match.id}/carpools`, { driverMemberId: f.kim, seats: 2 });
  await lock(f.thursday);
  const { events, absences } = await f.mother.get(`/members/${f.kim}/schedule`);
  const after = { from: '2027-05-10', to: null, weekdays: null };
  const preview = previewAbsence(
    events,
    { before: null, after, others: absences, replaceAnswers: true },
    { timeZone: f.team.timeZone, now: server.clock.now(), isCoach: false },
  );
  expect(preview.map(({ effect, givesUp }) => [effect, givesUp])).toEqual([
    ['becomesOut', null],
    ['answerStands', null],
    ['becomesOut', 'driver'],
  ]);

  await f.away(after.from, after.to, { replaceAnswers: true });
  expect(await f.states(f.tuesday, f.thursday, f.match)).toEqual([AUTO, 'in despite absence', AUTO]);
  expect((await f.mother.get(`/events/${f.match.id}`)).cars).toEqual([]);
});

test('an absence over a season takes as many queries as one over a week', async () => {
  await f.coach.post(`/teams/${f.team.id}/series`, {
    title: 'Season',
    weekdays: [1, 3, 5],
    startTime: '17:00',
    durationMin: 90,
    startDate: '2027-06-07',
    endDate: '2028-05-21',
  });
  async function queriesFor(from, to) {
    let absence;
    return [
      await countQueries(async () => (absence = await f.away(from, to))),
      await countQueries(() => f.mother.patch(`/absences/${absence.id}`, { weekdays: [3, 4] })),
      await countQueries(() => f.mother.delete(`/absences/${absence.id}`)),
    ];
  }
  expect(await queriesFor('2027-06-07', '2028-05-21')).toEqual(await queriesFor('2027-05-10', '2027-05-14'));
});
