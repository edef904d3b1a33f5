import { expect, type Page } from '@playwright/test';
import { enterTeam, type Stage, type Ui } from '../support/stage';
import { test } from './fixtures';

/** The write reaches the server, and its reply does not come back. */
async function tapAndLoseReply(ui: Ui, page: Page, button: string) {
  let lost = false;
  await page.route(/\/(absences|series)\b/, async (route) => {
    if (lost || route.request().method() === 'GET') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
  await ui.tap(button);
  await ui.see('the server does not answer');
}

async function coachOnHome({ ui, world }: Stage) {
  const { team, coach } = await world.team();
  await enterTeam(ui, coach, team);
  const listed = async (what: string) => (await coach.call('GET', `/teams/${team.id}/${what}`)).items;
  return { team, coach, listed };
}

test('an absence that is saved again after a lost reply exists once', async ({ ui, world, page }) => {
  const { team, coach, listed } = await coachOnHome({ ui, world });
  await world.answer(coach, await world.event(coach, team), coach.memberId, 'in');
  await ui.tap('Add absence');
  await ui.pick('Last day', world.day(3));
  await tapAndLoseReply(ui, page, 'No, keep them');
  await ui.tap('Yes, set to Out');
  await ui.see('Absence saved');
  expect(await listed('absences')).toHaveLength(1);
  expect(await listed('events')).toMatchObject([{ answers: [{ source: 'absence' }] }]);
});

test('a series that is saved again after a lost reply exists once', async ({ ui, world, page }) => {
  const { listed } = await coachOnHome({ ui, world });
  await ui.tap('New event');
  await ui.pick('Date', world.day(3));
  await ui.tap('Repeat weekly');
  await tapAndLoseReply(ui, page, 'Create series');
  await ui.tap('Create series');
  await ui.see('12 events created');
  expect(await listed('events')).toHaveLength(12);
});

/** With the socket blocked, so that the form hears nothing of what the server holds. */
async function editingHoliday({ ui, world }: Stage, page: Page) {
  await page.routeWebSocket('**/live', (socket) => socket.close());
  const { team, coach, listed } = await coachOnHome({ ui, world });
  const holiday = { memberId: coach.memberId, from: world.day(3), to: world.day(5), kind: 'holiday' };
  const { id } = await coach.call('POST', `/teams/${team.id}/absences`, holiday);
  await ui.tap('Absences');
  await ui.tap('Mine');
  await ui.tap(/^Edit: /);
  await ui.seeControl('Save', { disabled: false });
  return { coach, id, holiday, listed };
}

test('an edit leaves alone what someone else changed unheard', async ({ ui, world, page }) => {
  const { coach, id, listed } = await editingHoliday({ ui, world }, page);
  await ui.type('Note (optional)', 'At the seaside');
  await coach.call('PATCH', `/absences/${id}`, { to: world.day(4) });
  await ui.tap('Save');
  await ui.see('Absence saved');
  expect(await listed('absences')).toMatchObject([{ to: world.day(4), note: 'At the seaside' }]);
});

test('a field that is put back after a lost reply is put back on the server', async ({ ui, world, page }) => {
  const { holiday, listed } = await editingHoliday({ ui, world }, page);
  await ui.pick('Last day', world.day(9));
  await tapAndLoseReply(ui, page, 'Save');
  expect(await listed('absences')).toMatchObject([{ to: world.day(9) }]);
  await ui.pick('Last day', world.day(5));
  await ui.tap('Save');
  await ui.see('Absence saved');
  expect(await listed('absences')).toMatchObject([holiday]);
});
