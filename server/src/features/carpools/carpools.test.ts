import { expect, test } from 'vitest';
import {
  answer,
  answerSeenBy,
  berlin,
  makeAbsence,
  makeEvent,
  makeParent,
  makePlayer,
  makeTeam,
  noticesOf,
  withTestServer,
} from '../../testing';

const server = withTestServer();

async function setUp(riders = ['Ada', 'Ben', 'Cem', 'Dua']) {
  const { team, coach } = await makeTeam(server);
  const event = await makeEvent(coach, team);
  const driver = await makePlayer(server, team, 'Dora Driver');
  const parent = await makeParent(server, team, 'Maria Mother', riders);
  const path = `/events/${event.id}/carpools`;
  const car = await driver.post(path, { driverMemberId: driver.memberId, seats: 3 });
  const seat = (memberId) => `/carpools/${car.id}/rides/${memberId}`;
  return { team, coach, event, driver, parent, path, car, seat };
}

test('a fourth rider is refused by three seats, and stays on the list of those without a ride', async () => {
  const { coach, event, parent, path, seat } = await setUp();
  for (const child of parent.childIds) await answer(parent, event, child, 'in');
  expect((await coach.get(path)).noRideMemberIds).toEqual([...parent.childIds].sort());

  const [fourth, ...three] = parent.childIds;
  for (const child of three) await parent.put(seat(child));
  expect(await parent.refusal('PUT', seat(fourth))).toMatchObject({ status: 409, code: 'car_full' });
  expect(await coach.get(path)).toMatchObject({
    items: [{ riderMemberIds: three }],
    noRideMemberIds: [fourth],
  });

  await parent.delete(seat(three[0]));
  await parent.put(seat(fourth));
  expect((await coach.get(path)).noRideMemberIds).toEqual([three[0]]);
});

test('of four riders who join three seats at the same moment, three ride', async () => {
  const { coach, parent, path, seat } = await setUp();
  for (let round = 0; round < 10; round += 1) {
    const outcomes = await Promise.all(parent.childIds.map((child) => parent.send('PUT', seat(child))));
    expect(outcomes.map(({ body }) => body.error?.code ?? 'rides').sort()).toEqual([
      'car_full',
      'rides',
      'rides',
      'rides',
    ]);
    expect((await coach.get(path)).items[0].riderMemberIds).toHaveLength(3);
    for (const child of parent.childIds) await parent.delete(seat(child));
  }
});

test('a member is in one car only, and asking again for the same seat changes nothing', async () => {
  const { coach, driver, parent, path, seat } = await setUp(['Ada']);
  const [ada] = parent.childIds;
  const other = await coach.post(path, { driverMemberId: coach.memberId, seats: 1 });
  await parent.put(seat(ada));
  expect((await parent.put(seat(ada))).riderMemberIds).toEqual([ada]);

  const refusals = [
    await parent.refusal('PUT', `/carpools/${other.id}/rides/${ada}`),
    await parent.refusal('POST', path, { driverMemberId: ada, seats: 2 }),
    await driver.refusal('POST', path, { driverMemberId: driver.memberId, seats: 2 }),
    await driver.refusal('PUT', seat(driver.memberId)),
  ];
  expect(refusals.map(({ code }) => code)).toEqual(Array(4).fill('already_in_car'));
});

test('offering a car answers In, and a parent drives under their own name', async () => {
  const { coach, event, driver, parent, path, car } = await setUp(['Ada']);
  expect(car.driverName).toBeNull();
  expect(await answerSeenBy(coach, event, driver.memberId)).toMatchObject({ status: 'in', source: 'self' });

  const [ada] = parent.childIds;
  const offer = { driverMemberId: ada, seats: 8, note: 'From the station' };
  expect(await parent.post(path, offer)).toMatchObject({ ...offer, driverName: 'Maria Mother' });
  expect(await answerSeenBy(coach, event, ada)).toMatchObject({ status: 'in', source: 'parent' });
});

