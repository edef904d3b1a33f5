import { randomUUID } from 'node:crypto';
import type { Carpool, CarpoolInput } from '@attendance/core/contract';
import { givesUpPlace, relationTo } from '@attendance/core/rules';
import type { TeamWrite } from '../../access/teamAccess';
import type { Db } from '../../db/db';
import type { Row } from '../../db/tables';
import { found, invalidInput, Refusal } from '../../http/refusal';
import { standingOf } from '../answers/standing';
import { type AnswerPair, loadPair, writeAnswer } from '../answers/writeAnswer';
import { loadCarpools } from './carpoolViews';

export function findCarpool(db: Db, id: string): Promise<Row<'carpools'> | undefined> {
  return db.selectFrom('carpools').selectAll().where('id', '=', id).executeTakeFirst();
}

/** An active member of the car's team, with their answer to its event. */
export async function findRider(
  db: Db,
  carpoolId: string,
  memberId: string,
): Promise<AnswerPair | undefined> {
  const car = await findCarpool(db, carpoolId);
  return car && loadPair(db, car.eventId, memberId);
}

async function viewCarpool(db: Db, eventId: string, carpoolId: string): Promise<Carpool> {
  return found((await loadCarpools(db, eventId)).find(({ id }) => id === carpoolId));
}

export async function offerCar(write: TeamWrite, driver: AnswerPair, input: CarpoolInput): Promise<Carpool> {
  const { db, live, team, standing, userId } = write;
  const { eventId, memberId } = driver;
  if (driver.carRole !== null) throw new Refusal('already_in_car');
  if (standingOf(driver).status !== 'in') await writeAnswer(write, driver, { status: 'in' });

  const id = randomUUID();
  const driverUserId = relationTo(standing, memberId) === 'parent' ? userId : null;
  await db
    .insertInto('carpools')
    .values({ ...input, id, teamId: team.id, eventId, driverUserId })
    .execute();
  live.changed('carpool.changed', team.id, [eventId]);
  return viewCarpool(db, eventId, id);
}

export async function joinCar(
  { db, live, team }: TeamWrite,
  carpoolId: string,
  rider: AnswerPair,
): Promise<Carpool> {
  const { eventId, memberId } = rider;
  const car = await viewCarpool(db, eventId, carpoolId);
  if (car.riderMemberIds.includes(memberId)) return car;
  if (rider.carRole !== null) throw new Refusal('already_in_car');
  if (givesUpPlace('rider', standingOf(rider).status)) throw invalidInput({ memberId: 'member_is_out' });
  if (car.riderMemberIds.length >= car.seats) throw new Refusal('car_full');

  await db.insertInto('rides').values({ eventId, memberId, carpoolId }).execute();
  live.changed('carpool.changed', team.id, [eventId]);
  return viewCarpool(db, eventId, carpoolId);
}

export async function leaveCar(
  { db, live, team }: TeamWrite,
  carpoolId: string,
  rider: AnswerPair,
): Promise<void> {
  await db
    .deleteFrom('rides')
    .where('carpoolId', '=', carpoolId)
    .where('memberId', '=', rider.memberId)
    .execute();
  live.changed('carpool.changed', team.id, [rider.eventId]);
}
