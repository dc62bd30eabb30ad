import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './scripts/browser';

const port = Number(process.env.LARAS_E2E_PORT ?? 5180);

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumOptions(),
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `http://127.0.0.1:${port}`,
    reuseExistingServer: !process.env.CI,
    timeout: 900_000,
  },
});
