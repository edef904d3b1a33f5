const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 15_000;

export interface Backoff {
  /** Runs the task after a wait that doubles each time. It replaces a task that is still waiting. */
  retry(task: () => void): void;
  cancel(): void;
  /** Cancels, and starts again from the shortest wait. */
  reset(): void;
}

export function createBackoff(): Backoff {
  let wait = FIRST_WAIT_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancel = (): void => clearTimeout(timer);
  return {
    retry(task) {
      cancel();
      // The jitter keeps a whole team from returning in the same instant.
      timer = setTimeout(task, wait * (0.75 + Math.random() / 2));
      wait = Math.min(wait * 2, LONGEST_WAIT_MS);
    },
    cancel,
    reset() {
      cancel();
      wait = FIRST_WAIT_MS;
    },
  };
}
