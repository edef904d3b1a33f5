import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { refresh } from '../../queries/queryClient';
import { GlyphButton } from './GlyphButton';

function RefreshButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <GlyphButton icon="refresh" ink="onFill" label={t('common.refresh')} onPress={() => void refresh()} />
  );
}

/** Only on the web, which has no pull-to-refresh. */
export const refreshButton = Platform.OS === 'web' && <RefreshButton />;
