import { fault } from '@attendance/core/contract';
import { daysTouched, LIMITS } from '@attendance/core/rules';
import { sql } from 'kysely';
import type { TeamWrite } from '../../access/teamAccess';
import { insertRows, updateRows } from '../../db/bulk';
import type { Instant, Row } from '../../db/tables';
import { invalidInput } from '../../http/refusal';
import { type DatedEvent, reconcileAbsences } from '../absences/reconcile';

export type StoredEvent = Row<'events'>;

export type NewEvent = Pick<
  StoredEvent,
  | 'id'
  | 'seriesId'
  | 'type'
  | 'title'
  | 'startsAt'
  | 'endsAt'
  | 'meetAt'
  | 'place'
  | 'opponent'
  | 'homeAway'
  | 'deadlineAt'
>;

function dated<E extends { id: string; startsAt: Instant; endsAt: Instant }>(
  event: E,
  timeZone: string,
): E & DatedEvent {
  const { from, to } = daysTouched(event, timeZone);
  return { ...event, firstDay: from, lastDay: to };
}

/** `limitField` is the field to blame when the team would have too many events. */
export async function insertEvents(write: TeamWrite, events: NewEvent[], limitField: string): Promise<void> {
  const { db, team, live } = write;
  const { count } = await db
    .selectFrom('events')
    .select(sql<number>`count(*)::int`.as('count'))
    .where('teamId', '=', team.id)
    .executeTakeFirstOrThrow();
  if (count + events.length > LIMITS.eventsPerTeam)
    throw invalidInput({ [limitField]: fault('too_many_events', LIMITS.eventsPerTeam) });

  const rows = events.map((event) => dated({ ...event, teamId: team.id }, team.timeZone));
  await insertRows(db, 'events', rows);
  await reconcileAbsences(write, rows);
  live.changed(
    'event.changed',
    team.id,
    rows.map((row) => row.id),
  );
}

/** `moved` says whether any start or end changed. */
export async function updateEvents(write: TeamWrite, events: StoredEvent[], moved: boolean): Promise<void> {
  const rows = events.map((event) => dated(event, write.team.timeZone));
  await updateRows(write.db, 'events', rows);
  if (moved) await reconcileAbsences(write, rows);
  write.live.changed(
    'event.changed',
    write.team.id,
    rows.map((row) => row.id),
  );
}

/** After the team's zone changed. Events keep their instants, so some now fall on other days. */
export async function redateEvents(write: TeamWrite): Promise<void> {
  const { db, team } = write;
  const events = await db
    .selectFrom('events')
    .select(['id', 'startsAt', 'endsAt', 'firstDay', 'lastDay'])
    .where('teamId', '=', team.id)
    .execute();
  const shifted = events.flatMap((event) => {
    const row = dated(event, team.timeZone);
    return row.firstDay === event.firstDay && row.lastDay === event.lastDay ? [] : row;
  });
  await updateRows(db, 'events', shifted);
  await reconcileAbsences(write, shifted);
}
