import type { AnswerStatus } from './vocabulary';

export interface StoredAnswer {
  /** The explicit status: null when there is none, whether or not an absence answers instead. */
  explicitStatus: AnswerStatus | null;
  absent: boolean;
  reason: string | null;
  version: number;
}

export interface AnswerWrite {
  /** Null withdraws. */
  status: AnswerStatus | null;
  /** Left out, the reason stays while the status does. */
  reason?: string | null;
  baseVersion?: number;
}

export type WriteVerdict =
  { outcome: 'conflict' | 'unchanged' } | { outcome: 'write'; reason: string | null };

/** What a write that is allowed and in time does to the stored answer. Only `write` raises the version. */
export function judgeWrite(stored: StoredAnswer, write: AnswerWrite): WriteVerdict {
  const stale = write.baseVersion !== undefined && write.baseVersion < stored.version;

  if (write.status !== stored.explicitStatus) {
    const confirmsAutomaticOut = write.status === 'out' && stored.explicitStatus === null && stored.absent;
    if (stale && !confirmsAutomaticOut) return { outcome: 'conflict' };
    return { outcome: 'write', reason: write.status === null ? null : (write.reason ?? null) };
  }
  if (write.status === null) return { outcome: 'unchanged' };
  if (!stale) return { outcome: 'write', reason: write.reason === undefined ? stored.reason : write.reason };
  // A late copy of a request must not raise the version, or its sender's next tap would conflict with it.
  const reason = write.reason ?? stored.reason;
  return reason === stored.reason ? { outcome: 'unchanged' } : { outcome: 'write', reason };
}
