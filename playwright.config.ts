import { defineConfig } from '@playwright/test';
import {
  CHROMIUM_ARGUMENTS,
  findChromium,
} from './test/browser/support/chromium';

export default defineConfig({
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs its own server, database and browser.
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testDir: 'test/browser/app' },
    { name: 'back-office', testDir: 'test/browser/back-office' },
  ],
});
