import type { Season, Stats } from '@attendance/core/contract';
import { attendanceRate, ownMemberIds, RECENT_EVENTS, sumTallies, type Tally } from '@attendance/core/rules';
import { sql } from 'kysely';
import type { TeamAccess } from '../../access/teamAccess';
import { isAnyOf } from '../../db/expressions';
import { byName } from '../members/byName';

const NOTHING_TICKED: Tally = { present: 0, ticked: 0 };

const withRate = <T extends Tally>(tally: T): T & { rate: number | null } => ({
  ...tally,
  rate: attendanceRate(tally),
});

/** An event belongs to the season in which it starts. Players who have left still count for their events. */
export async function loadStats({ db, team, standing }: TeamAccess, season: Season): Promise<Stats> {
  const inSeason = db
    .selectFrom('events')
    .where('events.teamId', '=', team.id)
    .where('firstDay', '>=', season.startDate)
    .where('firstDay', '<=', season.endDate)
    .where('cancelled', '=', false);
  const latestFirst = inSeason
    .select(['events.id as eventId', 'title', 'startsAt'])
    .orderBy('startsAt', 'desc')
    .orderBy('events.id');
  // These two tally without a join, for which the planner would sort every tick of the season.
  const ticksInSeason = sql<boolean>`event_id = any(array(${inSeason.select('id')}))`;
  const isPlayer = sql`member_id <> all(array(select id from members where team_id = ${team.id} and role = 'coach'))`;
  const eventTally = sql<Tally>`(
    select (count(*) filter (where present and ${isPlayer}))::int as present,
      (count(*) filter (where ${isPlayer}))::int as ticked
    from attendance where event_id = events.id having count(*) > 0)`;
  const ownIds = ownMemberIds(standing);

  const [members, memberTallies, events, ownTicks] = await Promise.all([
    db
      .selectFrom('members')
      .select(['id', 'name'])
      .where('teamId', '=', team.id)
      .where('active', '=', true)
      .$narrowType<{ name: string }>()
      .execute(),
    db
      .selectFrom('attendance')
      .where(ticksInSeason)
      .select([
        'memberId',
        sql<number>`(count(*) filter (where present))::int`.as('present'),
        sql<number>`count(*)::int`.as('ticked'),
      ])
      .groupBy('memberId')
      .execute(),
    latestFirst.crossJoinLateral(eventTally.as('tally')).select(['tally.present', 'tally.ticked']).execute(),
    latestFirst
      .innerJoin('attendance', 'attendance.eventId', 'events.id')
      .select(['memberId', 'present'])
      .where(isAnyOf('memberId', ownIds))
      .execute(),
  ]);

  const tallyOf = new Map(memberTallies.map(({ memberId, ...tally }) => [memberId, tally]));
  members.sort(byName);
  return {
    season,
    rate: attendanceRate(sumTallies(events)),
    members: members.map(({ id, name }) =>
      withRate({ memberId: id, name, ...(tallyOf.get(id) ?? NOTHING_TICKED) }),
    ),
    events: events.map(withRate),
    recent: members
      .filter(({ id }) => ownIds.includes(id))
      .map(({ id: memberId }) => ({
        memberId,
        events: ownTicks
          .filter((tick) => tick.memberId === memberId)
          .slice(0, RECENT_EVENTS)
          .map(({ eventId, title, startsAt, present }) => ({ eventId, title, startsAt, present })),
      })),
  };
}
