import { type ReactElement, useState } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { refresh } from '../queries/queryClient';
import { usePalette } from '../theme/usePalette';

export function usePullToRefresh(): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  const { ink } = usePalette().accent;
  if (Platform.OS === 'web') return undefined;
  const onRefresh = (): void => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={ink} colors={[ink]} />;
}
