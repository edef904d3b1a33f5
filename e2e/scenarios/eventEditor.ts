import assert from 'node:assert/strict';
import type { EventDetail, List, Series, Team, TeamEvent } from '@attendance/core/contract';
import { dayIn, HOUR_MS, wallClock, weekdayOf } from '@attendance/core/rules';
import { enterTeam, scenario, type Stage } from '../support/stage';
import type { Person } from '../support/world';

async function eventsOf(coach: Person, team: Team) {
  return (await coach.call<List<TeamEvent>>('GET', `/teams/${team.id}/events`)).items;
}

async function openNewEvent({ ui, world }: Stage) {
  const { team, coach } = await world.team();
  await enterTeam(ui, coach, team);
  await ui.tap('New event');
  return { team, coach };
}

/** Four weekly trainings, and the coach on the one at this index. */
async function openSeriesEvent({ ui, world }: Stage, index: number) {
  const { team, coach } = await world.team();
  const player = await world.player(team);
  const { events } = await coach.call<Series>('POST', `/teams/${team.id}/series`, {
    title: 'Training',
    place: 'Pitch',
    weekdays: [weekdayOf(world.day(3))],
    startTime: '17:00',
    durationMin: 90,
    startDate: world.day(3),
    endDate: world.day(24),
  });
  await world.answer(player, events[index], player.memberId, 'in');
  await enterTeam(ui, coach, team);
  await ui.launch(`/app/teams/${team.id}/events/${events[index].id}`);
  return { team, coach, events };
}

export const scenarios = [
  scenario(
    'acceptance 3: Tuesdays and Thursdays for four weeks are eight events, in order and in the team’s zone',
    async (stage) => {
      const { ui, world } = stage;
      const { team, coach } = await openNewEvent(stage);
      const tuesday = 10 + ((9 - weekdayOf(world.day(10))) % 7);
      const offsets = [0, 2, 7, 9, 14, 16, 21, 23];
      await ui.pick('Date', world.day(tuesday));
      await ui.pick('Start', '18:00');
      await ui.tap('Repeat weekly');
      await ui.tap('Thursday');
      await ui.pick('Repeat until', world.day(tuesday + 27));
      await ui.see('8 events');
      await ui.tap('Create series');
      await ui.see('8 events created');
      await ui.seeInOrder(['Tue', '18:00–19:30', 'Later', 'Thu', 'Tue', 'Thu']);
      assert.deepEqual(
        (await eventsOf(coach, team)).map(({ startsAt, endsAt }) => [startsAt, endsAt]),
        offsets.map((days) => [world.at(tuesday + days, '18:00'), world.at(tuesday + days, '19:30')]),
      );
    },
    { timeZone: 'America/Los_Angeles' },
  ),

  scenario(
    'a match keeps what was typed through each fault, and is saved with its meeting time',
    async (stage) => {
      const { ui, world } = stage;
      const { team, coach } = await openNewEvent(stage);
      await ui.tap('Match');
      await ui.type('Opponent', '  Rovers ');
      await ui.tap('Away');
      await ui.pick('Date', world.day(5));
      await ui.tap('Meet earlier');
      await ui.pick('Meeting time', '17:30');
      await ui.pick('End', '16:00');
      await ui.tap('Create event');
      await ui.seeInOrder(['The end must be after the start.', 'This must not be after the start.']);
      await ui.pick('End', '19:00');
      await ui.pick('Meeting time', '16:15');
      await ui.type('Title', ' ');
      await ui.tap('Create event');
      await ui.see('Please fill this in.');
      await ui.type('Title', 'Cup');
      await ui.tap('Create event');
      await ui.see('Event created');
      const [{ type, title, opponent, homeAway, meetAt, endsAt }] = await eventsOf(coach, team);
      assert.deepEqual(
        [type, title, opponent, homeAway, meetAt, endsAt],
        ['match', 'Cup', 'Rovers', 'away', world.at(5, '16:15'), world.at(5, '19:00')],
      );
    },
  ),

  scenario('a tournament at short notice runs over several days and gets no deadline', async (stage) => {
    const { ui, world } = stage;
    const { team, coach } = await openNewEvent(stage);
    const soon = wallClock(Date.now() + 3 * HOUR_MS, team.timeZone);
    await ui.tap('Tournament');
    await ui.pick('First day', soon.day);
    await ui.pick('Start', soon.time);
    await ui.pick('Last day', world.day(3));
    await ui.see('Short notice');
    await ui.seeControl('No deadline', { checked: true });
    await ui.tap('Create event');
    await ui.see('Event created');
    const [{ deadlineAt, endsAt }] = await eventsOf(coach, team);
    assert.deepEqual([deadlineAt, dayIn(endsAt, team.timeZone)], [null, world.day(3)]);
  }),

  scenario('a series that starts at short notice drops only its first deadline', async (stage) => {
    const { ui } = stage;
    const { team, coach } = await openNewEvent(stage);
    const soon = wallClock(Date.now() + 3 * HOUR_MS, team.timeZone);
    await ui.tap('Repeat weekly');
    await ui.pick('Date', soon.day);
    await ui.pick('Start', soon.time);
    await ui.see('Short notice');
    await ui.tap('Create series');
    await ui.see('12 events created');
    const hasDeadline = (await eventsOf(coach, team)).map(({ deadlineAt }) => deadlineAt !== null);
    assert.deepEqual(hasDeadline, [false, ...Array(11).fill(true)]);
  }),

  scenario(
    'a new time for this and following keeps answers, and what a later event has of its own',
    async (stage) => {
      const { ui, world } = stage;
      const { team, coach, events } = await openSeriesEvent(stage, 1);
      await coach.call('PATCH', `/events/${events[3].id}`, { place: 'Hall', endsAt: world.at(24, '19:00') });
      await ui.tap('Edit event');
      await ui.pick('Start', '18:00');
      await ui.tap('Save');
      await ui.tap('This and following');
      await ui.see('18:00–19:30');
      assert.deepEqual(
        (await eventsOf(coach, team)).map(({ endsAt, place, counts }) => [endsAt, place, counts.in]),
        [
          [world.at(3, '18:30'), 'Pitch', 0],
          [world.at(10, '19:30'), 'Pitch', 1],
          [world.at(17, '19:30'), 'Pitch', 0],
          [world.at(24, '20:00'), 'Hall', 0],
        ],
      );
    },
  ),

  scenario(
    'an event is cancelled and restored, and deleting it tells of its answers first',
    async (stage) => {
      const { ui } = stage;
      const { team, coach, events } = await openSeriesEvent(stage, 2);
      for (const [action, done, cancelled] of [
        ['Cancel event', 'Event cancelled.', true],
        ['Restore event', 'Event restored.', false],
      ] as const) {
        await ui.tap('Edit event');
        await ui.tap(action);
        await ui.tap('Only this event');
        await ui.see(done);
        assert.equal((await coach.call<EventDetail>('GET', `/events/${events[2].id}`)).cancelled, cancelled);
      }

      await ui.tap('Edit event');
      await ui.type('Place', 'Never saved');
      await ui.tap('Delete event');
      await ui.see('It has 1 answer');
      await ui.tap('This and following');
      await ui.seeControl('Lions, switch team');
      await ui.seeNo('Discard your changes?');
      assert.deepEqual(
        (await eventsOf(coach, team)).map(({ id }) => id),
        [events[0].id, events[1].id],
      );
    },
  ),
];
