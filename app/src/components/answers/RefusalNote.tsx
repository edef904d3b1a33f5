import { groupOf } from '@attendance/core/rules';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { type AnswerSpot, dismissRefusal } from '../../offline/queueAnswer';
import type { RefusedAnswer } from '../../offline/queuedAnswers';
import { ActionButton } from '../kit/ActionButton';
import { Callout } from '../kit/Callout';
import { giveAnswer } from './giveAnswer';

export function notSavedText(refused: RefusedAnswer, why: string = t(`refusals.${refused.refusal}`)): string {
  const status = refused.status ? t(`answers.group.${refused.status}`) : t('answers.withdraw');
  return t('answers.notSaved', { status, why });
}

interface RefusalNoteProps {
  spot: AnswerSpot;
  refused: RefusedAnswer;
  mayAnswer: boolean;
}

/** Stays on the answer until the user has dealt with it. */
export function RefusalNote({ spot, refused, mayAnswer }: RefusalNoteProps): ReactNode {
  const dismiss = (): void => dismissRefusal(refused.opId);
  if (refused.refusal !== 'answer_changed') {
    return (
      <Callout tone="out" text={notSavedText(refused)}>
        <ActionButton small kind="outline" label={t('answers.ok')} onPress={dismiss} />
      </Callout>
    );
  }
  const { answer } = spot;
  const name = answer.source !== 'absence' && answer.status && answer.answeredByName;
  const why = name
    ? t('answers.theyAnswered', { name, status: t(`answers.group.${groupOf(answer)}`) })
    : undefined;
  const insist = (): void => giveAnswer([spot], refused.status, refused.reason);
  return (
    <Callout tone="out" text={notSavedText(refused, why)}>
      <ActionButton small kind="outline" label={t('answers.keepTheirs')} onPress={dismiss} />
      <ActionButton small label={t('answers.useMine')} disabled={!mayAnswer} onPress={insist} />
    </Callout>
  );
}
