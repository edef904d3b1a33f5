import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { refresh } from '../../queries/queryClient';
import { GlyphButton } from './GlyphButton';

/** The web has no pull-to-refresh. */
export function RefreshButton(): ReactNode {
  const { t } = useTranslation();
  if (Platform.OS !== 'web') return null;
  return (
    <GlyphButton icon="refresh" ink="onFill" label={t('common.refresh')} onPress={() => void refresh()} />
  );
}
