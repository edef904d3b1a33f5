import {
  invitePreviewShape,
  joinedShape,
  joinInput,
  personalInviteInput,
  personalInviteShape,
} from '@attendance/core/contract';
import { z } from 'zod';
import { writeTeam } from '../../access/teamAccess';
import { transact } from '../../db/transact';
import { limitByAddress } from '../../http/addressLimits';
import { type Feature, idParams } from '../../http/api';
import { imageUrl } from '../../http/imageUrl';
import { found } from '../../http/refusal';
import { loadMember } from '../members/memberViews';
import { findInvite } from './findInvite';
import { joinTeam } from './join';
import { issuePersonalInvite } from './personalInvites';

const codeParams = z.object({ code: z.string() });

export const inviteRoutes: Feature = (api, context) => {
  const onRequest = limitByAddress(context, 'invite');

  api.post(
    '/members/:id/invite',
    {
      schema: {
        summary: 'Issue a personal invite (coach or parent)',
        params: idParams,
        body: personalInviteInput,
        response: { 201: personalInviteShape },
      },
    },
    ({ caller, params: { id }, body }) =>
      writeTeam(
        context,
        caller,
        {
          target: ['members', id],
          load: (db) => loadMember(db, id),
          allow: ({ standing }) => standing.isCoach || standing.childMemberIds.includes(id),
        },
        (write, member) => issuePersonalInvite(write, member, body.as),
      ),
  );

  api.get(
    '/invites/:code',
    {
      onRequest,
      schema: { summary: 'Preview an invite', params: codeParams, response: { 200: invitePreviewShape } },
    },
    async ({ params }) => {
      const { code, team, personal } = found(await findInvite(context.db, context.clock.now(), params.code));
      const logoUrl = imageUrl(team.logoId);
      return {
        name: team.name,
        sport: team.sport,
        logoUrl: logoUrl && `${logoUrl}?invite=${code}`,
        kind: personal?.kind ?? ('team' as const),
        memberName: personal && found(await loadMember(context.db, personal.memberId)).name,
      };
    },
  );

  api.post(
    '/invites/:code/join',
    {
      onRequest,
      schema: { summary: 'Join a team', params: codeParams, body: joinInput, response: { 200: joinedShape } },
    },
    ({ caller, params, body }) =>
      transact(context, (write) => joinTeam(write, caller.userId, params.code, body)),
  );
};
