import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../hooks/useTeam';
import { EmptyState } from '../kit/EmptyState';
import { Page } from '../kit/Page';

/** Around a page that a link, or a change of role, can show to someone who is no coach. */
export function CoachesOnly({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (useTeam().isCoach) return children;
  return (
    <Page title={title} noRefresh>
      <EmptyState
        icon="shield-account-outline"
        title={t('coachTools.onlyTitle')}
        text={t('coachTools.onlyText')}
      />
    </Page>
  );
}
