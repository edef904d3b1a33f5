import type { TeamEvent } from '@attendance/core/contract';
import { isOver } from '@attendance/core/rules';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefusedBanner } from '../../components/answers/RefusedBanner';
import { ActionButton } from '../../components/kit/ActionButton';
import { AddButton } from '../../components/kit/AddButton';
import { EmptyState } from '../../components/kit/EmptyState';
import { Column } from '../../components/kit/Layout';
import { dataOf, NotLoaded } from '../../components/kit/Loaded';
import { ListPage } from '../../components/kit/Page';
import { SectionTitle } from '../../components/kit/SectionTitle';
import { AgendaTools } from '../../components/schedule/AgendaTools';
import { BirthdayStrip } from '../../components/schedule/BirthdayStrip';
import { EventRow, NextEventCard } from '../../components/schedule/EventCards';
import { ReadOnlyBanner } from '../../components/schedule/ReadOnlyBanner';
import { TeamBand } from '../../components/schedule/TeamBand';
import { useEventsWhile } from '../../hooks/useEventsWhile';
import { useTeam } from '../../hooks/useTeam';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import { useUpcomingEvents } from '../../queries/events';

const renderRow = ({ item }: { item: TeamEvent }): ReactElement => <EventRow event={item} />;

const header = (
  <>
    <TeamBand />
    <ReadOnlyBanner />
    <RefusedBanner />
  </>
);

/** The cache may be days old, and events end while the screen is open. */
const isNotOver = (event: TeamEvent, now: number): boolean => !isOver(event, now);

function NoEvents({ onAdd }: { onAdd(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const blockedBy = useWriteBlock(team);
  const text = t(team.isCoach ? 'schedule.emptyCoach' : 'schedule.emptyMember');
  return (
    <EmptyState icon="calendar-blank-outline" title={t('schedule.emptyTitle')} text={text}>
      {team.isCoach && (
        <>
          <ActionButton icon="plus" label={t('schedule.newEvent')} blockedBy={blockedBy} onPress={onAdd} />
          <ActionButton
            kind="outline"
            label={t('schedule.invite')}
            onPress={() => navigation.navigate('Invite')}
          />
        </>
      )}
    </EmptyState>
  );
}

/** Home: the next event on top, and the later ones in a list. */
export function AgendaScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const blockedBy = useWriteBlock(team);
  const query = useUpcomingEvents(team.id);
  const events = useEventsWhile(dataOf(query), isNotOver);
  // Fixed when it is switched on: a row that vanished on a tap would put the next one under the thumb.
  const [only, setOnly] = useState<Set<string> | null>(null);

  const next = only ? undefined : events?.find((event) => !event.cancelled);
  const rows = useMemo(
    () => events?.filter((event) => (only ? only.has(event.id) : event !== next)),
    [events, only, next],
  );
  const addEvent = (): void => navigation.navigate('EventEditor', { teamId: team.id });
  // A cancelled event that was due before the next one must not get lost below it.
  const cancelledFirst = next && events ? events.indexOf(next) : 0;

  const top = events ? (
    <Column>
      <AgendaTools events={events} filtered={only !== null} onFilter={setOnly} />
      {rows?.slice(0, cancelledFirst).map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
      {next && <NextEventCard event={next} />}
      {!only && <BirthdayStrip />}
      {next && events.at(-1) !== next && <SectionTitle title={t('schedule.later')} />}
      {events.length === 0 && <NoEvents onAdd={addEvent} />}
    </Column>
  ) : (
    <NotLoaded query={query} />
  );

  return (
    <ListPage
      title={team.name}
      header={header}
      floating={
        team.isCoach &&
        events?.[0] && <AddButton label={t('schedule.newEvent')} blockedBy={blockedBy} onPress={addEvent} />
      }
      list={{
        data: rows?.slice(cancelledFirst),
        renderItem: renderRow,
        ListHeaderComponent: top,
        initialNumToRender: 3,
      }}
    />
  );
}
