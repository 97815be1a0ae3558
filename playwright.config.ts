import { defineConfig } from '@playwright/test';
import { PHONE_CONTEXT_OPTIONS } from './test/support/browser';
import { DATABASE_WORKER_COUNT } from './test/support/server/workerCount';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/exportPreview.ts',
  fullyParallel: true,
  workers: DATABASE_WORKER_COUNT,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 60_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
