import { type Day, type DayRange, daysOf, shiftDay, weekdayOf } from './calendar';

export interface AbsencePeriod {
  from: Day;
  /** Null is "until further notice". */
  to: Day | null;
  /** Null is every day. */
  weekdays: readonly number[] | null;
}

export function absenceCovers(absence: AbsencePeriod, days: DayRange): boolean {
  const from = absence.from > days.from ? absence.from : days.from;
  const to = absence.to !== null && absence.to < days.to ? absence.to : days.to;
  if (from > to) return false;
  const { weekdays } = absence;
  return weekdays === null || daysOf({ from, to }).some((day) => weekdays.includes(weekdayOf(day)));
}

/** The first of a member's absences that overlaps these days, which for an event are its `daysTouched`. */
export function coveringAbsence<A extends AbsencePeriod>(absences: readonly A[], days: DayRange): A | null {
  return absences.find((absence) => absenceCovers(absence, days)) ?? null;
}

export type AbsencePhase = 'current' | 'upcoming' | 'past';

export function absencePhase(absence: AbsencePeriod, today: Day): AbsencePhase {
  if (absence.from > today) return 'upcoming';
  return absence.to !== null && absence.to < today ? 'past' : 'current';
}

/** "I'm back": the absence ends yesterday. Null when its first day of absence has not passed, so nothing is left. */
export function endedOnReturn<A extends AbsencePeriod>(absence: A, today: Day): A | null {
  const to = shiftDay(today, -1);
  const firstWeek = { from: absence.from, to: shiftDay(absence.from, 6) };
  return absenceCovers({ ...absence, to }, firstWeek) ? { ...absence, to } : null;
}
