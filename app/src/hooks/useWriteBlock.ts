import type { Team } from '@attendance/core/contract';
import { subscriptionStatusAt } from '@attendance/core/rules';
import { useTranslation } from 'react-i18next';
import { useByClock } from '../stores/clock';
import { useOffline } from '../stores/connection';

export function useReadOnly(team: Team | undefined): boolean {
  return useByClock((now) => team !== undefined && subscriptionStatusAt(team, now) === 'lapsed');
}

/** Why nothing can be saved now, or null. Leave the team out for what a lapsed team still allows. */
export function useWriteBlock(team?: Team): string | null {
  const { t } = useTranslation();
  const offline = useOffline();
  if (useReadOnly(team)) return t('refusals.team_read_only');
  return offline ? t('common.needsConnection') : null;
}
