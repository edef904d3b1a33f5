import { defineConfig } from 'vitest/config';

const patient = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/src/**/*.test.ts'], ...patient } },
      // Not isolated, so that a worker's test files share one database.
      { test: { name: 'server', include: ['server/src/**/*.test.ts'], isolate: false, ...patient } },
      { test: { name: 'e2e', include: ['e2e/node/**/*.test.ts'], ...patient } },
    ],
  },
});
