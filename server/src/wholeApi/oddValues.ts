// As JSON text, since some of these have no JavaScript value that would survive JSON.stringify.
const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\udc00x',
  '🏆'.repeat(60),
  'x'.repeat(5000),
  "'; drop table users; --",
  '<img src=x>',
  'a\r\nb',
  '%',
  '$1',
  '__proto__',
  '0000-01-01',
  '99999-01-01',
  '1900-01-01',
  '2199-12-31',
  '2027-02-31',
  '24:00',
  '0000-01-01T00:00:00Z',
  '+099999-01-01T00:00:00Z',
  '1900-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59.999999-23:59',
  '2027-05-11T17:00:60Z',
  '00000000-0000-0000-0000-000000000000',
  'Etc/GMT+12',
];
const NESTING = 10_000;

export const ODD_JSON = [
  ...TEXTS.map((text) => JSON.stringify(text)),
  ...['null', 'true', '0', '-1', '1.5', '2147483647', '2147483648', '1e308', '1e999'],
  ...['[]', '[null]', '[0,8]', '[{}]', '{}', '{"toString":1,"length":1e9}', '{"__proto__":{"isCoach":true}}'],
  '['.repeat(NESTING) + ']'.repeat(NESTING),
];

const asCursor = (json: string): string => Buffer.from(json).toString('base64url');

export const ODD_URL_PARTS = [
  ...TEXTS.map((text) => encodeURIComponent(Buffer.from(text).toString())),
  ...[
    '%',
    '%zz',
    '%ed%a0%80',
    '%c0%af',
    '..%2f..',
    '-1',
    '1e3',
    '99999999999999999999',
    'NaN',
    'a&limit=1&limit=2',
  ],
  ...['null', '[]', '["\\u0000","\\u0000"]', '["0000-01-01","x"]', '["99999999999999999999"]'].map(asCursor),
];

export const ODD_BODIES: { type: string; payload: string | Buffer }[] = [
  ...['{', '{"a":', '\ufeff', 'null', '"text"', '[]', '{"a":'.repeat(NESTING), ' '.repeat(70_000)].map(
    (payload) => ({ type: 'application/json', payload }),
  ),
  { type: 'application/json; charset=utf-16', payload: Buffer.from('{}', 'utf16le') },
  { type: 'application/json', payload: Buffer.from([0x22, 0xff, 0xfe, 0x22]) },
  { type: 'application/x-www-form-urlencoded', payload: 'a=1' },
  { type: ';;;', payload: '{}' },
  { type: 'multipart/form-data', payload: 'no boundary' },
  { type: 'multipart/form-data; boundary=b', payload: 'no part' },
  { type: 'multipart/form-data; boundary=b', payload: '--b\r\nno header\r\n\r\nx\r\n--b--' },
  {
    type: 'multipart/form-data; boundary=b',
    payload: '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut sho',
  },
  {
    type: 'multipart/form-data; boundary=b',
    payload: '--b\r\nContent-Disposition: form-data; name="__proto__"\r\n\r\nx\r\n--b--',
  },
  {
    type: 'multipart/form-data; boundary=b',
    payload: '--b\r\nContent-Disposition: form-data; name="a"\r\n\r\nx\r\n'.repeat(50) + '--b--',
  },
];
