import type { EventDetail } from '@attendance/core/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventOutline } from '../../hooks/useEventOutline';
import { GlyphDisc } from '../kit/Avatar';
import { ListRow } from '../kit/ListRow';
import { Panel } from '../kit/Panel';
import { Tag } from '../kit/Tag';

/** The event's cars and open duties in brief, each leading to its own screen. */
export const EventLinks = memo(function EventLinks({
  event,
}: {
  event: EventOutline<EventDetail>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cars, openDuties } = event;
  const params = { teamId: event.teamId, eventId: event.id };
  const freeSeats = cars.reduce((sum, car) => sum + car.seats - car.riders, 0);
  const carSummary = [
    t('carpools.cars', { count: cars.length }),
    t('carpools.freeSeats', { count: freeSeats }),
  ];
  return (
    <Panel>
      <ListRow
        leading={<GlyphDisc icon="car" size={40} />}
        title={t('carpools.title')}
        subline={cars.length > 0 ? carSummary.join(' · ') : t('carpools.emptyTitle')}
        onPress={() => navigation.navigate('Carpools', params)}
      />
      <ListRow
        leading={<GlyphDisc icon="clipboard-list-outline" size={40} />}
        title={t('duties.title')}
        subline={t('duties.openCount', { count: openDuties.length })}
        tags={
          openDuties.length > 0 &&
          openDuties.map(({ id, title }) => <Tag key={id} tone="unsure" text={title} />)
        }
        onPress={() => navigation.navigate('Duties', params)}
      />
    </Panel>
  );
});
