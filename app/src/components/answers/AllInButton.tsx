import type { TeamEvent } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerWindow } from '../../hooks/useAnswerWindow';
import { useShownEvent } from '../../hooks/useShownEvent';
import { useTeam } from '../../hooks/useTeam';
import { ActionButton } from '../kit/ActionButton';
import { tapStatus } from './giveAnswer';

/** A list row has no room for all three answers for everyone, so it offers the usual one. */
export function AllInButton({
  event: stored,
  eventName,
}: {
  event: TeamEvent;
  eventName: string;
}): ReactNode {
  const event = useShownEvent(stored);
  const { t } = useTranslation();
  const team = useTeam();
  const { mayAnswer } = useAnswerWindow(team, event);
  if (!mayAnswer) return null;
  return (
    <ActionButton
      kind="link"
      label={t('answers.allIn')}
      accessibleName={t('answers.forPerson', { action: t('answers.allIn'), name: eventName })}
      disabled={event.answers.every((answer) => answer.status === 'in')}
      onPress={() =>
        tapStatus(
          event.answers.map((answer) => ({ team, event, answer })),
          'in',
        )
      }
    />
  );
}