test('after the deadline or a lock, only someone who is already In can offer a car', async () => {
  const { coach, event, parent, path } = await setUp(['Ada', 'Ben']);
  const [ada, ben] = parent.childIds;
  await answer(parent, event, ada, 'in');
  server.clock.set(berlin('2027-05-11 12:00'));
  expect((await parent.refusal('POST', path, { driverMemberId: ben, seats: 2 })).code).toBe(
    'deadline_passed',
  );
  await coach.patch(`/events/${event.id}`, { answersLocked: true });
  expect((await parent.refusal('POST', path, { driverMemberId: ben, seats: 2 })).code).toBe('answers_locked');
  await parent.post(path, { driverMemberId: ada, seats: 2 });
  expect((await coach.get(path)).items).toHaveLength(2);
});

test.each([
  [0, 'too_small:1'],
  [9, 'too_big:8'],
  [2.5, 'wrong_type'],
])('%s seats are refused', async (seats, fault) => {
  const { coach, path } = await setUp(['Ada']);
  expect((await coach.refusal('POST', path, { driverMemberId: coach.memberId, seats })).fields).toEqual({
    seats: fault,
  });
});

test('riding sets no answer, and needs only that one is not Out', async () => {
  const { team, event, parent, seat } = await setUp(['Ada', 'Ben']);
  const [ada, ben] = parent.childIds;
  await parent.put(seat(ada));
  expect((await answerSeenBy(parent, event, ada)).status).toBeNull();

  await makeAbsence(parent, team, { memberId: ben, from: '2027-05-11', to: '2027-05-11' });
  expect((await parent.refusal('PUT', seat(ben))).fields).toEqual({ memberId: 'member_is_out' });
});

test('a rider who becomes Out, by tap or absence, frees the seat for good', async () => {
  const { team, event, parent, path, seat } = await setUp(['Ada', 'Ben', 'Cem']);
  const [ada, ben, cem] = parent.childIds;
  for (const child of parent.childIds) await parent.put(seat(child));
  await answer(parent, event, ada, 'out');
  await answer(parent, event, cem, 'unsure');
  const absence = await makeAbsence(parent, team, { memberId: ben, from: '2027-05-11', to: null });
  await parent.delete(`/absences/${absence.id}`);
  await answer(parent, event, ada, 'in');
  expect((await parent.get(path)).items[0].riderMemberIds).toEqual([cem]);
});

test.each([
  ['withdraws the car', ({ driver, car }) => driver.delete(`/carpools/${car.id}`)],
  ['becomes Unsure', ({ driver, event }) => answer(driver, event, driver.memberId, 'unsure')],
  ['leaves the team', ({ driver }) => driver.delete(`/members/${driver.memberId}`)],
  [
    'is set Out by an absence',
    ({ driver, team }) =>
      makeAbsence(driver, team, {
        memberId: driver.memberId,
        from: '2027-05-11',
        to: null,
        replaceAnswers: true,
      }),
  ],
])('when the driver %s, the car is gone and its riders are told', async (_, act) => {
  const scene = await setUp(['Ada', 'Ben']);
  const { parent, path, seat } = scene;
  for (const child of parent.childIds) await parent.put(seat(child));
  await act(scene);
  expect((await parent.get(path)).items).toEqual([]);
  expect(await noticesOf(parent)).toMatchObject([
    { kind: 'car_dissolved', text: expect.stringContaining('Ada and Ben') },
  ]);
});

test('a parent whose link to a child is removed no longer drives for that child, but still for the sibling', async () => {
  const { coach, driver, parent, path } = await setUp(['Ada', 'Ben']);
  const [ada, ben] = parent.childIds;
  const car = await parent.post(path, { driverMemberId: ada, seats: 2 });
  await parent.post(path, { driverMemberId: ben, seats: 2 });
  await coach.put(`/carpools/${car.id}/rides/${coach.memberId}`);

  await coach.delete(`/members/${ada}/guardians/${parent.userId}`);
  expect((await coach.get(path)).items.map((each) => each.driverMemberId)).toEqual([driver.memberId, ben]);
  expect(await noticesOf(coach)).toMatchObject([{ kind: 'car_dissolved' }]);
});
