import type { CarpoolList } from '@attendance/core/contract';
import { mayActFor } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CarOfferForm } from '../../components/carpools/CarOfferForm';
import { CarPanel } from '../../components/carpools/CarPanel';
import { EventCaption } from '../../components/eventPages/EventCaption';
import { EventPart, type EventPartData } from '../../components/eventPages/EventPart';
import { ReadOnlyNote } from '../../components/eventPages/ReadOnlyNote';
import { ActionButton } from '../../components/kit/ActionButton';
import { Avatar } from '../../components/kit/Avatar';
import { EmptyState } from '../../components/kit/EmptyState';
import { Column } from '../../components/kit/Layout';
import { PanelRow } from '../../components/kit/ListRow';
import { ListPage } from '../../components/kit/Page';
import { SectionTitle } from '../../components/kit/SectionTitle';
import { Words } from '../../components/kit/Words';
import { useTeam } from '../../hooks/useTeam';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import type { ScreenProps } from '../../navigation/routes';
import { useCarpools } from '../../queries/carpools';
import { openSheet } from '../../stores/sheets';

function CarpoolsPage({ event, people, part }: EventPartData<CarpoolList>): ReactNode {
  const { t } = useTranslation();
  const team = useTeam();
  const blocked = useWriteBlock(team) !== null;
  const cars = part.items;
  const seated = new Set(cars.flatMap((car) => [car.driverMemberId, ...car.riderMemberIds]));
  const unseated = people.all.filter(({ id, inTeam }) => inTeam && !seated.has(id) && mayActFor(team, id));
  const waitingIds = new Set(part.noRideMemberIds);
  const waiting = people.all.filter(({ id }) => waitingIds.has(id));

  const offerLabel = t(unseated.some(({ mine }) => mine) ? 'carpools.drive' : 'carpools.addCar');
  const offer = (): void =>
    openSheet(offerLabel, (close) => (
      <CarOfferForm team={team} eventId={event.id} drivers={unseated} onDone={close} />
    ));

  return (
    <ListPage
      title={t('carpools.title')}
      footer={
        unseated.length > 0 && (
          <ActionButton icon="car" label={offerLabel} disabled={blocked} onPress={offer} />
        )
      }
      list={{
        gap: 8,
        data: waiting,
        ListHeaderComponent: (
          <Column>
            <EventCaption event={event} />
            <ReadOnlyNote />
            {cars.length === 0 && (
              <EmptyState icon="car" title={t('carpools.emptyTitle')} text={t('carpools.emptyText')} />
            )}
            {cars.map((car) => (
              <CarPanel key={car.id} car={car} people={people} unseated={unseated} />
            ))}
            <SectionTitle title={t('carpools.noRide')} count={waiting.length} />
          </Column>
        ),
        ListEmptyComponent: (
          <Words look="detail" ink="muted" style={{ paddingHorizontal: 4 }}>
            {t('carpools.allSeated')}
          </Words>
        ),
        renderItem: ({ item: { name, photoUrl } }) => (
          <PanelRow title={name} leading={<Avatar name={name} url={photoUrl} size={32} />} />
        ),
      }}
    />
  );
}

export function CarpoolsScreen({ route }: ScreenProps<'Carpools'>): ReactNode {
  const { t } = useTranslation();
  const { teamId, eventId } = route.params;
  return (
    <EventPart title={t('carpools.title')} eventId={eventId} query={useCarpools(teamId, eventId)}>
      {(data) => <CarpoolsPage {...data} />}
    </EventPart>
  );
}
