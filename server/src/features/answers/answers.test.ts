import { describe, expect, test } from 'vitest';
import {
  answer,
  answerPath,
  answerSeenBy,
  berlin,
  lapse,
  makeEvent,
  makeSecondParent,
  makeUser,
  noticesOf,
  withFamily,
  withTestServer,
} from '../../testing';

const server = withTestServer();
const f = withFamily(server);
const kimsPath = () => answerPath(f.thursday, f.kim);
const forKim = (person, status, rest) => answer(person, f.thursday, f.kim, status, rest);
const refusalForKim = (person, body) => person.refusal('PUT', kimsPath(), body);
const changeEvent = (patch) => f.coach.patch(`/events/${f.thursday.id}`, patch);

test('an answer shows who gave it and when, and counts in the list as in the detail', async () => {
  const saved = await forKim(f.mother, 'out', { reason: ' exam\n' });
  expect(saved).toEqual({
    memberId: f.kim,
    memberName: 'Kim',
    status: 'out',
    source: 'parent',
    reason: 'exam',
    version: 1,
    despiteAbsence: false,
    absence: null,
    answeredBy: f.mother.userId,
    answeredByName: 'Maria Mother',
    updatedAt: server.clock.now(),
  });
  expect(await answerSeenBy(f.coach, f.thursday, f.kim)).toEqual(saved);

  const detail = await f.mother.get(`/events/${f.thursday.id}`);
  expect(detail.counts).toEqual({ in: 0, unsure: 0, out: 1, none: 3 });
  expect(detail.answers.map(({ memberName }) => memberName)).toEqual([
    'Carla Coach',
    'Kim',
    'Lea',
    'Paul Player',
  ]);
  const { items } = await f.mother.get(`/teams/${f.team.id}/events`);
  expect(items[1]).toMatchObject({
    counts: detail.counts,
    answers: [saved, { memberId: f.lea, status: null, version: 0 }],
  });
});

test("the source is the closest relation, and a coach who is a parent keeps a coach's rights", async () => {
  const { code } = await f.mother.post(`/members/${f.kim}/invite`, { as: 'guardian' });
  await f.coach.post(`/invites/${code}/join`, {});
  await changeEvent({ answersLocked: true });
  const sources = [];
  for (const memberId of [f.coach.memberId, f.kim, f.lea])
    sources.push((await answer(f.coach, f.thursday, memberId, 'in')).source);
  expect(sources).toEqual(['self', 'parent', 'coach']);
});

test('a team counts the events that still need an answer for one of my people', async () => {
  const unanswered = async () => (await f.mother.get('/teams')).items[0].unansweredEvents;
  expect(await unanswered()).toBe(3);
  await forKim(f.mother, 'in');
  expect(await unanswered()).toBe(3);
  await f.away('2027-05-13', '2027-05-13', { memberId: f.lea });
  expect(await unanswered()).toBe(2);
  await f.coach.patch(`/events/${f.match.id}`, { cancelled: true });
  expect(await unanswered()).toBe(1);
  server.clock.set(berlin('2027-05-10 17:01'));
  expect(await unanswered()).toBe(0);
});

describe('answers are open', () => {
  test('up to and including the deadline', async () => {
    server.clock.set('2027-05-12T15:00:00Z');
    expect((await forKim(f.mother, 'in')).status).toBe('in');
    server.clock.set('2027-05-12T15:00:01Z');
    expect(await refusalForKim(f.mother, { status: 'out' })).toMatchObject({
      status: 409,
      code: 'deadline_passed',
    });
    expect((await f.mother.refusal('DELETE', kimsPath())).code).toBe('deadline_passed');
  });

  test('until the start when there is no deadline', async () => {
    const event = await makeEvent(f.coach, f.team, { deadlineAt: null });
    server.clock.set(event.startsAt);
    await answer(f.mother, event, f.kim, 'in');
    server.clock.advance(1);
    expect((await f.mother.refusal('PUT', answerPath(event, f.kim), { status: 'out' })).code).toBe(
      'deadline_passed',
    );
  });

  test('to a coach, always', async () => {
    await changeEvent({ answersLocked: true, cancelled: true });
    server.clock.set(berlin('2027-06-01 12:00'));
    expect(await forKim(f.coach, 'in')).toMatchObject({ status: 'in', source: 'coach' });
  });
});

test('refusals come in a fixed order', async () => {
  await forKim(f.mother, 'in', { opId: 'first' });
  const stale = { status: 'out', baseVersion: 0 };
  const codes = [];
  const tryAs = async (person, body = stale) => codes.push((await refusalForKim(person, body)).code);
  await tryAs(f.mother);
  server.clock.set(berlin('2027-05-13 09:00'));
  await tryAs(f.mother);
  await changeEvent({ answersLocked: true });
  await tryAs(f.mother);
  await changeEvent({ cancelled: true });
  await tryAs(f.mother);
  expect((await forKim(f.mother, 'in', { opId: 'first' })).version).toBe(1);
  await lapse(server, f.team);
  await tryAs(f.mother, { status: 'in', opId: 'first' });
  await tryAs(f.teammate);
  await tryAs(await makeUser(server, 'Sam Stranger'));
  expect(codes).toEqual([
    'answer_changed',
    'deadline_passed',
    'answers_locked',
    'event_cancelled',
    'team_read_only',
    'not_allowed',
    'not_found',
  ]);
});

