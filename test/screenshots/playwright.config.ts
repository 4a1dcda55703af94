import { defineConfig } from '@playwright/test';
import { APP_URL, phoneBrowser, serve } from '../helpers/playwright-settings';

export default defineConfig({
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  timeout: 300_000,
  use: { ...phoneBrowser, deviceScaleFactor: 2 },
  webServer: serve('dist/web', APP_URL),
});
