import { HOUR_MS } from '@attendance/core/rules';
import type { FastifyBaseLogger } from 'fastify';
import type { ServerContext } from '../context';
import { purgeExpired } from '../features/signin/purge';
import { sendAutomaticReminders } from './automaticReminders';
import { mailNotices } from './noticeMail';
import { repeat } from './repeat';

/**
 * Every instance runs every job. Their state is in the database, so a restart forgets nothing and two
 * instances do nothing twice. The returned function stops them, and waits for what is running.
 */
export function startJobs(
  context: ServerContext,
  log: FastifyBaseLogger,
  appUrl: string,
): () => Promise<void> {
  const stopper = new AbortController();
  const { signal } = stopper;
  const onError = (err: unknown): void => log.error({ err }, 'job failed');
  const run = { signal, onError };

  const jobs = [
    repeat(() => sendAutomaticReminders(context, run), { ...run, pauseMs: 5_000 }),
    repeat(() => mailNotices(context, appUrl, run), { ...run, pauseMs: 1_000 }),
    repeat(() => purgeExpired(context), { ...run, pauseMs: HOUR_MS }),
  ];
  return async () => {
    stopper.abort();
    await Promise.all(jobs);
  };
}
