import { deepStrictEqual } from 'node:assert';
import { refusalShape } from '@attendance/core/contract';
import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { z } from 'zod';
import { buildServer, type Server } from '../buildServer';
import type { ServerParts } from '../context';
import { type Environment, IN_MEMORY, readSettings } from '../settings';
import { Client } from './client';
import { TEST_START, TestClock } from './testClock';
import { emptyTables, testDatabase } from './testDatabase';

export interface TestServer extends Server {
  clock: TestClock;
  /** Not signed in. */
  visitor: Client;
  /** The lines of the log, and those printed on the terminal. */
  logged: string[];
  printed: string[];
}

export interface TestOptions extends Partial<Pick<ServerParts, 'mail' | 'engine'>> {
  env?: Environment;
  clock?: TestClock;
}

/** A response with a missing, wrong or extra field becomes a 500. */
function checkResponses(app: FastifyInstance): void {
  app.addHook('preSerialization', async (request, reply, payload) => {
    const shapes = request.routeOptions.schema?.response as Record<number, z.ZodType> | undefined;
    const shape = reply.statusCode >= 400 ? refusalShape : shapes?.[reply.statusCode];
    if (shape) deepStrictEqual(payload, shape.parse(payload));
    return payload;
  });
}

/** One more instance on this worker's database. Close its `app` when done. */
export async function startTestServer(options: TestOptions = {}): Promise<TestServer> {
  const { env, mail = null, clock = new TestClock(), engine = await testDatabase() } = options;
  const logged: string[] = [];
  const printed: string[] = [];
  const settings = readSettings({ DATA_DIR: IN_MEMORY, LOG_LEVEL: 'info', ...env });
  const write = (line: string): void => {
    logged.push(line);
    if (line.includes('"request failed"')) console.error(line);
  };
  const server = await buildServer(
    { settings, engine, clock, mail, print: (line) => printed.push(line) },
    { write },
  );
  checkResponses(server.app);
  await server.app.ready();
  return { ...server, clock, visitor: new Client(server.app), logged, printed };
}

/** Call at the top of a test file. Each test starts with empty tables, at `TEST_START`. */
export function withTestServer(options: TestOptions = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(async () => {
    await emptyTables(server.context.engine);
    server.clock.set(TEST_START);
    server.logged.length = server.printed.length = 0;
  });
  afterAll(() => server.app.close());
  return server;
}
