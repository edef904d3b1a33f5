import { aboutShape } from '@attendance/core/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { type Feature, noContent } from '../../http/api';
import { Refusal } from '../../http/refusal';

export const systemRoutes: Feature = (api, { db, settings, mail }) => {
  api.get(
    '/health',
    { config: { public: true }, schema: { summary: 'Whether the database answers', response: noContent } },
    async () => {
      await sql`select 1`.execute(db).catch(() => Promise.reject(new Refusal('unavailable')));
    },
  );

  let document: string | undefined;
  api.get(
    '/openapi.json',
    {
      config: { public: true },
      schema: { summary: 'This API as an OpenAPI document', response: { 200: z.unknown() } },
    },
    (_request, reply) => reply.type('application/json').send((document ??= JSON.stringify(api.swagger()))),
  );

  api.get(
    '/about',
    { schema: { summary: 'How this server is set up', response: { 200: aboutShape } } },
    () => ({
      dataLocation: settings.dataLocation,
      sendsMail: mail !== null,
    }),
  );
};
