import { expect } from '@playwright/test';
import { answerButton, enterCode, enterTeam, eventually, type Stage, switchUser } from '../support/stage';
import { browserUi } from './browserUi';
import { test } from './fixtures';
import { busyTeam } from './tour';

async function playerOnHome({ ui, world }: Stage) {
  const { team, coach } = await world.team();
  const player = await world.player(team);
  const training = await world.event(coach, team);
  const derby = await world.event(coach, team, { title: 'Derby', startsAt: world.at(5) });
  await enterTeam(ui, player, team);
  await ui.see('2 to answer');
  const statuses = () =>
    Promise.all(
      [training, derby].map(async (event) => (await world.answerOf(coach, event, player.memberId))?.status),
    );
  const saved = (...expected: (string | null)[]) =>
    eventually(async () => expect(await statuses()).toEqual(expected));
  return { team, coach, player, training, saved };
}

test('the server itself serves every screen’s address, for a reload with no service worker', async ({
  world,
}) => {
  for (const path of Object.values((await busyTeam(world)).paths)) {
    expect.soft((await fetch(world.url + path)).headers.get('content-type'), path).toContain('text/html');
  }
});

test('two tabs keep each other’s queued answers', async ({ ui, world, context }) => {
  const { saved } = await playerOnHome({ ui, world });
  const secondTab = await context.newPage();
  const second = browserUi(secondTab, world.url);
  await second.launch();
  await second.see('2 to answer');
  await ui.setOffline(true);
  await Promise.all([
    ui.tap(answerButton('In', 'Paul Player')),
    second.tap(answerButton('Out', 'Paul Player', 'Derby')),
  ]);
  await ui.seeControl(answerButton('Out', 'Paul Player', 'Derby'), { checked: true });
  await secondTab.close();
  await ui.setOffline(false);
  await saved('in', 'out');
});

test('a connection that hangs counts as offline, and a refetch meanwhile leaves the tap alone', async ({
  ui,
  world,
  page,
}) => {
  const { coach, training, saved } = await playerOnHome({ ui, world });
  await page.route('**/answers/*', () => {});
  await ui.tap(answerButton('In', 'Paul Player'));
  await world.answer(coach, training, coach.memberId, 'unsure');
  await ui.see('1 Unsure');
  await ui.seeControl(answerButton('In', 'Paul Player'), { checked: true });
  await page.route('**/health', () => {});
  await ui.see('Offline.');
  await ui.see('Pending');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await saved('in', null);
});

test('a hotspot’s sign-in page in place of the server’s reply does not count as saved', async ({
  ui,
  world,
  page,
}) => {
  const { saved } = await playerOnHome({ ui, world });
  await page.route(
    '**/answers/*',
    (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Accept our terms</h1>' }),
    { times: 2 },
  );
  await ui.tap(answerButton('In', 'Paul Player'));
  await saved('in', null);
  await ui.seeNo('Pending');
});

test('an answer queued before a 401 waits for its own user, and is not sent as the next', async ({
  ui,
  world,
  page,
}) => {
  const { team, coach, player, saved } = await playerOnHome({ ui, world });
  await page.route('**/answers/*', (route) => route.abort());
  await ui.tap(answerButton('In', 'Paul Player'));
  await eventually(async () => expect(await ui.storedOnDevice()).toContain('"state":"sent"'));
  const token = await page.evaluate(() => localStorage.getItem('sessionToken'));
  await fetch(`${world.url}/auth/sign-out`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
  });
  await ui.see('Your session has ended');
  await page.unrouteAll();

  await enterCode(ui, coach.email);
  await ui.tap(team.name);
  await ui.see('2 No answer');
  await saved(null, null);
  await switchUser(ui, player, team);
  await saved('in', null);
});

test('with the socket blocked, the refresh button brings news', async ({ ui, world, page }) => {
  await page.routeWebSocket('**/live', (socket) => socket.close());
  const { team, coach, training } = await playerOnHome({ ui, world });
  await world.answer(coach, training, coach.memberId, 'unsure');
  await ui.tap('Refresh');
  await ui.see('1 Unsure');
  await ui.seeNo('Offline.');

  await ui.tap('Lions, switch team');
  await ui.see('2 events to answer');
  await world.event(coach, team);
  await ui.tap('Refresh');
  await ui.see('3 events to answer');
});

test('with the socket blocked, coming back online still fetches what was missed', async ({
  ui,
  world,
  page,
}) => {
  await page.routeWebSocket('**/live', (socket) => socket.close());
  const { coach, training } = await playerOnHome({ ui, world });
  await ui.setOffline(true);
  await ui.see('Offline.');
  await coach.call('PATCH', `/events/${training.id}`, { title: 'Sprints' });
  await ui.setOffline(false);
  await ui.see('Sprints');
});

test('the absence form does not save on an outdated preview, which could skip its question', async ({
  ui,
  world,
  page,
}) => {
  await page.routeWebSocket('**/live', (socket) => socket.close());
  const { player, training } = await playerOnHome({ ui, world });
  await eventually(async () => expect(await ui.storedOnDevice()).toContain('"explicit":null'));
  await world.answer(player, training, player.memberId, 'in');
  let signalReturns;
  const signal = new Promise((resolve) => (signalReturns = resolve));
  await page.route('**/schedule', (route) => signal.then(() => route.continue()));
  await ui.tap('Add absence');
  await ui.pick('Last day', world.day(3));
  await ui.see('1 event becomes Out');
  await ui.seeControl('Save', { disabled: true });
  signalReturns();
  await ui.seeControl('Yes, set to Out', { disabled: false });
});

test('31 February, typed into the absence form, is named as the cause', async ({ ui, world, page }) => {
  await playerOnHome({ ui, world });
  await ui.tap('Add absence');
  const lastDay = page.getByLabel('Last day');
  await lastDay.fill('2031-01-31');
  // The order of a date field's parts is the browser's own, so both of the first two are tried as the month.
  for (const keys of [['ArrowUp'], ['ArrowRight', 'ArrowUp']]) {
    if ((await lastDay.inputValue()) === '') break;
    await lastDay.blur();
    await lastDay.fill('2031-01-31');
    for (const key of keys) await lastDay.press(key);
  }
  await ui.tap('Save');
  await ui.see('This day is not in the calendar.');
});
