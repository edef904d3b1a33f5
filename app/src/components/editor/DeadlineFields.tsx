import { deadlineBefore, seriesOccurrences } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../kit/Callout';
import { ChoiceField } from '../kit/Chips';
import { DateField, FieldPair } from '../kit/DateField';
import { Field } from '../kit/Field';
import { Panel } from '../kit/Panel';
import { closesAtOnce, deadlineChoice, type EditorContext, isShortNotice } from './draftDeadline';
import { checkSeries } from './draftRequests';
import { type DeadlineChoice, type EventDraft, instantOf } from './eventDraft';
import type { DraftFieldsProps } from './WhenFields';

const CHOICES = ['teamDefault', 'own', 'none'] as const;

function warningFor(
  draft: EventDraft,
  context: EditorContext,
): 'seriesPassed' | 'ownPassed' | 'defaultPassed' | null {
  const { team, now } = context;
  if (draft.repeats) {
    const series = checkSeries(draft, context).value;
    const hours = series?.deadlineHours;
    if (!series || typeof hours !== 'number') return null;
    const closed = seriesOccurrences(series, team.timeZone).some(({ startsAt }) =>
      closesAtOnce({ startsAt, deadlineAt: deadlineBefore(startsAt, hours) }, now),
    );
    return closed ? 'seriesPassed' : null;
  }
  if (draft.deadline !== 'own') return isShortNotice(draft, context) ? 'defaultPassed' : null;
  const startsAt = instantOf(draft, 'start', team.timeZone);
  const deadlineAt = instantOf(draft, 'deadline', team.timeZone);
  return startsAt && closesAtOnce({ startsAt, deadlineAt }, now) ? 'ownPassed' : null;
}

export function DeadlineFields({ form, context }: DraftFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { values } = form;
  const choice = deadlineChoice(values, context);
  const warning = warningFor(values, context);
  const hints = {
    teamDefault: t('editor.hoursBefore', { count: context.team.defaultDeadlineHours }),
    own: undefined,
    none: t('editor.untilStart'),
  };
  return (
    <Panel>
      <ChoiceField<DeadlineChoice>
        label={t('editor.deadline')}
        choices={CHOICES.map((value) => ({ value, label: t(`editor.${value}`) }))}
        hint={hints[choice]}
        {...form.bind('deadline')}
        value={choice}
      />
      {choice === 'own' &&
        (values.repeats ? (
          <Field label={t('editor.deadlineHours')} inputMode="numeric" {...form.bind('deadlineHours')} />
        ) : (
          <FieldPair>
            <DateField label={t('editor.deadlineDay')} {...form.bind('deadlineDay')} />
            <DateField mode="time" label={t('editor.deadlineTime')} {...form.bind('deadlineTime')} />
          </FieldPair>
        ))}
      {warning && <Callout tone="unsure" icon="timer-sand" text={t(`editor.${warning}`)} />}
    </Panel>
  );
}
