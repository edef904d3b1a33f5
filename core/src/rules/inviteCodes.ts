const DIGITS = '23456789';
// No 0, 1, I, L or O, which people mix up.
const ALPHABET = `${DIGITS}ABCDEFGHJKMNPQRSTUVWXYZ`;
const CODE_LENGTH = 12;
// A code starts with a digit, so no word of a chat message can pass for one.
const CODE = `[${DIGITS}][${ALPHABET}]{${CODE_LENGTH - 1}}`;

export function makeInviteCode(randomBelow: (bound: number) => number): string {
  const pick = (characters: string): string => characters.charAt(randomBelow(characters.length));
  return pick(DIGITS) + Array.from({ length: CODE_LENGTH - 1 }, () => pick(ALPHABET)).join('');
}

export function inviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}/join/${code}`;
}

/** The distinct codes in a link, a typed code, or a whole message around either. Links come first. */
export function findInviteCodes(text: string): string[] {
  const upper = text.normalize('NFKC').toUpperCase();
  const attempts: [string, string][] = [
    [upper, `/JOIN/(${CODE})\\b`],
    [upper, `\\b(${CODE})\\b`],
    [upper.replace(/[^A-Z0-9]/g, ''), `^(${CODE})$`],
  ];
  for (const [haystack, pattern] of attempts) {
    const codes = [...haystack.matchAll(new RegExp(pattern, 'g'))].flatMap((match) => match[1] ?? []);
    if (codes.length > 0) return [...new Set(codes)];
  }
  return [];
}
