import { type AbsencePeriod, coveringAbsence, type Day } from '@attendance/core/rules';
import { sql } from 'kysely';
import type { TeamWrite } from '../../access/teamAccess';
import type { Db } from '../../db/db';
import { isAnyOf } from '../../db/expressions';
import { releaseCarPlaces } from '../answers/carPlaces';

export interface DatedEvent {
  id: string;
  firstDay: Day;
  lastDay: Day;
}

interface Cover {
  eventId: string;
  memberId: string;
  absenceId: string | null;
}

interface Scope {
  teamId: string;
  events: readonly DatedEvent[];
  memberIds: readonly string[] | undefined;
}

function loadAbsences(
  db: Db,
  { teamId, events, memberIds }: Scope,
): Promise<(AbsencePeriod & { id: string; memberId: string })[]> {
  const first = events.map((event) => event.firstDay).reduce((a, b) => (a < b ? a : b));
  const last = events.map((event) => event.lastDay).reduce((a, b) => (a > b ? a : b));
  return db
    .selectFrom('absences')
    .innerJoin('members', 'members.id', 'absences.memberId')
    .select(['absences.id', 'memberId', 'fromDay as from', 'toDay as to', 'weekdays'])
    .where(memberIds ? isAnyOf('memberId', memberIds) : sql<boolean>`absences.team_id = ${teamId}`)
    .where('members.active', '=', true)
    .where('fromDay', '<=', last)
    .where(sql<boolean>`(to_day is null or to_day >= ${first})`)
    .orderBy('fromDay')
    .orderBy('absences.id')
    .execute();
}

function loadStoredCovers(db: Db, { events, memberIds }: Scope): Promise<Cover[]> {
  return db
    .selectFrom('answers')
    .innerJoin('members', 'members.id', 'answers.memberId')
    .select(['eventId', 'memberId', 'absenceId'])
    .where(
      memberIds
        ? isAnyOf('memberId', memberIds)
        : isAnyOf(
            'eventId',
            events.map((event) => event.id),
          ),
    )
    .where('members.active', '=', true)
    .where('absenceId', 'is not', null)
    .execute();
}

async function findChangedCovers(db: Db, scope: Scope): Promise<Cover[]> {
  const [absences, covers] = await Promise.all([loadAbsences(db, scope), loadStoredCovers(db, scope)]);
  const stored = new Map(covers.map((cover) => [cover.eventId + cover.memberId, cover.absenceId]));
  const absencesOf = new Map(covers.map((cover) => [cover.memberId, [] as typeof absences]));
  for (const absence of absences)
    absencesOf.set(absence.memberId, [...(absencesOf.get(absence.memberId) ?? []), absence]);

  const changed: Cover[] = [];
  for (const { id: eventId, firstDay, lastDay } of scope.events) {
    for (const [memberId, own] of absencesOf) {
      const absenceId = coveringAbsence(own, { from: firstDay, to: lastDay })?.id ?? null;
      if (absenceId !== (stored.get(eventId + memberId) ?? null))
        changed.push({ eventId, memberId, absenceId });
    }
  }
  return changed;
}

/**
 * Notes on each answer of these events which absence overlaps it, for all active members or the given ones.
 * Every write that moves an event or an absence ends with this, under the team's lock. It never touches an
 * explicit answer or a version, and takes the same number of queries for any number of events.
 */
export async function reconcileAbsences(
  write: TeamWrite,
  events: readonly DatedEvent[],
  memberIds?: readonly string[],
): Promise<void> {
  if (events.length === 0) return;
  const { db, team, live } = write;
  const changed = await findChangedCovers(db, { teamId: team.id, events, memberIds });
  if (changed.length > 0) {
    const column = (key: keyof Cover): (string | null)[] => changed.map((cover) => cover[key]);
    await sql`
      insert into answers (event_id, member_id, absence_id)
      select * from unnest(${column('eventId')}::uuid[], ${column('memberId')}::uuid[], ${column('absenceId')}::uuid[])
      on conflict (event_id, member_id) do update set absence_id = excluded.absence_id`.execute(db);
    live.changed(
      'answer.changed',
      team.id,
      changed.map((cover) => cover.eventId),
    );
  }
  await releaseCarPlaces(write);
}
