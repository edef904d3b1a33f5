import type { TeamEvent } from '@attendance/core/contract';
import { type Day, daysTouched, wallClock } from '@attendance/core/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateTexts } from '../../hooks/useDateTexts';
import { useTeam } from '../../hooks/useTeam';

interface EventTexts {
  firstDay: Day;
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
}: TeamEvent): EventTexts {
  const { t } = useTranslation();
  const dates = useDateTexts();
  const { timeZone } = useTeam();
  return useMemo(() => {
    const { from, to } = daysTouched({ startsAt, endsAt }, timeZone);
    const meet = meetAt ? wallClock(meetAt, timeZone) : null;
    const meetDay = meet && meet.day !== from ? `${dates.day(meet.day)} ` : '';
    const fixture = [opponent && t('schedule.against', { opponent }), homeAway && t(`schedule.${homeAway}`)];
    return {
      firstDay: from,
      days: from === to ? dates.day(from) : `${dates.day(from)} – ${dates.day(to)}`,
      times: `${wallClock(startsAt, timeZone).time}–${wallClock(endsAt, timeZone).time}`,
      meeting: meet && t('schedule.meet', { when: meetDay + meet.time }),
      fixture: fixture.filter(Boolean).join(' · '),
      name: `${title}, ${dates.day(from)}`,
    };
  }, [title, startsAt, endsAt, meetAt, opponent, homeAway, timeZone, dates, t]);
}
