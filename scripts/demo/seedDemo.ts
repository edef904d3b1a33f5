import type { Carpool, Series, TeamEvent } from '@attendance/core/contract';
import {
  type AnswerStatus,
  closedReason,
  type Day,
  dayIn,
  hasStarted,
  HOUR_MS,
  instantAt,
  seriesDays,
  shiftDay,
  toMillis,
} from '@attendance/core/rules';
import { type DemoMember, type DemoSquad, seedSquad } from './demoSquad';

export { DEMO_SIGN_INS } from './demoSquad';

const TIME_ZONE = 'Europe/Berlin';
const OPPONENTS = ['FC Nordend', 'TSV Lindenau', 'SC Taunusblick', 'SG Westhafen', 'VfB Riedwiese'];
const REASONS = ['Exam the next morning', 'Family visit', 'Working late'];

async function seedSchedule({ team, coach }: DemoSquad, today: Day): Promise<TeamEvent[]> {
  const span = { startDate: shiftDay(today, -42), endDate: shiftDay(today, 84) };
  const { events } = await coach.call<Series>('POST', `/teams/${team.id}/series`, {
    ...span,
    title: 'Training',
    place: 'Sportpark, pitch 2',
    weekdays: [2, 4],
    startTime: '17:30',
    durationMin: 90,
  });
  for (const [index, day] of seriesDays({ ...span, weekdays: [6] }).entries()) {
    const opponent = OPPONENTS[index % OPPONENTS.length];
    const home = index % 2 === 0;
    events.push(
      await coach.call<TeamEvent>('POST', `/teams/${team.id}/events`, {
        type: 'match',
        title: 'League match',
        opponent,
        homeAway: home ? 'home' : 'away',
        place: home ? 'Sportpark, pitch 1' : `${opponent} ground`,
        meetAt: instantAt(day, '10:00', TIME_ZONE),
        startsAt: instantAt(day, '11:00', TIME_ZONE),
        endsAt: instantAt(day, '12:45', TIME_ZONE),
      }),
    );
  }
  return events.sort((a, b) => toMillis(a.startsAt) - toMillis(b.startsAt));
}

/** A fixed spread of mostly In, so that every run looks alike. */
function statusFor(memberIndex: number, eventIndex: number): AnswerStatus {
  const roll = (memberIndex * 5 + eventIndex * (memberIndex + 3)) % 11;
  return roll < 8 ? 'in' : roll < 10 ? 'out' : 'unsure';
}

async function answer(event: TeamEvent, member: DemoMember, status: AnswerStatus, seed = 0): Promise<void> {
  const reason = status === 'out' ? REASONS[seed % REASONS.length] : undefined;
  await member.call('PUT', `/events/${event.id}/answers/${member.id}`, { status, reason });
}

async function seedPast(squad: DemoSquad, past: TeamEvent[]): Promise<void> {
  const { coach, player, children, teammates } = squad;
  const everyone = [coach, player, ...children, ...teammates];
  for (const [eventIndex, event] of past.entries()) {
    const entries = [];
    for (const [index, { id }] of everyone.entries()) {
      const status = id === coach.id ? 'in' : statusFor(index, eventIndex);
      // The deadline is long past, so only the coach can still answer.
      await answer(event, { id, call: coach.call }, status, index);
      entries.push({ memberId: id, present: status === 'in' });
    }
    await coach.call('PUT', `/events/${event.id}/attendance`, { entries });
  }
}

/** Leaves the three sign-ins something to answer. */
async function seedUpcoming(squad: DemoSquad, upcoming: TeamEvent[]): Promise<void> {
  const { coach, teammates } = squad;
  for (const [eventIndex, event] of upcoming.slice(0, 4).entries()) {
    // Whatever the hour, the next events are still open for answers.
    if (closedReason(event, Date.now() + HOUR_MS, false)) {
      await coach.call('PATCH', `/events/${event.id}`, { deadlineAt: null });
    }
    await answer(event, coach, 'in');
    for (const [index, member] of teammates.slice(1, teammates.length - eventIndex).entries()) {
      await answer(event, member, statusFor(index, eventIndex), index);
    }
  }

  const match = upcoming.find(({ type }) => type === 'match');
  const [, rider, helper] = teammates;
  const driver = teammates.at(-1);
  if (!match || !rider || !helper || !driver) return;
  const offer = { driverMemberId: driver.id, seats: 3, note: 'Leaving from the club house' };
  const car = await driver.call<Carpool>('POST', `/events/${match.id}/carpools`, offer);
  for (const member of [rider, helper]) await answer(match, member, 'in');
  await rider.call('PUT', `/carpools/${car.id}/rides/${rider.id}`);
  await coach.call('POST', `/events/${match.id}/duties`, { title: 'Drinks', assigneeMemberId: helper.id });
  await coach.call('POST', `/events/${match.id}/duties`, { title: 'Wash the kits' });
}

async function seedAbsences({ team, children, teammates }: DemoSquad, today: Day): Promise<void> {
  const absences = [
    { member: teammates[0], kind: 'injury', from: -2, to: 12, note: 'Sprained ankle' },
    { member: children[0], kind: 'holiday', from: 14, to: 20, note: 'School trip' },
  ];
  for (const { member, from, to, ...details } of absences) {
    await member?.call('POST', `/teams/${team.id}/absences`, {
      ...details,
      memberId: member.id,
      from: shiftDay(today, from),
      to: shiftDay(today, to),
    });
  }
}

/** Makes a team in mid-season through the API of an empty server that accepts the code 123456. */
export async function seedDemo(baseUrl: string): Promise<DemoSquad & { events: TeamEvent[] }> {
  const now = Date.now();
  const today = dayIn(now, TIME_ZONE);
  const squad = await seedSquad(baseUrl, today, TIME_ZONE);
  const events = await seedSchedule(squad, today);
  const past = events.filter((event) => hasStarted(event, now));
  await seedPast(squad, past);
  await seedUpcoming(squad, events.slice(past.length));
  await seedAbsences(squad, today);
  return { ...squad, events };
}
