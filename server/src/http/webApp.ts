import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Settings } from '../settings';

const PAGE_PATHS = ['/', '/join/:code', '/app', '/app/*'];
// Their names hold a hash of their content.
const HASHED_FILES = /^(_expo\/static|assets)\//;
const ROUTE = { config: { public: true, rateLimit: false }, schema: { hide: true } } as const;

export function hasWebApp(settings: Pick<Settings, 'webDir'>): boolean {
  return existsSync(join(settings.webDir, 'index.html'));
}

/** Serves the web build from `settings.webDir`, preferring its `.br` and `.gz` files. */
export async function registerWebApp(
  app: FastifyInstance,
  settings: Pick<Settings, 'webDir'>,
): Promise<void> {
  await app.register(fastifyStatic, {
    root: settings.webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    index: false,
    suppressWarning: true,
  });

  const sendFile = (reply: FastifyReply, file: string): FastifyReply => {
    const found = existsSync(join(settings.webDir, file));
    if (!found) return reply.callNotFound() ?? reply;
    const caching = HASHED_FILES.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
    return reply.header('cache-control', caching).sendFile(file);
  };

  for (const path of PAGE_PATHS) {
    app.get(path, ROUTE, (_request, reply) =>
      hasWebApp(settings)
        ? sendFile(reply, 'index.html')
        : reply.code(404).type('text/plain').send('The web app is not built. Run: npm run build:web\n'),
    );
  }
  app.get<{ Params: { '*': string } }>('/*', ROUTE, (request, reply) => sendFile(reply, request.params['*']));
}
