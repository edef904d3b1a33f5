import assert from 'node:assert/strict';
import type { List, Team } from '@attendance/core/contract';
import { enterCode, scenario } from '../support/stage';

export const scenarios = [
  scenario(
    'acceptance 1: a fresh install leads through the profile to an empty team list',
    async ({ ui, world }) => {
      await ui.launch();
      await enterCode(ui, world.newEmail());
      await ui.type('Name', 'Nina New');
      await ui.pick('Birthday', '1990-02-28');
      await ui.tap('I am a parent');
      await ui.tap('Continue');
      await ui.see('No team yet');
      await ui.seeControl('Create team');
      await ui.seeControl('Join by link/QR');
      await ui.tap('Account');
      await ui.tap('Edit profile');
      await ui.seeValue('Name', 'Nina New');
      await ui.seeControl('I am a parent', { checked: true });
    },
  ),

  scenario('someone under 16 is told to ask a parent, and can sign out', async ({ ui, world }) => {
    await ui.launch();
    await enterCode(ui, world.newEmail());
    await ui.tap('Continue');
    await ui.see('Please fill this in');
    await ui.type('Name', 'Kim');
    await ui.pick('Birthday', world.day(-3700));
    await ui.tap('Continue');
    await ui.see('An account of your own is possible from 16');
    await ui.seeValue('Name', 'Kim');
    await ui.tap('Sign out');
    await ui.seeControl('Send code');
  }),

  scenario(
    'acceptance 2: a new team opens on an empty Home, with 7 days of trial',
    async ({ ui, world }) => {
      const coach = await world.person('Carla Coach');
      await ui.launch();
      await enterCode(ui, coach.email);
      await ui.tap('Create team');
      await ui.type('Team name', ' Lions  U11 ');
      await ui.type('Sport', 'Football');
      await ui.tap('Create team');
      await ui.see('No upcoming events');
      await ui.tap('Team');
      await ui.tap('Team settings');
      await ui.tap('Subscription');
      await ui.see('7 days of trial left');
      await ui.see('No payment is taken');
      const { items } = await coach.call<List<Team>>('GET', '/teams');
      assert.deepEqual(
        items.map((team) => [team.name, team.timeZone, team.isCoach]),
        [['Lions U11', 'America/New_York', true]],
      );
    },
    { timeZone: 'America/New_York' },
  ),

  scenario(
    'faults of a new team are named, and what was typed is not lost unasked',
    async ({ ui, world }) => {
      const coach = await world.person('Carla Coach');
      await ui.launch('/app/new-team');
      await enterCode(ui, coach.email);
      await ui.type('Team name', 'L'.repeat(51));
      await ui.type('Time zone', 'Berlin');
      await ui.tap('Create team');
      await ui.seeInOrder(['At most 50 characters', 'Please fill this in', 'This is not a time zone']);
      await ui.tap('Back');
      await ui.see('Discard your changes?');
      await ui.tap('Cancel');
      await ui.seeValue('Time zone', 'Berlin');
    },
  ),
];
