import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { birthdayInWeek, isAdultOn } from './birthdays';
import {
  canonicalTimeZone,
  daysBetween,
  daysOf,
  daysTouched,
  instantAt,
  isRealDay,
  MINUTE_MS,
  shiftDay,
  toMillis,
  wallClock,
  weekdayOf,
  weekOf,
} from './calendar';
import { isQuietTime } from './quietHours';
import { seriesOccurrences } from './series';

const BERLIN = 'Europe/Berlin';
const ZONES = [
  BERLIN,
  'UTC',
  'America/Santiago',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const anyMinute = fc
  .noBias(fc.integer({ min: Date.UTC(2020, 0) / MINUTE_MS, max: Date.UTC(2035, 0) / MINUTE_MS }))
  .map((minute) => minute * MINUTE_MS);
const SEEDED = { seed: 1, numRuns: 500 };

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'on a device in %s',
  (deviceZone) => {
    test('days count across clock changes, month ends and leap days', () => {
      vi.stubEnv('TZ', deviceZone);
      expect(daysOf({ from: '2027-09-04', to: '2027-09-06' })).toEqual([
        '2027-09-04',
        '2027-09-05',
        '2027-09-06',
      ]);
      expect([shiftDay('2028-02-28', 1), shiftDay('2027-01-01', -1)]).toEqual(['2028-02-29', '2026-12-31']);
      expect(daysBetween('2027-03-01', '2027-11-01')).toBe(245);
      expect([weekdayOf('2027-05-03'), weekdayOf('2027-05-09')]).toEqual([1, 7]);
      expect(weekOf('2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
    });

    test("the team's wall clock agrees with Intl, and leads back to the instant", () => {
      vi.stubEnv('TZ', deviceZone);
      fc.assert(
        fc.property(anyMinute, fc.constantFrom(...ZONES), (millis, timeZone) => {
          const { day, time } = wallClock(millis, timeZone);
          expect(`${day} ${time}:00`).toBe(new Date(millis).toLocaleString('sv', { timeZone }));
          expect(wallClock(instantAt(day, time, timeZone), timeZone)).toEqual({ day, time });
          expect(toMillis(instantAt(day, time, timeZone))).toBeLessThanOrEqual(millis);
        }),
        SEEDED,
      );
    });
  },
);

test('a skipped time moves forward, and a repeated one is its first occurrence', () => {
  expect(instantAt('2027-03-28', '02:30', BERLIN)).toBe('2027-03-28T01:30:00.000Z');
  expect(instantAt('2027-10-31', '02:30', BERLIN)).toBe('2027-10-31T00:30:00.000Z');
  expect(instantAt('2027-09-05', '00:00', 'America/Santiago')).toBe('2027-09-05T04:00:00.000Z');
});

test('an event that ends at midnight does not touch the next day', () => {
  const startsAt = '2027-05-09T20:00:00Z';
  expect(daysTouched({ startsAt, endsAt: '2027-05-09T22:00:00Z' }, BERLIN)).toEqual({
    from: '2027-05-09',
    to: '2027-05-09',
  });
  expect(daysTouched({ startsAt, endsAt: '2027-05-09T22:00:00.001Z' }, BERLIN).to).toBe('2027-05-10');
});

test('only days of the calendar are real', () => {
  expect(['2028-02-29', '2027-02-29', '2027-02-31', '2027-13-01', '2027-5-3', ''].filter(isRealDay)).toEqual([
    '2028-02-29',
  ]);
});

test('a zone gets its usual spelling, and an offset is no zone', () => {
  expect(['europe/berlin', 'Europe/Kyiv', 'Berlin', '+02:00'].map(canonicalTimeZone)).toEqual([
    BERLIN,
    'Europe/Kyiv',
    null,
    null,
  ]);
});

test('a series keeps its wall-clock time across a clock change', () => {
  const plan = {
    weekdays: [2, 4],
    startDate: '2027-03-16',
    endDate: '2027-04-08',
    startTime: '17:00',
    durationMin: 90,
  };
  const occurrences = seriesOccurrences(plan, BERLIN);
  expect(occurrences).toHaveLength(8);
  expect(occurrences.slice(3, 5)).toEqual([
    { startsAt: '2027-03-25T16:00:00.000Z', endsAt: '2027-03-25T17:30:00.000Z' },
    { startsAt: '2027-03-30T15:00:00.000Z', endsAt: '2027-03-30T16:30:00.000Z' },
  ]);
});

test("quiet hours follow the team's clock", () => {
  expect([BERLIN, 'America/New_York'].map((zone) => isQuietTime('2027-05-03T20:00:00Z', zone))).toEqual([
    true,
    false,
  ]);
});

describe('a birthday', () => {
  test('makes an adult on the 16th, to the day', () => {
    expect([isAdultOn('2011-05-03', '2027-05-02'), isAdultOn('2011-05-03', '2027-05-03')]).toEqual([
      false,
      true,
    ]);
  });

  test('on 29 February shows on the 28th unless the year has one', () => {
    expect(['2027-02-22', '2027-03-01', '2028-02-28'].map((today) => birthdayInWeek('02-29', today))).toEqual(
      ['2027-02-28', null, '2028-02-29'],
    );
  });

  test('shows in a week that spans New Year', () => {
    expect(['12-28', '01-03', '01-04'].map((monthDay) => birthdayInWeek(monthDay, '2026-12-31'))).toEqual([
      '2026-12-28',
      '2027-01-03',
      null,
    ]);
  });
});
