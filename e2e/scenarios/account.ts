import assert from 'node:assert/strict';
import type { User } from '@attendance/core/contract';
import { enterTab, squadOf } from '../support/joining';
import { eventually, scenario } from '../support/stage';

export const scenarios = [
  scenario(
    'a new name reaches the squad, and language and theme outlast a restart',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      await enterTab(ui, coach, team, 'Account');
      await ui.tap('Edit profile');
      await ui.type('Name', 'Carla Keller');
      await ui.tap('Save');
      await ui.tap('Pink');
      await ui.tap('Dark');
      await ui.tap('Deutsch');
      await ui.see('Team wechseln');
      await eventually(async () => assert.equal((await coach.call<User>('GET', '/me')).language, 'de'));
      assert.equal((await squadOf(coach, team))[0].name, 'Carla Keller');

      await ui.launch('/app/account');
      await ui.see('Carla Keller');
      await ui.seeControl('Pink', { checked: true });
      await ui.seeControl('Dunkel', { checked: true });
    },
  ),

  scenario('the team list counts open answers, and switches teams', async ({ ui, world }) => {
    const lions = await world.team();
    const tigers = await world.team('Tigers');
    const parent = await world.parent(lions.team);
    await world.addChildren(parent, tigers.team, ['Lou']);
    await world.event(tigers.coach, tigers.team);
    await enterTab(ui, parent, lions.team, 'Account');
    await ui.tap('Switch team');
    await ui.seeInOrder(['Tigers', 'Trial: 7 days left', '1 event to answer']);
    await ui.tap('Tigers');
    await ui.seeControl(/^In: Lou/);
  }),

  scenario(
    'deleting an account warns of the child who goes with it, and leaves nothing on the device',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      const parent = await world.parent(team, ['Kim', 'Lou']);
      await world.secondParent(parent, parent.childIds[1]);
      await enterTab(ui, parent, team, 'Account');
      await ui.tap('Delete account');
      await ui.see(/^Kim has no other parent here/);
      await ui.tap('Delete for good');
      await ui.seeControl('Send code');
      await ui.seeNo('Your session has ended');
      await ui.seeValue('E-mail address', '');
      await eventually(async () => assert.doesNotMatch(await ui.storedOnDevice(), /Maria|Kim|example\.com/));
      assert.deepEqual(
        (await squadOf(coach, team)).map(({ name }) => name),
        ['Carla Coach', 'Lou'],
      );
    },
  ),

  scenario(
    'the last coach can neither leave nor delete the account, and their child stays',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      await world.addChildren(coach, team, ['Ada']);
      await enterTab(ui, coach, team, 'Account');
      await ui.tap('Delete account');
      await ui.see('You are the only coach of Lions');
      await ui.seeNo('Delete for good');
      await ui.tap('Cancel');
      await ui.tap('Leave team');
      await ui.see('Leave Lions?');
      await ui.tap('Leave team');
      await ui.see('A team needs a coach');
      assert.equal((await squadOf(coach, team)).length, 2);
    },
  ),
];
