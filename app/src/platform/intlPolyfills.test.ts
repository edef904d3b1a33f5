import './intlPolyfills';
import { absenceCovers, canonicalTimeZone, daysTouched, instantAt, wallClock } from '@attendance/core/rules';
import { t } from 'i18next';
import { dateTextsIn } from '../i18n/dateTexts';
import '../i18n/setup';

test('the polyfills are in use', () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

test.each([
  ['Europe/Berlin', '2027-03-25', '17:00', '2027-03-25T16:00:00.000Z'],
  ['Europe/Berlin', '2027-03-30', '17:00', '2027-03-30T15:00:00.000Z'],
  ['Europe/Berlin', '2027-10-31', '23:15', '2027-10-31T22:15:00.000Z'],
  ['Asia/Kathmandu', '2027-05-11', '00:00', '2027-05-10T18:15:00.000Z'],
  ['America/St_Johns', '2027-07-01', '12:00', '2027-07-01T14:30:00.000Z'],
  ['Europe/London', '2027-01-10', '09:00', '2027-01-10T09:00:00.000Z'],
  ['UTC', '2027-01-10', '09:00', '2027-01-10T09:00:00.000Z'],
])('%s on %s at %s converts both ways', (zone, day, time, instant) => {
  expect(instantAt(day, time, zone)).toBe(instant);
  expect(wallClock(instant, zone)).toEqual({ day, time });
});

test('an absence on a 23-hour day does not reach into the next', () => {
  const event = { startsAt: '2027-03-28T22:30:00Z', endsAt: '2027-03-28T23:30:00Z' };
  const absence = { from: '2027-03-28', to: '2027-03-28', weekdays: null };
  expect(absenceCovers(absence, daysTouched(event, 'Europe/Berlin'))).toBe(false);
});

test('time zones are told from other text', () => {
  expect(['europe/berlin', 'Mars/Olympus'].map(canonicalTimeZone)).toEqual(['Europe/Berlin', null]);
});

test('days and plurals are worded in both languages', () => {
  expect(dateTextsIn('en').day('2027-05-11')).toMatch(/^Tue,? 11 May$/);
  expect(dateTextsIn('de').day('2027-05-11')).toBe('Di., 11. Mai');
  expect([1, 2].map((count) => t('absences.covers', { count }))).toEqual([
    'Covers 1 event',
    'Covers 2 events',
  ]);
});
