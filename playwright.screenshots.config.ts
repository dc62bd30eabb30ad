import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testDir: 'test/screenshots',
  fullyParallel: true,
  use: { deviceScaleFactor: 2 },
});
