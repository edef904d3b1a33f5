import { birthdayInWeek } from '@attendance/core/rules';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateTexts } from '../../hooks/useDateTexts';
import { useTeam } from '../../hooks/useTeam';
import { useMembers } from '../../queries/members';
import { useToday } from '../../stores/clock';
import { PanelRow } from '../kit/ListRow';

export const BirthdayStrip = memo(function BirthdayStrip(): ReactNode {
  const { t } = useTranslation();
  const dates = useDateTexts();
  const team = useTeam();
  const today = useToday(team.timeZone);
  const birthdays = (useMembers(team.id).data ?? [])
    .flatMap(({ name, birthdayMonthDay }) => {
      const day = birthdayInWeek(birthdayMonthDay, today);
      return day ? [{ name, day }] : [];
    })
    .sort((a, b) => a.day.localeCompare(b.day));
  if (birthdays.length === 0) return null;
  const subline = birthdays.map(({ name, day }) => `${name} (${dates.nearDay(day, today)})`).join(', ');
  return <PanelRow icon="cake-variant-outline" title={t('schedule.birthdays')} subline={subline} />;
});
