import assert from 'node:assert/strict';
import type { Member, PersonalInvite, Team } from '@attendance/core/contract';
import { enterJoinScreen, enterTab, joinWithChildAndAnswer, squadOf } from '../support/joining';
import { enterCode, scenario } from '../support/stage';

export const scenarios = [
  scenario(
    'acceptance 5: a link opened while signed out carries on after sign-in and profile',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      await ui.launch(`/join/${team.inviteCode}`);
      await enterCode(ui, world.newEmail());
      await ui.type('Name', 'Maria Mother');
      await ui.pick('Birthday', '1985-04-12');
      await ui.tap('I am a parent');
      await ui.tap('Continue');
      await joinWithChildAndAnswer({ ui, world }, team, coach);
    },
  ),

  scenario(
    'acceptance 5: an invite works when pasted with the chat message around it',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      const link = `${world.url}/join/${team.inviteCode}`;
      await enterJoinScreen(ui, await world.person('Maria Mother', 'parent'));
      await ui.type('Invite link or code', 'See you on Tuesday!');
      await ui.tap('Continue');
      await ui.see('There is no invite in this');
      await ui.type('Invite link or code', `${link} or ${world.url}/join/2AAAAAAAAAAA`);
      await ui.tap('Continue');
      await ui.see('more than one invite');
      await ui.type('Invite link or code', `[18:02] Carla: Hi all 👋 please join\n${link}\nThanks!`);
      await ui.tap('Continue');
      await joinWithChildAndAnswer({ ui, world }, team, coach);
    },
  ),

  scenario(
    'a player joins with two children, once the faults beside the fields are mended',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      await ui.launch(`/join/${team.inviteCode.toLowerCase()}`);
      await enterCode(ui, (await world.person('Paul Player')).email);
      await ui.tap('Myself');
      await ui.tap('Join team');
      await ui.see('Choose at least one person');
      await ui.tap('Myself');
      await ui.tap('My child');
      await ui.type('Child’s name', 'Kim');
      await ui.pick('Child’s birthday', world.day(-3700));
      await ui.tap('Add another child');
      await ui.type('Name of child 2', 'Lou');
      await ui.pick('Birthday of child 2', '2000-01-01');
      await ui.tap('Join team');
      await ui.seeInOrder(['Birthday of child 2', 'From 16, players join with their own account']);
      await ui.pick('Birthday of child 2', world.day(-3700));
      await ui.tap('Join team');
      await ui.see('No upcoming events');
      assert.deepEqual(
        (await squadOf(coach, team)).map(({ name }) => name),
        ['Carla Coach', 'Kim', 'Lou', 'Paul Player'],
      );
    },
  ),

  scenario(
    'a parent’s personal invite links the second parent to the same child, once',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      const mother = await world.parent(team);
      await enterTab(ui, mother, team, 'Team');
      await ui.tap('Kim');
      await ui.tap('Invite a parent');
      await ui.tap('Copy link');
      await ui.see('Link copied');
      const { pathname } = new URL(await ui.clipboard());
      await ui.launch('/app/account');
      await ui.tap('Sign out');
      await ui.seeControl('Send code');

      await ui.launch(pathname);
      await enterCode(ui, (await world.person('Frank Father', 'parent')).email);
      await ui.see('You join as a parent of Kim');
      await ui.tap('Join team');
      await ui.see('No upcoming events');
      const [, kim, ...others] = await squadOf(coach, team);
      assert.deepEqual(
        [kim.guardians.map(({ name }) => name).sort(), others],
        [['Frank Father', 'Maria Mother'], []],
      );
      await ui.launch(pathname);
      await ui.see('This invite does not work');
    },
  ),

  scenario('a personal invite gives a roster entry its own account', async ({ ui, world }) => {
    const { team, coach } = await world.team();
    const entry = await coach.call<Member>('POST', `/teams/${team.id}/members`, {
      name: 'Paul',
      birthday: '2000-01-01',
    });
    const { code } = await coach.call<PersonalInvite>('POST', `/members/${entry.id}/invite`, { as: 'self' });
    const paul = await world.person('Paul Player');
    await ui.launch(`/join/${code}`);
    await enterCode(ui, paul.email);
    await ui.see('You join as Paul');
    await ui.tap('Join team');
    await ui.see('No upcoming events');
    assert.equal((await paul.call<Team>('GET', `/teams/${team.id}`)).selfMemberId, entry.id);
  }),

  scenario('regenerating the link ends the old one', async ({ ui, world }) => {
    const { team, coach } = await world.team();
    await enterTab(ui, coach, team, 'Team');
    await ui.tap('Invite');
    await ui.see(team.inviteCode);
    await ui.tap('Regenerate link');
    await ui.see('Regenerate the link?');
    await ui.tap('Regenerate link');
    await ui.see('The old link no longer works');
    const { inviteCode } = await coach.call<Team>('GET', `/teams/${team.id}`);
    await ui.see(inviteCode);

    await ui.launch(`/join/${team.inviteCode}`);
    await ui.see('This invite does not work');
    await ui.tap('Use another invite');
    await ui.type('Invite link or code', inviteCode);
    await ui.tap('Continue');
    await ui.see('You are already in this team');
    await ui.tap('Open team');
    await ui.see('No upcoming events');
  }),
];
