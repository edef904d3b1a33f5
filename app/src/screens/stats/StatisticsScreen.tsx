import type { Stats } from '@attendance/core/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/kit/ActionButton';
import { ChoiceField } from '../../components/kit/Chips';
import { EmptyState } from '../../components/kit/EmptyState';
import { FigureTile } from '../../components/kit/FigureTile';
import { Column, Row } from '../../components/kit/Layout';
import { Loaded } from '../../components/kit/Loaded';
import { ListPage } from '../../components/kit/Page';
import { Panel } from '../../components/kit/Panel';
import { percentText } from '../../components/stats/percentText';
import { EventRate, type EventTally, MemberRate, type MemberTally } from '../../components/stats/Rates';
import { RecentEvents } from '../../components/stats/RecentEvents';
import { useTeam } from '../../hooks/useTeam';
import { useMembers } from '../../queries/members';
import { useSeasons, useStats } from '../../queries/stats';

const LISTS = ['members', 'events'] as const;

const styles = StyleSheet.create({ row: { paddingVertical: 12 } });

function NothingTicked(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCoach } = useTeam();
  return (
    <EmptyState
      icon="chart-box-outline"
      title={t('stats.emptyTitle')}
      text={t(isCoach ? 'stats.emptyCoach' : 'stats.emptyMember')}
    >
      {isCoach && (
        <ActionButton
          kind="outline"
          label={t('schedule.past')}
          onPress={() => navigation.navigate('PastEvents')}
        />
      )}
    </EmptyState>
  );
}

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const team = useTeam();
  const [chosenId, setChosenId] = useState<string>();
  const [shown, setShown] = useState<(typeof LISTS)[number]>('members');
  const seasons = useSeasons(team.id).data ?? [];
  // A coach may delete the season that is chosen here.
  const seasonId = seasons.find(({ id }) => id === chosenId)?.id;
  const query = useStats(team.id, seasonId);
  const roster = new Map(useMembers(team.id).data?.map((member) => [member.id, member]));
  const rows: (MemberTally | EventTally)[] = query.data?.events.length ? query.data[shown] : [];

  const summary = (stats: Stats): ReactNode => (
    <>
      <Row>
        <FigureTile tone="accent" label={t('stats.teamRate')} figure={percentText(stats.rate)} />
        <FigureTile tone="none" label={t('stats.tickedEvents')} figure={stats.events.length} />
      </Row>
      {stats.recent.map(({ memberId, events }) => {
        const tally = stats.members.find((member) => member.memberId === memberId);
        return (
          tally && (
            <Panel key={memberId}>
              <MemberRate tally={tally} member={roster.get(memberId)} />
              <RecentEvents events={events} />
            </Panel>
          )
        );
      })}
      <ChoiceField
        label={t('stats.wholeTeam')}
        choices={LISTS.map((value) => ({ value, label: t(`stats.${value}`) }))}
        value={shown}
        onChange={setShown}
      />
    </>
  );

  return (
    <ListPage
      title={t('common.tabs.Statistics')}
      list={{
        gap: 8,
        data: rows,
        keyExtractor: (row) => ('memberId' in row ? row.memberId : row.eventId),
        ListHeaderComponent: (
          <Column>
            {seasons.length > 0 && (
              <ChoiceField
                label={t('stats.season')}
                choices={seasons.map(({ id, name }) => ({ value: id, label: name }))}
                value={seasonId ?? query.data?.season.id}
                onChange={setChosenId}
              />
            )}
            <Loaded query={query}>
              {(stats) => (stats.events.length > 0 ? summary(stats) : <NothingTicked />)}
            </Loaded>
          </Column>
        ),
        renderItem: ({ item }) => (
          <Panel style={styles.row}>
            {'memberId' in item ? (
              <MemberRate tally={item} member={roster.get(item.memberId)} />
            ) : (
              <EventRate tally={item} />
            )}
          </Panel>
        ),
      }}
    />
  );
}
