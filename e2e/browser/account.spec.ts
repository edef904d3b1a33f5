import type { User } from '@attendance/core/contract';
import { expect } from '@playwright/test';
import { enterCode } from '../support/stage';
import { test } from './fixtures';

test.use({ serviceWorkers: 'block' });

test('the mail switch and the data location show only where the server has them', async ({
  page,
  ui,
  world,
}) => {
  const person = await world.person('Paul Player');
  await ui.launch('/app/me');
  await Promise.all([page.waitForResponse('**/about'), enterCode(ui, person.email)]);
  await ui.see('No ads, no tracking');
  await ui.seeNo(/by e-mail|stored in/);

  // The test server has neither, so its answer is replaced.
  await page.route('**/about', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { dataLocation: 'Frankfurt, Germany', sendsMail: true },
    }),
  );
  await ui.tap('Refresh');
  await ui.see('Your data is stored in Frankfurt, Germany.');
  await ui.tap('Reminders and notices by e-mail');
  await ui.seeControl('Reminders and notices by e-mail', { checked: false });
  expect((await person.call<User>('GET', '/me')).mailNotices).toBe(false);
});

test('a deleted account’s address is not offered at sign-in, also when the socket tells of it first', async ({
  page,
  ui,
  world,
}) => {
  await ui.launch('/app/me');
  await enterCode(ui, (await world.person('Paul Player')).email);
  await ui.tap('Delete account');
  await page.route('**/me', async (route) => {
    const response = await route.fetch();
    if (route.request().method() === 'DELETE') await ui.seeControl('Send code');
    await route.fulfill({ response });
  });
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'DELETE'),
    ui.tap('Delete for good'),
  ]);
  await ui.seeNo('Your session has ended');
  await ui.seeValue('E-mail address', '');
});
