import assert from 'node:assert/strict';
import type { Absence, List } from '@attendance/core/contract';
import { answerButton, enterTeam, eventually, scenario, type Stage, switchUser } from '../support/stage';

/** A player, and three events: in three days just after midnight, in five late at night, and in seven. */
async function week({ world }: Stage) {
  const { team, coach } = await world.team();
  const player = await world.player(team);
  const events = [
    await world.event(coach, team, { title: 'Fitness', startsAt: world.at(3, '00:30') }),
    await world.event(coach, team, { title: 'Tactics', startsAt: world.at(5, '22:00') }),
    await world.event(coach, team, { title: 'Derby', startsAt: world.at(7, '00:30') }),
  ];
  const absent = (from: number, to: number | null, kind = 'holiday') =>
    player.call('POST', `/teams/${team.id}/absences`, {
      memberId: player.memberId,
      from: world.day(from),
      to: to === null ? null : world.day(to),
      kind,
    });
  const standing = (...expected: string[]) =>
    eventually(async () => {
      const answers = await Promise.all(events.map((event) => world.answerOf(coach, event, player.memberId)));
      assert.deepEqual(
        answers.map((answer) => (answer?.source === 'absence' ? 'auto' : (answer?.status ?? 'none'))),
        expected,
      );
    });
  return { team, coach, player, events, absent, standing };
}

async function addThenDelete(stage: Stage) {
  const { ui, world } = stage;
  const { team, player, standing } = await week(stage);
  await enterTeam(ui, player, team);
  await ui.tap('Add absence');
  await ui.tap('Injury');
  await ui.pick('First day', world.day(3));
  await ui.pick('Last day', world.day(6));
  await ui.seeInOrder(['2 events become Out', '00:30 · Fitness', '22:00 · Tactics']);
  await ui.tap('Save');
  await ui.seeInOrder(['Fitness', 'Out (absence): Injury', 'Tactics', 'Out (absence): Injury', 'Derby']);
  await standing('auto', 'auto', 'none');

  await ui.tap('Absences');
  await ui.see('Covers 2 events');
  await ui.tap(/^Delete: Paul Player/);
  await ui.see('2 events go back to unanswered');
  await ui.tap('Delete');
  await ui.see('No absences');
  await standing('none', 'none', 'none');
  await ui.tap('Home');
  await ui.see('3 to answer');
}

