import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerWindow } from '../../hooks/useAnswerWindow';
import { useDateTexts } from '../../hooks/useDateTexts';
import type { EventOutline } from '../../hooks/useEventOutline';
import { useTeam } from '../../hooks/useTeam';
import { useToday } from '../../stores/clock';
import { InfoLine } from '../kit/InfoLine';

/** Until when one can answer or, once the buttons are closed, why. */
export const DeadlineLine = memo(function DeadlineLine({
  event,
  small,
}: {
  event: EventOutline;
  small?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDateTexts();
  const team = useTeam();
  const today = useToday(team.timeZone);
  const { closedBy, mayAnswer } = useAnswerWindow(team, event);

  if (!closedBy) {
    const when = event.deadlineAt && dates.nearMoment(event.deadlineAt, team.timeZone, today);
    const text = when ? t('answers.answerBy', { when }) : t('answers.answerUntilStart');
    return <InfoLine small={small} icon="timer-sand" text={text} />;
  }
  const state = t(`answers.closed.${closedBy}`);
  const why = mayAnswer ? t('answers.coachMayChange', { state }) : t(`refusals.${closedBy}`);
  const cancelled = closedBy === 'event_cancelled';
  return (
    <InfoLine
      small={small}
      icon={cancelled ? 'cancel' : 'lock-outline'}
      ink={cancelled ? 'out' : 'unsure'}
      text={small ? state : why}
    />
  );
});
