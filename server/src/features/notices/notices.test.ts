import { NOTICE_KINDS } from '@attendance/core/contract';
import { LANGUAGES } from '@attendance/core/rules';
import { expect, test } from 'vitest';
import { answer, berlin, noticesOf, withFamily, withTestServer } from '../../testing';
import { wordNotice } from './wording';

const server = withTestServer();
const f = withFamily(server);

async function overrule(times) {
  for (let time = 0; time <= times; time++) await answer(f.coach, f.thursday, f.kim, time % 2 ? 'out' : 'in');
}

test("a notice reads in the reader's language, on the team's clock", async () => {
  await overrule(1);
  await f.mother.patch('/me', { language: 'de' });
  expect((await noticesOf(f.mother))[0].text).toMatch(
    /^Carla Coach hat die Antwort für Kim auf „Absage“ geändert: Training \(Do.*13\. Mai.* 17:00\)\.$/,
  );
});

test('every kind has a text of its own in each language', () => {
  const facts = {
    details: { eventTitle: 'Match', startsAt: '2027-05-15T08:00:00Z' },
    timeZone: 'UTC',
    memberNames: ['Kim', null],
    actorName: null,
  };
  const texts = LANGUAGES.flatMap((language) =>
    NOTICE_KINDS.map((kind) => wordNotice({ ...facts, kind }, language)),
  );
  expect(new Set(texts).size).toBe(LANGUAGES.length * NOTICE_KINDS.length);
  expect(texts.join()).not.toMatch(/undefined|null/);
});

test.each([
  ['21:59', false],
  ['22:00', true],
  ['06:59', true],
  ['07:00', false],
])('a notice at %s team time is silent: %s', async (time, silent) => {
  server.clock.set(berlin(`2027-05-04 ${time}`));
  await overrule(1);
  expect(await noticesOf(f.mother)).toMatchObject([{ silent }]);
});

test('the list pages from the newest, and can be marked read', async () => {
  await overrule(51);
  const first = await f.mother.get('/me/notices');
  const second = await f.mother.get(`/me/notices?cursor=${first.nextCursor}`);
  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([50, 1, undefined]);
  expect(first.items[0]).toMatchObject({ read: false, text: expect.stringContaining('“Out”') });
  await f.mother.post('/me/notices/read');
  await answer(f.coach, f.thursday, f.kim, 'unsure');
  expect((await noticesOf(f.mother)).slice(0, 3).map(({ read }) => read)).toEqual([false, true, true]);
});
