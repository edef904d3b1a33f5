import { strictEqual } from 'node:assert';
import type { Absence, List, Series, TeamEvent } from '@attendance/core/contract';
import type { Client } from './client';
import type { Family } from './family';
import { addDays, midnight, type NaiveAbsence, type NaiveEvent, type NaiveTeam } from './naiveTeam';
import { answerPath } from './schedule';
import type { TestClock } from './testClock';

/** Among them: offsets of 45 minutes and 14 hours, and clock changes of half an hour and at midnight. */
export const ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const MINUTE = 60_000;
const DAYS_IN_PLAY = 12;
const iso = (millis: number): string => new Date(millis).toISOString();

export interface Play extends Pick<Family, 'team' | 'coach' | 'mother' | 'kim' | 'lea'> {
  model: NaiveTeam;
  clock: TestClock;
  firstDay: string;
  pick<T>(choices: readonly T[]): T;
}

export function toNaiveEvent(event: TeamEvent): NaiveEvent {
  const { id, seriesId, answersLocked: locked, cancelled, startsAt, endsAt, deadlineAt } = event;
  return {
    id,
    seriesId,
    locked,
    cancelled,
    start: Date.parse(startsAt),
    end: Date.parse(endsAt),
    deadline: deadlineAt === null ? null : Date.parse(deadlineAt),
  };
}

const anyDay = ({ pick, firstDay }: Play): string => addDays(firstDay, pick([...Array(DAYS_IN_PLAY).keys()]));

/** Mostly at or around a midnight, where mistakes hide. */
const anyStart = (play: Play): number =>
  midnight(anyDay(play), play.model.timeZone) +
  play.pick([-90, -60, -1, 0, 0, 0, 1, 30, 1020, 1380]) * MINUTE;

const anyLength = ({ pick }: Play): number => pick([1, 60, 61, 90, 1440, 3000]);

function anyPeriod(play: Play): Pick<NaiveAbsence, 'from' | 'to' | 'weekdays'> {
  const from = anyDay(play);
  const weekdays = play.pick([
    null,
    null,
    [new Date(from).getUTCDay() || 7, play.pick([1, 2, 3, 4, 5, 6, 7])],
  ]);
  return { from, to: play.pick([null, from, from, addDays(from, 1), addDays(from, 4)]), weekdays };
}

async function saveAbsence(
  play: Play,
  send: (person: Client, body: object) => Promise<Absence>,
): Promise<void> {
  const { model, pick } = play;
  const person = pick<Client>([play.mother, play.coach]);
  const fields = { ...anyPeriod(play), memberId: pick([play.kim, play.lea]) };
  const replaceAnswers = pick([true, false]);
  const { id } = await send(person, { ...fields, kind: 'injury', replaceAnswers });
  model.absences = [...model.absences.filter((other) => other.id !== id), { ...fields, id }];
  if (replaceAnswers) model.replaceAnswers({ ...fields, id }, person === play.coach);
}

/** Where events lie is not this model's subject, so it takes that from the server. */
async function changeSchedule({ model, coach, team }: Play, change: Promise<unknown>): Promise<void> {
  await change;
  const { items } = await coach.get<List<TeamEvent>>(
    `/teams/${team.id}/events?from=2020-01-01T00:00Z&limit=200`,
  );
  model.events = items.map(toNaiveEvent);
}

function changeEvent(play: Play, patch: object): Promise<void> {
  const path = `/events/${play.pick(play.model.events).id}?scope=${play.pick(['this', 'following'])}`;
  return changeSchedule(play, play.coach.patch(path, patch));
}

async function answerOrWithdraw(play: Play): Promise<void> {
  const { model, pick } = play;
  const [event, memberId, byCoach] = [
    pick(model.events),
    pick([play.kim, play.lea]),
    pick([false, false, true]),
  ];
  const [status, reason] = [pick(['in', 'in', 'unsure', 'out', null]), pick([null, 'exam'])];
  const person = byCoach ? play.coach : play.mother;
  const path = answerPath(event, memberId);
  const outcome = await (status === null
    ? person.send('DELETE', path)
    : person.send('PUT', path, { status, reason }));

  const allowed = byCoach || model.isOpenToFamilies(event);
  strictEqual(outcome.status, allowed ? 200 : 409);
  if (allowed && status === null) model.withdraw(event, memberId);
  else if (allowed) model.say(event, memberId, { status, reason, source: byCoach ? 'coach' : 'parent' });
}

