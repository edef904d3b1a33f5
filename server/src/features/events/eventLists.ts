import {
  type eventListQuery,
  idField,
  instantField,
  type List,
  type TeamEvent,
} from '@attendance/core/contract';
import {
  type AnswerCounts,
  DAY_MS,
  groupOf,
  LIMITS,
  ownMemberIds,
  standingAnswer,
  toInstant,
  toMillis,
} from '@attendance/core/rules';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { TeamAccess } from '../../access/teamAccess';
import type { Db } from '../../db/db';
import { isAnyOf } from '../../db/expressions';
import { type Argument, prepared } from '../../db/prepared';
import type { Instant, Tables } from '../../db/tables';
import { pageOf, readCursor } from '../../http/paging';
import { answerRows } from '../answers/answerViews';
import { answersByName, carsColumn, type EventRow, toEvent } from './eventViews';

/** The explicit answers by status, those with only an absence, and how many of all these have since left. */
type Tally = [attending: number, unsure: number, out: number, absent: number, former: number];
type ListedRow = EventRow & { tally: Tally; activeMembers: number };

interface ListArguments {
  teamId: string;
  now: Instant;
}

function listedEvents(
  db: Db,
  argument: Argument<ListArguments>,
): SelectQueryBuilder<Tables, 'events', ListedRow> {
  const ofTeam = sql`members where team_id = ${argument('teamId')}`;
  const hasLeft = sql`member_id in (select id from ${ofTeam} and not active)`;
  const tally = sql<Tally>`(
    select json_build_array(
      count(*) filter (where status = 'in'),
      count(*) filter (where status = 'unsure'),
      count(*) filter (where status = 'out'),
      count(*) filter (where status is null),
      count(*) filter (where ${hasLeft}))
    from answers
    where event_id = events.id and (status is not null or absence_id is not null)
      and (ends_at <= ${argument('now')} or not ${hasLeft}))`;
  return db
    .selectFrom('events')
    .selectAll()
    .select([
      carsColumn,
      tally.as('tally'),
      sql<number>`(select count(*)::int from ${ofTeam} and active)`.as('activeMembers'),
    ])
    .where('teamId', '=', argument('teamId'));
}

interface PageArguments extends ListArguments {
  edge: Instant;
  /** The page begins after this start and id. */
  startsAt: Instant;
  id: string;
  limit: number;
}

const selectUpcoming = prepared<PageArguments>()((db, argument) =>
  listedEvents(db, argument)
    .where('endsAt', '>', argument('edge'))
    .where(sql<boolean>`(starts_at, id) > (${argument('startsAt')}, ${argument('id')})`)
    .orderBy('startsAt')
    .orderBy('id')
    .limit(argument('limit')),
);

const selectPast = prepared<PageArguments>()((db, argument) =>
  listedEvents(db, argument)
    .where('endsAt', '<=', argument('edge'))
    .where(sql<boolean>`(starts_at, id) < (${argument('startsAt')}, ${argument('id')})`)
    .orderBy('startsAt', 'desc')
    .orderBy('id', 'desc')
    .limit(argument('limit')),
);

const selectSeries = prepared<ListArguments & { seriesId: string }>()((db, argument) =>
  listedEvents(db, argument).where('seriesId', '=', argument('seriesId')).orderBy('startsAt'),
);

const selectOwnAnswers = prepared<{ eventIds: string[]; memberIds: string[] }>()((db, argument) =>
  answerRows(db)
    .select('events.id as eventId')
    .where(isAnyOf('events.id', argument('eventIds')))
    .where(isAnyOf('members.id', argument('memberIds'))),
);

function toCounts({
  tally: [attending, unsure, out, absent, former],
  activeMembers,
}: ListedRow): AnswerCounts {
  const none = activeMembers + former - attending - unsure - out - absent;
  const counts = { in: attending, unsure, out, none };
  counts[groupOf(standingAnswer(null, true))] += absent;
  return counts;
}

export async function withOwnAnswers({ db, standing }: TeamAccess, rows: ListedRow[]): Promise<TeamEvent[]> {
  const answers = await selectOwnAnswers(db, {
    eventIds: rows.map((row) => row.id),
    memberIds: ownMemberIds(standing),
  });
  return rows.map((row) => {
    const own = answers.filter(({ eventId }) => eventId === row.id);
    return toEvent(row, toCounts(row), answersByName(own, standing));
  });
}

const cursorKey = z.tuple([instantField, idField]);
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

/** The same for every member, so it can be read before it is known who asks. */
export async function loadEventPage(
  db: Db,
  { teamId, now }: ListArguments,
  { from, before, limit, cursor }: z.output<typeof eventListQuery>,
): Promise<List<ListedRow>> {
  const edge = before ?? from ?? now;
  // No event is longer than this, which lets the index skip the team's history.
  const firstStart = before ?? toInstant(toMillis(edge) - LIMITS.eventDays * DAY_MS);
  const [startsAt, id] = readCursor(cursorKey, cursor) ?? [firstStart, LOWEST_ID];
  const select = before ? selectPast : selectUpcoming;
  const rows = await select(db, { teamId, now, edge, startsAt, id, limit: limit + 1 });
  return pageOf(rows, limit, (row) => [row.startsAt, row.id]);
}

export async function listSeriesEvents(access: TeamAccess, seriesId: string): Promise<TeamEvent[]> {
  return withOwnAnswers(
    access,
    await selectSeries(access.db, { teamId: access.team.id, now: access.now, seriesId }),
  );
}
