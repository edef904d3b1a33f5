import type { TeamEvent } from '@attendance/core/contract';
import { explicitPart, ownMemberIds } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerWindow } from '../../hooks/useAnswerWindow';
import { useShownEvent } from '../../hooks/useShownEvent';
import { useTeam } from '../../hooks/useTeam';
import { Column, Row } from '../kit/Layout';
import { Words } from '../kit/Words';
import { AnswerButtons } from './AnswerButtons';
import { tapStatus } from './giveAnswer';
import { PersonAnswer, type PersonAnswerProps } from './PersonAnswer';

interface MyAnswersProps extends Pick<PersonAnswerProps, 'size' | 'eventName'> {
  event: TeamEvent;
}

/** One row of buttons for each person that I answer for, and one for all of them. */
export function MyAnswers({ event: stored, ...look }: MyAnswersProps): ReactNode {
  const event = useShownEvent(stored);
  const { t } = useTranslation();
  const team = useTeam();
  const { mayAnswer } = useAnswerWindow(team, event);
  const mine = ownMemberIds(team);
  const answers = event.answers.filter((answer) => mine.includes(answer.memberId));
  const [first, ...others] = answers.map((answer) => explicitPart(answer)?.status ?? null);

  return (
    <Column gap={look.size === 'row' ? 8 : 12}>
      {answers.map((answer) => (
        <PersonAnswer
          key={answer.memberId}
          {...look}
          team={team}
          event={event}
          answer={answer}
          mayAnswer={mayAnswer}
        />
      ))}
      {answers.length > 1 && mayAnswer && look.size !== 'row' && (
        <Row>
          <Words look="label" ink="muted">
            {t('answers.everyone')}
          </Words>
          <AnswerButtons
            compact
            name={t('answers.everyone')}
            eventName={look.eventName}
            status={others.every((status) => status === first) ? (first ?? null) : null}
            automatic={false}
            disabled={false}
            onTap={(status) =>
              tapStatus(
                answers.map((answer) => ({ team, event, answer })),
                status,
              )
            }
          />
        </Row>
      )}
    </Column>
  );
}
