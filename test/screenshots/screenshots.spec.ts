import { expect, test } from '../e2e/fixtures';
import { loadScenes } from '../e2e/scenes/loadScenes';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

/** Longer than the delay before a load shows its spinner. */
const SETTLE_DURATION_MS = 500;

for (const viewport of VIEWPORTS) {
  const sizeName = `${viewport.width}x${viewport.height}`;

  test.describe(sizeName, () => {
    test.use({ viewport });

    for (const scene of loadScenes()) {
      test(scene.name, async ({ page }) => {
        await scene.setUp(page);
        await page.waitForTimeout(SETTLE_DURATION_MS);
        if (!scene.hasSpinner) {
          await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        }
        await page.evaluate(() => document.fonts.ready);
        // The page is idle only after the renders that React has deferred.
        await page.evaluate(
          () => new Promise(resolve => requestIdleCallback(resolve, { timeout: 3000 })),
        );
        await page.screenshot({ path: `build/screenshots/${sizeName}/${scene.name}.png` });
      });
    }
  });
}
