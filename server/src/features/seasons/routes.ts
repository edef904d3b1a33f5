import { randomUUID } from 'node:crypto';
import { listOf, seasonInput, seasonPatch, seasonShape } from '@attendance/core/contract';
import { coachesOnly, readTeam, writeTeam } from '../../access/teamAccess';
import { type Feature, idParams, noContent } from '../../http/api';
import { deleteSeason, findSeason, listSeasons, saveSeason } from './seasons';

export const seasonRoutes: Feature = (api, context) => {
  api.get(
    '/teams/:id/seasons',
    {
      schema: {
        summary: 'Seasons, latest first; one always holds today',
        params: idParams,
        response: { 200: listOf(seasonShape) },
      },
    },
    async ({ caller, params }) => {
      const { seasons } = await listSeasons(context, await readTeam(context, caller, ['teams', params.id]));
      return { items: seasons };
    },
  );

  api.post(
    '/teams/:id/seasons',
    {
      schema: {
        summary: 'Add a season (coach)',
        params: idParams,
        body: seasonInput,
        response: { 201: seasonShape },
      },
    },
    ({ caller, params, body }) =>
      writeTeam(context, caller, { target: ['teams', params.id], allow: coachesOnly }, (write) =>
        saveSeason(write, { id: randomUUID(), teamId: params.id, ...body }),
      ),
  );

  api.patch(
    '/seasons/:id',
    {
      schema: {
        summary: 'Change a season (coach)',
        params: idParams,
        body: seasonPatch,
        response: { 200: seasonShape },
      },
    },
    ({ caller, params: { id }, body }) =>
      writeTeam(
        context,
        caller,
        { target: ['seasons', id], load: (db) => findSeason(db, id), allow: coachesOnly },
        (write, season) => saveSeason(write, { ...season, ...body }),
      ),
  );

  api.delete(
    '/seasons/:id',
    {
      schema: {
        summary: 'Delete a season; its events and ticks stay (coach)',
        params: idParams,
        response: noContent,
      },
    },
    ({ caller, params: { id } }) =>
      writeTeam(context, caller, { target: ['seasons', id], allow: coachesOnly }, (write) =>
        deleteSeason(write, id),
      ),
  );
};
