import { DAY_MS, type Moment, toMillis } from './calendar';
import type { SubscriptionStatus } from './vocabulary';

export const TRIAL_DAYS = 7;

export interface PaidPeriods {
  trialEndsAt: Moment;
  subscriptionExpiresAt: Moment | null;
}

export function subscriptionStatusAt(team: PaidPeriods, now: Moment): SubscriptionStatus {
  const runs = (end: Moment | null): boolean => end !== null && toMillis(now) < toMillis(end);
  if (runs(team.subscriptionExpiresAt)) return 'active';
  return runs(team.trialEndsAt) ? 'trial' : 'lapsed';
}

/** Days begun, so a new team has all seven. */
export function trialDaysLeft(team: Pick<PaidPeriods, 'trialEndsAt'>, now: Moment): number {
  const days = Math.ceil((toMillis(team.trialEndsAt) - toMillis(now)) / DAY_MS);
  return Math.min(TRIAL_DAYS, Math.max(0, days));
}
