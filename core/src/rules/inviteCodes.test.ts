import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findInviteCodes, inviteLink, makeInviteCode } from './inviteCodes';

const CODE = '7KQ2MXW9RTBD';

test.each([
  ['in lower case with spaces', ' 7kq2 mxw9 rtbd\n'],
  ['with dashes', '7KQ2-MXW9-RTBD'],
  ['in full-width letters', '７ＫＱ２ＭＸＷ９ＲＴＢＤ'],
  ['in a link with a query', `https://team.example.org/join/${CODE}/?from=chat`],
  [
    'in a chat message',
    `[03.05.27, 10:00] Carla: Join us! https://team.example.org/join/${CODE}. Call 234567892345`,
  ],
  ['twice in one message', `Code ${CODE}, again: ${CODE}`],
])('a code is found %s', (_name, text) => {
  expect(findInviteCodes(text)).toEqual([CODE]);
});

test('ordinary words and cut codes are no codes, and two links are both reported', () => {
  expect(findInviteCodes(`SCHEDSKRATCH see you Thursday ${CODE.slice(0, -1)}`)).toEqual([]);
  expect(findInviteCodes(`/join/${CODE} or /join/2AAAAAAAAAAA`)).toEqual([CODE, '2AAAAAAAAAAA']);
});

test('every code that is made is found again in its link', () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat()), (dice) => {
      const code = makeInviteCode((bound) => dice.next().value % bound);
      expect(findInviteCodes(inviteLink('http://192.0.2.7:3000', code))).toEqual([code]);
    }),
    { seed: 1 },
  );
});
