import type { Fault, FaultCode } from '@attendance/core/contract';
import { t } from 'i18next';
import { refusalOf, RequestFailure } from '../api/failure';

/** A failure whose message is already worded for the user. */
export class WordedFailure extends Error {}

export function describeFault(fault: Fault): string {
  const [code, limit = ''] = fault.split(':') as [FaultCode, string?];
  return t(`faults.${code}`, { limit });
}

function describeWait(seconds: number): string {
  return seconds < 90
    ? t('refusals.waitSeconds', { count: seconds })
    : t('refusals.waitMinutes', { count: Math.ceil(seconds / 60) });
}

export function describeFailure(error: unknown): string {
  if (error instanceof WordedFailure) return error.message;
  const refusal = refusalOf(error);
  if (!refusal) return error instanceof RequestFailure ? t('refusals.unreached') : t('refusals.server_error');
  const [fault] = Object.values(refusal.fields ?? {});
  if (fault) return describeFault(fault);
  if (refusal.attemptsLeft !== undefined) return t('refusals.attemptsLeft', { count: refusal.attemptsLeft });
  if (refusal.retryAfterSeconds !== undefined) return describeWait(refusal.retryAfterSeconds);
  return t(`refusals.${refusal.code}`);
}
