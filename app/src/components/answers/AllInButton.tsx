import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerWindow } from '../../hooks/useAnswerWindow';
import { useTeam } from '../../hooks/useTeam';
import type { ShownEvent } from '../../offline/shownAnswers';
import { ActionButton } from '../kit/ActionButton';
import { tapStatus } from './giveAnswer';

/** A list row has no room for all three answers for everyone, so it offers the usual one. */
export function AllInButton({ event, eventName }: { event: ShownEvent; eventName: string }): ReactNode {
  const { t } = useTranslation();
  const team = useTeam();
  const { mayAnswer } = useAnswerWindow(team, event);
  if (event.answers.length < 2 || !mayAnswer) return null;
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
