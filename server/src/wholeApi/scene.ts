import type { Carpool, Duty, List, Season, Series, Team } from '@attendance/core/contract';
import { shiftDay } from '@attendance/core/rules';
import {
  answer,
  berlin,
  makeAbsence,
  makeEvent,
  makeParent,
  makePlayer,
  makeTeam,
  type Person,
  type TestServer,
} from '../testing';
import { upload } from '../testing/uploads';

/** One of everything that a route can name. What belongs to a member belongs to the parent's child. */
export type SceneIds = Record<
  | 'team'
  | 'inviteCode'
  | 'logo'
  | 'season'
  | 'event'
  | 'pastEvent'
  | 'child'
  | 'sibling'
  | 'parentUser'
  | 'teammate'
  | 'absence'
  | 'car'
  | 'duty',
  string
>;

export interface Scene {
  team: Team;
  ids: SceneIds;
  people: Record<'coach' | 'parent' | 'teammate' | 'removed', Person>;
}

/** A team in full swing. It has `size` further families, each with a car and a duty, and as many weeks of training. */
export async function makeScene(server: TestServer, name: string, size = 1): Promise<Scene> {
  const { team, coach } = await makeTeam(server, { name, coachName: `${name} Coach` });
  const teamPath = `/teams/${team.id}`;
  const assistant = await makePlayer(server, team, `${name} Assistant`);
  await coach.patch(`/members/${assistant.memberId}`, { role: 'coach' });
  const teammate = await makePlayer(server, team, `${name} Teammate`);
  const removed = await makePlayer(server, team, `${name} Removed`);
  await coach.delete(`/members/${removed.memberId}`);
  const parent = await makeParent(server, team, `${name} Parent`, ['Ada', 'Ben']);
  const [child = '', sibling = ''] = parent.childIds;

  const { events } = await coach.post<Series>(`${teamPath}/series`, {
    title: 'Training',
    weekdays: [2, 4],
    startTime: '17:00',
    durationMin: 90,
    startDate: '2027-05-10',
    endDate: shiftDay('2027-05-09', 7 * size),
  });
  const event = { id: String(events[0]?.id) };
  const eventPath = `/events/${event.id}`;
  const pastEvent = await makeEvent(coach, team, { startsAt: berlin('2027-05-01 11:00') });
  const car = await parent.post<Carpool>(`${eventPath}/carpools`, { driverMemberId: child, seats: 8 });
  const duty = await coach.post<Duty>(`${eventPath}/duties`, { title: 'Cake', assigneeMemberId: child });
  const absence = await makeAbsence(parent, team, { memberId: child, from: '2027-05-12', to: null });

  for (let index = 0; index < size; index += 1) {
    const family = await makeParent(server, team, `${name} Parent ${index}`, [
      'Driver',
      'Rider',
      'Undecided',
    ]);
    const [driver = '', rider = ''] = family.childIds;
    await family.post(`${eventPath}/carpools`, { driverMemberId: driver, seats: 1 });
    await answer(family, event, rider, 'in');
    await family.put(`/carpools/${car.id}/rides/${rider}`);
    await coach.post(`${eventPath}/duties`, { title: 'Drinks', assigneeMemberId: rider });
    const entries = family.childIds.map((memberId) => ({ memberId, present: true }));
    await coach.put(`/events/${pastEvent.id}/attendance`, { entries });
  }

  const { body: withLogo } = await upload<Team>(coach, `${teamPath}/logo`);
  const seasons = await coach.get<List<Season>>(`${teamPath}/seasons`);
  const ids = {
    team: team.id,
    inviteCode: team.inviteCode,
    logo: String(withLogo.logoUrl?.split('/').pop()),
    season: String(seasons.items[0]?.id),
    event: event.id,
    pastEvent: pastEvent.id,
    child,
    sibling,
    parentUser: parent.userId,
    teammate: teammate.memberId,
    absence: absence.id,
    car: car.id,
    duty: duty.id,
  };
  return { team, ids, people: { coach, parent, teammate, removed } };
}
