import type { CodeSent } from '@attendance/core/contract';
import { useState } from 'react';
import { requestCode } from '../../api/auth';
import { refusalOf } from '../../api/failure';
import { describeFailure } from '../../i18n/failures';
import { serverNow } from '../../stores/clock';
import { usePreferences } from '../../stores/preferences';

export interface AwaitedCode {
  delivery: CodeSent['delivery'] | 'earlier';
  resendAt: number;
}

/** Asking again too soon is no error: the code from a moment ago still works. */
export async function askForCode(email: string): Promise<AwaitedCode> {
  const after = (seconds: number): number => serverNow() + seconds * 1000;
  try {
    const sent = await requestCode({ email, language: usePreferences.getState().language });
    return { delivery: sent.delivery, resendAt: after(sent.resendAfterSeconds) };
  } catch (error) {
    const wait = refusalOf(error)?.retryAfterSeconds;
    if (wait === undefined || wait > 60) throw error;
    return { delivery: 'earlier', resendAt: after(wait) };
  }
}

interface SignInStep {
  busy: boolean;
  error: string | null;
  /** The server was not reached, so the same input is worth another try. */
  unreached: boolean;
  attempt(action: () => Promise<void>): void;
  clearError(): void;
}

export function useSignInStep(): SignInStep {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);
  return {
    busy,
    error: failure ? describeFailure(failure) : null,
    unreached: failure !== null && refusalOf(failure) === null,
    attempt(action) {
      if (busy) return;
      setBusy(true);
      setFailure(null);
      action()
        .catch(setFailure)
        .finally(() => setBusy(false));
    },
    clearError: () => setFailure(null),
  };
}
