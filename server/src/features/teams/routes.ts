import { listOf, teamInput, teamPatch, teamShape } from '@attendance/core/contract';
import { coachesOnly, readTeam, writeTeam } from '../../access/teamAccess';
import { transact } from '../../db/transact';
import { type Feature, idParams, noContent } from '../../http/api';
import { listTeams, viewTeam } from './teamViews';
import { createTeam, deleteTeam, regenerateInvite, updateTeam } from './teamWrites';

export const teamRoutes: Feature = (api, context) => {
  api.get(
    '/teams',
    { schema: { summary: 'My teams, by name', response: { 200: listOf(teamShape) } } },
    async ({ caller }) => ({
      items: await listTeams(context.db, context.clock.now(), caller.userId),
    }),
  );

  api.post(
    '/teams',
    { schema: { summary: 'Create a team, as its coach', body: teamInput, response: { 201: teamShape } } },
    ({ caller, body }) => transact(context, (write) => createTeam(write, caller.userId, body)),
  );

  api.get(
    '/teams/:id',
    { schema: { summary: 'A team', params: idParams, response: { 200: teamShape } } },
    async ({ caller, params }) => viewTeam(await readTeam(context, caller, ['teams', params.id])),
  );

  api.patch(
    '/teams/:id',
    {
      schema: {
        summary: "Change a team's settings (coach)",
        params: idParams,
        body: teamPatch,
        response: { 200: teamShape },
      },
    },
    ({ caller, params, body }) =>
      writeTeam(context, caller, { target: ['teams', params.id], allow: coachesOnly }, (write) =>
        updateTeam(write, body),
      ),
  );

  api.delete(
    '/teams/:id',
    { schema: { summary: 'Delete a team and all its data (coach)', params: idParams, response: noContent } },
    ({ caller, params }) =>
      writeTeam(
        context,
        caller,
        { target: ['teams', params.id], allow: coachesOnly, evenIfLapsed: () => true },
        deleteTeam,
      ),
  );

  api.post(
    '/teams/:id/invite',
    {
      schema: { summary: 'Regenerate the team link (coach)', params: idParams, response: { 200: teamShape } },
    },
    ({ caller, params }) =>
      writeTeam(context, caller, { target: ['teams', params.id], allow: coachesOnly }, regenerateInvite),
  );
};
