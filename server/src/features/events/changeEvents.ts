import {
  type EventDetail,
  type EventPatch,
  type EventScope,
  eventTimeFaults,
} from '@attendance/core/contract';
import type { TeamWrite } from '../../access/teamAccess';
import { isAnyOf } from '../../db/expressions';
import { refuseFaults } from '../../http/refusal';
import { tellThoseWhoAnswered } from './changeNotices';
import { patched, patchForFollowing } from './eventEdits';
import { type StoredEvent, updateEvents } from './eventStore';
import { viewEvent } from './eventViews';

/** "This and following" reaches only events that have not started, so a series' past stays as it was. */
async function eventsInScope(
  { db, now }: TeamWrite,
  event: StoredEvent,
  scope: EventScope,
): Promise<StoredEvent[]> {
  if (scope === 'this' || event.seriesId === null) return [event];
  return db
    .selectFrom('events')
    .selectAll()
    .where('seriesId', '=', event.seriesId)
    .where('startsAt', '>=', event.startsAt)
    .where('startsAt', '>', now)
    .orderBy('startsAt')
    .execute();
}

export async function editEvent(
  write: TeamWrite,
  event: StoredEvent,
  patch: EventPatch,
  scope: EventScope,
): Promise<EventDetail> {
  refuseFaults(eventTimeFaults(patched(event, patch)));
  const changes = (await eventsInScope(write, event, scope)).map((before) => ({
    before,
    after: patched(
      before,
      before.id === event.id ? patch : patchForFollowing(event, patch, before, write.team.timeZone),
    ),
  }));
  const moved = changes.some(
    ({ before, after }) => before.startsAt !== after.startsAt || before.endsAt !== after.endsAt,
  );
  await updateEvents(
    write,
    changes.map(({ after }) => after),
    moved,
  );
  await tellThoseWhoAnswered(write, changes);
  return viewEvent(write, event.id);
}

export async function deleteEvent(write: TeamWrite, event: StoredEvent, scope: EventScope): Promise<void> {
  const events = await eventsInScope(write, event, scope);
  const ids = events.map(({ id }) => id);
  await tellThoseWhoAnswered(
    write,
    events.map((before) => ({ before, after: null })),
  );
  await write.db.deleteFrom('events').where(isAnyOf('id', ids)).execute();
  write.live.changed('event.changed', write.team.id, ids);
}
