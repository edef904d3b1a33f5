import type { Notice } from '@attendance/core/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/kit/EmptyState';
import { PanelRow } from '../../components/kit/ListRow';
import { Loaded } from '../../components/kit/Loaded';
import { ListPage } from '../../components/kit/Page';
import { Tag } from '../../components/kit/Tag';
import { useDateTexts } from '../../hooks/useDateTexts';
import { asSentenceStart } from '../../i18n/dateTexts';
import { deviceTimeZone } from '../../platform/deviceLocale';
import { noticeText, readNotices, useNotices } from '../../queries/notices';
import { pagedList } from '../../queries/paging';
import { useTeams } from '../../queries/teams';
import { useToday } from '../../stores/clock';

function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const { createdAt, read, teamId, eventId } = notice;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateTexts();
  const zone = deviceTimeZone();
  return (
    <PanelRow
      plain
      title={noticeText(notice, useTeams().data)}
      subline={asSentenceStart(dates.nearMoment(createdAt, zone, useToday(zone)))}
      tags={!read && <Tag text={t('notices.new')} />}
      onPress={eventId ? () => navigation.navigate('Event', { teamId, eventId }) : undefined}
    />
  );
}

export function NoticesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useNotices();
  // On leaving, so that the new ones stay marked while the user reads them.
  useEffect(() => readNotices, []);
  const empty = (
    <EmptyState icon="bell-outline" title={t('notices.emptyTitle')} text={t('notices.emptyText')} />
  );
  return (
    <ListPage
      title={t('notices.title')}
      list={{
        ...pagedList(query),
        renderItem: ({ item }) => <NoticeRow notice={item} />,
        ListEmptyComponent: <Loaded query={query}>{() => empty}</Loaded>,
      }}
    />
  );
}
