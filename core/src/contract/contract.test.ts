import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import * as contract from './index';

const {
  checkInput,
  describeFaults,
  dayField,
  emailField,
  instantField,
  nameField,
  noteField,
  timeField,
  weekdaysField,
} = contract;

test.each([
  ['an address', emailField, ' Coach@Example.COM\u200b ', 'coach@example.com'],
  ['a name', nameField, '\u00a0Jo\u0308rg \t\n Müller ', 'Jörg Müller'],
  ['a name of 100 emoji', nameField, '⚽🦁'.repeat(50), '⚽🦁'.repeat(50)],
  ['a note', noteField, ' Knee\r\nback in June ', 'Knee\nback in June'],
  ['a blank note', noteField, ' \n', null],
  ['a time', timeField, ' 9:30', '09:30'],
  ['an instant with an offset', instantField, '2027-05-11T17:00+02:00', '2027-05-11T15:00:00.000Z'],
  ['an instant from Python', instantField, '2027-05-11 17:00:00+0200', '2027-05-11T15:00:00.000Z'],
  ['an instant from PostgreSQL', instantField, '2027-05-11 11:00:00-04', '2027-05-11T15:00:00.000Z'],
  ['weekdays', weekdaysField, [4, 2, 4], [2, 4]],
  ['a pasted code', contract.verifyInput.shape.code, ' １23-456\n', '123456'],
])('%s is read as it was meant', (_name, field, typed, value) => {
  expect(checkInput(field, typed)).toEqual({ value });
});

test.each([
  ['required', nameField, ' \u200b '],
  ['required', nameField, null],
  ['wrong_type', nameField, 7],
  ['too_long:100', nameField, 'x'.repeat(101)],
  ['bad_characters', nameField, 'a\0b'],
  ['bad_characters', nameField, '\ud83d'],
  ['bad_email', emailField, 'coach@example'],
  ['bad_email', emailField, 'a@example.com, b@example.com'],
  ['bad_day', dayField, '2027-02-31'],
  ['bad_day', dayField, '03.05.2027'],
  ['year_out_of_range', dayField, '0027-05-03'],
  ['bad_time', timeField, '24:00'],
  ['bad_instant', instantField, '2027-05-11T17:00'],
  ['bad_instant', instantField, '2027-02-31T17:00Z'],
  ['too_big:7', z.int().max(7), 8],
])('the fault %s is named (%#)', (fault, field, typed) => {
  expect(checkInput(field, typed)).toEqual({ faults: { body: fault } });
});

test('faults are named by path, and worded with their limits', () => {
  const { faults } = checkInput(contract.joinInput, { children: [{ name: 'x'.repeat(101) }] });
  expect(faults).toEqual({ 'children.0.name': 'too_long:100', 'children.0.birthday': 'required' });
  expect(describeFaults(faults)).toBe(
    'children.0.name may have at most 100 characters. children.0.birthday is required.',
  );
});

test('a series may last 52 weeks, and must hold one of its weekdays', () => {
  const plan = {
    title: 'Training',
    weekdays: [2],
    startTime: '17:00',
    durationMin: 90,
    startDate: '2027-05-05',
  };
  const faultsUntil = (endDate) => checkInput(contract.seriesInput, { ...plan, endDate }).faults;
  expect(['2028-05-03', '2028-05-04', '2027-05-10', '2027-05-04', 'soon'].map(faultsUntil)).toEqual([
    undefined,
    { endDate: 'series_too_long:52' },
    { weekdays: 'no_day_in_range' },
    { endDate: 'before_start' },
    { endDate: 'bad_day' },
  ]);
});

test('no input schema throws, whatever its fields hold', () => {
  const schemas = Object.entries(contract).filter(
    ([name]) => /(Input|Patch|Query)$/.test(name) && name !== 'checkInput',
  );
  const plausible = fc.constantFrom('2027-05-10', '9999-12-31', '2027-05-10T00:00Z', '17:00', [1], 1, null);
  for (const [, schema] of schemas) {
    const fields = Object.fromEntries(
      Object.keys(schema.shape).map((key) => [key, fc.oneof(plausible, fc.jsonValue())]),
    );
    fc.assert(
      fc.property(fc.record(fields), (input) => {
        expect(describeFaults(checkInput(schema, input).faults ?? {})).not.toContain('undefined');
      }),
      { seed: 1 },
    );
  }
});
