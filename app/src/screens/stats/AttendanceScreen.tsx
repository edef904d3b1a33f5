import type { Attendance } from '@attendance/core/contract';
import { hasStarted } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CoachesOnly } from '../../components/eventPages/CoachesOnly';
import { EventCaption } from '../../components/eventPages/EventCaption';
import { EventPart, type EventPartData } from '../../components/eventPages/EventPart';
import { EmptyState } from '../../components/kit/EmptyState';
import { Page } from '../../components/kit/Page';
import { TickingPage } from '../../components/stats/TickingPage';
import type { ScreenProps } from '../../navigation/routes';
import { useAttendance } from '../../queries/stats';
import { useByClock } from '../../stores/clock';

function OnceStarted(data: EventPartData<Attendance>): ReactNode {
  const { t } = useTranslation();
  if (useByClock((now) => hasStarted(data.event, now))) return <TickingPage {...data} />;
  return (
    <Page title={t('attendance.title')}>
      <EventCaption event={data.event} />
      <EmptyState
        icon="timer-sand"
        title={t('attendance.notStartedTitle')}
        text={t('refusals.not_started')}
      />
    </Page>
  );
}

export function AttendanceScreen({ route }: ScreenProps<'Attendance'>): ReactNode {
  const { t } = useTranslation();
  const { teamId, eventId } = route.params;
  const title = t('attendance.title');
  return (
    <CoachesOnly title={title}>
      <EventPart title={title} eventId={eventId} query={useAttendance(teamId, eventId)}>
        {(data) => <OnceStarted {...data} />}
      </EventPart>
    </CoachesOnly>
  );
}
