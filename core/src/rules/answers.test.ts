import { describe, expect, test } from 'vitest';
import { closedReason, countAnswers, standingAnswer, takesAnswers, yieldsToAbsence } from './answers';
import { judgeWrite } from './answerWrites';
import { givesUpPlace } from './carpools';
import { mayActFor, relationTo } from './permissions';
import { subscriptionStatusAt, trialDaysLeft } from './subscription';

const event = {
  startsAt: '2027-05-13T15:00:00Z',
  deadlineAt: '2027-05-12T15:00:00Z',
  answersLocked: false,
  cancelled: false,
};
const EARLY = '2027-05-03T08:00:00Z';
const LATE = '2027-05-12T15:00:00.001Z';

test.each([
  [null, false, { status: null, source: null, despiteAbsence: false }],
  [null, true, { status: 'out', source: 'absence', despiteAbsence: false }],
  ['in', false, { status: 'in', source: 'parent', despiteAbsence: false }],
  ['in', true, { status: 'in', source: 'parent', despiteAbsence: true }],
  ['unsure', true, { status: 'unsure', source: 'parent', despiteAbsence: true }],
  ['out', true, { status: 'out', source: 'parent', despiteAbsence: false }],
])('an explicit answer wins, then an absence: said %s, absent %s', (status, absent, standing) => {
  expect(standingAnswer(status && { status, source: 'parent' }, absent)).toEqual(standing);
});

test('answers close after the deadline, or the start without one, and never for a coach', () => {
  expect(closedReason(event, event.deadlineAt, false)).toBeNull();
  expect(closedReason(event, LATE, false)).toBe('deadline_passed');
  expect(closedReason({ ...event, deadlineAt: null }, event.startsAt, false)).toBeNull();
  expect(closedReason({ ...event, answersLocked: true }, LATE, false)).toBe('answers_locked');
  const shut = { ...event, answersLocked: true, cancelled: true };
  expect([closedReason(shut, LATE, false), closedReason(shut, LATE, true)]).toEqual([
    'event_cancelled',
    null,
  ]);
});

test('only an In or Unsure that the user may still change yields to an absence', () => {
  expect(['in', 'unsure', 'out', null].map((status) => yieldsToAbsence(status, event, EARLY, false))).toEqual(
    [true, true, false, false],
  );
  expect([false, true].map((isCoach) => yieldsToAbsence('in', event, LATE, isCoach))).toEqual([false, true]);
  expect(yieldsToAbsence('in', event, event.startsAt, true)).toBe(false);
});

test('an event takes answers until its deadline', () => {
  expect([takesAnswers(event, EARLY), takesAnswers(event, LATE)]).toEqual([true, false]);
});

test('those without an answer are counted too', () => {
  expect(countAnswers([{ status: 'in' }, { status: null }])).toEqual({ in: 1, unsure: 0, out: 0, none: 1 });
});

describe('a write to an Out with a reason, at version 2', () => {
  const stored = { explicitStatus: 'out', absent: false, reason: 'exam', version: 2 };
  const writes = (reason) => ({ outcome: 'write', reason });

  test.each([
    ['drops the reason with the status', { status: 'in', baseVersion: 2 }, writes(null)],
    ['is unconditional without a version', { status: 'in' }, writes(null)],
    ['keeps the reason with the status', { status: 'out', baseVersion: 2 }, writes('exam')],
    ['can clear the reason', { status: 'out', reason: null, baseVersion: 2 }, writes(null)],
    ['conflicts when stale and different', { status: 'in', baseVersion: 1 }, { outcome: 'conflict' }],
    ['conflicts as a stale withdrawal', { status: null, baseVersion: 1 }, { outcome: 'conflict' }],
    [
      'changes nothing when stale and the same',
      { status: 'out', reason: null, baseVersion: 1 },
      { outcome: 'unchanged' },
    ],
    [
      'takes a new reason when stale and the same',
      { status: 'out', reason: 'flu', baseVersion: 1 },
      writes('flu'),
    ],
  ])('%s', (_name, write, verdict) => {
    expect(judgeWrite(stored, write)).toEqual(verdict);
  });

  test('does not conflict with an automatic Out that says the same', () => {
    const automatic = { explicitStatus: null, absent: true, reason: null, version: 2 };
    expect(judgeWrite(automatic, { status: 'out', baseVersion: 1 })).toEqual(writes(null));
    expect(judgeWrite(automatic, { status: null, baseVersion: 1 })).toEqual({ outcome: 'unchanged' });
  });
});

test('the closest relation counts, and a teammate has none', () => {
  const coach = { isCoach: true, selfMemberId: 'me', childMemberIds: ['kim'] };
  expect(['me', 'kim', 'paul'].map((memberId) => relationTo(coach, memberId))).toEqual([
    'self',
    'parent',
    'coach',
  ]);
  expect(mayActFor({ ...coach, isCoach: false }, 'paul')).toBe(false);
});

test('a driver must be In, and a rider must not be Out', () => {
  const statuses = ['in', 'unsure', 'out', null];
  expect(statuses.filter((status) => givesUpPlace('driver', status))).toEqual(['unsure', 'out', null]);
  expect(statuses.filter((status) => givesUpPlace('rider', status))).toEqual(['out']);
});

test('a trial counts days begun, and lapses at its end unless a subscription runs', () => {
  const team = { trialEndsAt: '2027-05-10T08:00:00Z', subscriptionExpiresAt: null };
  const moments = [EARLY, '2027-05-10T07:59:59Z', team.trialEndsAt];
  expect(moments.map((now) => [subscriptionStatusAt(team, now), trialDaysLeft(team, now)])).toEqual([
    ['trial', 7],
    ['trial', 1],
    ['lapsed', 0],
  ]);
  expect(subscriptionStatusAt({ ...team, subscriptionExpiresAt: LATE }, team.trialEndsAt)).toBe('active');
});
