import { type Day, daysBetween, type Language, type Moment, wallClock } from '@attendance/core/rules';
import { t } from 'i18next';

export interface DateTexts {
  locale: string;
  /** Tue 11 May */
  day(day: Day): string;
  /** 11 May 2027 */
  dayWithYear(day: Day): string;
  /** May */
  month(day: Day): string;
  weekday(isoWeekday: number, width: 'short' | 'long'): string;
  /** "today", "tomorrow", "Tue 11 May", and with the year where that is not obvious. For use inside a sentence. */
  nearDay(day: Day, today: Day): string;
  /** "tomorrow 17:00", in the team's zone. */
  nearMoment(moment: Moment, timeZone: string, today: Day): string;
}

const NEAR_DAYS = { [-1]: 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' } as const;
const YEAR_OBVIOUS_DAYS = 180;

export function needsYear(day: Day, today: Day): boolean {
  return Math.abs(daysBetween(today, day)) > YEAR_OBVIOUS_DAYS;
}

function buildDateTexts(locale: string): DateTexts {
  // Each formatter is made on first use: making one is slow, above all on a phone.
  const formatter = (options: Intl.DateTimeFormatOptions): ((day: Day) => string) => {
    let format: Intl.DateTimeFormat | undefined;
    return (day) =>
      (format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' })).format(
        new Date(`${day}T12:00:00Z`),
      );
  };
  const weekdays = { short: formatter({ weekday: 'short' }), long: formatter({ weekday: 'long' }) };
  const day = formatter({ weekday: 'short', day: 'numeric', month: 'short' });
  const dayWithYear = formatter({ day: 'numeric', month: 'short', year: 'numeric' });

  const nearDay = (shown: Day, today: Day): string => {
    const distance = daysBetween(today, shown);
    if (distance === -1 || distance === 0 || distance === 1) return t(NEAR_DAYS[distance]);
    return needsYear(shown, today) ? dayWithYear(shown) : day(shown);
  };

  return {
    locale,
    day,
    dayWithYear,
    month: formatter({ month: 'short' }),
    // The year 2024 began on a Monday.
    weekday: (isoWeekday, width) => weekdays[width](`2024-01-0${isoWeekday}`),
    nearDay,
    nearMoment(moment, timeZone, today) {
      const local = wallClock(moment, timeZone);
      return `${nearDay(local.day, today)} ${local.time}`;
    },
  };
}

const DATE_TEXTS = { en: buildDateTexts('en-GB'), de: buildDateTexts('de') };

export function dateTextsIn(language: Language): DateTexts {
  return DATE_TEXTS[language];
}

export function asSentenceStart(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
