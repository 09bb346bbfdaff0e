import { defineConfig } from '@playwright/test';

import { findChromiumExecutable } from './dev/stack/prerequisites';
import { BROWSER_ARGUMENTS, BROWSER_CONTEXT_OPTIONS } from './e2e/support/browser';
import type { StackOptions } from './e2e/support/fixtures';

export default defineConfig<object, StackOptions>({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup',
  // Each worker runs its own API, and draws the map without a GPU.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  // Longer than the app's 15 s poll interval.
  expect: { timeout: 20_000 },
  use: {
    ...BROWSER_CONTEXT_OPTIONS,
    launchOptions: { executablePath: findChromiumExecutable(), args: BROWSER_ARGUMENTS },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'sample', testMatch: '*.spec.ts' },
    {
      name: 'real-data',
      testMatch: '*.spec.ts',
      grep: /@real-data/,
      use: { dataset: 'batignolles' },
    },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 900_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
});
