import { defineConfig } from '@playwright/test';
import baseConfig, { releaseServer } from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'test/screenshots',
  fullyParallel: true,
  projects: [{ use: { baseURL: releaseServer.url, deviceScaleFactor: 1.5 } }],
  webServer: releaseServer,
});
