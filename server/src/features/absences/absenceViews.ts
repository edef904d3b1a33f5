import { type Absence, dayField, idField, type List, type MemberSchedule } from '@attendance/core/contract';
import { type Day, explicitPart, LIMITS, mayActFor, type TeamStanding } from '@attendance/core/rules';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { TeamAccess } from '../../access/teamAccess';
import type { Db } from '../../db/db';
import type { Row, Tables } from '../../db/tables';
import { pageOf, readCursor } from '../../http/paging';
import { carRoleColumn } from '../answers/carPlaces';

export type StoredAbsence = Omit<Row<'absences'>, 'fromDay' | 'toDay'> & { from: Day; to: Day | null };

const cursorKey = z.tuple([dayField, idField]);

/** The absences of active members, by first day. */
export function selectAbsences(db: Db): SelectQueryBuilder<Tables, 'absences' | 'members', StoredAbsence> {
  return db
    .selectFrom('absences')
    .innerJoin('members', 'members.id', 'absences.memberId')
    .select([
      'absences.id',
      'absences.teamId',
      'memberId',
      'fromDay as from',
      'toDay as to',
      'weekdays',
      'kind',
      'note',
    ])
    .where('members.active', '=', true)
    .orderBy('fromDay')
    .orderBy('absences.id');
}

export function findAbsence(db: Db, id: string): Promise<StoredAbsence | undefined> {
  return selectAbsences(db).where('absences.id', '=', id).executeTakeFirst();
}

/** Teammates see who is away on which days, and not why. */
export function toAbsence(absence: StoredAbsence, viewer: TeamStanding): Absence {
  return mayActFor(viewer, absence.memberId) ? absence : { ...absence, kind: null, note: null };
}

export async function listAbsences(
  { db, team, standing }: TeamAccess,
  { from, cursor }: { from?: Day; cursor?: string },
): Promise<List<Absence>> {
  const after = readCursor(cursorKey, cursor);
  let query = selectAbsences(db)
    .where('absences.teamId', '=', team.id)
    .limit(LIMITS.pageSize + 1);
  if (from) query = query.where(sql<boolean>`(to_day is null or to_day >= ${from})`);
  if (after) query = query.where(sql<boolean>`(from_day, absences.id) > (${after[0]}, ${after[1]})`);
  const absences = (await query.execute()).map((absence) => toAbsence(absence, standing));
  return pageOf(absences, LIMITS.pageSize, (absence) => [absence.from, absence.id]);
}

/** Only for those who may act for the member. */
export async function viewSchedule({ db }: TeamAccess, memberId: string): Promise<MemberSchedule> {
  const [absences, events] = await Promise.all([
    selectAbsences(db).where('memberId', '=', memberId).execute(),
    db
      .selectFrom('members')
      .innerJoin('events', 'events.teamId', 'members.teamId')
      .leftJoin('answers', (join) =>
        join.onRef('eventId', '=', 'events.id').onRef('memberId', '=', 'members.id'),
      )
      .select(['events.id', 'title', 'startsAt', 'endsAt', 'deadlineAt', 'answersLocked', 'cancelled'])
      .select(['status', 'source', carRoleColumn.as('carRole')])
      .where('members.id', '=', memberId)
      .orderBy('startsAt')
      .orderBy('events.id')
      .execute(),
  ]);
  return {
    absences,
    events: events.map(({ status, source, ...event }) => ({
      ...event,
      explicit: explicitPart({ status, source }),
    })),
  };
}
