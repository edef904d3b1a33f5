import type { JobRun } from '../jobs/repeat';

/** For calling a job once. Any failure fails the test. */
export const strictRun: JobRun = {
  signal: new AbortController().signal,
  onError: (error) => {
    throw error;
  },
};
