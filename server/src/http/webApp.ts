import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { Refusal } from './refusal';

const PAGE_PATHS = ['/', '/join', '/join/*', '/app', '/app/*'];
// Their names hold a hash of their content.
const HASHED_FILES = /^(_expo[\\/]static|assets)[\\/]/;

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
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    index: false,
    suppressWarning: true,
    setHeaders: (reply, path) => {
      const hashed = HASHED_FILES.test(relative(settings.webDir, path));
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  for (const path of PAGE_PATHS) {
    app.get(path, (_request, reply) => {
      if (hasWebApp(settings)) return reply.sendFile('index.html');
      throw new Refusal('not_found', { message: 'The web app is not built. Run: npm run build:web' });
    });
  }
}
