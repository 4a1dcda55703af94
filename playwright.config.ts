import { defineConfig } from '@playwright/test';
import { APP_URL, DEV_ENTRY_URL, phoneBrowser, serve } from './test/helpers/playwright-settings';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: phoneBrowser,
  webServer: [serve('dist/web', APP_URL), serve('dev/dist', DEV_ENTRY_URL)],
});
