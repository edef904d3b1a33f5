import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { draftOf, newDraft } from '../../components/editor/eventDraft';
import { EventForm } from '../../components/editor/EventForm';
import { EventRemoval } from '../../components/editor/EventRemoval';
import { CoachesOnly } from '../../components/eventPages/CoachesOnly';
import { dataOf, NotLoaded } from '../../components/kit/Loaded';
import { Page } from '../../components/kit/Page';
import { useTeam } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';
import { useEventDetail, useUpcomingEvents } from '../../queries/events';
import { serverNow } from '../../stores/clock';

function NewEvent({ title }: { title: string }): ReactNode {
  const team = useTeam();
  const upcoming = useUpcomingEvents(team.id).data ?? [];
  return <EventForm title={title} draft={newDraft(team, upcoming, serverNow())} />;
}

function ExistingEvent({
  title,
  eventId,
  onDeleted,
}: {
  title: string;
  eventId: string;
  onDeleted(): void;
}): ReactNode {
  const team = useTeam();
  const query = useEventDetail(team.id, eventId);
  const event = dataOf(query);
  if (!event) {
    return (
      <Page title={title} noRefresh>
        <NotLoaded query={query} />
      </Page>
    );
  }
  return (
    <EventForm title={title} draft={draftOf(event, team)} event={event}>
      <EventRemoval event={event} onDeleted={onDeleted} />
    </EventForm>
  );
}

export function EventEditorScreen({ route, navigation }: ScreenProps<'EventEditor'>): ReactNode {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const title = t(eventId ? 'editor.editTitle' : 'schedule.newEvent');
  const [deleted, setDeleted] = useState(false);

  // The form goes first, so that it does not ask about unsaved changes to an event that is gone.
  useEffect(() => {
    if (deleted) navigation.pop(navigation.getState().routes.at(-2)?.name === 'Event' ? 2 : 1);
  }, [deleted, navigation]);
  if (deleted) return null;

  return (
    <CoachesOnly title={title}>
      {eventId ? (
        <ExistingEvent title={title} eventId={eventId} onDeleted={() => setDeleted(true)} />
      ) : (
        <NewEvent title={title} />
      )}
    </CoachesOnly>
  );
}
