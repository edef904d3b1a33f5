import { explicitPart, standingAnswer, type StandingAnswer } from '@attendance/core/rules';
import type { Db } from '../../db/db';
import type { Row } from '../../db/tables';

export type StoredStanding = Pick<Row<'answers'>, 'status' | 'source' | 'absenceId'>;

/** The answer that counts. All three columns are null for a member without a row. */
export function standingOf(row: StoredStanding): StandingAnswer {
  return standingAnswer(explicitPart(row), row.absenceId !== null);
}

/** Where each active member stands on the event. */
export async function loadStandings(
  db: Db,
  event: { id: string; teamId: string },
): Promise<(StandingAnswer & { memberId: string })[]> {
  const rows = await db
    .selectFrom('members')
    .leftJoin('answers', (join) =>
      join.onRef('answers.memberId', '=', 'members.id').on('answers.eventId', '=', event.id),
    )
    .select(['members.id as memberId', 'status', 'source', 'absenceId'])
    .where('members.teamId', '=', event.teamId)
    .where('members.active', '=', true)
    .execute();
  return rows.map((row) => ({ memberId: row.memberId, ...standingOf(row) }));
}
