import { describe, expect, it } from 'vitest';
import { defaultSeasonFor, seasonsOverlap } from './seasons';

describe('the default season', () => {
  it.each([
    ['2027-06-30', '2026/27', '2026-07-01', '2027-06-30'],
    ['2027-07-01', '2027/28', '2027-07-01', '2028-06-30'],
    ['2028-02-29', '2027/28', '2027-07-01', '2028-06-30'],
  ])('for %s is %s', (day, name, startDate, endDate) => {
    expect(defaultSeasonFor(day, [])).toEqual({ name, startDate, endDate });
  });

  it('fills only the gap between the seasons that a coach set', () => {
    const others = [
      { startDate: '2026-03-01', endDate: '2026-10-31' },
      { startDate: '2027-03-01', endDate: '2027-10-31' },
      { startDate: '2025-03-01', endDate: '2025-10-31' },
    ];
    expect(defaultSeasonFor('2027-01-06', others)).toMatchObject({
      startDate: '2026-11-01',
      endDate: '2027-02-28',
    });
  });
});

it('seasons overlap when they share a day, not when they touch', () => {
  const spring = { startDate: '2027-03-01', endDate: '2027-06-30' };
  expect(seasonsOverlap(spring, { startDate: '2027-06-30', endDate: '2027-12-31' })).toBe(true);
  expect(seasonsOverlap(spring, { startDate: '2027-07-01', endDate: '2027-12-31' })).toBe(false);
});
