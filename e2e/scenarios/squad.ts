import assert from 'node:assert/strict';
import type { Team } from '@attendance/core/contract';
import { enterTab, squadOf } from '../support/joining';
import { eventually, scenario } from '../support/stage';

export const scenarios = [
  scenario(
    'a coach adds a roster entry and removes a parent link, and the progress follows',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      await world.parent(team, ['Kim', 'Lou']);
      await enterTab(ui, coach, team, 'Team');
      await ui.tap('Add to the squad');
      await ui.type('Name', 'Ada');
      await ui.tap('Close');
      await ui.see('Discard your changes?');
      await ui.tap('Cancel');
      await ui.pick('Birthday', '2000-01-01');
      await ui.tap('Save');
      await ui.seeInOrder(['1 joined', '3 without account: 2 through a parent, 1 not reached']);

      await ui.tap('Ada');
      await ui.seeControl('Invite to own account');
      await ui.tap('Close');
      await ui.tap('Kim');
      await ui.tap('Remove link to Maria Mother');
      await ui.tap('Remove link');
      await ui.tap('Close');
      await ui.see('3 without account: 1 through a parent, 2 not reached');
    },
  ),

  scenario('the last coach can step down only after naming another', async ({ ui, world }) => {
    const { team, coach } = await world.team();
    await world.player(team);
    const switchRole = async (name: string, action: string) => {
      await ui.tap(name);
      await ui.tap(action);
      await ui.seeControl('Cancel');
      await ui.tap(action);
    };
    await enterTab(ui, coach, team, 'Team');
    await switchRole('Carla Coach', 'Make player');
    await ui.see('A team needs a coach');
    await ui.tap('Close');
    await switchRole('Paul Player', 'Make coach');
    await ui.seeControl('Make player');
    await ui.tap('Close');
    await switchRole('Carla Coach', 'Make player');
    await ui.seeNo('Make player');
    await eventually(async () =>
      assert.deepEqual(
        (await squadOf(coach, team)).map(({ role }) => role),
        ['player', 'coach'],
      ),
    );
  }),

  scenario('removing a member offers to regenerate the link', async ({ ui, world }) => {
    const { team, coach } = await world.team();
    await world.player(team);
    await enterTab(ui, coach, team, 'Team');
    await ui.tap('Paul Player');
    await ui.tap('Remove from team');
    await ui.tap('Remove and regenerate link');
    await ui.seeNo('Paul Player');
    await eventually(async () =>
      assert.notEqual((await coach.call<Team>('GET', `/teams/${team.id}`)).inviteCode, team.inviteCode),
    );
    assert.equal((await squadOf(coach, team)).length, 1);
  }),

  scenario(
    'a removed member loses the team at once, its copy on the device, and the link',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      const player = await world.player(team);
      await world.event(coach, team, { title: 'Secret tactics' });
      await enterTab(ui, player, team, 'Team');
      await ui.tap('Paul Player');
      await eventually(async () => assert.match(await ui.storedOnDevice(), /Secret tactics/));

      await coach.call('DELETE', `/members/${player.memberId}`);
      await ui.see('No team yet');
      await ui.seeNo('Leave team');
      await eventually(async () =>
        assert.doesNotMatch(await ui.storedOnDevice(), /Secret tactics|Carla Coach|Lions/),
      );
      await ui.launch(`/join/${team.inviteCode}`);
      await ui.tap('Join team');
      await ui.see('After a removal, this link no longer works');
    },
  ),

  scenario('a parent takes one child out, and leaves a lapsed team with the other', async ({ ui, world }) => {
    const { team, coach } = await world.team();
    const parent = await world.parent(team, ['Kim', 'Lou']);
    await coach.call('POST', `/teams/${team.id}/subscription/lapse`);
    await enterTab(ui, parent, team, 'Team');
    await ui.tap('Kim');
    await ui.seeControl('Invite a parent', { disabled: true });
    await ui.tap('Leave team');
    await ui.see('This takes Kim out of the squad');
    await ui.tap('Leave team');
    await ui.seeNo('Kim');
    await ui.tap('Account');
    await ui.tap('Leave team');
    await ui.see('This takes Lou out of the squad');
    await ui.tap('Leave team');
    await ui.see('No team yet');
    assert.equal((await squadOf(coach, team)).length, 1);
  }),
];
