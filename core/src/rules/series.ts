import {
  type Day,
  daysOf,
  instantAt,
  MINUTE_MS,
  type Time,
  toInstant,
  toMillis,
  weekdayOf,
} from './calendar';

export interface WeeklyPlan {
  weekdays: readonly number[];
  startDate: Day;
  endDate: Day;
}

export function seriesDays(plan: WeeklyPlan): Day[] {
  return daysOf({ from: plan.startDate, to: plan.endDate }).filter((day) =>
    plan.weekdays.includes(weekdayOf(day)),
  );
}

/** Every occurrence starts at the same wall-clock time, also across a clock change. */
export function seriesOccurrences(
  plan: WeeklyPlan & { startTime: Time; durationMin: number },
  timeZone: string,
): { startsAt: string; endsAt: string }[] {
  return seriesDays(plan).map((day) => {
    const startsAt = instantAt(day, plan.startTime, timeZone);
    return { startsAt, endsAt: toInstant(toMillis(startsAt) + plan.durationMin * MINUTE_MS) };
  });
}
