import assert from 'node:assert/strict';
import type { List, Season, Team } from '@attendance/core/contract';
import { enterTab } from '../support/joining';
import { enterTeam, eventually, scenario, type Stage } from '../support/stage';

async function openSettings({ ui, world }: Stage) {
  const { team, coach } = await world.team();
  await enterTab(ui, coach, team, 'Team');
  await ui.tap('Team settings');
  return { team, coach, savedTeam: () => coach.call<Team>('GET', `/teams/${team.id}`) };
}

export const scenarios = [
  scenario('a coach changes name, zone, deadline and reminder', async ({ ui, world }) => {
    const { savedTeam } = await openSettings({ ui, world });
    await ui.tap('Name, logo and time zone');
    await ui.type('Team name', 'Tigers');
    await ui.type('Time zone', ' europe/vienna');
    await ui.tap('Save');
    await ui.see('Tigers · Football · Europe/Vienna');

    await ui.tap('Deadline and reminder');
    await ui.type('Deadline, in hours before the start', '');
    await ui.type('Reminder, in hours before the deadline', '1,5');
    await ui.tap('Save');
    await ui.seeInOrder(['Please fill this in', 'Enter whole hours']);
    await ui.type('Deadline, in hours before the start', ' 48 ');
    await ui.type('Reminder, in hours before the deadline', '0');
    await ui.tap('Save');
    await ui.see('Deadline 48 h before the start, reminder 0 h before that');
    const { defaultDeadlineHours, reminderHours } = await savedTeam();
    assert.deepEqual([defaultDeadlineHours, reminderHours], [48, 0]);

    await ui.tap('Roles and members');
    await ui.see('1 joined');
  }),

  scenario('a season is added, renamed and deleted, and an overlap is refused', async ({ ui, world }) => {
    const { team, coach } = await openSettings({ ui, world });
    await ui.tap('Add season');
    await ui.type('Name', 'Indoor');
    await ui.pick('First day', world.day(0));
    await ui.tap('Save');
    await ui.see('This overlaps another season');
    await ui.pick('First day', '2090-10-01');
    await ui.pick('Last day', '2091-03-31');
    await ui.tap('Save');
    await ui.see('1 Oct 2090 – 31 Mar 2091');
    await ui.tap('Indoor');
    await ui.type('Name', 'Winter');
    await ui.tap('Save');
    await ui.tap('Winter');
    await ui.tap('Delete season');
    await ui.tap('Delete');
    await ui.seeNo('Winter');
    assert.equal((await coach.call<List<Season>>('GET', `/teams/${team.id}/seasons`)).items.length, 1);
  }),

  scenario('deleting the team asks first, and ends on the team list', async ({ ui, world }) => {
    const { coach } = await openSettings({ ui, world });
    await ui.tap('Delete team');
    await ui.see('Delete Lions?');
    await ui.tap('Delete for good');
    await ui.see('No team yet');
    assert.deepEqual((await coach.call<List<Team>>('GET', '/teams')).items, []);
  }),

  scenario(
    'acceptance 10: after the trial events can be read, and answering shows the read-only message',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      const player = await world.player(team);
      const event = await world.event(coach, team, { title: 'Passing drills' });
      await coach.call('POST', `/teams/${team.id}/subscription/lapse`);
      await enterTeam(ui, player, team);
      await ui.see('Passing drills');
      await ui.see('This team is read-only until a coach subscribes');
      await ui.seeControl(/^In: /, { disabled: true });
      await ui.tap('Lions, switch team');
      await ui.see('Your teams');
      await ui.seeNo('to answer');
      await ui.tap('Back');

      await coach.call('POST', `/teams/${team.id}/subscription/purchase`);
      await ui.seeNo('read-only');
      await ui.tap(/^In: /);
      await eventually(async () =>
        assert.equal((await world.answerOf(coach, event, player.memberId))?.status, 'in'),
      );
    },
  ),

  scenario('a coach subscribes, ends and restores, but not offline', async ({ ui, world }) => {
    const { coach, savedTeam } = await openSettings({ ui, world });
    await ui.tap('Subscription');
    await ui.tap('Restore subscription');
    await ui.see('This team has no earlier subscription');
    await ui.setOffline(true);
    await ui.seeControl('Subscribe', { disabled: true });
    await ui.setOffline(false);
    await ui.tap('Subscribe');
    await ui.see('The subscription runs until');
    await ui.tap('End subscription');
    await ui.tap('End now');
    await ui.see('Everything can still be read');
    await ui.tap('Restore subscription');
    await ui.see('The subscription runs until');
    const { subscriptionStatus, subscriptionOwnerId } = await savedTeam();
    assert.deepEqual(
      [subscriptionStatus, subscriptionOwnerId],
      ['active', (await coach.call<{ id: string }>('GET', '/me')).id],
    );
  }),
];
