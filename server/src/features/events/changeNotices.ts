import type { NoticeKind } from '@attendance/core/contract';
import { isOver, toMillis } from '@attendance/core/rules';
import type { TeamWrite } from '../../access/teamAccess';
import { familiesOf, loadTeamUsers } from '../../access/teamUsers';
import { isAnyOf } from '../../db/expressions';
import type { Instant, NoticeDetails } from '../../db/tables';
import type { StoredEvent } from './eventStore';

export interface EventChange {
  before: StoredEvent;
  /** Null when it is being deleted, which to those who answered is a cancellation. */
  after: StoredEvent | null;
}

const NEWSWORTHY = ['startsAt', 'endsAt', 'meetAt', 'place'] as const;

function kindOfNews({ before, after }: EventChange, now: Instant): NoticeKind | null {
  if (isOver(before, now) && isOver(after ?? before, now)) return null;
  if (after === null || after.cancelled) return before.cancelled ? null : 'event_cancelled';
  if (before.cancelled) return 'event_restored';
  return NEWSWORTHY.some((field) => before[field] !== after[field]) ? 'event_changed' : null;
}

const lengthOf = (event: StoredEvent): number => toMillis(event.endsAt) - toMillis(event.startsAt);

/** An end that only moved along with the start is no news. Changes made while it was cancelled went untold. */
function newsBesidesStart(before: StoredEvent, after: StoredEvent): NoticeDetails {
  if (before.cancelled) return { place: after.place || undefined, meetAt: after.meetAt ?? undefined };
  return {
    place: after.place === before.place ? undefined : after.place,
    meetAt: after.meetAt === before.meetAt ? undefined : (after.meetAt ?? after.startsAt),
    endsAt: lengthOf(after) === lengthOf(before) ? undefined : after.endsAt,
  };
}

/** Those who answered get one notice, however many events changed. It names the first that they answered. */
export async function tellThoseWhoAnswered(
  { db, now, team, userId, push }: TeamWrite,
  changes: EventChange[],
): Promise<void> {
  const news = changes.flatMap((change) => {
    const kind = kindOfNews(change, now);
    return kind ? { ...change, kind } : [];
  });
  if (news.length === 0) return;

  const [users, answers] = await Promise.all([
    loadTeamUsers(db, team.id),
    db
      .selectFrom('answers')
      .select(['eventId', 'memberId'])
      .where(
        isAnyOf(
          'eventId',
          news.map(({ before }) => before.id),
        ),
      )
      .where('status', 'is not', null)
      .execute(),
  ]);
  const answered = new Set(answers.map(({ eventId, memberId }) => eventId + memberId));

  for (const [reader, memberIds] of familiesOf(
    users,
    answers.map((answer) => answer.memberId),
  )) {
    const index = news.findIndex(({ before }) =>
      memberIds.some((memberId) => answered.has(before.id + memberId)),
    );
    const first = news[index];
    if (!first) continue;
    const { kind, before, after } = first;
    const { title, startsAt } = after ?? before;
    push.send([reader], {
      kind,
      team,
      event: after ?? undefined,
      memberIds,
      actorId: userId,
      details: {
        eventTitle: title,
        startsAt,
        eventCount: news.length - index,
        ...(after && newsBesidesStart(before, after)),
      },
    });
  }
}
