import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Scenario } from '../support/stage';
import { World } from '../support/world';
import { phone, takeNewPhone } from './phone';
import { closeApp, phoneUi } from './phoneUi';

const realNow = Date.now;

afterEach(async () => {
  await closeApp();
  Date.now = realNow;
  takeNewPhone();
});

describe.each(readdirSync(join(__dirname, '../scenarios')))('%s', (file) => {
  const { scenarios }: { scenarios: Scenario[] } = require(`../scenarios/${file}`);
  test.each(scenarios.map((scenario) => [scenario.name, scenario]))(
    '%s',
    async (_, { device = {}, play }) => {
      phone().timeZone = device.timeZone ?? phone().timeZone;
      globalThis.host.setTimeZone(phone().timeZone);
      Date.now = () => realNow() + (device.clockAheadMs ?? 0);
      await play({ ui: phoneUi, world: new World() });
    },
  );
});
