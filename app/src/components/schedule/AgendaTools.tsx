import type { TeamEvent } from '@attendance/core/contract';
import { needsAnswer, ownMemberIds } from '@attendance/core/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../hooks/useTeam';
import { useReadOnly } from '../../hooks/useWriteBlock';
import { withQueue } from '../../offline/shownAnswers';
import { useAnswerQueue } from '../../offline/userQueue';
import { serverNow, useByClock } from '../../stores/clock';
import { Chip } from '../kit/Chips';
import { GlyphButton } from '../kit/GlyphButton';
import { Row } from '../kit/Layout';

interface AgendaToolsProps {
  events: TeamEvent[];
  filtered: boolean;
  /** With the events that need an answer now, or with null for all. */
  onFilter(eventIds: Set<string> | null): void;
}

export function AgendaTools({ events, filtered, onFilter }: AgendaToolsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const readOnly = useReadOnly(team);
  const queue = useAnswerQueue((state) => state.entries);
  const waitingAt = (now: number): TeamEvent[] =>
    readOnly ? [] : events.filter((event) => needsAnswer(event, withQueue(event, queue).answers, now));
  const count = useByClock((now) => waitingAt(now).length);
  const toggle = (): void =>
    onFilter(filtered ? null : new Set(waitingAt(serverNow()).map((event) => event.id)));

  return (
    <Row gap={0}>
      <Row grow wrap>
        {events.length > 0 && !readOnly && (
          <Chip
            role="checkbox"
            icon={count > 0 ? 'filter-variant' : 'check-all'}
            label={count > 0 ? t('schedule.needAnswer', { count }) : t('schedule.allAnswered')}
            chosen={filtered}
            disabled={count === 0 && !filtered}
            onPress={toggle}
          />
        )}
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
