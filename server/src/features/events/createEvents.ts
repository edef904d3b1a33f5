import { randomUUID } from 'node:crypto';
import type { EventDetail, EventInput, Series, SeriesInput } from '@attendance/core/contract';
import { deadlineBefore, MINUTE_MS, seriesOccurrences, toInstant, toMillis } from '@attendance/core/rules';
import type { TeamWrite } from '../../access/teamAccess';
import { found } from '../../http/refusal';
import { listSeriesEvents } from './eventLists';
import { insertEvents } from './eventStore';
import { viewEvent } from './eventViews';

const UNSET = { seriesId: null, meetAt: null, opponent: null, homeAway: null };

export async function createEvent(write: TeamWrite, input: EventInput): Promise<EventDetail> {
  const deadlineAt = deadlineBefore(input.startsAt, write.team.defaultDeadlineHours);
  const [id] = await insertEvents(
    write,
    [{ ...UNSET, deadlineAt, ...input, place: input.place ?? '' }],
    'startsAt',
  );
  return viewEvent(write, found(id));
}

export async function createSeries(write: TeamWrite, input: SeriesInput): Promise<Series> {
  const { db, team } = write;
  const {
    type = 'training',
    meetMinutesBefore = null,
    deadlineHours = team.defaultDeadlineHours,
    ...plan
  } = input;
  const series = { ...plan, id: randomUUID(), teamId: team.id, place: plan.place ?? '' };
  const events = seriesOccurrences(series, team.timeZone).map(({ startsAt, endsAt }) => ({
    ...UNSET,
    seriesId: series.id,
    type,
    title: series.title,
    place: series.place,
    startsAt,
    endsAt,
    meetAt: meetMinutesBefore === null ? null : toInstant(toMillis(startsAt) - meetMinutesBefore * MINUTE_MS),
    deadlineAt: deadlineHours === null ? null : deadlineBefore(startsAt, deadlineHours),
  }));
  await db.insertInto('series').values(series).execute();
  await insertEvents(write, events, 'endDate');
  return { ...series, events: await listSeriesEvents(write, series.id) };
}
