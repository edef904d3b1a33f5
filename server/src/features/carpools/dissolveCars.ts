import { hasStarted } from '@attendance/core/rules';
import { sql } from 'kysely';
import type { TeamWrite } from '../../access/teamAccess';
import { loadTeamUsers } from '../../access/teamUsers';
import { isAnyOf } from '../../db/expressions';
import { notifyFamilies } from '../notices/notifyFamilies';

/** Deletes the cars, and tells the riders of those whose event is still to come. */
export async function dissolveCars(
  { db, now, team, live, push }: TeamWrite,
  carpoolIds: readonly string[],
): Promise<void> {
  if (carpoolIds.length === 0) return;
  const [cars, users] = await Promise.all([
    db
      .selectFrom('carpools')
      .innerJoin('events', 'events.id', 'carpools.eventId')
      .select(['events.id', 'title', 'startsAt'])
      .select(
        sql<string[]>`array(select member_id from rides where carpool_id = carpools.id)`.as('memberIds'),
      )
      .where(isAnyOf('carpools.id', carpoolIds))
      .orderBy('startsAt')
      .execute(),
    loadTeamUsers(db, team.id),
  ]);
  await db.deleteFrom('carpools').where(isAnyOf('id', carpoolIds)).execute();
  for (const { memberIds, ...event } of cars) {
    if (!hasStarted(event, now))
      notifyFamilies(push, users, { kind: 'car_dissolved', team, event, memberIds });
  }
  live.changed(
    'carpool.changed',
    team.id,
    cars.map((event) => event.id),
  );
}

/** The upcoming cars that a parent drives for this child, or for any. The child stays, but nobody is at the wheel. */
export async function dissolveParentsCars(write: TeamWrite, userId: string, childId?: string): Promise<void> {
  const driven = await write.db
    .selectFrom('carpools')
    .innerJoin('events', 'events.id', 'carpools.eventId')
    .select(['carpools.id', 'driverMemberId'])
    .where('carpools.teamId', '=', write.team.id)
    .where('driverUserId', '=', userId)
    .where('startsAt', '>', write.now)
    .execute();
  const orphaned = driven.filter((car) => childId === undefined || car.driverMemberId === childId);
  await dissolveCars(
    write,
    orphaned.map(({ id }) => id),
  );
}
