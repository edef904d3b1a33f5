import { randomUUID } from 'node:crypto';
import type { EventDetail, EventInput, Series, SeriesInput } from '@attendance/core/contract';
import { deadlineBefore, MINUTE_MS, seriesOccurrences, toInstant, toMillis } from '@attendance/core/rules';
import type { TeamWrite } from '../../access/teamAccess';
import { newRowId } from '../../db/newRowId';
import type { Row } from '../../db/tables';
import { listSeriesEvents } from './eventLists';
import { insertEvents } from './eventStore';
import { viewEvent } from './eventViews';

const UNSET = { seriesId: null, meetAt: null, opponent: null, homeAway: null };

export async function createEvent(write: TeamWrite, { opId, ...input }: EventInput): Promise<EventDetail> {
  const deadlineAt = deadlineBefore(input.startsAt, write.team.defaultDeadlineHours);
  const { id, repeated } = await newRowId(write, { table: 'events', ownerId: write.team.id, opId });
  if (!repeated)
    await insertEvents(write, [{ ...UNSET, deadlineAt, ...input, id, place: input.place ?? '' }], 'startsAt');
  return viewEvent(write, id);
}

async function insertSeries(write: TeamWrite, id: string, input: SeriesInput): Promise<Row<'series'>> {
  const { db, team } = write;
  const {
    type = 'training',
    meetMinutesBefore = null,
    deadlineHours = team.defaultDeadlineHours,
    ...plan
  } = input;
  const series = { ...plan, id, teamId: team.id, place: plan.place ?? '' };
  const events = seriesOccurrences(series, team.timeZone).map(({ startsAt, endsAt }) => ({
    ...UNSET,
    id: randomUUID(),
    seriesId: id,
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
  return series;
}

export async function createSeries(write: TeamWrite, { opId, ...input }: SeriesInput): Promise<Series> {
  const { db, team } = write;
  const { id, repeated } = await newRowId(write, { table: 'series', ownerId: team.id, opId });
  const series = repeated
    ? await db.selectFrom('series').selectAll().where('id', '=', id).executeTakeFirstOrThrow()
    : await insertSeries(write, id, input);
  return { ...series, events: await listSeriesEvents(write, id) };
}
