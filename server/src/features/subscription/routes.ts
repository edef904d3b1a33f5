import { subscriptionShape } from '@attendance/core/contract';
import { coachesOnly, readTeam, writeTeam } from '../../access/teamAccess';
import { type Feature, idParams } from '../../http/api';
import { localBilling } from '../../services/billing';

const ACTIONS = [
  { path: 'purchase', method: 'purchase', summary: 'Subscribe for a year; no payment is taken (coach)' },
  { path: 'restore', method: 'restore', summary: "Bring back the team's earlier subscription (coach)" },
  { path: 'lapse', method: 'end', summary: 'End trial and subscription now (coach)' },
] as const;

export const subscriptionRoutes: Feature = (api, context) => {
  const shapes = { params: idParams, response: { 200: subscriptionShape } };

  api.get(
    '/teams/:id/subscription',
    { schema: { summary: "The team's trial and subscription", ...shapes } },
    async ({ caller, params: { id } }) =>
      localBilling(await readTeam(context, caller, ['teams', id])).getStatus(id),
  );

  for (const { path, method, summary } of ACTIONS) {
    api.post(
      `/teams/:id/subscription/${path}`,
      { schema: { summary, ...shapes } },
      ({ caller, params: { id } }) =>
        writeTeam(
          context,
          caller,
          { target: ['teams', id], allow: coachesOnly, evenIfLapsed: () => method !== 'end' },
          async (write) => {
            const billing = localBilling(write);
            await billing[method](id, caller.userId);
            write.live.changed('team.changed', id);
            return billing.getStatus(id);
          },
        ),
    );
  }
};
