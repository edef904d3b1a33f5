import assert from 'node:assert/strict';
import type { Carpool, CarpoolList, Duty, List, Notice } from '@attendance/core/contract';
import { enterTeam, eventually, scenario, switchUser } from '../support/stage';

export const scenarios = [
  scenario(
    'acceptance 8: one tap reminds the three who have not answered, a second is refused',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      const silent = [
        await world.player(team),
        await world.player(team, 'Pia Player'),
        await world.parent(team),
      ];
      const answered = await world.player(team, 'Anna Answered');
      await world.answer(answered, await world.event(coach, team), answered.memberId, 'in');
      await enterTeam(ui, coach, team);
      await ui.tap('Training');
      await ui.tap('Remind non-responders');
      await ui.see('3 members reminded.');
      await ui.tap('Remind non-responders');
      await ui.see('possible again in 60 minutes');
      for (const person of [...silent, answered]) {
        const { items } = await person.call<List<Notice>>('GET', '/me/notices');
        assert.deepEqual(
          items.map(({ kind }) => kind),
          person === answered ? [] : ['reminder'],
        );
      }
    },
  ),

  scenario(
    'acceptance 8: the open app shows a parent the reminder, and a tap opens the event',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      const parent = await world.parent(team);
      const event = await world.event(coach, team);
      await enterTeam(ui, parent, team);
      await coach.call('POST', `/events/${event.id}/remind`);
      await ui.openNotice('Please answer for Kim');
      await ui.see('No open duties');
    },
  ),

  scenario('to a parent in two teams, a notice names its team', async ({ ui, world }) => {
    const { team } = await world.team();
    const other = await world.team('Tigers', 'Tom Trainer');
    const parent = await world.parent(team);
    await world.addChildren(parent, other.team, ['Lou']);
    const event = await world.event(other.coach, other.team);
    await enterTeam(ui, parent, team);
    await other.coach.call('POST', `/events/${event.id}/remind`);
    await ui.openNotice('Tigers: Please answer for Lou');
    await ui.see('No open duties');
    await ui.launch('/app/notices');
    await ui.see('Tigers: Please answer for Lou');
  }),

  scenario(
    'acceptance 9: a fourth rider is refused three seats, and No ride yet follows',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      const event = await world.event(coach, team);
      const driver = await world.player(team, 'Dora Driver');
      const fourth = await world.player(team, 'Fred Fourth');
      const parent = await world.parent(team, ['Ann', 'Ben', 'Cem']);
      for (const id of [fourth.memberId, ...parent.childIds]) await world.answer(coach, event, id, 'in');
      await enterTeam(ui, driver, team);
      await ui.tap('Training');
      await ui.tap('Carpools');
      await ui.see('No ride yet  4');
      await ui.tap('I drive');
      await ui.see('This also answers In for Dora Driver.');
      await ui.tap('3 seats');
      await ui.tap('Offer seats');
      await ui.see('3 seats free');
      const [car] = (await coach.call<CarpoolList>('GET', `/events/${event.id}/carpools`)).items;
      for (const id of parent.childIds) await parent.call<Carpool>('PUT', `/carpools/${car.id}/rides/${id}`);
      await ui.seeInOrder(['No seat free', 'Ann', 'Ben', 'Cem', 'No ride yet  1', 'Fred Fourth']);

      await ui.launch();
      await switchUser(ui, fourth, team);
      await ui.tap('Training');
      await ui.tap('Carpools');
      await ui.tap('Ride along with Dora Driver');
      await ui.see('This car is full.');
      await world.answer(parent, event, parent.childIds[0], 'out');
      await ui.see('1 seat free');
      await ui.tap('Ride along with Dora Driver');
      await ui.see('No ride yet  0');
      await ui.tap('Free the seat of Fred Fourth');
      await ui.see('No ride yet  1');
    },
  ),

  scenario(
    'a parent drives for one twin and seats the other, and is asked before withdrawing',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      const parent = await world.parent(team, ['Kim', 'Lou']);
      await world.event(coach, team);
      await enterTeam(ui, parent, team);
      await ui.tap('Training');
      await ui.tap('Carpools');
      await ui.tap('I drive');
      await ui.tap('Offer seats');
      await ui.tap('Ride along with Maria Mother');
      await ui.seeInOrder(['Maria Mother', 'With Kim', '2 seats free', 'Lou']);
      await ui.tap('Withdraw the car of Maria Mother');
      await ui.see('1 rider loses the seat');
      await ui.tap('Withdraw the car');
      await ui.see('No ride yet  1');
    },
  ),

  scenario(
    'acceptance 12: three of four present are 75%, and a tick can be corrected',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      const parent = await world.parent(team, ['Ann', 'Ben', 'Cem', 'Dan']);
      const match = await world.event(coach, team, {
        type: 'match',
        title: 'Derby',
        startsAt: world.at(0, '00:00'),
      });
      for (const id of parent.childIds.slice(0, 2)) await world.answer(coach, match, id, 'in');
      await enterTeam(ui, coach, team);
      await ui.tap('Statistics');
      await ui.see('No attendance yet');
      await ui.launch(`/app/teams/${team.id}/events/${match.id}`);
      await ui.tap('Tick attendance');
      await ui.see('2/4');
      await ui.tap('Cem');
      await ui.see('3/4');
      await ui.tap('Save attendance');
      await ui.see('Attendance saved.');
      await ui.launch('/app/statistics');
      await ui.tap('Events');
      await ui.seeInOrder(['Team rate', '75%', 'Derby', '3 of 4 present', '75%']);

      await ui.tap('Derby');
      await ui.tap('Tick attendance');
      await ui.seeControl('Cem', { checked: true });
      await ui.tap('All');
      await ui.tap('Save attendance');
      await ui.see('Attendance saved.');
      await ui.launch('/app/statistics');
      await ui.seeInOrder(['Team rate', '100%', 'Dan', '1 of 1 event']);
    },
  ),

  scenario('statistics show the season that is chosen', async ({ ui, world }) => {
    const { team, coach } = await world.team();
    const player = await world.player(team);
    await coach.call('POST', `/teams/${team.id}/seasons`, {
      name: 'Early days',
      startDate: world.day(-800),
      endDate: world.day(-700),
    });
    for (const [day, present] of [
      [0, true],
      [-750, false],
    ] as const) {
      const { id } = await world.event(coach, team, { startsAt: world.at(day, '00:00') });
      await coach.call('PUT', `/events/${id}/attendance`, {
        entries: [{ memberId: player.memberId, present }],
      });
    }
    await enterTeam(ui, player, team);
    await ui.tap('Statistics');
    await ui.seeInOrder(['100%', 'Paul Player', '1 of 1 event']);
    await ui.tap('Early days');
    await ui.seeInOrder(['Paul Player', '0 of 1 event']);
    await ui.seeNo('100%');
  }),

  scenario(
    'a coach adds and assigns duties; a player takes, releases and finishes them',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      const player = await world.player(team);
      const event = await world.event(coach, team);
      await enterTeam(ui, coach, team);
      await ui.tap('Training');
      await ui.tap('Duties');
      await ui.tap('Add a duty');
      await ui.tap('Save');
      await ui.see('Please fill this in.');
      await ui.tap('Cake');
      await ui.tap('Save');
      await ui.seeControl('Edit: Cake');
      await ui.tap('Add a duty');
      await ui.type('Duty', 'Balls');
      await ui.tap('Assigned to: Nobody yet');
      await ui.tap('Paul Player');
      await ui.tap('Save');
      await ui.seeControl('Edit: Balls');
      await world.answer(player, event, player.memberId, 'out');
      await ui.see('Out for this event');

      await ui.launch();
      await switchUser(ui, player, team);
      await ui.tap('Training');
      await ui.seeInOrder(['1 open duty', 'Cake']);
      await ui.tap('Duties');
      await ui.tap('Release: Balls');
      await ui.seeControl('Take it: Balls');
      await ui.tap('Take it: Cake');
      await ui.tap('Done');
      await eventually(async () => {
        const { items } = await coach.call<List<Duty>>('GET', `/events/${event.id}/duties`);
        assert.deepEqual(
          items.map(({ title, assigneeMemberId, done }) => [title, assigneeMemberId, done]),
          [
            ['Cake', player.memberId, true],
            ['Balls', null, false],
          ],
        );
      });
      await ui.setOffline(true);
      await ui.seeControl('Take it: Balls', { disabled: true });
    },
  ),
];
