import { describe, expect, test } from 'vitest';
import { answer, berlin, makeEvent, noticesOf, withFamily, withTestServer } from '../../testing';

const server = withTestServer();
const f = withFamily(server);
const edit = (event, patch, scope = 'this') => f.coach.patch(`/events/${event.id}?scope=${scope}`, patch);
const list = (query = '') => f.coach.get(`/teams/${f.team.id}/events?${query}`);
const idsOf = (events) => events.map(({ id }) => id);

describe('an event', () => {
  test("takes the team's default deadline unless it names one or none", async () => {
    await f.coach.patch(`/teams/${f.team.id}`, { defaultDeadlineHours: 2 });
    const deadlines = [];
    for (const deadlineAt of [undefined, null, '2027-05-09T12:00+02:00'])
      deadlines.push((await makeEvent(f.coach, f.team, { deadlineAt })).deadlineAt);
    expect(deadlines).toEqual([berlin('2027-05-11 15:00'), null, '2027-05-09T10:00:00.000Z']);
  });

  test('moves its end, meeting time and deadline with its start, and keeps its answers', async () => {
    await edit(f.match, { meetAt: berlin('2027-05-15 09:15'), opponent: 'Bears', homeAway: 'away' });
    await answer(f.mother, f.match, f.kim, 'in');
    expect(await edit(f.match, { startsAt: berlin('2027-05-16 14:00') })).toMatchObject({
      endsAt: berlin('2027-05-16 15:30'),
      meetAt: berlin('2027-05-16 13:15'),
      deadlineAt: berlin('2027-05-15 14:00'),
      opponent: 'Bears',
      homeAway: 'away',
      counts: { in: 1 },
    });
    expect(
      await edit(f.match, {
        startsAt: berlin('2027-05-16 15:00'),
        endsAt: berlin('2027-05-16 18:00'),
        deadlineAt: null,
      }),
    ).toMatchObject({
      endsAt: berlin('2027-05-16 18:00'),
      meetAt: berlin('2027-05-16 14:15'),
      deadlineAt: null,
    });
  });

  test('with impossible times is refused, also once an edit is merged', async () => {
    const faults = async (patch) => (await f.coach.refusal('PATCH', `/events/${f.match.id}`, patch)).fields;
    expect(await faults({ endsAt: f.match.startsAt })).toEqual({ endsAt: 'not_after_start' });
    expect(await faults({ endsAt: berlin('2027-06-15 10:01') })).toEqual({ endsAt: 'event_too_long:31' });
    expect(await faults({ meetAt: f.match.endsAt, deadlineAt: f.match.endsAt })).toEqual({
      meetAt: 'after_start',
      deadlineAt: 'after_start',
    });
    expect(await f.coach.get(`/events/${f.match.id}`)).toEqual(f.match);
  });
});

describe('the list', () => {
  test('holds what has not ended, by start, cancelled events included', async () => {
    const camp = await makeEvent(f.coach, f.team, {
      startsAt: berlin('2027-04-11 19:00'),
      endsAt: berlin('2027-05-12 19:00'),
    });
    await edit(f.match, { cancelled: true });
    server.clock.set(f.tuesday.endsAt);
    expect(idsOf((await list()).items)).toEqual(idsOf([camp, f.thursday, f.match]));
    expect(idsOf((await list(`before=${server.clock.now()}`)).items)).toEqual([f.tuesday.id]);
  });

  test('pages through events that start together, in both directions', async () => {
    for (let twin = 0; twin < 4; twin++) await makeEvent(f.coach, f.team);
    async function paged(query) {
      const ids = [];
      for (let cursor = ''; cursor !== undefined;) {
        const page = await list(`${query}&limit=2${cursor && `&cursor=${cursor}`}`);
        ids.push(...idsOf(page.items));
        cursor = page.nextCursor;
      }
      return ids;
    }
    const all = idsOf((await list()).items);
    expect(all).toHaveLength(7);
    expect(await paged('')).toEqual(all);
    expect(await paged('before=2028-01-01T00:00Z')).toEqual(all.toReversed());
  });

  test('refuses a junk cursor and a limit past 200', async () => {
    const faults = async (query) =>
      (await f.coach.refusal('GET', `/teams/${f.team.id}/events?${query}`)).fields;
    expect(await faults('cursor=abc')).toEqual({ cursor: 'bad_cursor' });
    expect(await faults('limit=201')).toEqual({ limit: 'too_big:200' });
  });
});

test('a notice of a new time names the meeting time or the end, where that is what changed', async () => {
  await answer(f.mother, f.match, f.kim, 'in');
  const noticeAfter = async (patch) => {
    await edit(f.match, patch);
    return (await noticesOf(f.mother))[0].text;
  };
  expect(await noticeAfter({ meetAt: berlin('2027-05-15 09:15') })).toMatch(/10:00\)\. Meet: 09:15\.$/);
  expect(await noticeAfter({ startsAt: berlin('2027-05-15 11:00') })).toMatch(/11:00\)\. Meet: 10:15\.$/);
  expect(await noticeAfter({ meetAt: null })).toMatch(/11:00\)\. Meet: 11:00\.$/);
  expect(await noticeAfter({ endsAt: berlin('2027-05-16 12:00') })).toMatch(
    /11:00\)\. End: Sun,? 16 May.* 12:00\.$/,
  );
});
