import {
  absenceCovers,
  type AbsencePeriod,
  type AnswerStatus,
  type Day,
  hasStarted,
  relationTo,
  takesAnswers,
  yieldsToAbsence,
} from '@attendance/core/rules';
import { sql } from 'kysely';
import type { TeamWrite } from '../../access/teamAccess';
import { loadTeamUsers, userIdsOf } from '../../access/teamUsers';
import { isAnyOf } from '../../db/expressions';
import { prepared } from '../../db/prepared';
import type { Row } from '../../db/tables';
import type { PushMessage } from '../../services/push';
import { notifyFamilies } from '../notices/notifyFamilies';
import { type DatedEvent, reconcileAbsences } from './reconcile';

export interface MemberAbsenceChange {
  memberId: string;
  /** Null when the absence was added. */
  before: AbsencePeriod | null;
  /** Null when it was deleted. */
  after: AbsencePeriod | null;
  replaceAnswers?: boolean;
}

type ReachedEvent = DatedEvent &
  Pick<Row<'events'>, 'title' | 'startsAt' | 'deadlineAt' | 'answersLocked' | 'cancelled'> & {
    status: AnswerStatus | null;
  };

const NO_END = '9999-12-31';

const selectEventsBetween = prepared<{ teamId: string; memberId: string; from: Day; to: Day }>()(
  (db, argument) =>
    db
      .selectFrom('events')
      .leftJoin('answers', (join) =>
        join.onRef('eventId', '=', 'events.id').on('memberId', '=', argument('memberId')),
      )
      .select([
        'id',
        'firstDay',
        'lastDay',
        'title',
        'startsAt',
        'deadlineAt',
        'answersLocked',
        'cancelled',
        'status',
      ])
      .where('teamId', '=', argument('teamId'))
      .where('lastDay', '>=', argument('from'))
      .where('firstDay', '<=', argument('to'))
      .orderBy('startsAt'),
);

function covers(absence: AbsencePeriod | null, event: DatedEvent): boolean {
  return absence !== null && absenceCovers(absence, { from: event.firstDay, to: event.lastDay });
}

/** The events that the absence covered or covers, by start. */
async function loadReachedEvents(
  { db, team }: TeamWrite,
  { memberId, before, after }: MemberAbsenceChange,
): Promise<ReachedEvent[]> {
  const days = [before, after].flatMap((period) => (period ? [period.from, period.to ?? NO_END] : [])).sort();
  const events = await selectEventsBetween(db, {
    teamId: team.id,
    memberId,
    from: days[0] ?? NO_END,
    to: days.at(-1) ?? NO_END,
  });
  return events.filter((event) => covers(before, event) || covers(after, event));
}

function messageAbout(write: TeamWrite, memberId: string, events: ReachedEvent[]): Omit<PushMessage, 'kind'> {
  return {
    team: write.team,
    event: events[0],
    memberIds: [memberId],
    actorId: write.userId,
    details: { eventCount: events.length },
  };
}

async function withdrawAnswers(write: TeamWrite, memberId: string, events: ReachedEvent[]): Promise<void> {
  const { db, now, team, userId, standing, push } = write;
  await db
    .updateTable('answers')
    .set({
      status: null,
      source: null,
      reason: null,
      version: sql`version + 1`,
      answeredBy: userId,
      updatedAt: now,
    })
    .where('memberId', '=', memberId)
    .where(
      isAnyOf(
        'eventId',
        events.map((event) => event.id),
      ),
    )
    .execute();
  if (relationTo(standing, memberId) !== 'coach') return;
  const message = messageAbout(write, memberId, events);
  notifyFamilies(push, await loadTeamUsers(db, team.id), {
    ...message,
    kind: 'answer_changed',
    details: { ...message.details, status: 'out' },
  });
}

async function tellCoaches(write: TeamWrite, memberId: string, events: ReachedEvent[]): Promise<void> {
  const users = await loadTeamUsers(write.db, write.team.id);
  write.push.send(userIdsOf(users.filter((user) => user.isCoach)), {
    ...messageAbout(write, memberId, events),
    kind: 'late_absence',
  });
}

/** All that follows from an absence that has just been stored, changed or deleted. */
export async function applyAbsenceChange(write: TeamWrite, change: MemberAbsenceChange): Promise<void> {
  const { now, standing, team, live } = write;
  const { memberId, before, after, replaceAnswers } = change;
  const events = await loadReachedEvents(write, change);
  const covered = events.filter((event) => covers(after, event));

  const replaced = replaceAnswers
    ? covered.filter((event) => yieldsToAbsence(event.status, event, now, standing.isCoach))
    : [];
  if (replaced.length > 0) await withdrawAnswers(write, memberId, replaced);

  const lateNews = covered.filter(
    (event) =>
      !covers(before, event) && !event.cancelled && !hasStarted(event, now) && !takesAnswers(event, now),
  );
  if (lateNews.length > 0) await tellCoaches(write, memberId, lateNews);

  await reconcileAbsences(write, events, [memberId]);
  // Also when no answer changed: lists of absences and "despite absence" did.
  live.changed(
    'answer.changed',
    team.id,
    events.map((event) => event.id),
  );
}
