import type { Team } from '@attendance/core/contract';
import { type SubscriptionStatus, subscriptionStatusAt, trialDaysLeft } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useByClock } from '../../stores/clock';
import { Tag } from '../kit/Tag';

export const STATUS_LOOKS = {
  trial: { tone: 'accent', icon: 'timer-sand' },
  active: { tone: 'in', icon: 'check-circle' },
  lapsed: { tone: 'out', icon: 'lock-outline' },
} as const;

/** By the clock, so that a trial also ends on a screen that is open, or offline. */
export function useSubscription(team: Team): { status: SubscriptionStatus; trialDays: number } {
  return {
    status: useByClock((now) => subscriptionStatusAt(team, now)),
    trialDays: useByClock((now) => trialDaysLeft(team, now)),
  };
}

export function SubscriptionTag({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const { status, trialDays } = useSubscription(team);
  return <Tag {...STATUS_LOOKS[status]} text={t(`teams.badge.${status}`, { count: trialDays })} />;
}
