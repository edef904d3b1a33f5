import type { Team } from '@attendance/core/contract';
import { subscriptionStatusAt, trialDaysLeft } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useByClock } from '../../stores/clock';
import { Tag } from '../kit/Tag';

const LOOKS = {
  trial: { tone: 'accent', icon: 'timer-sand' },
  active: { tone: 'in', icon: 'check-circle' },
  lapsed: { tone: 'out', icon: 'lock-outline' },
} as const;

export function SubscriptionTag({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const status = useByClock((now) => subscriptionStatusAt(team, now));
  const count = useByClock((now) => trialDaysLeft(team, now));
  return <Tag {...LOOKS[status]} text={t(`teams.badge.${status}`, { count })} />;
}