interface Step {
  weight: number;
  when?(model: NaiveTeam): boolean;
  run(play: Play): Promise<unknown>;
}

const hasEvents = (model: NaiveTeam): boolean => model.events.length > 0;
const hasRoom = (model: NaiveTeam): boolean => model.events.length < 7;
const hasAbsences = (model: NaiveTeam): boolean => model.absences.length > 0;

/** Each does one thing through the API, and the same to the model. */
export const STEPS: Record<string, Step> = {
  answerOrWithdraw: { weight: 8, when: hasEvents, run: answerOrWithdraw },
  addAbsence: {
    weight: 3,
    when: (model) => model.absences.length < 5,
    run: (play) => saveAbsence(play, (person, body) => person.post(`/teams/${play.team.id}/absences`, body)),
  },
  editAbsence: {
    weight: 3,
    when: hasAbsences,
    run: (play) =>
      saveAbsence(play, (person, body) =>
        person.patch(`/absences/${play.pick(play.model.absences).id}`, body),
      ),
  },
  deleteAbsence: {
    weight: 2,
    when: hasAbsences,
    run({ model, pick, mother }) {
      const { id } = pick(model.absences);
      model.absences = model.absences.filter((other) => other.id !== id);
      return mother.delete(`/absences/${id}`);
    },
  },
  createEvent: {
    weight: 3,
    when: hasRoom,
    run(play) {
      const length = anyLength(play) * MINUTE;
      const start = anyStart(play) - play.pick([0, length]);
      const times = {
        startsAt: iso(start),
        endsAt: iso(start + length),
        deadlineAt: play.pick([null, undefined]),
      };
      return changeSchedule(
        play,
        play.coach.post(`/teams/${play.team.id}/events`, { type: 'other', title: 'Event', ...times }),
      );
    },
  },
  createSeries: {
    weight: 1,
    when: hasRoom,
    run(play) {
      const [startDate, startTime] = [anyDay(play), play.pick(['00:00', '00:30', '02:30', '17:00', '23:00'])];
      const plan = {
        title: 'Series',
        weekdays: [7, play.pick([1, 4, 6])],
        startDate,
        endDate: addDays(startDate, 8),
        startTime,
        durationMin: anyLength(play),
      };
      return changeSchedule(play, play.coach.post<Series>(`/teams/${play.team.id}/series`, plan));
    },
  },
  moveEvent: {
    weight: 2,
    when: hasEvents,
    run: (play) => changeEvent(play, { startsAt: iso(anyStart(play)) }),
  },
  resizeEvent: {
    weight: 1,
    when: hasEvents,
    run(play) {
      const { id, start } = play.pick(play.model.events);
      return changeSchedule(
        play,
        play.coach.patch(`/events/${id}`, { endsAt: iso(start + anyLength(play) * MINUTE) }),
      );
    },
  },
  lockOrCancel: {
    weight: 2,
    when: hasEvents,
    run: (play) =>
      changeEvent(play, { [play.pick(['answersLocked', 'cancelled'])]: play.pick([true, false, false]) }),
  },
  deleteEvent: {
    weight: 1,
    when: hasEvents,
    run: (play) =>
      changeSchedule(
        play,
        play.coach.delete(
          `/events/${play.pick(play.model.events).id}?scope=${play.pick(['this', 'following'])}`,
        ),
      ),
  },
  changeZone: {
    weight: 1,
    run: ({ model, pick, coach, team }) =>
      coach.patch(`/teams/${team.id}`, { timeZone: (model.timeZone = pick(ZONES)) }),
  },
  letTimePass: {
    weight: 1,
    run: async ({ model, pick, clock }) => clock.set((model.now += pick([1, 600, 1440, 4000]) * MINUTE)),
  },
};
