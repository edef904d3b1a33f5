import type { Attendance } from '@attendance/core/contract';
import { hasStarted } from '@attendance/core/rules';
import { sql } from 'kysely';
import type { TeamWrite } from '../../access/teamAccess';
import type { Db } from '../../db/db';
import { rowsLike } from '../../db/expressions';
import type { Row } from '../../db/tables';
import { Refusal } from '../../http/refusal';

export async function loadTicks(db: Db, eventId: string): Promise<Attendance> {
  const entries = await db
    .selectFrom('attendance')
    .select(['memberId', 'present'])
    .where('eventId', '=', eventId)
    .orderBy('memberId')
    .execute();
  return { entries };
}

/** Those who are not listed keep their tick. Someone who has left since can still be corrected. */
export async function saveTicks(
  { db, now, live, team, userId }: TeamWrite,
  event: Row<'events'>,
  { entries }: Attendance,
): Promise<Attendance> {
  if (!hasStarted(event, now)) throw new Refusal('not_started');
  const ticks = [...new Map(entries.map((entry) => [entry.memberId, entry])).values()];
  const { numAffectedRows } = await sql`
    insert into attendance (event_id, member_id, present, ticked_by, ticked_at)
    select ${event.id}, member_id, present, ${userId}, ${now}
    from ${rowsLike('attendance', ticks)} tick join members on members.id = member_id and team_id = ${team.id}
    on conflict (event_id, member_id) do update
    set present = excluded.present, ticked_by = excluded.ticked_by, ticked_at = excluded.ticked_at`.execute(
    db,
  );
  if (Number(numAffectedRows) !== ticks.length) throw new Refusal('not_found');
  live.changed('event.changed', team.id, [event.id]);
  return loadTicks(db, event.id);
}
