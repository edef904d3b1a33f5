import type { Absence, Carpool } from '@attendance/core/contract';
import type { World } from '../support/world';

const LONG_NAME = 'Maximiliane-Josephine von Hohenzollern-Sigmaringen';

/** A team with something on every screen, long names and markup among it. The coach is also a parent. */
export async function busyTeam(world: World) {
  const { team, coach } = await world.team('Turn- und Sportgemeinschaft Niederwürzbach 1921', 'Carla Coach');
  const [child] = await world.addChildren(coach, team, [LONG_NAME]);
  const player = await world.player(team, '<b>Paul</b> "Player" & Co');
  const mother = await world.parent(team, ['Kim', 'Lou']);
  const past = await world.event(coach, team, {
    startsAt: world.at(0, '00:00'),
    endsAt: world.at(0, '00:01'),
  });
  const match = await world.event(coach, team, {
    type: 'match',
    title: 'Kreismeisterschaftsqualifikationsspiel',
    opponent: 'Spielvereinigung Oberfrankenwald-Süd II',
    homeAway: 'away',
    place: 'Sportanlage am Wasserturm, Kunstrasenplatz 2',
    meetAt: world.at(3, '16:15'),
  });
  await world.event(coach, team, { startsAt: world.at(5) });
  await world.event(coach, team, {
    type: 'tournament',
    title: 'Indoor cup',
    startsAt: world.at(8),
    endsAt: world.at(9),
  });
  const cancelled = await world.event(coach, team, { startsAt: world.at(10) });
  await coach.call('PATCH', `/events/${cancelled.id}`, { cancelled: true });

  const entries = [child, player.memberId, coach.memberId].map((memberId, index) => ({
    memberId,
    present: index !== 1,
  }));
  await coach.call('PUT', `/events/${past.id}/attendance`, { entries });
  const car = await player.call<Carpool>('POST', `/events/${match.id}/carpools`, {
    driverMemberId: player.memberId,
    seats: 3,
  });
  await world.answer(mother, match, mother.childIds[0], 'unsure', 'Has an exam the next morning');
  await mother.call('PUT', `/carpools/${car.id}/rides/${mother.childIds[0]}`);
  await world.answer(coach, match, child, 'in');
  await coach.call('POST', `/events/${match.id}/duties`, { title: 'Wash the kits' });
  const absence = await coach.call<Absence>('POST', `/teams/${team.id}/absences`, {
    memberId: child,
    from: world.day(-1),
    to: world.day(6),
    kind: 'injury',
    note: 'Sprained ankle',
  });
  await coach.call('PATCH', `/events/${match.id}`, { meetAt: world.at(3, '16:00') });

  const inTeam = `/app/teams/${team.id}`;
  const paths = {
    home: '/',
    event: `${inTeam}/events/${match.id}`,
    absences: '/app/absences',
    newAbsence: `${inTeam}/absence-editor`,
    editAbsence: `${inTeam}/absence-editor?memberId=${child}&absenceId=${absence.id}`,
    past: '/app/past',
    newEvent: `${inTeam}/event-editor`,
    editEvent: `${inTeam}/event-editor?eventId=${match.id}`,
    carpools: `${inTeam}/events/${match.id}/carpools`,
    duties: `${inTeam}/events/${match.id}/duties`,
    attendance: `${inTeam}/events/${past.id}/attendance`,
    statistics: '/app/statistics',
    squad: '/app/team',
    invite: '/app/invite',
    settings: '/app/settings',
    subscription: '/app/subscription',
    teams: '/app/teams',
    newTeam: '/app/new-team',
    join: '/join',
    invitation: `/join/${team.inviteCode}`,
    notices: '/app/notices',
    account: '/app/account',
    profile: '/app/profile',
  };
  return { team, coach, player, mother, paths };
}
