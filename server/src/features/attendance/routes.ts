import { attendanceInput, attendanceShape, statsQuery, statsShape } from '@attendance/core/contract';
import { coachesOnly, readTeam, writeTeam } from '../../access/teamAccess';
import { type Feature, idParams } from '../../http/api';
import { found, Refusal } from '../../http/refusal';
import { findEvent } from '../events/findEvent';
import { listSeasons } from '../seasons/seasons';
import { loadStats } from './statistics';
import { loadTicks, saveTicks } from './ticks';

export const attendanceRoutes: Feature = (api, context) => {
  api.get(
    '/events/:id/attendance',
    { schema: { summary: 'The stored ticks (coach)', params: idParams, response: { 200: attendanceShape } } },
    async ({ caller, params: { id } }) => {
      const access = await readTeam(context, caller, ['events', id]);
      if (!coachesOnly(access)) throw new Refusal('not_allowed');
      return loadTicks(access.db, id);
    },
  );

  api.put(
    '/events/:id/attendance',
    {
      schema: {
        summary: 'Tick who was present, from the start of the event on (coach)',
        params: idParams,
        body: attendanceInput,
        response: { 200: attendanceShape },
      },
    },
    ({ caller, params: { id }, body }) =>
      writeTeam(
        context,
        caller,
        { target: ['events', id], load: (db) => findEvent(db, id), allow: coachesOnly },
        (write, event) => saveTicks(write, event, body),
      ),
  );

  api.get(
    '/teams/:id/stats',
    {
      schema: {
        summary: 'Attendance rates in a season, by default the current one',
        params: idParams,
        querystring: statsQuery,
        response: { 200: statsShape },
      },
    },
    async ({ caller, params, query: { seasonId } }) => {
      const access = await readTeam(context, caller, ['teams', params.id]);
      const { seasons, current } = await listSeasons(context, access);
      return loadStats(access, seasonId ? found(seasons.find(({ id }) => id === seasonId)) : current);
    },
  );
};
