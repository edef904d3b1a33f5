import type { TeamEvent } from '@attendance/core/contract';
import { ownMemberIds, takesAnswers } from '@attendance/core/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventsWhile } from '../../hooks/useEventsWhile';
import { useTeam } from '../../hooks/useTeam';
import { useReadOnly } from '../../hooks/useWriteBlock';
import type { Queue } from '../../offline/queuedAnswers';
import { withQueue } from '../../offline/shownAnswers';
import { useAnswerQueue } from '../../offline/userQueue';
import { Chip } from '../kit/Chips';
import { GlyphButton } from '../kit/GlyphButton';
import { Row } from '../kit/Layout';

interface AgendaToolsProps {
  events: TeamEvent[];
  filtered: boolean;
  /** With the events that need an answer now, or with null for all. */
  onFilter(eventIds: Set<string> | null): void;
}

function waitingAmong(open: TeamEvent[], queue: Queue): TeamEvent[] {
  return open.filter((event) => withQueue(event, queue).answers.some(({ status }) => status === null));
}

/** `events` are those that are open for answers. */
function WaitingFilter({ events, filtered, onFilter }: AgendaToolsProps): ReactNode {
  const { t } = useTranslation();
  const count = useAnswerQueue(({ entries }) => waitingAmong(events, entries).length);
  const waitingIds = (): Set<string> =>
    new Set(waitingAmong(events, useAnswerQueue.getState().entries).map(({ id }) => id));
  return (
    <Chip
      role="checkbox"
      icon={count > 0 ? 'filter-variant' : 'check-all'}
      label={count > 0 ? t('schedule.needAnswer', { count }) : t('schedule.allAnswered')}
      chosen={filtered}
      disabled={count === 0 && !filtered}
      onPress={() => onFilter(filtered ? null : waitingIds())}
    />
  );
}

export function AgendaTools({ events, ...filter }: AgendaToolsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const readOnly = useReadOnly(team);
  const open = useEventsWhile(events, takesAnswers) ?? [];

  return (
    <Row gap={0}>
      <Row grow wrap>
        {events.length > 0 && !readOnly && <WaitingFilter events={open} {...filter} />}
        {ownMemberIds(team).length > 0 && (
          <Chip
            icon="plus"
            label={t('absences.addShort')}
            accessibleName={t('absences.add')}
            onPress={() => navigation.navigate('AbsenceEditor', { teamId: team.id })}
          />
        )}
      </Row>
      <GlyphButton
        icon="history"
        label={t('schedule.past')}
        onPress={() => navigation.navigate('PastEvents')}
      />
    </Row>
  );
}
