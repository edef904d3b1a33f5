import assert from 'node:assert/strict';
import {
  answerButton,
  enterCode,
  enterTeam,
  eventually,
  scenario,
  type Stage,
  type Ui,
} from '../support/stage';

const stored = (ui: Ui, text: string) =>
  eventually(async () => assert.ok((await ui.storedOnDevice()).includes(text)));

/** A mother on Home with no signal, after the app had time to keep the next events. */
async function motherOffline({ ui, world }: Stage) {
  const { team, coach } = await world.team();
  const mother = await world.parent(team);
  const [kim] = mother.childIds;
  const training = await world.event(coach, team);
  const match = await world.event(coach, team, { title: 'Derby', type: 'match', startsAt: world.at(5) });
  await enterTeam(ui, mother, team);
  await stored(ui, `"event","${match.id}"`);
  await ui.setOffline(true);
  await ui.see('Offline.');
  const statusOf = async (event: { id: string }) => (await world.answerOf(coach, event, kim))?.status;
  const saved = (event: { id: string }, status: string) =>
    eventually(async () => assert.equal(await statusOf(event), status));
  return { team, coach, mother, kim, training, match, statusOf, saved };
}

async function conflict(stage: Stage) {
  const { ui, world } = stage;
  const scene = await motherOffline(stage);
  await ui.tap(answerButton('In', 'Kim'));
  await world.answer(await world.secondParent(scene.mother, scene.kim), scene.training, scene.kim, 'out');
  await ui.setOffline(false);
  await ui.see('Frank Father answered “Out” meanwhile');
  await ui.seeControl(answerButton('Out', 'Kim'), { checked: true });
  return scene;
}

export const scenarios = [
  scenario(
    'acceptance 11: an answer given offline outlasts a restart, and is saved on reconnect',
    async (stage) => {
      const { ui } = stage;
      const { training, statusOf, saved } = await motherOffline(stage);
      await ui.tap(answerButton('In', 'Kim'));
      await ui.see('Pending');
      await stored(ui, '"baseVersion"');

      await ui.launch();
      await ui.see('Offline.');
      await ui.seeControl(answerButton('In', 'Kim'), { checked: true });
      await ui.tap('Training');
      await ui.seeInOrder(['In  1', 'Kim', 'Pending', 'No answer  1', 'Carla Coach']);
      assert.equal(await statusOf(training), null);

      await ui.setOffline(false);
      await saved(training, 'in');
      await ui.seeNo('Pending');
      await ui.seeNo('Offline.');
    },
  ),

  scenario('mother queues In, father saves Out: Out stands, and she can keep it', async (stage) => {
    const { training, statusOf } = await conflict(stage);
    await stage.ui.tap('Keep theirs');
    await stage.ui.seeNo('not saved');
    await stage.ui.see('By Frank Father (parent)');
    assert.equal(await statusOf(training), 'out');
  }),

  scenario('after a conflict, “Use mine” saves her answer', async (stage) => {
    const { training, saved } = await conflict(stage);
    await stage.ui.tap('Use mine');
    await saved(training, 'in');
    await stage.ui.seeNo('not saved');
  }),

  scenario('mother queues In, father adds an absence: In despite absence', async (stage) => {
    const { ui, world } = stage;
    const { team, mother, kim, training, saved } = await motherOffline(stage);
    await ui.tap(answerButton('In', 'Kim'));
    const father = await world.secondParent(mother, kim);
    await father.call('POST', `/teams/${team.id}/absences`, {
      memberId: kim,
      from: world.day(3),
      to: world.day(3),
      kind: 'holiday',
    });
    await ui.setOffline(false);
    await saved(training, 'in');
    await ui.see('In despite absence');
  }),

  scenario('of two queued answers, a locked one is refused and the other saved', async (stage) => {
    const { ui } = stage;
    const { coach, training, match, statusOf, saved } = await motherOffline(stage);
    await ui.tap(answerButton('In', 'Kim'));
    await ui.tap(answerButton('Out', 'Kim', 'Derby'));
    await coach.call('PATCH', `/events/${training.id}`, { answersLocked: true });
    await ui.setOffline(false);
    await saved(match, 'out');
    await ui.see('“In” was not saved. Answers are locked.');
    await ui.seeNo('Pending');
    assert.equal(await statusOf(training), null);

    await ui.launch();
    await ui.see('1 answer was not saved');
    await ui.tap('OK');
    await ui.seeNo('not saved');
  }),

  scenario('a queued answer to an event that was deleted is still reported', async (stage) => {
    const { ui } = stage;
    const { coach, training } = await motherOffline(stage);
    await ui.tap(answerButton('In', 'Kim'));
    await coach.call('DELETE', `/events/${training.id}`);
    await ui.setOffline(false);
    await ui.tap('Show');
    await ui.see('Kim · Training');
    await ui.see('This no longer exists');
  }),

  scenario(
    'signing out warns of an unsent answer, and the coach who signs in next sends nothing',
    async (stage) => {
      const { ui } = stage;
      const { team, coach, mother, training, statusOf } = await motherOffline(stage);
      await ui.tap(answerButton('In', 'Kim'));
      await ui.tap('Account');
      await ui.tap('Sign out');
      await ui.see('1 answer is not sent yet');
      await ui.tap('Sign out anyway');
      await ui.seeControl('Send code');
      await eventually(async () =>
        assert.doesNotMatch(await ui.storedOnDevice(), new RegExp(`Kim|${mother.email}`)),
      );

      await ui.setOffline(false);
      await enterCode(ui, coach.email);
      await ui.tap(team.name);
      await ui.see('2 No answer');
      assert.equal(await statusOf(training), null);
    },
  ),

  scenario(
    'offline, the next event’s cars and duties open without an earlier visit',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      const player = await world.player(team);
      const { id } = await world.event(coach, team);
      await coach.call('POST', `/events/${id}/carpools`, {
        driverMemberId: coach.memberId,
        seats: 2,
        note: 'From the station',
      });
      await coach.call('POST', `/events/${id}/duties`, {
        title: 'Oranges',
        assigneeMemberId: player.memberId,
      });
      await enterTeam(ui, player, team);
      await stored(ui, 'Oranges');
      await ui.setOffline(true);
      await ui.tap('Training');
      await ui.tap('Carpools');
      await ui.see('From the station');
      await ui.launch(`/app/teams/${team.id}/events/${id}/duties`);
      await ui.seeInOrder(['Oranges', 'Paul Player']);
    },
  ),

  scenario(
    'offline, absences can be read, and saving one is disabled with the reason',
    async ({ ui, world }) => {
      const { team } = await world.team();
      const player = await world.player(team);
      const absence = {
        memberId: player.memberId,
        from: world.day(3),
        to: null,
        kind: 'injury',
        note: 'Sprained ankle',
      };
      await player.call('POST', `/teams/${team.id}/absences`, absence);
      await enterTeam(ui, player, team);
      await stored(ui, 'Sprained ankle');
      await ui.setOffline(true);
      await ui.launch();
      await ui.tap('Absences');
      await ui.see('Sprained ankle');
      await ui.tap('Add absence');
      await ui.seeControl('Save', { disabled: true });
      await ui.see('You are offline. This needs a connection.');
    },
  ),
];
