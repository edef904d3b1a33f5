import { type Day, daysOf, isRealDay, shiftYears, weekOf } from './calendar';
import { ADULT_AGE } from './limits';

export function isAdultOn(birthday: Day, today: Day): boolean {
  return shiftYears(birthday, ADULT_AGE) <= today;
}

/** The day from Monday to Sunday of this week on which a birthday (`MM-DD`) falls, or null. */
export function birthdayInWeek(monthDay: string, today: Day): Day | null {
  const celebrated = (day: Day): boolean => {
    const thatYear = `${day.slice(0, 4)}-${monthDay}`;
    return isRealDay(thatYear) ? day === thatYear : day.endsWith('02-28');
  };
  return daysOf(weekOf(today)).find(celebrated) ?? null;
}
