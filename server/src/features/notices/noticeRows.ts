import type { Language } from '@attendance/core/rules';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '../../db/db';
import type { Row, Tables } from '../../db/tables';
import type { NoticeFacts } from './wording';

export type NoticeRow = Row<'notices'> & NoticeFacts & { teamName: string; language: Language };

/** Notices with all that `wordNotice` needs. `users` is the reader. */
export function selectNotices(db: Db): SelectQueryBuilder<Tables, 'notices' | 'teams' | 'users', NoticeRow> {
  return db
    .selectFrom('notices')
    .innerJoin('teams', 'teams.id', 'notices.teamId')
    .innerJoin('users', 'users.id', 'notices.userId')
    .selectAll('notices')
    .select([
      'teams.timeZone',
      'teams.name as teamName',
      'users.language',
      sql<
        (string | null)[]
      >`array(select name from members where id = any(notices.member_ids) order by name)`.as('memberNames'),
      sql<string | null>`(select name from users actor where actor.id = notices.actor_id)`.as('actorName'),
    ]);
}
