import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './scripts/browser';

const developmentPort = Number(process.env.LARAS_E2E_PORT ?? 5180);
const releasePort = developmentPort + 100;

function createServer(
  command: string,
  port: number,
): { command: string; url: string; reuseExistingServer: boolean; timeout: number } {
  const url = `http://127.0.0.1:${port}`;
  return {
    command: `${command} ${port}`,
    url,
    reuseExistingServer: !process.env.CI,
    timeout: 900_000,
  };
}

// Behaviour is tested on `npm run dev`, where React reports mistakes to the console. The many
// scenes use a release build, which loads several times faster.
const developmentServer = createServer('npm run dev -- --port', developmentPort);
export const releaseServer = createServer('npx tsx scripts/serveReleasePreview.ts', releasePort);

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/e2e',
  timeout: 240_000,
  expect: { timeout: 40_000 },
  workers: 2,
  forbidOnly: true,
  // Tests that listen to live audio can miss a beat on a busy machine. The report lists each retry.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 60_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumOptions(),
  },
  projects: [
    {
      name: 'behaviour',
      testIgnore: 'accessibility.spec.ts',
      use: { baseURL: developmentServer.url },
    },
    {
      name: 'accessibility',
      testMatch: 'accessibility.spec.ts',
      use: { baseURL: releaseServer.url },
    },
  ],
  webServer: [developmentServer, releaseServer],
});
