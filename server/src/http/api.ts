import { idField } from '@attendance/core/contract';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerContext } from '../context';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Adds one area's routes. */
export type Feature = (api: Api, context: ServerContext) => void | Promise<void>;

export const idParams = z.object({ id: idField });
export const idAndMemberParams = idParams.extend({ memberId: idField });

/** The `response` of a route that sends nothing. The status is set for it. */
export const noContent = { 204: z.void().describe('Done') };
