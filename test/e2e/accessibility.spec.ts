import axe from 'axe-core';
import { expect, test } from './fixtures';
import { loadScenes } from './scenes/loadScenes';
import { showScene } from './scenes/showScene';

test.describe.configure({ mode: 'parallel' });

for (const scene of loadScenes()) {
  test(`axe finds nothing serious in ${scene.name}`, async ({ page }) => {
    await showScene(page, scene);
    await page.evaluate(axe.source);

    const { violations } = await page.evaluate(() => window.axe.run());

    const seriousProblems = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
    expect(seriousProblems).toEqual([]);
  });
}
