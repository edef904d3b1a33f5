import { readdirSync } from 'node:fs';
import type { Scenario } from '../support/stage';
import { test } from './fixtures';

for (const file of readdirSync(new URL('../scenarios', import.meta.url))) {
  const { scenarios }: { scenarios: Scenario[] } = await import(`../scenarios/${file}`);
  for (const { name, device = {}, play } of scenarios) {
    test.describe(file.replace('.ts', ''), () => {
      if (device.timeZone) test.use({ timezoneId: device.timeZone });
      test(name, async ({ page, ui, world }) => {
        if (device.clockAheadMs) await page.clock.setSystemTime(Date.now() + device.clockAheadMs);
        await play({ ui, world });
      });
    });
  }
}
