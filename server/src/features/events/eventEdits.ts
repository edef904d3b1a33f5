import type { EventPatch } from '@attendance/core/contract';
import { dayIn, instantAt, toInstant, toMillis, wallClock } from '@attendance/core/rules';
import type { Instant } from '../../db/tables';
import type { StoredEvent } from './eventStore';

function shifted(instant: Instant, from: Instant, to: Instant): Instant {
  return toInstant(toMillis(instant) + toMillis(to) - toMillis(from));
}

/** End, meeting time and deadline move with the start unless the patch gives them. */
export function patched(event: StoredEvent, patch: EventPatch): StoredEvent {
  const { startsAt = event.startsAt, place = event.place } = patch;
  const moved = (instant: Instant): Instant => shifted(instant, event.startsAt, startsAt);
  return {
    ...event,
    endsAt: moved(event.endsAt),
    meetAt: event.meetAt && moved(event.meetAt),
    deadlineAt: event.deadlineAt && moved(event.deadlineAt),
    ...patch,
    place: place ?? '',
  };
}

/**
 * What a patch to one event of a series means for a later one: the new local time on its own date, and
 * any end, meeting time or deadline at the same distance from the start.
 */
export function patchForFollowing(
  edited: StoredEvent,
  patch: EventPatch,
  later: StoredEvent,
  timeZone: string,
): EventPatch {
  const startsAt = patch.startsAt
    ? instantAt(dayIn(later.startsAt, timeZone), wallClock(patch.startsAt, timeZone).time, timeZone)
    : later.startsAt;
  const carried = { ...patch, startsAt };
  for (const field of ['endsAt', 'meetAt', 'deadlineAt'] as const) {
    const given = patch[field];
    if (given) carried[field] = shifted(given, patch.startsAt ?? edited.startsAt, startsAt);
  }
  return carried;
}
