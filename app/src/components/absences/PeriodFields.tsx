import { type Day, type DayRange, isRealDay, shiftDay, weekOf } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckedForm } from '../../forms/useCheckedForm';
import { CheckField } from '../kit/CheckField';
import { ChoiceField } from '../kit/Chips';
import { DateField, FieldPair } from '../kit/DateField';
import { Column } from '../kit/Layout';
import { WeekdaysField } from '../kit/WeekdaysField';
import type { AbsenceValues } from './absenceForm';

const SHORTCUTS = ['today', 'thisWeek', 'nextWeek'] as const;
type Shortcut = (typeof SHORTCUTS)[number];

function shortcutDays(today: Day): Record<Shortcut, DayRange> {
  return {
    today: { from: today, to: today },
    thisWeek: { from: today, to: weekOf(today).to },
    nextWeek: weekOf(shiftDay(today, 7)),
  };
}

export function PeriodFields({ form, today }: { form: CheckedForm<AbsenceValues>; today: Day }): ReactNode {
  const { t } = useTranslation();
  const { from, to, openEnded, byWeekday } = form.values;
  const days = shortcutDays(today);
  const shortcut = SHORTCUTS.find((name) => !openEnded && days[name].from === from && days[name].to === to);
  // Moving the first day past the last takes the last along.
  const moveStart = (day: Day): void => form.change({ from: day, to: isRealDay(day) && day > to ? day : to });

  return (
    <>
      <ChoiceField<Shortcut | undefined>
        label={t('absences.when')}
        choices={SHORTCUTS.map((value) => ({ value, label: t(`absences.shortcuts.${value}`) }))}
        value={shortcut}
        onChange={(name) => name && form.change({ ...days[name], openEnded: false })}
      />
      <FieldPair>
        <DateField label={t('absences.from')} {...form.bind('from')} onChange={moveStart} />
        {!openEnded && <DateField label={t('absences.to')} {...form.bind('to')} />}
      </FieldPair>
      <Column gap={0}>
        <CheckField label={t('absences.openEnded')} {...form.bind('openEnded')} />
        <CheckField label={t('absences.onlyWeekdays')} {...form.bind('byWeekday')} />
      </Column>
      {byWeekday && <WeekdaysField label={t('absences.weekdays')} {...form.bind('weekdays')} />}
    </>
  );
}
