import { describe, expect, test } from 'vitest';
import { previewAbsence } from './absencePreview';
import { absenceCovers, absencePhase, coveringAbsence, endedOnReturn } from './absences';

const week = { from: '2027-05-10', to: '2027-05-14', weekdays: null };
const days = (from, to = from) => ({ from: `2027-05-${from}`, to: `2027-05-${to}` });

test('an absence covers its first and last day, and whatever touches them', () => {
  expect(
    [days('09'), days('09', '10'), days('14', '20'), days('15'), days('01', '31')].map((range) =>
      absenceCovers(week, range),
    ),
  ).toEqual([false, true, true, false, true]);
  expect(absenceCovers({ ...week, to: null }, { from: '2199-01-01', to: '2199-01-01' })).toBe(true);
});

test('weekdays count only inside the range', () => {
  const thursdays = { from: '2027-05-10', to: '2027-05-19', weekdays: [4] };
  expect(
    [days('13'), days('12', '14'), days('14', '19'), days('19', '20'), days('06', '10')].map((range) =>
      absenceCovers(thursdays, range),
    ),
  ).toEqual([true, true, false, false, false]);
  expect([coveringAbsence([thursdays, week], days('11')), coveringAbsence([thursdays], days('11'))]).toEqual([
    week,
    null,
  ]);
});

test('an absence is current from its first day to its last', () => {
  expect(['09', '10', '14', '15'].map((day) => absencePhase(week, `2027-05-${day}`))).toEqual([
    'upcoming',
    'current',
    'current',
    'past',
  ]);
});

test('coming back ends it yesterday, and leaves nothing of one that began today', () => {
  expect(endedOnReturn({ ...week, to: null }, '2027-05-11')).toEqual({ ...week, to: '2027-05-10' });
  expect(endedOnReturn(week, '2027-05-10')).toBeNull();
});

describe('the preview', () => {
  const viewer = { timeZone: 'Europe/Berlin', now: '2027-05-03T08:00:00Z', isCoach: false };
  const on = (day, status, rest) => ({
    startsAt: `2027-05-${day}T15:00:00Z`,
    endsAt: `2027-05-${day}T16:30:00Z`,
    deadlineAt: null,
    answersLocked: false,
    cancelled: false,
    carRole: null,
    explicit: status ? { status, source: 'parent' } : null,
    ...rest,
  });
  const events = [
    on('10', null, { carRole: 'rider' }),
    on('11', 'in', { carRole: 'driver' }),
    on('12', 'in', { answersLocked: true }),
    on('13', 'out'),
    on('14'),
    on('15'),
  ];
  const preview = (change) =>
    previewAbsence(
      events,
      { before: null, after: null, others: [], replaceAnswers: false, ...change },
      viewer,
    );
  const effects = (change) => preview(change).map(({ effect }) => effect);

  test('of a new absence names the answers that stand, and which of them can be replaced', () => {
    expect(effects({ after: week })).toEqual([
      'becomesOut',
      'answerStands',
      'answerStands',
      'alreadyOut',
      'becomesOut',
    ]);
    expect(preview({ after: week }).map(({ replaceable }) => replaceable)).toEqual([
      false,
      true,
      false,
      false,
      false,
    ]);
    expect(effects({ after: week, replaceAnswers: true }).slice(1, 3)).toEqual([
      'becomesOut',
      'answerStands',
    ]);
  });

  test('names the seats and cars that are given up', () => {
    const givenUp = (replaceAnswers) =>
      preview({ after: week, replaceAnswers }).flatMap(({ givesUp }) => givesUp ?? []);
    expect([givenUp(false), givenUp(true)]).toEqual([['rider'], ['rider', 'driver']]);
  });

  test('of a deletion says what goes back to unanswered, and what stays', () => {
    expect(effects({ before: week, others: [{ ...days('14', '16'), weekdays: null }] })).toEqual([
      'backToUnanswered',
      'keepsOwnAnswer',
      'keepsOwnAnswer',
      'keepsOwnAnswer',
      'staysOutByOtherAbsence',
    ]);
  });

  test('of an edit shows both the days that are cut off and the new ones', () => {
    const edited = effects({ before: week, after: { ...days('11', '15'), weekdays: null } });
    expect([edited[0], edited[4], edited[5]]).toEqual(['backToUnanswered', 'alreadyOut', 'becomesOut']);
  });
});
