import { setTimeout as sleep } from 'node:timers/promises';

export interface JobRun {
  /** Tells a job to stop after the piece of work at hand. */
  signal: AbortSignal;
  /** Hears of a failure that the job carries on after. */
  onError(error: unknown): void;
}

/** Runs the task now and again after each pause, never two at once. A failure ends only that run. */
export async function repeat(
  task: () => Promise<void>,
  { pauseMs, signal, onError }: JobRun & { pauseMs: number },
): Promise<void> {
  while (!signal.aborted) {
    await task().catch(onError);
    await sleep(pauseMs, undefined, { signal }).catch(() => undefined);
  }
}
