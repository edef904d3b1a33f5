import { RequestFailure } from '../api/failure';
import { createAnswerQueue } from './answerQueue';
import { createBackoff } from './backoff';

const tap = (opId, status, rest = {}) => ({
  opId,
  status,
  eventId: 'training',
  memberId: 'kim',
  reason: null,
  baseVersion: 0,
  ...rest,
});

function setUp(disk = { text: null, full: false }) {
  const requests = [];
  const state = { shown: [], online: true };
  const queue = createAnswerQueue({
    async updateStored(change) {
      if (disk.full) throw new Error('Disk full');
      return (disk.text = change(disk.text));
    },
    send: (entry) =>
      new Promise((resolve, reject) => {
        const refuse = (refusal) => reject(new RequestFailure(refusal));
        requests.push({ entry, storedBefore: JSON.parse(disk.text), resolve, refuse });
      }),
    keep: async () => {},
    online: () => state.online,
    show: (entries) => (state.shown = entries),
    onRefused() {},
    backoff: createBackoff(),
  });
  const sent = () => requests.map(({ entry }) => [entry.opId, entry.baseVersion]);
  return { queue, requests, state, disk, sent };
}

const pass = (millis = 0) => jest.advanceTimersByTimeAsync(millis);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a tap shows at once, and is stored before it is sent', async () => {
  const { queue, requests, state } = setUp();
  void queue.add(tap('a', 'in'));
  expect(state.shown).toMatchObject([{ opId: 'a', status: 'in' }]);
  await pass();
  expect(requests[0].storedBefore).toMatchObject([{ opId: 'a', state: 'sent' }]);
});

test('unsent taps collapse into the last, which builds on the version of the one that was sent', async () => {
  const { queue, requests, sent, state } = setUp();
  await queue.add(tap('a', 'in'));
  await pass();
  await queue.add(tap('b', 'unsure'));
  await queue.add(tap('c', 'out'));
  expect(sent()).toEqual([['a', 0]]);
  requests[0].resolve({ version: 1 });
  await pass();
  requests[1].resolve({ version: 2 });
  await pass();
  expect(sent()).toEqual([
    ['a', 0],
    ['c', 1],
  ]);
  expect(state.shown).toEqual([]);
});

test('offline, taps on one pair collapse into one request, and pairs go out in order', async () => {
  const { queue, requests, sent, state } = setUp();
  state.online = false;
  await queue.add(tap('a', 'in'));
  await queue.add(tap('b', 'in', { memberId: 'lou' }));
  await queue.add(tap('c', 'out'));
  state.online = true;
  await queue.resume();
  await pass();
  requests[0].resolve({ version: 1 });
  await pass();
  expect(sent()).toEqual([
    ['b', 0],
    ['c', 0],
  ]);
});

test('an Undo after its tap was saved builds on that tap', async () => {
  const { queue, requests, sent } = setUp();
  await queue.add(tap('a', 'in', { baseVersion: 3 }));
  await pass();
  requests[0].resolve({ version: 4 });
  await pass();
  await queue.add(tap('undo', null, { baseVersion: 3 }));
  await pass();
  expect(sent()[1]).toEqual(['undo', 4]);
});

test.each([null, { code: 'server_error' }, { code: 'unavailable' }, { code: 'too_soon' }])(
  'after %j a tap is sent again under the same opId, with growing waits',
  async (refusal) => {
    const { queue, requests, sent } = setUp();
    await queue.add(tap('a', 'in'));
    await pass();
    requests[0].refuse(refusal);
    await pass(650);
    requests[1].refuse(refusal);
    await pass(700);
    expect(requests).toHaveLength(2);
    await pass(600);
    expect(sent()).toEqual([
      ['a', 0],
      ['a', 0],
      ['a', 0],
    ]);
  },
);

test('the queue survives a 401, and goes out after the next sign-in', async () => {
  const before = setUp();
  await before.queue.add(tap('a', 'in'));
  await pass();
  before.requests[0].refuse({ code: 'signed_out' });
  await pass();
  before.queue.stop();

  const after = setUp(before.disk);
  await after.queue.resume();
  await pass(60_000);
  expect([before.sent(), after.sent()]).toEqual([[['a', 0]], [['a', 0]]]);
});

test('a tap that the device cannot store is taken back and not sent', async () => {
  const { queue, requests, state } = setUp({ text: null, full: true });
  await expect(queue.add(tap('a', 'in'))).rejects.toThrow('Disk full');
  await pass();
  expect([state.shown, requests]).toEqual([[], []]);
});
