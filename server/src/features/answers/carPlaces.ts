import { type CarRole, givesUpPlace } from '@attendance/core/rules';
import { type RawBuilder, sql } from 'kysely';
import type { TeamWrite } from '../../access/teamAccess';
import { prepared } from '../../db/prepared';
import type { Instant } from '../../db/tables';
import { dissolveCars } from '../carpools/dissolveCars';
import { standingOf, type StoredStanding } from './standing';

interface Place extends StoredStanding {
  role: CarRole;
  memberId: string;
  carpoolId: string;
  eventId: string;
  active: boolean;
}

/** A column for a query on `events` and `members`. */
export const carRoleColumn: RawBuilder<CarRole | null> = sql`coalesce(
  (select 'driver' from carpools where event_id = events.id and driver_member_id = members.id),
  (select 'rider' from rides where event_id = events.id and member_id = members.id))`;

const selectUpcomingPlaces = prepared<{ teamId: string; now: Instant }>()(
  (_db, argument) => sql<Place>`
    select place.role, place.member_id, carpools.id as carpool_id, carpools.event_id,
      status, source, absence_id, active
    from carpools
    join events on events.id = carpools.event_id
    cross join lateral (
      select 'driver' as role, driver_member_id as member_id
      union all select 'rider', member_id from rides where carpool_id = carpools.id) place
    join members on members.id = place.member_id
    left join answers on answers.event_id = carpools.event_id and answers.member_id = place.member_id
    where carpools.team_id = ${argument('teamId')} and starts_at > ${argument('now')}`,
);

async function freeSeats({ db, team, live }: TeamWrite, seats: Place[]): Promise<void> {
  if (seats.length === 0) return;
  const eventIds = seats.map((seat) => seat.eventId);
  const memberIds = seats.map((seat) => seat.memberId);
  await sql`
    delete from rides
    where (event_id, member_id) in (select * from unnest(${eventIds}::uuid[], ${memberIds}::uuid[]))`.execute(
    db,
  );
  live.changed('carpool.changed', team.id, eventIds);
}

/** After answers changed or members left: frees the seats and dissolves the cars that they gave up. */
export async function releaseCarPlaces(write: TeamWrite): Promise<void> {
  const places = await selectUpcomingPlaces(write.db, { teamId: write.team.id, now: write.now });
  const givenUp = places.filter(
    (place) => !place.active || givesUpPlace(place.role, standingOf(place).status),
  );
  // Seats first, so that a rider who is Out as well is not told of the car.
  await freeSeats(
    write,
    givenUp.filter((place) => place.role === 'rider'),
  );
  await dissolveCars(
    write,
    givenUp.filter((place) => place.role === 'driver').map((place) => place.carpoolId),
  );
}
