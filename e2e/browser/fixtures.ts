import { test as base, expect } from '@playwright/test';
import type { Stage } from '../support/stage';
import { World } from '../support/world';
import { browserUi } from './browserUi';

/** Every browser test fails on an uncaught error, and on a request to another origin. */
export const test = base.extend<Stage>({
  // eslint-disable-next-line no-empty-pattern
  world: ({}, provide) => provide(new World()),
  ui: async ({ page, context, world }, provide) => {
    const faults: string[] = [];
    const checkOrigin = (url: string): void => {
      const { protocol, host } = new URL(url);
      if (/^(http|ws)/.test(protocol) && host !== new URL(world.url).host) faults.push(`Request to ${url}`);
    };
    context.on('request', (request) => checkOrigin(request.url()));
    context.on('weberror', (error) => faults.push(String(error.error().stack)));
    // The page's security policy stops such a request before it is made, and says so only here.
    context.on('console', (line) => /Content Security Policy/.test(line.text()) && faults.push(line.text()));
    page.on('websocket', (socket) => checkOrigin(socket.url()));
    await provide(browserUi(page, world.url));
    expect(faults).toEqual([]);
  },
});
