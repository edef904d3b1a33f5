import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../hooks/useTeam';
import { useReadOnly } from '../../hooks/useWriteBlock';
import { Callout } from '../kit/Callout';

export function ReadOnlyNote(): ReactNode {
  const { t } = useTranslation();
  return (
    useReadOnly(useTeam()) && (
      <Callout tone="unsure" icon="lock-outline" text={t('refusals.team_read_only')} />
    )
  );
}
