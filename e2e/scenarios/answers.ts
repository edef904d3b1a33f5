import assert from 'node:assert/strict';
import { DAY_MS, toInstant } from '@attendance/core/rules';
import { answerButton, enterTeam, eventually, scenario, switchUser } from '../support/stage';

export const scenarios = [
  scenario('acceptance 4: a player is Out with a reason, and the coach sees both', async ({ ui, world }) => {
    const { team, coach } = await world.team();
    const player = await world.player(team);
    await world.event(coach, team);
    await enterTeam(ui, player, team);
    await ui.tap(answerButton('Out', 'Paul Player'));
    await ui.tap('Add reason');
    await ui.type('Reason', 'exam');
    await ui.tap('Save');
    await ui.seeInOrder(['“exam”', 'By you']);

    await switchUser(ui, coach, team);
    await ui.tap('Training');
    await ui.seeInOrder(['Unsure  0', 'Out  1', 'Paul Player', '“exam”', 'No answer  1', 'Carla Coach']);
  }),

  scenario(
    'acceptance 7: a lock disables the player’s buttons at once, and says why',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      const player = await world.player(team);
      const event = await world.event(coach, team);
      await enterTeam(ui, player, team);
      await ui.seeControl(answerButton('In', 'Paul Player'), { disabled: false });
      await coach.call('PATCH', `/events/${event.id}`, { answersLocked: true });
      await ui.seeControl(answerButton('In', 'Paul Player'), { disabled: true });
      await ui.see('Answers are locked. Ask a coach');
      await world.answer(coach, event, player.memberId, 'unsure');
      await ui.seeControl(answerButton('Unsure', 'Paul Player'), { checked: true, disabled: true });
      await ui.see('By Carla Coach (coach)');
    },
  ),

  scenario('acceptance 7: the coach locks, and can still change a player’s answer', async ({ ui, world }) => {
    const { team, coach } = await world.team();
    const player = await world.player(team);
    const event = await world.event(coach, team);
    await world.answer(player, event, player.memberId, 'in');
    await enterTeam(ui, coach, team);
    await ui.tap('Training');
    await ui.tap('Lock answers');
    await ui.see('As a coach you can still change answers');
    await ui.tap('Paul Player');
    await ui.tap(answerButton('Out', 'Paul Player'));
    await eventually(async () => {
      const answer = await world.answerOf(player, event, player.memberId);
      assert.deepEqual([answer?.status, answer?.source], ['out', 'coach']);
    });
  }),

  scenario('the bell lists that a coach changed my answer, and leads to the event', async ({ ui, world }) => {
    const { team, coach } = await world.team();
    const player = await world.player(team);
    const event = await world.event(coach, team);
    await world.answer(player, event, player.memberId, 'in');
    await world.answer(coach, event, player.memberId, 'out');
    await enterTeam(ui, player, team);
    await ui.tap('Notices, 1 new');
    await ui.tap(/Carla Coach.*Training/);
    await ui.seeInOrder(['Out  1', 'Paul Player']);
  }),

  scenario(
    'one tap answers for all my children, one child’s tap spares the sibling, and Undo restores',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      const mother = await world.parent(team, ['Kim', 'Lou']);
      const event = await world.event(coach, team);
      const saved = (...statuses: (string | null)[]) =>
        eventually(async () => {
          const answers = await Promise.all(mother.childIds.map((id) => world.answerOf(coach, event, id)));
          assert.deepEqual(
            answers.map((answer) => answer?.status),
            statuses,
          );
        });
      await enterTeam(ui, mother, team);
      await ui.tap(answerButton('In', 'All of us'));
      await saved('in', 'in');
      await ui.tap(answerButton('Out', 'Kim'));
      await saved('out', 'in');
      await ui.see('1 Out');
      await ui.tap('Undo');
      await saved('in', 'in');
      await ui.tap('Training');
      await ui.tap('Withdraw: Lou');
      await saved('in', null);
    },
  ),

  scenario('Home counts what needs my answer, and can show only that', async ({ ui, world }) => {
    const { team, coach } = await world.team();
    const player = await world.player(team);
    await world.answer(player, await world.event(coach, team, { title: 'Fitness' }), player.memberId, 'in');
    await world.event(coach, team, { title: 'Tactics', startsAt: world.at(4) });
    await world.event(coach, team, { title: 'Sprints', startsAt: world.at(5) });
    await enterTeam(ui, player, team);
    await ui.tap('2 to answer');
    await ui.seeNo('Fitness');
    await ui.tap(answerButton('In', 'Paul Player', 'Tactics'));
    await ui.seeControl('1 to answer', { checked: true });
    await ui.seeInOrder(['Tactics', 'Sprints']);
    await ui.tap('Lions, switch team');
    await ui.see('1 event to answer');
  }),

  scenario(
    'a deadline closes the buttons while the screen is open, on a phone whose clock is days ahead',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      const player = await world.player(team);
      const event = await world.event(coach, team, { deadlineAt: world.at(1, '17:00') });
      await enterTeam(ui, player, team);
      await ui.see('Answer by tomorrow 17:00');
      await coach.call('PATCH', `/events/${event.id}`, {
        deadlineAt: toInstant(new Date().getTime() + 4000),
      });
      await ui.seeNo('Answer by tomorrow 17:00');
      await ui.see('The deadline has passed');
      await ui.seeControl(answerButton('In', 'Paul Player'), { disabled: true });
    },
    { clockAheadMs: 9 * DAY_MS },
  ),

  scenario('a driver with riders is asked before the car dissolves', async ({ ui, world }) => {
    const { team, coach } = await world.team();
    const driver = await world.player(team);
    const event = await world.event(coach, team);
    const car = await driver.call<{ id: string }>('POST', `/events/${event.id}/carpools`, {
      driverMemberId: driver.memberId,
      seats: 3,
    });
    await coach.call('PUT', `/carpools/${car.id}/rides/${coach.memberId}`);
    await enterTeam(ui, driver, team);
    await ui.tap(answerButton('Unsure', 'Paul Player'));
    await ui.see('is driving 1 rider');
    await ui.tap('Cancel');
    await ui.seeControl(answerButton('In', 'Paul Player'), { checked: true });
    await ui.tap(answerButton('Out', 'Paul Player'));
    await ui.tap('Give up the car');
    await eventually(async () => {
      assert.equal(
        (await coach.call<{ items: unknown[] }>('GET', `/events/${event.id}/carpools`)).items.length,
        0,
      );
    });
  }),
];
