import { type Day, shiftDay } from './calendar';

export interface SeasonSpan {
  startDate: Day;
  endDate: Day;
}

export function seasonHolds(season: SeasonSpan, day: Day): boolean {
  return season.startDate <= day && day <= season.endDate;
}

export function seasonsOverlap(a: SeasonSpan, b: SeasonSpan): boolean {
  return a.startDate <= b.endDate && b.startDate <= a.endDate;
}

/** The season for a day that none of `others` holds: 1 July to 30 June, as far as they leave room. */
export function defaultSeasonFor(day: Day, others: readonly SeasonSpan[]): SeasonSpan & { name: string } {
  const year = Number(day.slice(0, 4)) - (day.slice(5) < '07-01' ? 1 : 0);
  let startDate = `${year}-07-01`;
  let endDate = `${year + 1}-06-30`;
  for (const other of others) {
    if (other.endDate < day && other.endDate >= startDate) startDate = shiftDay(other.endDate, 1);
    if (other.startDate > day && other.startDate <= endDate) endDate = shiftDay(other.startDate, -1);
  }
  return { name: `${year}/${String(year + 1).slice(2)}`, startDate, endDate };
}
