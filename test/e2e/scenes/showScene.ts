import type { Page } from '@playwright/test';
import { expect } from '../fixtures';
import type { Scene } from './scene';

/** Longer than the delay before a load shows its spinner. */
const SETTLE_DURATION_MS = 500;
const IDLE_TIMEOUT_MS = 3000;

/** The page is idle only after the renders that React has deferred. */
async function waitUntilIdle(page: Page) {
  await page.evaluate(async timeout => {
    await document.fonts.ready;
    await new Promise(resolve => requestIdleCallback(resolve, { timeout }));
  }, IDLE_TIMEOUT_MS);
}

/** Reaches a scene, and waits until its loading and rendering have ended. */
export async function showScene(page: Page, scene: Scene) {
  await scene.setUp(page);
  await waitUntilIdle(page);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  if (!scene.hasSpinner) {
    await expect(page.locator('[role=progressbar][aria-label=Loading]')).toHaveCount(0);
  }
  await waitUntilIdle(page);
}
