import { subscriptionStatusAt, type TeamStanding } from '@attendance/core/rules';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Db } from '../db/db';
import { prepared } from '../db/prepared';
import type { Instant, Row } from '../db/tables';
import { transact, type Write } from '../db/transact';
import { found, Refusal } from '../http/refusal';
import type { Caller } from './sessions';

/** A team, or something that belongs to one: `['events', eventId]`. */
export type TeamTarget = readonly [
  table: 'teams' | 'events' | 'members' | 'absences' | 'seasons' | 'carpools' | 'duties',
  id: string,
];

export interface TeamAccess {
  db: Db;
  now: Instant;
  userId: string;
  team: Row<'teams'>;
  standing: TeamStanding;
}

export type TeamWrite = TeamAccess & Write;

function perTable<T>(
  make: (teamIdOf: (id: Expression<string>) => Expression<string>) => T,
): (table: TeamTarget[0]) => T {
  const made = new Map<string, T>();
  return (table) => {
    const statement =
      made.get(table) ??
      make((id) =>
        table === 'teams' ? id : sql`(select team_id from ${sql.table(table)} where id = ${id})`,
      );
    made.set(table, statement);
    return statement;
  };
}

/** A column for a query on `teams`: who the user is in that team, or null for a stranger. */
export function standingColumn(userId: string | Expression<string>): RawBuilder<TeamStanding | null> {
  return sql`(
    select json_build_object(
      'isCoach', bool_or(is_coach),
      'selfMemberId', min(member_id::text) filter (where relation = 'self'),
      'childMemberIds', coalesce(array_agg(member_id order by member_id) filter (where relation = 'parent'), '{}'))
    from member_users where team_id = teams.id and user_id = ${userId} having count(*) > 0)`;
}

const selectTeam = perTable((teamIdOf) =>
  prepared<{ id: string; userId: string }>()((db, argument) =>
    db
      .selectFrom('teams')
      .selectAll()
      .select(standingColumn(argument('userId')).as('standing'))
      .where('id', '=', teamIdOf(argument('id'))),
  ),
);

const selectForUpdate = perTable((teamIdOf) =>
  prepared<{ id: string }>()((db, argument) =>
    db
      .selectFrom('teams')
      .select('id')
      .where('id', '=', teamIdOf(argument('id')))
      .forNoKeyUpdate(),
  ),
);

/**
 * Every write to a team starts with this, so they happen one after another. It is a statement of its own,
 * because only later statements see what the previous holder committed.
 */
export async function lockTeam(db: Db, [table, id]: TeamTarget): Promise<void> {
  await selectForUpdate(table)(db, { id });
}

/**
 * For a write to an account that reaches into its teams, former ones included. Against deadlocks, a user is
 * always locked before a team, and teams in the order of their ids.
 */
export async function lockAccount(db: Db, userId: string): Promise<Row<'teams'>[]> {
  await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const teamIds = db
    .selectFrom('members')
    .select('teamId')
    .where('userId', '=', userId)
    .union(db.selectFrom('guardianLinks').select('teamId').where('parentUserId', '=', userId));
  return db
    .selectFrom('teams')
    .selectAll()
    .where('id', 'in', teamIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** To a stranger, a team and everything in it is 404. */
export async function loadAccess(
  { db, now }: Pick<Write, 'db' | 'now'>,
  userId: string,
  [table, id]: TeamTarget,
): Promise<TeamAccess> {
  const [row] = await selectTeam(table)(db, { id, userId });
  const { standing, ...team } = found(row);
  return { db, now, userId, team, standing: found(standing) };
}

export function readTeam(
  { db, clock }: ServerContext,
  caller: Caller,
  target: TeamTarget,
): Promise<TeamAccess> {
  return loadAccess({ db, now: clock.now() }, caller.userId, target);
}

export function refuseIfLapsed(team: Row<'teams'>, now: Instant): void {
  if (subscriptionStatusAt(team, now) === 'lapsed') throw new Refusal('team_read_only');
}

export const coachesOnly = ({ standing }: TeamAccess): boolean => standing.isCoach;

export interface WriteRules<Subject> {
  target: TeamTarget;
  /** Reads what the write is about, under the lock. Nothing found is 404. */
  load?: (db: Db) => Promise<Subject | undefined>;
  /** False is 403. */
  allow: (access: TeamAccess, subject: Subject) => boolean;
  /** A lapsed team gets 402, unless this says that the write is a way out or a way back in. */
  evenIfLapsed?: (access: TeamAccess, subject: Subject) => boolean;
}

/** Locks the team, refuses with 404, 403 or 402 in that order, and does the work in the same transaction. */
export function writeTeam<Result, Subject = null>(
  context: ServerContext,
  caller: Caller,
  rules: WriteRules<Subject>,
  work: (write: TeamWrite, subject: Subject) => Promise<Result>,
): Promise<Result> {
  return transact(context, async (write) => {
    const [, access, subject] = await Promise.all([
      lockTeam(write.db, rules.target),
      loadAccess(write, caller.userId, rules.target),
      rules.load ? rules.load(write.db).then(found) : (null as Subject),
    ]);
    if (!rules.allow(access, subject)) throw new Refusal('not_allowed');
    if (!rules.evenIfLapsed?.(access, subject)) refuseIfLapsed(access.team, write.now);
    return work({ ...write, ...access }, subject);
  });
}
