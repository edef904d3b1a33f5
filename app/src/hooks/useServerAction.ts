import { useState } from 'react';
import { describeFailure } from '../i18n/failures';
import { refresh } from '../queries/queryClient';
import { showToast } from '../stores/toasts';

export interface ServerAction {
  busy: boolean;
  /** Shows a failure as a toast. Either way, what is on screen is fetched again. */
  run(action: () => Promise<unknown>): void;
}

/** For a button that changes something on the server without a form. */
export function useServerAction(): ServerAction {
  const [busy, setBusy] = useState(false);
  const run = (action: () => Promise<unknown>): void => {
    setBusy(true);
    action()
      .catch((error: unknown) => showToast({ text: describeFailure(error), failed: true }))
      .finally(() => {
        setBusy(false);
        void refresh();
      });
  };
  return { busy, run };
}
