import { shiftYears } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useToday } from '../../stores/clock';
import { DateField } from '../kit/DateField';
import type { FieldProps } from '../kit/FieldFrame';

/** An empty picker opens `likelyAge` years ago, which saves scrolling. */
export function BirthdayField({
  likelyAge,
  ...field
}: FieldProps<string> & { likelyAge: number }): ReactNode {
  return <DateField {...field} startAt={shiftYears(useToday('UTC'), -likelyAge)} />;
}
