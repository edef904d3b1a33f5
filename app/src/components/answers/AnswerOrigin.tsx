import type { Team } from '@attendance/core/contract';
import { groupOf } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateTexts } from '../../hooks/useDateTexts';
import type { ShownAnswer } from '../../offline/shownAnswers';
import { useToday } from '../../stores/clock';
import { useAccount } from '../../stores/session';
import { absenceText, kindText } from '../absences/absenceTexts';
import { InfoLine } from '../kit/InfoLine';
import { Words } from '../kit/Words';

interface AnswerOriginProps {
  team: Team;
  answer: ShownAnswer;
  /** Shortens the reason, and leaves out the dates of an absence. */
  brief?: boolean;
}

function Author({ team, answer, brief }: AnswerOriginProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateTexts();
  const today = useToday(team.timeZone);
  const mine = useAccount((account) => account.user?.id === answer.answeredBy);
  const { source, absence, updatedAt } = answer;

  if (answer.pending) return <InfoLine small icon="cloud-upload-outline" text={t('answers.pending')} />;
  let text: string = t('answers.group.none');
  if (source === 'absence') {
    const named = absence && (brief ? kindText(absence.kind) : absenceText(absence, dates, today));
    text = named ? t('answers.byNamedAbsence', { absence: named }) : t('answers.byAbsence');
  } else if (source && updatedAt) {
    text = t(`answers.by.${mine ? 'you' : source}`, {
      name: answer.answeredByName ?? t('common.formerMember'),
      when: dates.nearMoment(updatedAt, team.timeZone, today),
    });
  }
  return (
    <Words look="caption" ink={source === 'absence' ? 'out' : 'muted'}>
      {text}
    </Words>
  );
}

/** Where an answer came from: who gave it and when, or which absence did, with its reason. */
export function AnswerOrigin(props: AnswerOriginProps): ReactNode {
  const { t } = useTranslation();
  const { answer } = props;
  const status = t(`answers.group.${groupOf(answer)}`);
  return (
    <>
      {answer.reason && (
        <Words look="detail" numberOfLines={props.brief ? 1 : undefined}>
          {t('answers.quoted', { reason: answer.reason })}
        </Words>
      )}
      <Author {...props} />
      {answer.despiteAbsence && (
        <InfoLine
          small
          icon="alert-circle-outline"
          ink="unsure"
          text={t('answers.despiteAbsence', { status })}
        />
      )}
    </>
  );
}
