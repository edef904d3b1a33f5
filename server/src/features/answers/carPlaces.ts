import { type CarRole, givesUpPlace } from '@attendance/core/rules';
import { type RawBuilder, sql } from 'kysely';
import type { TeamWrite } from '../../access/teamAccess';
import { loadTeamUsers } from '../../access/teamUsers';
import { isAnyOf } from '../../db/expressions';
import { prepared } from '../../db/prepared';
import type { Instant } from '../../db/tables';
import { notifyFamilies } from '../notices/notifyFamilies';
import { standingOf, type StoredStanding } from './standing';

interface Place extends StoredStanding {
  role: CarRole;
  memberId: string;
  carpoolId: string;
  eventId: string;
  title: string;
  startsAt: Instant;
  active: boolean;
}

/** A column for a query on `events` and `members`. */
export const carRoleColumn: RawBuilder<CarRole | null> = sql`coalesce(
  (select 'driver' from carpools where event_id = events.id and driver_member_id = members.id),
  (select 'rider' from rides where event_id = events.id and member_id = members.id))`;

const selectUpcomingPlaces = prepared<{ teamId: string; now: Instant }>()(
  (_db, argument) => sql<Place>`
    select place.role, place.member_id, carpools.id as carpool_id, carpools.event_id, title, starts_at,
      status, source, absence_id, active
    from carpools
    join events on events.id = carpools.event_id
    cross join lateral (
      select 'driver' as role, driver_member_id as member_id
      union all select 'rider', member_id from rides where carpool_id = carpools.id) place
    join members on members.id = place.member_id
    left join answers on answers.event_id = carpools.event_id and answers.member_id = place.member_id
    where carpools.team_id = ${argument('teamId')} and starts_at > ${argument('now')}
    order by starts_at`,
);

async function dissolveCars(write: TeamWrite, drivers: Place[], riders: Place[]): Promise<void> {
  const { db, team, push } = write;
  const [users] = await Promise.all([
    loadTeamUsers(db, team.id),
    db
      .deleteFrom('carpools')
      .where(
        isAnyOf(
          'id',
          drivers.map((driver) => driver.carpoolId),
        ),
      )
      .execute(),
  ]);
  for (const { carpoolId, eventId, title, startsAt } of drivers) {
    const memberIds = riders.filter((rider) => rider.carpoolId === carpoolId).map((rider) => rider.memberId);
    notifyFamilies(push, users, {
      kind: 'car_dissolved',
      team,
      event: { id: eventId, title, startsAt },
      memberIds,
    });
  }
}

/** After answers changed or members left: frees the seats and dissolves the cars that they gave up. */
export async function releaseCarPlaces(write: TeamWrite): Promise<void> {
  const { db, now, team, live } = write;
  const places = await selectUpcomingPlaces(db, { teamId: team.id, now });
  const isGivenUp = (place: Place): boolean =>
    !place.active || givesUpPlace(place.role, standingOf(place).status);
  const givenUp = places.filter(isGivenUp);
  if (givenUp.length === 0) return;

  const seats = givenUp.filter((place) => place.role === 'rider');
  await sql`
    delete from rides where (event_id, member_id) in (
      select * from unnest(${seats.map((seat) => seat.eventId)}::uuid[], ${seats.map((seat) => seat.memberId)}::uuid[]))`.execute(
    db,
  );
  const drivers = givenUp.filter((place) => place.role === 'driver');
  if (drivers.length > 0)
    await dissolveCars(
      write,
      drivers,
      places.filter((place) => !isGivenUp(place) && place.role === 'rider'),
    );
  live.changed(
    'carpool.changed',
    team.id,
    givenUp.map((place) => place.eventId),
  );
}
