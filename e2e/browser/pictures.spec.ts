import type { List, Team } from '@attendance/core/contract';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { enterTab, squadOf } from '../support/joining';
import { enterCode } from '../support/stage';
import { findControl } from './browserUi';
import { test } from './fixtures';

const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 4, background: '#2E7D3280' } });

async function choose(page: Page, button: string, buffer: Buffer, mimeType = 'image/png') {
  const chooser = page.waitForEvent('filechooser');
  await findControl(page, button).click();
  await (await chooser).setFiles({ name: 'picked', mimeType, buffer });
}

/** The sizes of the pictures on screen, as they were decoded. */
function shownSizes(page: Page) {
  return page
    .locator('img:visible')
    .evaluateAll((images: HTMLImageElement[]) =>
      images.map((image) => `${image.naturalWidth}x${image.naturalHeight}`),
    );
}

test('a large logo is made small on the device, and shows in the team list', async ({ page, ui, world }) => {
  const coach = await world.person('Carla Coach');
  await ui.launch('/app/new-team');
  await enterCode(ui, coach.email);
  await choose(page, 'Choose logo', await picture(4000, 2000).png().toBuffer());
  await expect.poll(() => shownSizes(page)).toEqual(['512x256']);
  await ui.type('Team name', 'Lions');
  await ui.type('Sport', 'Football');
  await ui.tap('Create team');
  await ui.see('No upcoming events');
  await ui.launch('/app/teams');
  await ui.see('Your teams');
  await expect.poll(() => shownSizes(page)).toContain('512x256');
  expect((await coach.call<List<Team>>('GET', '/teams')).items[0].logoUrl).toMatch(/^\/images\//);
});

test('a photo taken sideways is upright in the profile', async ({ page, ui, world }) => {
  await ui.launch();
  await enterCode(ui, world.newEmail());
  await choose(
    page,
    'Choose photo',
    await picture(400, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    'image/jpeg',
  );
  await expect.poll(() => shownSizes(page)).toEqual(['200x400']);
  await ui.type('Name', 'Nina New');
  await ui.pick('Birthday', '1990-01-01');
  await ui.tap('Continue');
  await ui.tap('Account');
  await expect.poll(() => shownSizes(page)).toEqual(['200x400']);
});

test('a parent sets a child’s photo, after files that are no picture or too large were refused', async ({
  page,
  ui,
  world,
}) => {
  const { team, coach } = await world.team();
  await enterTab(ui, await world.parent(team), team, 'Team');
  await ui.tap('Kim');
  await choose(page, 'Choose photo', Buffer.from('%PDF-1.7'), 'application/pdf');
  await ui.see('This file is not a picture');
  await choose(page, 'Choose photo', await picture(8000, 6400).png().toBuffer());
  await ui.see('at most 50 megapixels');
  await choose(page, 'Choose photo', Buffer.from('Only the name says PNG'));
  await ui.see('This file is not a picture');
  expect((await squadOf(coach, team))[1].photoUrl).toBeNull();

  await choose(page, 'Choose photo', await picture(300, 300).png().toBuffer());
  await expect.poll(() => shownSizes(page)).toContain('300x300');
  expect((await squadOf(coach, team))[1].photoUrl).toMatch(/^\/images\//);
});
