import { expect } from '@playwright/test';
import { answerButton, enterCode, enterTeam, eventually, type Stage, switchUser } from '../support/stage';
import { browserUi } from './browserUi';
import { test } from './fixtures';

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
  const { coach, training } = await playerOnHome({ ui, world });
  await world.answer(coach, training, coach.memberId, 'unsure');
  await ui.tap('Refresh');
  await ui.see('1 Unsure');
  await ui.seeNo('Offline.');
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
