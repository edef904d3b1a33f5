import type { Answer } from '@attendance/core/contract';
import { type AbsenceKind, type Day, isOver, mayActFor, type TeamStanding } from '@attendance/core/rules';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '../../db/db';
import type { Instant, Tables } from '../../db/tables';
import { standingOf, type StoredStanding } from './standing';

export interface AnswerRow extends StoredStanding {
  memberId: string;
  memberName: string | null;
  active: boolean;
  reason: string | null;
  version: number;
  answeredBy: string | null;
  answeredByName: string | null;
  updatedAt: Instant | null;
  /** Null without an absence, or when it went with a deleted account. */
  absence: { kind: AbsenceKind; from: Day; to: Day | null } | null;
}

/** One row for each event and each member of its team, whether or not they answered. */
export function answerRows(db: Db): SelectQueryBuilder<Tables, 'events' | 'members', AnswerRow> {
  const query = db
    .selectFrom('events')
    .innerJoin('members', 'members.teamId', 'events.teamId')
    .leftJoin('answers', (join) =>
      join.onRef('answers.eventId', '=', 'events.id').onRef('answers.memberId', '=', 'members.id'),
    )
    .select([
      'members.id as memberId',
      'members.name as memberName',
      'members.active',
      'answers.status',
      'answers.source',
      'answers.reason',
      'answers.absenceId',
      'answers.answeredBy',
      'answers.updatedAt',
      sql<number>`coalesce(answers.version, 0)`.as('version'),
      sql<string | null>`(select name from users where id = answers.answered_by)`.as('answeredByName'),
      sql<AnswerRow['absence']>`(
        select json_build_object('kind', kind, 'from', from_day, 'to', to_day)
        from absences where id = answers.absence_id)`.as('absence'),
    ]);
  return query as SelectQueryBuilder<Tables, 'events' | 'members', AnswerRow>;
}

/** Every active member counts. An event that is over also keeps the answers of those who have since left. */
export function counts(row: AnswerRow, event: { endsAt: Instant }, now: Instant): boolean {
  return row.active || (isOver(event, now) && standingOf(row).status !== null);
}

/** The one place where reasons and absences are hidden from teammates. */
export function toAnswer(row: AnswerRow, viewer: TeamStanding): Answer {
  const { status, source, despiteAbsence } = standingOf(row);
  const trusted = mayActFor(viewer, row.memberId);
  const explicit = row.status !== null;
  const named = explicit && row.answeredByName !== null;
  return {
    memberId: row.memberId,
    memberName: row.memberName,
    status,
    source,
    reason: trusted ? row.reason : null,
    version: row.version,
    despiteAbsence: trusted && despiteAbsence,
    absence: trusted && row.absenceId !== null && row.absence ? { id: row.absenceId, ...row.absence } : null,
    answeredBy: named ? row.answeredBy : null,
    answeredByName: named ? row.answeredByName : null,
    updatedAt: explicit ? row.updatedAt : null,
  };
}
