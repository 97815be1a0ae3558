import path from 'node:path';
import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config';
import type { TourOptions } from './test/e2e/tours/support/tourFixtures';

// Runs the tours of the end-to-end suite once per language, and captures each scene.
export default defineConfig<TourOptions>(testConfig, {
  testDir: 'test/e2e/tours',
  globalTeardown: './test/e2e/tours/support/writeScreenshotIndex.ts',
  use: { screenshotDirectory: path.join(import.meta.dirname, 'screenshots'), deviceScaleFactor: 2 },
  projects: [
    { name: 'en', use: { locale: 'en-GB' } },
    { name: 'es', use: { locale: 'es-MX' } },
  ],
});
