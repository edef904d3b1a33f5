import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { answerButton, enterCode, enterTeam } from '../support/stage';
import { test } from './fixtures';
import { busyTeam } from './tour';

async function settled(page: Page) {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
}

async function expectAccessible(page: Page, screen: string) {
  await settled(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const grave = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`);
  expect.soft(grave, screen).toEqual([]);
}

/** Texts that reach past the window's edge or their own box, other than those cut on purpose with an ellipsis. */
function clippedTexts() {
  return [...document.querySelectorAll('[dir=auto]:not(input, [aria-hidden=true] *)')]
    .filter(
      (text) =>
        getComputedStyle(text).textOverflow !== 'ellipsis' || text.closest('[role=radio], [role=tab]'),
    )
    .filter(
      (text) => text.getBoundingClientRect().right > innerWidth || text.scrollWidth > text.clientWidth + 1,
    )
    .map((text) => text.textContent);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test('no screen has a serious or critical accessibility violation', async ({ page, ui, world }) => {
      test.slow();
      const { team, coach, paths } = await busyTeam(world);
      await enterTeam(ui, coach, team);
      for (const [screen, path] of Object.entries(paths)) {
        await ui.launch(path);
        await expectAccessible(page, screen);
      }

      await ui.launch();
      await ui.tap(answerButton('Out', 'Carla Coach', 'Kreis'));
      await expectAccessible(page, 'toast');
      await ui.launch(paths.event);
      await ui.tap('Kim');
      await expectAccessible(page, 'answer sheet');
      await ui.tap('Edit reason: Kim');
      await expectAccessible(page, 'reason sheet');
      await ui.launch();
      await ui.setOffline(true);
      await ui.tap('Team');
      await ui.tap('Kim');
      await expectAccessible(page, 'member sheet, offline');
    });

    test('nor has the way in', async ({ page, ui, world }) => {
      await ui.launch();
      await expectAccessible(page, 'sign-in');
      await ui.type('E-mail address', world.newEmail());
      await ui.tap('Send code');
      await ui.tap('Sign in');
      await ui.see('The code has 6 digits');
      await expectAccessible(page, 'code');
      await ui.tap('Use another address');
      await enterCode(ui, world.newEmail());
      await ui.see('I am a parent');
      await expectAccessible(page, 'profile setup');
    });
  });
}

test('the text and icon fonts load', async ({ page, ui, world }) => {
  const { team, coach } = await world.team();
  await enterTeam(ui, coach, team);
  const statuses = () => page.evaluate(() => [...document.fonts].map((font) => font.status));
  await expect.poll(statuses).toEqual(['loaded', 'loaded', 'loaded', 'loaded']);
});

test('in German at 320 wide nothing is clipped or untranslated, and markup in a name stays text', async ({
  page,
  ui,
  world,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { team, coach, paths } = await busyTeam(world);
  await enterTeam(ui, coach, team);
  await ui.tap('Account');
  await ui.tap('Deutsch');
  await ui.see('Abmelden');
  for (const [screen, path] of Object.entries(paths)) {
    await ui.launch(path);
    await settled(page);
    expect.soft(await page.evaluate(clippedTexts), screen).toEqual([]);
    // A missing text shows as its key.
    expect.soft(await page.locator('#root').innerText(), screen).not.toMatch(/^[a-zA-Z]+(\.\w+)+$|{{/m);
  }
  await ui.launch(paths.squad);
  await ui.see('<b>Paul</b> "Player" & Co');
});
