import { automaticReminderIsDue, LIMITS, subscriptionStatusAt } from '@attendance/core/rules';
import { sql } from 'kysely';
import { lockTeam } from '../access/teamAccess';
import type { ServerContext } from '../context';
import type { Db } from '../db/db';
import type { Instant, Row } from '../db/tables';
import { transact, type Write } from '../db/transact';
import { remindUnanswered } from '../features/reminders/remind';
import type { JobRun } from './repeat';

type DueEvent = Row<'events'> & Pick<Row<'teams'>, 'timeZone'>;

/** The query only narrows the search, with an hour to spare. The rules decide. */
async function findDue(db: Db, now: Instant, eventId?: string): Promise<DueEvent[]> {
  const closesAt = sql`coalesce(deadline_at, starts_at)`;
  const inHours = (hours: unknown): unknown => sql`${now}::timestamptz + (${hours} + 1) * interval '1 hour'`;
  const near = db
    .selectFrom('events')
    .innerJoin('teams', 'teams.id', 'events.teamId')
    .selectAll('events')
    .select(['timeZone', 'reminderHours', 'trialEndsAt', 'subscriptionExpiresAt'])
    .where('autoRemindedAt', 'is', null)
    .where(sql<boolean>`${closesAt} between ${now} and ${inHours(sql.lit(LIMITS.offsetHours))}`)
    .where(sql<boolean>`${closesAt} <= ${inHours(sql.ref('reminderHours'))}`)
    .orderBy(closesAt);
  const rows = await (eventId === undefined ? near : near.where('events.id', '=', eventId)).execute();
  return rows.filter(
    (row) =>
      subscriptionStatusAt(row, now) !== 'lapsed' && automaticReminderIsDue(row, row.reminderHours, now),
  );
}

/** Checked again under the team's lock, and marked in the transaction that queues the notices: once only. */
async function remindOnce(write: Write, eventId: string): Promise<void> {
  await lockTeam(write.db, ['events', eventId]);
  const [event] = await findDue(write.db, write.now, eventId);
  if (event) await remindUnanswered(write, { id: event.teamId, timeZone: event.timeZone }, event, null);
}

export async function sendAutomaticReminders(
  context: ServerContext,
  { signal, onError }: JobRun,
): Promise<void> {
  for (const { id } of await findDue(context.db, context.clock.now())) {
    if (signal.aborted) return;
    await transact(context, (write) => remindOnce(write, id)).catch(onError);
  }
}
