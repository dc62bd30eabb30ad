import { test } from '../e2e/fixtures';
import { loadScenes } from '../e2e/scenes/loadScenes';
import { showScene } from '../e2e/scenes/showScene';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

for (const viewport of VIEWPORTS) {
  const sizeName = `${viewport.width}x${viewport.height}`;

  test.describe(sizeName, () => {
    test.use({ viewport });

    for (const scene of loadScenes()) {
      test(scene.name, async ({ page }) => {
        await showScene(page, scene);
        await page.screenshot({ path: `build/screenshots/${sizeName}/${scene.name}.png` });
      });
    }
  });
}
