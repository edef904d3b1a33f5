import { memberShape, teamShape, userShape } from '@attendance/core/contract';
import { mayActFor } from '@attendance/core/rules';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { coachesOnly, writeTeam } from '../../access/teamAccess';
import { transact } from '../../db/transact';
import { type Feature, idParams } from '../../http/api';
import { found } from '../../http/refusal';
import { findInvite } from '../invites/findInvite';
import { loadMember, viewMember } from '../members/memberViews';
import { findVisibleImage, setLogo, setMemberPhoto, setUserPhoto } from './images';
import { IMAGE_TYPE, reencode } from './reencode';
import { acceptUploads, binary, uploadSchema } from './upload';

// Pictures are re-encoded before the transaction, so that no lock waits for it.
const uploadRoutes: Feature = (api, context) => {
  api.put(
    '/me/photo',
    { schema: { summary: 'Set my photo', ...uploadSchema, response: { 200: userShape } } },
    async ({ caller, body }) => {
      const picture = await reencode(body.file);
      return transact(context, (write) => setUserPhoto(write, caller.userId, picture));
    },
  );

  api.put(
    '/teams/:id/logo',
    {
      schema: {
        summary: "Set the team's logo (coach)",
        params: idParams,
        ...uploadSchema,
        response: { 200: teamShape },
      },
    },
    async ({ caller, params: { id }, body }) => {
      const picture = await reencode(body.file);
      return writeTeam(context, caller, { target: ['teams', id], allow: coachesOnly }, (write) =>
        setLogo(write, picture),
      );
    },
  );

  api.put(
    '/members/:id/photo',
    {
      schema: {
        summary: "Set a member's photo",
        params: idParams,
        ...uploadSchema,
        response: { 200: memberShape },
      },
    },
    async ({ caller, params: { id }, body }) => {
      const picture = await reencode(body.file);
      return writeTeam(
        context,
        caller,
        {
          target: ['members', id],
          load: (db) => loadMember(db, id),
          allow: ({ standing }) => mayActFor(standing, id),
        },
        async (write) => {
          await setMemberPhoto(write, id, picture);
          return viewMember(write, id);
        },
      );
    },
  );
};

export const imageRoutes: Feature = async (api, context) => {
  await api.register(async (scope) => {
    await acceptUploads(scope);
    await uploadRoutes(scope.withTypeProvider<ZodTypeProvider>(), context);
  });

  api.get(
    '/images/:id',
    {
      schema: {
        summary: 'A logo or photo of my teams',
        params: idParams,
        querystring: z.object({
          invite: z.string().optional().describe("A valid invite shows its team's logo"),
        }),
        produces: [IMAGE_TYPE],
        response: { 200: binary },
      },
    },
    async ({ caller: { userId }, params, query }, reply) => {
      const { db, clock } = context;
      const invite = await findInvite(db, clock.now(), query.invite ?? '');
      const image = found(
        await findVisibleImage(db, params.id, { userId, invitedLogoId: invite?.team.logoId ?? null }),
      );
      // With `vary`, the next person to sign in on this browser cannot read the cached copy.
      reply.headers({ 'cache-control': 'private, max-age=31536000, immutable', vary: 'authorization' });
      return reply.type(image.contentType).send(image.bytes);
    },
  );
};