describe('a retry', () => {
  test('succeeds after the deadline and writes nothing', async () => {
    const request = { reason: 'late bus', opId: 'tap-1', baseVersion: 0 };
    const saved = await forKim(f.mother, 'unsure', request);
    server.clock.set(berlin('2027-05-13 09:00'));
    expect(await forKim(f.mother, 'unsure', request)).toEqual(saved);
    expect(await answerSeenBy(f.mother, f.thursday, f.kim)).toEqual(saved);
  });

  test('of a withdrawal does too', async () => {
    await forKim(f.mother, 'in');
    const withdraw = () => f.mother.delete(`${kimsPath()}?opId=tap-2&baseVersion=1`);
    const withdrawn = await withdraw();
    expect(withdrawn).toMatchObject({ status: null, source: null, version: 2 });
    await changeEvent({ answersLocked: true });
    expect(await withdraw()).toEqual(withdrawn);
  });

  test('succeeds for both parents when they said the same', async () => {
    const father = await makeSecondParent(server, f.mother, f.kim);
    const taps = () => [
      () => forKim(father, 'in', { opId: 'his', baseVersion: 0 }),
      () => forKim(f.mother, 'in', { opId: 'hers', baseVersion: 0 }),
    ];
    for (const tap of taps()) await tap();
    await changeEvent({ answersLocked: true });
    for (const tap of taps()) expect(await tap()).toMatchObject({ status: 'in', version: 1 });
  });

  test('that arrives after a newer answer does not undo it', async () => {
    await forKim(f.mother, 'in', { opId: 'tap-1', baseVersion: 0 });
    await forKim(f.mother, 'out', { opId: 'tap-2', baseVersion: 1 });
    expect(
      (await refusalForKim(f.mother, { status: 'in', opId: 'tap-1', baseVersion: 0 })).current.status,
    ).toBe('out');
  });
});

describe('a stale answer', () => {
  test('that differs is refused with the current one, and can then be forced', async () => {
    const father = await makeSecondParent(server, f.mother, f.kim);
    const his = await forKim(father, 'out', { baseVersion: 0 });
    const refusal = await refusalForKim(f.mother, { status: 'in', baseVersion: 0 });
    expect(refusal).toMatchObject({
      status: 409,
      code: 'answer_changed',
      current: { ...his, answeredByName: 'Frank Father' },
    });
    expect(await f.states(f.thursday)).toEqual(['out']);
    expect(await forKim(f.mother, 'in', { baseVersion: refusal.current.version })).toMatchObject({
      status: 'in',
      version: 2,
    });
  });

  test('says who withdrew', async () => {
    await forKim(f.mother, 'in');
    await f.coach.delete(kimsPath());
    const { current } = await refusalForKim(f.mother, { status: 'unsure', baseVersion: 1 });
    expect(current).toMatchObject({ status: null, version: 2, answeredByName: 'Carla Coach' });
  });

  test('with the same status succeeds, and keeps the reason unless it brings one', async () => {
    await forKim(f.coach, 'out', { reason: 'exam' });
    expect((await forKim(f.mother, 'out', { baseVersion: 0 })).reason).toBe('exam');
    expect((await forKim(f.mother, 'out', { baseVersion: 0, reason: 'dentist' })).reason).toBe('dentist');
  });
});

test('a coach who changes or withdraws an explicit answer sends the family a notice', async () => {
  await forKim(f.coach, 'in');
  await forKim(f.coach, 'in', { reason: 'a little late' });
  await forKim(f.mother, 'unsure');
  expect(await noticesOf(f.mother)).toEqual([]);

  await forKim(f.coach, 'out');
  await f.coach.delete(kimsPath());
  const notices = await noticesOf(f.mother);
  expect(notices).toMatchObject(
    Array(2).fill({ kind: 'answer_changed', eventId: f.thursday.id, memberIds: [f.kim] }),
  );
  expect(notices.map(({ text }) => text.split(':')[0])).toEqual([
    'Carla Coach changed the answer for Kim to “No answer”',
    'Carla Coach changed the answer for Kim to “Out”',
  ]);
  expect([...(await noticesOf(f.coach)), ...(await noticesOf(f.teammate))]).toEqual([]);
});

test('an event that is over keeps the answers of those who have left, and a later one does not', async () => {
  await f.away('2027-05-10', null);
  for (const event of [f.tuesday, f.thursday]) await answer(f.teammate, event, f.teammate.memberId, 'in');
  server.clock.set(f.tuesday.endsAt);
  for (const memberId of [f.kim, f.lea, f.teammate.memberId]) await f.coach.delete(`/members/${memberId}`);
  server.clock.set(berlin('2027-06-01 12:00'));

  async function counts() {
    const { items } = await f.coach.get(`/teams/${f.team.id}/events?from=2027-05-01T00:00Z`);
    for (const { id, counts } of items) expect((await f.coach.get(`/events/${id}`)).counts).toEqual(counts);
    return items.map((event) => event.counts);
  }
  const coachAlone = { in: 0, unsure: 0, out: 0, none: 1 };
  expect(await counts()).toEqual([{ in: 1, unsure: 0, out: 1, none: 1 }, coachAlone, coachAlone]);
  await f.coach.patch(`/events/${f.tuesday.id}`, { startsAt: berlin('2027-06-08 17:00') });
  expect(await counts()).toEqual([coachAlone, coachAlone, coachAlone]);
});
