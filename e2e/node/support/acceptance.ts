import type {
  EventDetail,
  Joined,
  List,
  Member,
  Session,
  Subscription,
  TeamEvent,
} from '@attendance/core/contract';
import { dayIn, shiftDay, shiftYears, trialDaysLeft, weekOf } from '@attendance/core/rules';
import { expect } from 'vitest';
import { callerFor, signUp, STAND_IN_CODE } from '../../../scripts/lib/caller';
import { COACH, createTeam } from './answerLoad';

/** The main job from a fresh install on, through the API alone. */
export async function expectMainJobToWork(url: string) {
  const today = dayIn(Date.now(), 'Europe/Berlin');
  const { email, ...profile } = COACH;

  // A newcomer signs in, sets up a profile and has no team.
  await callerFor(url)('POST', '/auth/code', { email });
  const { token, user } = await callerFor(url)<Session>('POST', '/auth/verify', {
    email,
    code: STAND_IN_CODE,
  });
  expect(user.name).toBeNull();
  const coach = callerFor(url, token);
  await coach('PATCH', '/me', profile);
  expect(await coach('GET', '/teams')).toEqual({ items: [] });

  // A new team has no events and 7 days of trial.
  const team = await createTeam(coach);
  expect(await coach('GET', `/teams/${team.id}/events`)).toEqual({ items: [] });
  const subscription = await coach<Subscription>('GET', `/teams/${team.id}/subscription`);
  expect([subscription.status, trialDaysLeft(subscription, Date.now())]).toEqual(['trial', 7]);

  // Tuesdays and Thursdays for 4 weeks are 8 events, in order.
  const monday = shiftDay(weekOf(today).from, 14);
  await coach('POST', `/teams/${team.id}/series`, {
    title: 'Training',
    weekdays: [2, 4],
    startTime: '17:00',
    durationMin: 90,
    startDate: monday,
    endDate: shiftDay(monday, 27),
  });
  const { items: events } = await coach<List<TeamEvent>>('GET', `/teams/${team.id}/events`);
  const days = [1, 3, 8, 10, 15, 17, 22, 24].map((offset) => shiftDay(monday, offset));
  expect(events.map(({ startsAt }) => dayIn(startsAt, team.timeZone))).toEqual(days);
  const coachSees = async (index: number, memberId: string) => {
    const { answers } = await coach<EventDetail>('GET', `/events/${events[index].id}`);
    return answers.find((answer) => answer.memberId === memberId);
  };

  // A player is Out with a reason, and the coach sees both.
  const player = await signUp(url, { email: 'player@example.com', name: 'Jonas', birthday: '2005-02-03' });
  const joinPath = `/invites/${team.inviteCode}/join`;
  const [self] = (await player.call<Joined>('POST', joinPath, { myself: true })).members;
  await player.call('PUT', `/events/${events[0].id}/answers/${self.id}`, { status: 'out', reason: 'exam' });
  expect(await coachSees(0, self.id)).toMatchObject({ status: 'out', reason: 'exam' });

  // A parent joins with a child of 10, and answers for them.
  const parent = await signUp(url, { email: 'parent@example.com', name: 'Anna', birthday: '1984-09-30' });
  const children = [{ name: 'Mia', birthday: shiftYears(today, -10) }];
  const [child] = (await parent.call<Joined>('POST', joinPath, { children })).members;
  const { items: roster } = await coach<List<Member>>('GET', `/teams/${team.id}/members`);
  expect(roster.find(({ id }) => id === child.id)).toMatchObject({
    name: 'Mia',
    guardians: [{ name: 'Anna' }],
  });
  await parent.call('PUT', `/events/${events[0].id}/answers/${child.id}`, { status: 'in' });
  expect(await coachSees(0, child.id)).toMatchObject({ status: 'in', source: 'parent' });

  // An injury sets two events to Out, and deleting it clears them.
  const injury = { memberId: self.id, kind: 'injury', from: days[2], to: days[3] };
  const absence = await player.call<{ id: string }>('POST', `/teams/${team.id}/absences`, injury);
  for (const index of [2, 3])
    expect(await coachSees(index, self.id)).toMatchObject({ status: 'out', source: 'absence' });
  await player.call('DELETE', `/absences/${absence.id}`);
  for (const index of [2, 3]) expect(await coachSees(index, self.id)).toMatchObject({ status: null });
}
