import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refusalOf } from '../../api/failure';
import { describeFailure } from '../../i18n/failures';
import { RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { Panel } from './Panel';

export interface Loadable<T> {
  data: T | undefined;
  error: Error | null;
  refetch(): unknown;
}

const useStyles = themedStyles((palette) => ({
  bar: { height: 14, borderRadius: RADIUS.inset, backgroundColor: palette.hairline },
}));

function LoadingPanels(): ReactNode {
  const { t } = useTranslation();
  const { bar } = useStyles();
  return (
    <Column role="progressbar" aria-label={t('common.loading')}>
      {[0, 1, 2].map((panel) => (
        <Panel key={panel}>
          <View style={[bar, { width: '45%' }]} />
          <View style={[bar, { width: '80%' }]} />
        </Panel>
      ))}
    </Column>
  );
}

/** What the device holds, unless the server has since said that it is gone. */
export function dataOf<T>(query: Loadable<T>): T | undefined {
  return refusalOf(query.error)?.code === 'not_found' ? undefined : query.data;
}

/** In place of data that is not there: it is loading, or it says why not and offers another try. */
export function NotLoaded({ query }: { query: Loadable<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return <LoadingPanels />;
  const refusal = refusalOf(query.error);
  return (
    <EmptyState
      icon={refusal ? 'alert-circle-outline' : 'cloud-off-outline'}
      title={t('common.notLoaded')}
      text={refusal ? describeFailure(query.error) : t('common.notCached')}
    >
      <ActionButton kind="outline" label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

export function Loaded<T>({
  query,
  children,
}: {
  query: Loadable<T>;
  children(data: T): ReactNode;
}): ReactNode {
  const data = dataOf(query);
  return data === undefined ? <NotLoaded query={query} /> : children(data);
}
