import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './tests/browser/support/chromium';

export default defineConfig({
  // Sound plays in real time, so a suite that listens to a real sound card must not share the processor.
  workers: 1,
  // Long limits: they only catch a hang.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  projects: ['browser', 'browsers', 'durability', 'services'].map((name) => ({
    name,
    testDir: `tests/${name}`,
    testMatch: '**/*.spec.ts',
  })),
});
