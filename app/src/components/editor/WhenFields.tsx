import { dayIn, hasStarted, weekdayOf } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckedForm } from '../../forms/useCheckedForm';
import { useDateTexts } from '../../hooks/useDateTexts';
import { deviceTimeZone } from '../../platform/deviceLocale';
import { CheckField } from '../kit/CheckField';
import { DateField, FieldPair } from '../kit/DateField';
import { InfoLine } from '../kit/InfoLine';
import { Panel } from '../kit/Panel';
import type { EditorContext } from './draftDeadline';
import { type EventDraft, instantOf, withStart } from './eventDraft';

export interface DraftFieldsProps {
  form: CheckedForm<EventDraft>;
  context: EditorContext;
}

export function WhenFields({ form, context: { team, now, original } }: DraftFieldsProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateTexts();
  const { values } = form;
  const startDay = dayIn(values.anchor, 'UTC');
  const startsAt = instantOf(values, 'start', team.timeZone);
  const movedIntoPast =
    startsAt !== null && values.anchor !== original?.anchor && hasStarted({ startsAt }, now);
  // An end that was refused may be meant for the next day, so the field for that shows too.
  const spansDays =
    values.type === 'tournament' || values.endDay !== startDay || form.errorAt('endTime') !== null;
  return (
    <Panel>
      <FieldPair>
        <DateField
          label={t(spansDays ? 'editor.firstDay' : 'editor.day')}
          hint={startsAt ? dates.weekday(weekdayOf(startDay), 'long') : undefined}
          {...form.bind('startDay')}
          onChange={(day) => form.change(withStart(values, { startDay: day }))}
        />
        {spansDays && <DateField label={t('editor.lastDay')} {...form.bind('endDay')} />}
      </FieldPair>
      <FieldPair>
        <DateField
          mode="time"
          label={t('editor.start')}
          {...form.bind('startTime')}
          onChange={(startTime) => form.change(withStart(values, { startTime }))}
        />
        <DateField mode="time" label={t('editor.end')} {...form.bind('endTime')} />
      </FieldPair>
      {movedIntoPast && <InfoLine small icon="history" ink="unsure" text={t('editor.inThePast')} />}
      {team.timeZone !== deviceTimeZone() && (
        <InfoLine small icon="clock-outline" text={t('schedule.teamTime', { zone: team.timeZone })} />
      )}
      <CheckField label={t('editor.meet')} {...form.bind('meets')} />
      {values.meets && (
        <DateField
          mode="time"
          label={t('editor.meetTime')}
          {...form.bind('meetTime')}
          onChange={(meetTime) => form.change({ meetTime, meetDay: startDay })}
        />
      )}
    </Panel>
  );
}
