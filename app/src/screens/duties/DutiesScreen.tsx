import type { Duty } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DutyForm } from '../../components/duties/DutyForm';
import { DutyPanel } from '../../components/duties/DutyPanel';
import { EventCaption } from '../../components/eventPages/EventCaption';
import { EventPart, type EventPartData } from '../../components/eventPages/EventPart';
import { ReadOnlyNote } from '../../components/eventPages/ReadOnlyNote';
import { ActionButton } from '../../components/kit/ActionButton';
import { EmptyState } from '../../components/kit/EmptyState';
import { Column } from '../../components/kit/Layout';
import { ListPage } from '../../components/kit/Page';
import { useTeam } from '../../hooks/useTeam';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import type { ScreenProps } from '../../navigation/routes';
import { useDuties } from '../../queries/duties';
import { openSheet } from '../../stores/sheets';

function DutiesPage({ event, people, part: duties }: EventPartData<Duty[]>): ReactNode {
  const { t } = useTranslation();
  const team = useTeam();
  const blocked = useWriteBlock(team) !== null;
  const assignable = people.all.filter(({ inTeam }) => inTeam);
  const openForm = (duty?: Duty): void =>
    openSheet(t(duty ? 'duties.edit' : 'duties.add'), (close) => (
      <DutyForm team={team} eventId={event.id} duty={duty} people={assignable} onDone={close} />
    ));

  return (
    <ListPage
      title={t('duties.title')}
      footer={
        team.isCoach && (
          <ActionButton icon="plus" label={t('duties.add')} disabled={blocked} onPress={openForm} />
        )
      }
      list={{
        data: duties,
        ListHeaderComponent: (
          <Column>
            <EventCaption event={event} />
            <ReadOnlyNote />
          </Column>
        ),
        ListEmptyComponent: (
          <EmptyState
            icon="clipboard-list-outline"
            title={t('duties.emptyTitle')}
            text={t(team.isCoach ? 'duties.emptyCoach' : 'duties.emptyMember')}
          />
        ),
        renderItem: ({ item }) => <DutyPanel duty={item} people={people} onEdit={() => openForm(item)} />,
      }}
    />
  );
}

export function DutiesScreen({ route }: ScreenProps<'Duties'>): ReactNode {
  const { t } = useTranslation();
  const { teamId, eventId } = route.params;
  return (
    <EventPart title={t('duties.title')} eventId={eventId} query={useDuties(teamId, eventId)}>
      {(data) => <DutiesPage {...data} />}
    </EventPart>
  );
}