export const scenarios = [
  scenario('acceptance 6: an injury sets two events to Out, and deleting it clears them', addThenDelete),

  scenario('the days are the team’s, also on a device in Honolulu', addThenDelete, {
    timeZone: 'Pacific/Honolulu',
  }),

  scenario(
    'one tap on In overrides the absence for that event, and withdrawing returns to it',
    async (stage) => {
      const { ui } = stage;
      const { team, player, absent, standing } = await week(stage);
      await enterTeam(ui, player, team);
      await ui.see('3 to answer');
      await absent(3, 5);
      await ui.see('Out (absence): Holiday');
      await ui.tap(answerButton('In', 'Paul Player', 'Fitness'));
      await ui.see('In despite absence');
      await standing('in', 'auto', 'none');
      await ui.tap('Fitness');
      await ui.tap('Withdraw: Paul Player');
      await ui.seeControl(answerButton('Out', 'Paul Player', 'Fitness'), { checked: true });
      await standing('auto', 'auto', 'none');
    },
  ),

  scenario('deleting one of two overlapping absences previews what stays Out', async (stage) => {
    const { ui } = stage;
    const { team, player, absent, standing } = await week(stage);
    await absent(3, 5);
    await absent(5, 7, 'injury');
    await enterTeam(ui, player, team);
    await ui.tap('Absences');
    await ui.tap(/^Delete: Paul Player, Holiday/);
    await ui.seeInOrder([
      '1 event goes back to unanswered',
      'Fitness',
      '1 event stays Out through another absence',
      'Tactics',
    ]);
    await ui.tap('Delete');
    await standing('none', 'auto', 'auto');
  }),

  scenario('shortening an absence previews and releases only the days given back', async (stage) => {
    const { ui, world } = stage;
    const { team, player, events, absent, standing } = await week(stage);
    await absent(3, 7);
    await world.answer(player, events[2], player.memberId, 'out', 'exam');
    await enterTeam(ui, player, team);
    await ui.tap('Absences');
    await ui.tap(/^Edit: Paul Player/);
    await ui.pick('Last day', world.day(4));
    await ui.seeInOrder([
      '1 event stays Out',
      '1 event goes back to unanswered',
      '1 event keeps the answer that was given',
    ]);
    await ui.tap('Save');
    await standing('auto', 'none', 'out');
  }),

  scenario(
    'an open form takes on the days that someone else changes, and keeps what was typed',
    async (stage) => {
      const { ui } = stage;
      const { team, coach, player, absent, standing } = await week(stage);
      const { id } = await absent(3, 4);
      await enterTeam(ui, player, team);
      await ui.tap('Absences');
      await ui.tap(/^Edit: Paul Player/);
      await ui.type('Note (optional)', 'At the seaside');
      await coach.call('PATCH', `/absences/${id}`, { to: null });
      await ui.seeControl('Until further notice', { checked: true });
      await ui.seeValue('Note (optional)', 'At the seaside');
      await ui.tap('Save');
      await ui.see('Absence saved');
      await standing('auto', 'auto', 'auto');
      const { items } = await player.call<List<Absence>>('GET', `/teams/${team.id}/absences`);
      assert.equal(items[0].note, 'At the seaside');
    },
  ),

  ...[
    ['Yes, set to Out', 'auto'],
    ['No, keep them', 'in'],
  ].map(([choice, result]) =>
    scenario(`already In, now injured: “${choice}”`, async (stage) => {
      const { ui, world } = stage;
      const { team, player, events, standing } = await week(stage);
      await player.call('POST', `/events/${events[1].id}/carpools`, {
        driverMemberId: player.memberId,
        seats: 2,
      });
      await enterTeam(ui, player, team);
      await ui.tap('Add absence');
      await ui.pick('First day', world.day(4));
      await ui.tap('Until further notice');
      await ui.seeInOrder([
        '1 answer stands despite the absence',
        'Set these to Out too?',
        'Yes also gives up the car',
      ]);
      await ui.tap(choice);
      await standing('none', result, 'auto');
    }),
  ),

  scenario('“I’m back” ends a running absence yesterday', async (stage) => {
    const { ui, world } = stage;
    const { team, player, absent, standing } = await week(stage);
    await absent(-4, null, 'injury');
    await enterTeam(ui, player, team);
    await ui.tap('Absences');
    await ui.tap("I'm back");
    await ui.see('3 events go back to unanswered');
    await ui.tap('End absence');
    await standing('none', 'none', 'none');
    const { items } = await player.call<List<Absence>>('GET', `/teams/${team.id}/absences`);
    assert.equal(items[0].to, world.day(-1));
  }),

  scenario(
    'a parent of two records “ill today” in three taps, and the coach sees who is away',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      const mother = await world.parent(team, ['Kim', 'Lou']);
      await enterTeam(ui, mother, team);
      await ui.tap('Add absence');
      await ui.tap('Lou');
      await ui.tap('Save');
      await ui.see('Absence saved');
      await switchUser(ui, coach, team);
      await ui.tap('Absences');
      await ui.seeInOrder(['Away today  1', 'Lou', 'Illness, today']);
    },
  ),

  scenario(
    'one form covers children in two teams, and reports the one that is refused',
    async ({ ui, world }) => {
      const { team } = await world.team();
      const other = await world.team('Tigers', 'Tom Trainer');
      const mother = await world.parent(team, ['Kim']);
      await world.addChildren(mother, other.team, ['Lou']);
      await other.coach.call('POST', `/teams/${other.team.id}/subscription/lapse`);
      await enterTeam(ui, mother, team);
      await ui.tap('Add absence');
      await ui.seeControl('Kim (Lions)', { checked: false });
      await ui.tap('Kim (Lions)');
      await ui.tap('Lou (Tigers)');
      await ui.tap('Save');
      await ui.see('Saved for Kim. Not saved for Lou: This team is read-only');
      await ui.seeControl('Kim (Lions)', { checked: false });
      assert.equal((await mother.call<List<Absence>>('GET', `/teams/${team.id}/absences`)).items.length, 1);
    },
  ),

  scenario('in a read-only team the form says so before a child is chosen', async ({ ui, world }) => {
    const { team, coach } = await world.team();
    const mother = await world.parent(team, ['Kim', 'Lou']);
    await coach.call('POST', `/teams/${team.id}/subscription/lapse`);
    await enterTeam(ui, mother, team);
    await ui.tap('Add absence');
    await ui.seeControl('Kim', { checked: false });
    await ui.seeControl('Save', { disabled: true });
  }),

  scenario('a coach records an absence for a player, and bad input is named and kept', async (stage) => {
    const { ui, world } = stage;
    const { team, coach, standing } = await week(stage);
    await enterTeam(ui, coach, team);
    await ui.tap('Add absence');
    await ui.tap('Someone else in the team');
    await ui.tap('Paul Player');
    await ui.seeControl('Carla Coach', { checked: false });
    await ui.type('Note (optional)', 'Called in');
    await ui.pick('First day', world.day(5));
    await ui.pick('Last day', world.day(4));
    await ui.tap('Save');
    await ui.see('The end is before the start.');
    await ui.pick('Last day', world.day(5));
    await ui.tap('Only on these weekdays');
    await ui.tap('Save');
    await ui.see('Choose at least one weekday.');
    await ui.seeValue('Note (optional)', 'Called in');
    await standing('none', 'none', 'none');
    await ui.tap('Only on these weekdays');
    await ui.tap('Save');
    await standing('none', 'auto', 'none');
  }),
];
