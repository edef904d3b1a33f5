import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { enterJoinScreen, enterTab, joinWithChildAndAnswer } from '../support/joining';
import { LAUNCH_OPTIONS } from './chromium';
import { test } from './fixtures';

// Chromium reads this file each time the camera starts, and plays it as the camera's picture.
const FOOTAGE = join(tmpdir(), `attendance-camera-${process.pid}.mjpeg`);

test.use({
  launchOptions: {
    ...LAUNCH_OPTIONS,
    args: [
      ...LAUNCH_OPTIONS.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${FOOTAGE}`,
    ],
  },
});

test.afterEach(() => rm(FOOTAGE, { force: true }));

test('acceptance 5: a parent scans the QR code that the app drew', async ({ context, page, ui, world }) => {
  const { team, coach } = await world.team();
  await page.emulateMedia({ colorScheme: 'dark' });
  await enterTab(ui, coach, team, 'Team');
  await ui.tap('Invite');
  await ui.see(team.inviteCode);
  await writeFile(
    FOOTAGE,
    await sharp(await page.screenshot())
      .resize(1280, 720, { fit: 'contain' })
      .jpeg()
      .toBuffer(),
  );
  await ui.launch('/app/account');
  await ui.tap('Sign out');
  await ui.seeControl('Send code');

  // Some systems give Chromium a decoder of their own; this is about the one that the app serves.
  await page.addInitScript(() => delete globalThis.BarcodeDetector);
  const requested: string[] = [];
  context.on('request', (request) => requested.push(request.url()));
  await context.grantPermissions(['camera']);
  await enterJoinScreen(ui, await world.person('Maria Mother', 'parent'));
  await ui.tap('Scan QR code');
  await joinWithChildAndAnswer({ ui, world }, team, coach);
  expect(requested).toContainEqual(expect.stringMatching(/zxing_reader.*\.wasm$/));
});

test('a refused camera offers pasting', async ({ ui, world }) => {
  await enterJoinScreen(ui, await world.person('Paul Player'));
  await ui.tap('Scan QR code');
  await ui.see('Paste the invite link below instead');
  await ui.seeValue('Invite link or code', '');
});
