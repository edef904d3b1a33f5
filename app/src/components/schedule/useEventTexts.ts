import { type Day, daysTouched, wallClock } from '@attendance/core/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateTexts } from '../../hooks/useDateTexts';
import type { EventOutline } from '../../hooks/useEventOutline';
import { useTeam } from '../../hooks/useTeam';
import { needsYear } from '../../i18n/dateTexts';
import { useToday } from '../../stores/clock';

interface EventTexts {
  firstDay: Day;
  oneDay: boolean;
  /** Null where it is obvious. */
  year: string | null;
  /** "Tue 11 May", or a span of days. */
  days: string;
  /** "17:00–18:30" */
  times: string;
  meeting: string | null;
  /** "vs Rovers · Home game" */
  fixture: string;
  /** Tells one training from the next, for a screen reader. */
  name: string;
}

/** An event in words, in the team's zone. */
export function useEventTexts({
  title,
  startsAt,
  endsAt,
  meetAt,
  opponent,
  homeAway,
}: EventOutline): EventTexts {
  const { t } = useTranslation();
  const dates = useDateTexts();
  const { timeZone } = useTeam();
  const today = useToday(timeZone);
  return useMemo(() => {
    const { from, to } = daysTouched({ startsAt, endsAt }, timeZone);
    const meet = meetAt ? wallClock(meetAt, timeZone) : null;
    const meetDay = meet && meet.day !== from ? `${dates.day(meet.day)} ` : '';
    const fixture = [opponent && t('schedule.against', { opponent }), homeAway && t(`schedule.${homeAway}`)];
    const year = needsYear(to, today) ? to.slice(0, 4) : null;
    const span = from === to ? dates.day(from) : `${dates.day(from)} – ${dates.day(to)}`;
    return {
      firstDay: from,
      oneDay: from === to,
      year,
      days: year ? `${span} ${year}` : span,
      times: `${wallClock(startsAt, timeZone).time}–${wallClock(endsAt, timeZone).time}`,
      meeting: meet && t('schedule.meet', { when: meetDay + meet.time }),
      fixture: fixture.filter(Boolean).join(' · '),
      name: `${title}, ${dates.day(from)}`,
    };
  }, [title, startsAt, endsAt, meetAt, opponent, homeAway, timeZone, today, dates, t]);
}
