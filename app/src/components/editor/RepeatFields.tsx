import { seriesDays } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckField } from '../kit/CheckField';
import { DateField } from '../kit/DateField';
import { Panel } from '../kit/Panel';
import { WeekdaysField } from '../kit/WeekdaysField';
import { checkSeries, weeklyPlan } from './draftRequests';
import type { DraftFieldsProps } from './WhenFields';

export function RepeatFields({ form, context }: DraftFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { values } = form;
  const { weekdays, endDate } = weeklyPlan(values);
  const series = values.repeats ? checkSeries(values, context).value : undefined;
  return (
    <Panel>
      <CheckField label={t('editor.repeat')} {...form.bind('repeats')} />
      {values.repeats && (
        <>
          <WeekdaysField label={t('editor.weekdays')} {...form.bind('weekdays')} value={weekdays} />
          <DateField
            label={t('editor.until')}
            hint={series && t('editor.eventCount', { count: seriesDays(series).length })}
            {...form.bind('untilDay')}
            value={endDate}
          />
        </>
      )}
    </Panel>
  );
}
