import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from './dev/previewServer';
import { getChromiumLaunchOptions } from './scripts/chromium';

export default defineConfig({
  globalSetup: './test/e2e/globalSetup.ts',
  // Every test uses the one emulated project.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 60_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { screenshot: 'only-on-failure' } },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
});
