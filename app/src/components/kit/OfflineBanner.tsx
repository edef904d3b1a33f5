import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../../stores/connection';
import { Callout } from './Callout';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  return useOffline() ? (
    <Callout flush tone="unsure" icon="cloud-off-outline" text={t('common.offlineBanner')} />
  ) : null;
}
