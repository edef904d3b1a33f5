import { LIMITS } from '@attendance/core/rules';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { requireSignIn } from './access/sessions';
import type { ServerContext, ServerParts } from './context';
import { Db } from './db/db';
import { FEATURES } from './features';
import { handleError, handleUnroutable, sendRefusal } from './http/errorHandler';
import { registerHardening } from './http/hardening';
import { acceptJson } from './http/input';
import { loggerOptions, logRequests, type LogStream } from './http/logging';
import { describeRoutes } from './http/openApi';
import { sendJson } from './http/output';
import { Refusal } from './http/refusal';
import { guardStandIn } from './http/standInGuard';
import { registerWebApp } from './http/webApp';
import { acceptSockets } from './live/routes';

export interface Server {
  app: FastifyInstance;
  context: ServerContext;
}

async function addApi(api: FastifyInstance, context: ServerContext): Promise<void> {
  acceptJson(api);
  sendJson(api, context.clock);
  requireSignIn(api, context);
  await describeRoutes(api);
  for (const feature of FEATURES) await feature(api.withTypeProvider<ZodTypeProvider>(), context);
}

/** Builds the server on a migrated database. It does not listen, run jobs or close the database. */
export async function buildServer(parts: ServerParts, logStream?: LogStream): Promise<Server> {
  const { settings, engine } = parts;
  const context = { ...parts, db: new Db(engine.pool) };
  const app = Fastify({
    logger: loggerOptions(settings, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: settings.trustProxy ?? false,
    frameworkErrors: handleUnroutable,
  });

  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) => sendRefusal(reply, new Refusal('not_found')));
  logRequests(app);
  await acceptSockets(app);
  if (settings.signIn === 'standIn') guardStandIn(app);
  await registerHardening(app, settings);
  await app.register((web) => registerWebApp(web, settings));
  await app.register((api) => addApi(api, context));
  return { app, context };
}
