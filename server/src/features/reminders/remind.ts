import { loadTeamUsers } from '../../access/teamUsers';
import type { Row } from '../../db/tables';
import type { Write } from '../../db/transact';
import type { PushMessage } from '../../services/push';
import { loadStandings } from '../answers/standing';
import { notifyFamilies } from '../notices/notifyFamilies';

/**
 * Tells the unanswered members, or their parents, and returns how many members that reached.
 * Without a sender, it is the automatic reminder.
 */
export async function remindUnanswered(
  { db, now, live, push }: Write,
  team: PushMessage['team'],
  event: Row<'events'>,
  senderId: string | null,
): Promise<number> {
  const [standings, users] = await Promise.all([
    loadStandings(db, event),
    loadTeamUsers(db, team.id),
    db
      .updateTable('events')
      .set(senderId === null ? { autoRemindedAt: now } : { manualRemindedAt: now })
      .where('id', '=', event.id)
      .execute(),
  ]);
  const readers = users.filter(({ userId }) => userId !== senderId);
  const reachable = new Set(readers.map(({ memberId }) => memberId));
  const memberIds = standings
    .filter(({ memberId, status }) => status === null && reachable.has(memberId))
    .map(({ memberId }) => memberId);

  notifyFamilies(push, readers, { kind: 'reminder', team, event, memberIds });
  live.changed('event.changed', team.id, [event.id]);
  return memberIds.length;
}
