import '../../i18n/setup';
import { deadlineChoice } from './draftDeadline';
import { changedFields, checkDraft } from './draftRequests';
import { draftOf, newDraft, withStart, withType } from './eventDraft';

const team = { timeZone: 'Europe/Berlin', defaultDeadlineHours: 24 };
const now = Date.parse('2027-05-03T08:00:00Z');
const training = {
  type: 'training',
  title: 'Training',
  place: 'Pitch',
  opponent: null,
  homeAway: null,
  startsAt: '2027-05-11T16:00:00.000Z',
  endsAt: '2027-05-11T18:00:00.000Z',
  meetAt: '2027-05-11T15:45:00.000Z',
  deadlineAt: '2027-05-10T16:00:00.000Z',
};
const original = draftOf(training, team);
const moved = (draft, start) => ({ ...draft, ...withStart(draft, start) });

function patchFor(draft, at = now, failedTries = []) {
  const context = { team, now: at, original };
  const requestOf = (each) => checkDraft(each, context).value;
  return changedFields(requestOf(draft).event, [original, ...failedTries].map(requestOf));
}

test('a new event starts as the next training does, and a match does not inherit its place', () => {
  const draft = newDraft(team, [training], now);
  expect(draft).toMatchObject({
    place: 'Pitch',
    startDay: '2027-05-05',
    startTime: '18:00',
    endTime: '20:00',
  });
  expect(withType(draft, 'match')).toMatchObject({ title: 'Match', place: '' });
  expect(withType({ ...original, title: 'Derby' }, 'match')).toMatchObject({
    title: 'Derby',
    place: 'Pitch',
  });
});

test('a start that is typed digit by digit moves the other times as one that is picked', () => {
  const typed = ['', '0002-05-18', '0202-05-18', '2027-05-18'].reduce(
    (draft, startDay) => moved(draft, { startDay }),
    original,
  );
  expect(typed).toEqual(moved(original, { startDay: '2027-05-18' }));
  expect(typed).toMatchObject({ endDay: '2027-05-18', meetDay: '2027-05-18', deadlineDay: '2027-05-17' });
});

test('only what was changed is sent', () => {
  expect(patchFor(original)).toEqual({});
  expect(patchFor({ ...original, place: ' Hall ', meets: false })).toEqual({ place: 'Hall', meetAt: null });
  expect(patchFor(moved(original, { startTime: '19:00' }))).toEqual({ startsAt: '2027-05-11T17:00:00.000Z' });
});

test('a field that is put back after a failed try is sent, in case that try was stored', () => {
  expect(patchFor(original, now, [{ ...original, place: 'Hall' }])).toEqual({ place: 'Pitch' });
});

test('an end that stays while the start moves is sent too', () => {
  expect(patchFor({ ...moved(original, { startTime: '19:00' }), endTime: '20:00' })).toEqual({
    startsAt: '2027-05-11T17:00:00.000Z',
    endsAt: training.endsAt,
  });
});

test('an edit keeps a deadline that has passed, unless the event is moved to a day at short notice', () => {
  expect(patchFor({ ...original, place: 'Hall' }, Date.parse('2027-05-11T08:00:00Z'))).toEqual({
    place: 'Hall',
  });
  expect(deadlineChoice(moved(original, { startDay: '2027-05-03' }), { team, now, original })).toBe('none');
});

test.each([
  [{ startDay: '2027-02-31' }, { startDay: 'bad_day' }],
  [{ endTime: '' }, { endTime: 'required' }],
  [{ repeats: true, weekdays: [] }, { weekdays: 'no_weekday' }],
  [{ repeats: true, untilDay: '2028-06-01' }, { endDate: 'series_too_long:52' }],
  [{ repeats: true, deadline: 'own', deadlineHours: ' ' }, { deadlineHours: 'wrong_type' }],
])('%j is refused as %j', (change, faults) => {
  expect(checkDraft({ ...original, ...change }, { team, now }).faults).toEqual(faults);
});
