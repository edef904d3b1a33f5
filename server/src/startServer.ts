import type { AddressInfo } from 'node:net';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { localUrl, sharedUrl } from './addresses';
import { buildServer } from './buildServer';
import { openDatabase } from './db/engine/openDatabase';
import { migrate } from './db/migrate';
import { startJobs } from './jobs/startJobs';
import { systemClock } from './services/clock';
import { createMailService } from './services/mail';
import type { Settings } from './settings';
import { StartupError } from './startupError';

export interface RunningServer {
  /** Where this machine reaches it. */
  url: string;
  port: number;
  /** Finishes running requests and jobs, then closes the database. */
  close(): Promise<void>;
}

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<number> {
  try {
    await app.listen({ host, port });
    return (app.server.address() as AddressInfo).port;
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (syscall !== 'listen' && syscall !== 'getaddrinfo') throw error;
    throw new StartupError(
      code === 'EADDRINUSE' || code === 'EACCES'
        ? `Port ${port} is in use or not allowed. Stop what uses it, or set PORT to another number.`
        : `Cannot listen on ${host} (${code}). Set HOST to an address of this machine, or to 0.0.0.0.`,
    );
  }
}

/** A connection that was busy when closing began would otherwise be kept alive for another minute. */
async function drain(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  await app.close().finally(() => clearInterval(sweep));
}

/** Opens and migrates the database, listens, and runs the jobs. */
export async function startServer(settings: Settings): Promise<RunningServer> {
  let log: FastifyBaseLogger | undefined;
  const engine = await openDatabase(settings, (err) => log?.warn({ err }, 'database trouble'));
  try {
    await migrate(engine.pool);
    const mail = createMailService(settings);
    const { app, context } = await buildServer({
      settings,
      engine,
      clock: systemClock,
      mail,
      print: console.log,
    });
    log = app.log;
    const port = await listen(app, settings);
    const stopJobs = startJobs(context, log, settings.publicUrl ?? sharedUrl(settings.host, port));

    let closing: Promise<void> | undefined;
    return {
      url: localUrl(settings.host, port),
      port,
      close: () => (closing ??= Promise.all([drain(app), stopJobs()]).then(() => engine.close())),
    };
  } catch (error) {
    await engine.close();
    throw error;
  }
}
