import { expect, test } from 'vitest';
import {
  answer,
  makeAbsence,
  makeEvent,
  makeParent,
  makePlayer,
  makeTeam,
  withTestServer,
} from '../../testing';

const server = withTestServer();

async function setUp() {
  const { team, coach } = await makeTeam(server);
  const event = await makeEvent(coach, team);
  const duty = await coach.post(`/events/${event.id}/duties`, { title: 'Cake' });
  const [player, parent] = [await makePlayer(server, team), await makeParent(server, team)];
  return { team, coach, event, duty, player, parent, child: parent.childIds[0], path: `/duties/${duty.id}` };
}

test('a duty shows on its event while it is open, and can be taken, released and finished', async () => {
  const { event, duty, parent, child, path } = await setUp();
  const openDuties = async () => (await parent.get(`/events/${event.id}`)).openDuties;
  expect(await openDuties()).toEqual([{ id: duty.id, title: 'Cake' }]);

  await parent.patch(path, { assigneeMemberId: child });
  expect(await openDuties()).toEqual([]);
  await parent.patch(path, { assigneeMemberId: null });
  expect(await openDuties()).toHaveLength(1);

  await parent.patch(path, { assigneeMemberId: child });
  expect(await parent.patch(path, { done: true })).toEqual({ ...duty, assigneeMemberId: child, done: true });
});

test('of two people who take a duty at once, one gets it', async () => {
  const { coach, player, parent, child, path } = await setUp();
  for (let round = 0; round < 10; round += 1) {
    const outcomes = await Promise.all([
      player.send('PATCH', path, { assigneeMemberId: player.memberId }),
      parent.send('PATCH', path, { assigneeMemberId: child }),
    ]);
    expect(outcomes.map(({ body }) => body.error?.code ?? 'mine').sort()).toEqual(['duty_taken', 'mine']);
    await coach.patch(path, { assigneeMemberId: null });
  }
});

test("a member cannot assign, rename, release or finish someone else's duty", async () => {
  const { coach, player, child, path } = await setUp();
  const codeFor = async (patch) => (await player.refusal('PATCH', path, patch)).code;
  expect(await codeFor({ assigneeMemberId: child })).toBe('not_allowed');
  expect(await codeFor({ done: true })).toBe('not_allowed');

  await coach.patch(path, { assigneeMemberId: child });
  for (const patch of [{ assigneeMemberId: null }, { done: true }, { title: 'Crisps' }]) {
    expect(await codeFor(patch)).toBe('not_allowed');
  }
});

test('a coach reassigns, renames and deletes, in the order the duties were added', async () => {
  const { coach, event, player, child, path } = await setUp();
  const list = `/events/${event.id}/duties`;
  await coach.post(list, { title: 'Balls', assigneeMemberId: child });
  await player.patch(path, { assigneeMemberId: player.memberId });
  await coach.patch(path, { assigneeMemberId: child, title: 'Muffins' });
  expect((await player.get(list)).items).toMatchObject([
    { title: 'Muffins', assigneeMemberId: child },
    { title: 'Balls' },
  ]);
  await coach.delete(path);
  expect((await player.get(list)).items).toMatchObject([{ title: 'Balls' }]);
});

test('a duty whose holder is Out, by tap or absence, is flagged', async () => {
  const { team, event, parent, child, path } = await setUp();
  const flagged = async () => (await parent.get(`/events/${event.id}/duties`)).items[0].assigneeIsOut;
  await parent.patch(path, { assigneeMemberId: child });
  expect(await flagged()).toBe(false);
  await makeAbsence(parent, team, { memberId: child, from: '2027-05-11', to: null });
  expect(await flagged()).toBe(true);
  await answer(parent, event, child, 'in');
  expect(await flagged()).toBe(false);
  await answer(parent, event, child, 'out');
  expect(await flagged()).toBe(true);
});
