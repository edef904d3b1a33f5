import { WEEKDAYS } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useDateTexts } from '../../hooks/useDateTexts';
import { MultiChoiceField } from './Chips';
import type { FieldProps } from './FieldFrame';

export function WeekdaysField(props: FieldProps<number[]>): ReactNode {
  const dates = useDateTexts();
  const choices = WEEKDAYS.map((value) => ({
    value,
    label: dates.weekday(value, 'short'),
    accessibleName: dates.weekday(value, 'long'),
  }));
  return <MultiChoiceField<number> {...props} choices={choices} />;
}
