// The rule for answers and absences, stated a second time as plainly as possible. It shares no code with the
// server or core, and finds midnights by walking along the clock.

const QUARTER_HOUR = 15 * 60_000;
const DAY = 24 * 60 * 60_000;

export interface NaiveEvent {
  id: string;
  seriesId: string | null;
  start: number;
  end: number;
  deadline: number | null;
  locked: boolean;
  cancelled: boolean;
}

export interface NaiveAbsence {
  id: string;
  memberId: string;
  from: string;
  to: string | null;
  weekdays: number[] | null;
}

export interface NaiveAnswer {
  status: string | null;
  source: string | null;
  reason: string | null;
  version: number;
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);
}

const midnights = new Map<string, number>();

/** The first instant at which the zone's calendar shows this day. */
export function midnight(day: string, timeZone: string): number {
  let instant = midnights.get(day + timeZone);
  if (instant === undefined) {
    const calendar = new Intl.DateTimeFormat('sv', { timeZone });
    for (instant = Date.parse(day) - DAY; calendar.format(instant) < day;) instant += QUARTER_HOUR;
    midnights.set(day + timeZone, instant);
  }
  return instant;
}

export class NaiveTeam {
  events: NaiveEvent[] = [];
  absences: NaiveAbsence[] = [];
  private readonly explicit = new Map<string, NaiveAnswer>();

  constructor(
    public timeZone: string,
    public now: number,
  ) {}

  overlaps(absence: NaiveAbsence, event: NaiveEvent): boolean {
    const utcDay = new Date(event.start).toISOString().slice(0, 10);
    for (let day = addDays(utcDay, -2); Date.parse(day) < event.end + 2 * DAY; day = addDays(day, 1)) {
      const inRange = day >= absence.from && (absence.to === null || day <= absence.to);
      const onWeekday = absence.weekdays?.includes(new Date(day).getUTCDay() || 7) ?? true;
      if (!inRange || !onWeekday) continue;
      if (event.start < midnight(addDays(day, 1), this.timeZone) && event.end > midnight(day, this.timeZone))
        return true;
    }
    return false;
  }

  isOpenToFamilies(event: NaiveEvent): boolean {
    return !event.locked && !event.cancelled && this.now <= (event.deadline ?? event.start);
  }

  said(event: NaiveEvent, memberId: string): NaiveAnswer {
    return this.explicit.get(event.id + memberId) ?? { status: null, source: null, reason: null, version: 0 };
  }

  say(event: NaiveEvent, memberId: string, answer: Omit<NaiveAnswer, 'version'>): void {
    this.explicit.set(event.id + memberId, { ...answer, version: this.said(event, memberId).version + 1 });
  }

  withdraw(event: NaiveEvent, memberId: string): void {
    if (this.said(event, memberId).status !== null)
      this.say(event, memberId, { status: null, source: null, reason: null });
  }

  replaceAnswers(absence: NaiveAbsence, byCoach: boolean): void {
    for (const event of this.events) {
      const { status } = this.said(event, absence.memberId);
      const mayChange = event.start > this.now && (byCoach || this.isOpenToFamilies(event));
      if (status !== 'out' && mayChange && this.overlaps(absence, event))
        this.withdraw(event, absence.memberId);
    }
  }

  answer(
    event: NaiveEvent,
    memberId: string,
  ): NaiveAnswer & { despiteAbsence: boolean; absenceIds: string[] } {
    const said = this.said(event, memberId);
    const absenceIds = this.absences
      .filter((absence) => absence.memberId === memberId && this.overlaps(absence, event))
      .map(({ id }) => id);
    const absent = absenceIds.length > 0;
    if (said.status !== null) return { ...said, absenceIds, despiteAbsence: absent && said.status !== 'out' };
    return {
      ...said,
      absenceIds,
      despiteAbsence: false,
      ...(absent && { status: 'out', source: 'absence' }),
    };
  }
}
