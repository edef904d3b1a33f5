import type { Carpool, CarpoolList } from '@attendance/core/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/db';
import { loadStandings } from '../answers/standing';

/** In the order in which they were offered. */
export function loadCarpools(db: Db, eventId: string): Promise<Carpool[]> {
  const riders = sql<string[]>`array(
    select member_id from rides join members on members.id = member_id
    where carpool_id = carpools.id order by members.name, member_id)`;
  return db
    .selectFrom('carpools')
    .leftJoin('users', 'users.id', 'carpools.driverUserId')
    .select(['carpools.id', 'eventId', 'driverMemberId', 'users.name as driverName', 'seats', 'note'])
    .select(riders.as('riderMemberIds'))
    .where('eventId', '=', eventId)
    .orderBy('seq')
    .execute();
}

export async function listCarpools(db: Db, event: { id: string; teamId: string }): Promise<CarpoolList> {
  const [items, standings] = await Promise.all([loadCarpools(db, event.id), loadStandings(db, event)]);
  const seated = new Set(items.flatMap((car) => [car.driverMemberId, ...car.riderMemberIds]));
  const waiting = standings.filter(({ memberId, status }) => status === 'in' && !seated.has(memberId));
  return { items, noRideMemberIds: waiting.map(({ memberId }) => memberId).sort() };
}
