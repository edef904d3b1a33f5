import type { AbsenceKind, AbsencePeriod, Day } from '@attendance/core/rules';
import { t } from 'i18next';
import type { DateTexts } from '../../i18n/dateTexts';
import type { GlyphName } from '../kit/Glyph';

export const KIND_ICONS: Record<AbsenceKind, GlyphName> = {
  holiday: 'beach',
  injury: 'bandage',
  illness: 'thermometer',
  other: 'dots-horizontal-circle-outline',
};

/** The kind is null for a teammate, who learns only that someone is away. */
export function kindText(kind: AbsenceKind | null): string {
  return kind ? t(`absences.kinds.${kind}`) : t('absences.away');
}

export function periodText(
  period: Omit<AbsencePeriod, 'weekdays'> & Partial<AbsencePeriod>,
  dates: DateTexts,
  today: Day,
): string {
  const from = dates.nearDay(period.from, today);
  let range = t('absences.rangeOpen', { from }) as string;
  if (period.to === period.from) range = from;
  else if (period.to) range = t('absences.range', { from, to: dates.nearDay(period.to, today) });
  const weekdays = period.weekdays?.map((weekday) => dates.weekday(weekday, 'short')).join(', ');
  return weekdays ? t('absences.rangeWeekdays', { range, weekdays }) : range;
}

/** "Holiday, Mon 10 May – Fri 14 May" */
export function absenceText(
  absence: Parameters<typeof periodText>[0] & { kind: AbsenceKind | null },
  dates: DateTexts,
  today: Day,
): string {
  return `${kindText(absence.kind)}, ${periodText(absence, dates, today)}`;
}
