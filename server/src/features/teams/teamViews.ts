import type { Team } from '@attendance/core/contract';
import { ownMemberIds, subscriptionStatusAt, takesAnswers, type TeamStanding } from '@attendance/core/rules';
import { sql } from 'kysely';
import { standingColumn, type TeamAccess } from '../../access/teamAccess';
import type { Db } from '../../db/db';
import { isAnyOf } from '../../db/expressions';
import { prepared } from '../../db/prepared';
import type { Instant, Row } from '../../db/tables';
import { imageUrl } from '../../http/imageUrl';
import { byName } from '../members/byName';

type Membership = Pick<TeamAccess, 'team' | 'standing'>;

/** Upcoming events on which one of these members has neither an answer nor an absence. */
const selectBlanks = prepared<{ memberIds: string[]; now: Instant }>()((db, argument) =>
  db
    .selectFrom('members')
    .innerJoin('events', 'events.teamId', 'members.teamId')
    .select(['events.teamId', 'startsAt', 'deadlineAt', 'answersLocked', 'cancelled'])
    .distinctOn('events.id')
    .where(isAnyOf('members.id', argument('memberIds')))
    .where('startsAt', '>=', argument('now')).where(sql<boolean>`not exists (
      select from answers where event_id = events.id and member_id = members.id
      and (status is not null or absence_id is not null))`),
);

function toTeam(
  { logoId, ...team }: Row<'teams'>,
  standing: TeamStanding,
  now: Instant,
  unansweredEvents: number,
): Team {
  return {
    ...team,
    ...standing,
    childMemberIds: [...standing.childMemberIds],
    logoUrl: imageUrl(logoId),
    subscriptionStatus: subscriptionStatusAt(team, now),
    unansweredEvents,
  };
}

async function countUnanswered(
  db: Db,
  now: Instant,
  memberships: Membership[],
): Promise<Map<string, number>> {
  const memberIds = memberships.flatMap(({ standing }) => ownMemberIds(standing));
  const counts = new Map<string, number>();
  for (const event of await selectBlanks(db, { memberIds, now })) {
    if (takesAnswers(event, now)) counts.set(event.teamId, (counts.get(event.teamId) ?? 0) + 1);
  }
  return counts;
}

export async function viewTeam(access: TeamAccess): Promise<Team> {
  const { db, now, team, standing } = access;
  const unanswered = await countUnanswered(db, now, [access]);
  return toTeam(team, standing, now, unanswered.get(team.id) ?? 0);
}

const selectTeams = prepared<{ userId: string }>()((db, argument) =>
  db
    .selectFrom('teams')
    .selectAll()
    .select(standingColumn(argument('userId')).$notNull().as('standing'))
    .where(
      'id',
      'in',
      db.selectFrom('memberUsers').select('teamId').where('userId', '=', argument('userId')),
    ),
);

export async function listTeams(db: Db, now: Instant, userId: string): Promise<Team[]> {
  const memberships = (await selectTeams(db, { userId })).map(({ standing, ...team }) => ({
    team,
    standing,
  }));
  const unanswered = await countUnanswered(db, now, memberships);
  return memberships
    .map(({ team, standing }) => toTeam(team, standing, now, unanswered.get(team.id) ?? 0))
    .sort(byName);
}
