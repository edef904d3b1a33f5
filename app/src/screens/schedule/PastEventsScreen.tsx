import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/kit/EmptyState';
import { Loaded } from '../../components/kit/Loaded';
import { ListPage } from '../../components/kit/Page';
import { EventRow } from '../../components/schedule/EventCards';
import { useTeam } from '../../hooks/useTeam';
import { usePastEvents } from '../../queries/events';
import { pagedList } from '../../queries/paging';

export function PastEventsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePastEvents(useTeam().id);
  const empty = (
    <EmptyState icon="history" title={t('schedule.noPastTitle')} text={t('schedule.noPastText')} />
  );
  return (
    <ListPage
      title={t('schedule.past')}
      list={{
        ...pagedList(query),
        renderItem: ({ item }) => <EventRow event={item} />,
        ListEmptyComponent: <Loaded query={query}>{() => empty}</Loaded>,
        initialNumToRender: 5,
      }}
    />
  );
}
