import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE_WINDOW } from './e2e/browser/chromium';

export default defineConfig({
  testDir: 'e2e/browser',
  globalSetup: './e2e/support/testServer.cjs',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_WINDOW,
    launchOptions: LAUNCH_OPTIONS,
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
