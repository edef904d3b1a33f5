export const RECENT_EVENTS = 10;

export interface Tally {
  present: number;
  ticked: number;
}

/** Null when nothing was ticked, which is not the same as never having come. */
export function attendanceRate({ present, ticked }: Tally): number | null {
  return ticked === 0 ? null : present / ticked;
}

export function sumTallies(tallies: readonly Tally[]): Tally {
  return tallies.reduce(
    (sum, { present, ticked }) => ({ present: sum.present + present, ticked: sum.ticked + ticked }),
    { present: 0, ticked: 0 },
  );
}
