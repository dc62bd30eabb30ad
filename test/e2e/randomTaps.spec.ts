import type { Page } from '@playwright/test';
import { createSeededRandom } from '../seededRandom';
import { expect, openTab, test } from './fixtures';

const TAP_COUNT = Number(process.env.LARAS_TAP_COUNT ?? 250);
const LONG_PRESS_RATE = 0.03;
const ROTATION_RATE = 0.01;
const TEXTS = ['Étude', '.6.5 .3.2 .3.2 .6.(5)', 'x'.repeat(70)];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 1180, height: 820 },
];

/** Runs in the page. Returns a point on a control, or null if no control is showing. */
function pickControl([groupFraction, controlFraction]: number[]) {
  const selector =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider], [role=link]';
  // The first opens a web page, and the others render for a long time.
  const excludedLabel = /^(The original recordings|Audio|Stems),/;
  const controls = [...document.querySelectorAll(selector)].filter(
    control => !control.closest('[aria-hidden=true]') && !excludedLabel.test(control.ariaLabel),
  );
  // The tabs count as one control, and so do the steps, beats or keys, which would take every tap.
  const groups = Object.values(
    Object.groupBy(controls, ({ role, ariaLabel }) =>
      role === 'tab' ? role : String(ariaLabel).replace(/( high| low| very)* \d.*/, ''),
    ),
  );
  const group = groups[Math.floor(groupFraction * groups.length)];
  const control = group?.[Math.floor(controlFraction * group.length)];
  if (!control) {
    return null;
  }
  control.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  const { x, y, width, height } = control.getBoundingClientRect();
  return { x: x + width / 2, y: y + height / 2, isField: control.matches('input, textarea') };
}

/** It waits for nothing, so many taps land on a view that has not caught up with the store. */
async function tapAtRandom(page: Page, random: () => number) {
  const target = await page.evaluate(pickControl, [random(), random()]);
  if (target) {
    await page.mouse.click(target.x, target.y, { delay: random() < LONG_PRESS_RATE ? 550 : 0 });
  }
  if (target?.isField) {
    await page.keyboard.insertText(TEXTS[Math.floor(random() * TEXTS.length)]);
    await page.keyboard.press('Enter');
  }
  if (random() < ROTATION_RATE) {
    const { width, height } = page.viewportSize();
    await page.setViewportSize({ width: height, height: width });
  }
}

// The fixture fails the test on any exception, which includes one that a screen recovers from.
for (const viewport of VIEWPORTS) {
  test(`hurried random taps at ${viewport.width} points break no screen and no record`, async ({
    page,
  }) => {
    test.setTimeout(240_000 + TAP_COUNT * 1000);
    const random = createSeededRandom(viewport.width);
    await page.setViewportSize(viewport);
    await page.getByRole('tab', { name: 'Play' }).waitFor();
    page.on('filechooser', chooser => chooser.setFiles([]));

    for (let index = 0; index < TAP_COUNT; index++) {
      await tapAtRandom(page, random);
    }
    await page.reload();
    await openTab(page, 'Library');

    await expect(page.getByText('My compositions')).toBeVisible();
    await expect(page.getByText(/could not be read/)).toHaveCount(0);
  });
}
