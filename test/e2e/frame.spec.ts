import { createNotatedTrack, createPiece } from '../factories';
import { chooseOption, expect, openTab, pressButton, test } from './fixtures';
import { getStep } from './steps/compose';
import { seedLibrary } from './steps/library';
import { openPiece } from './steps/piece';
import { crashLibrary } from './steps/recovery';

const SKETCH = createPiece([createNotatedTrack()], { name: 'Evening sketch' });
const TABLET_LANDSCAPE = { width: 1180, height: 820 };

test.describe('a crash in one screen', () => {
  test.beforeEach(({ page }) => seedLibrary(page, { compositions: [SKETCH], draft: SKETCH }));

  test('keeps the draft', async ({ page }) => {
    await crashLibrary(page);

    await openTab(page, 'Compose');

    await expect(getStep(page, 'Saron', 2)).toHaveAccessibleName('Saron step 2, 6');
  });

  test('ends with Try again, once its cause is gone', async ({ page }) => {
    const restoreDates = await crashLibrary(page);
    await restoreDates();

    await pressButton(page, 'Try again');

    await expect(page.getByRole('button', { name: 'Open Evening sketch' })).toBeVisible();
  });
});

test('every tab’s name fits a narrow, low window', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await expect(page.getByRole('tab')).toHaveCount(5);

  const overflows = await page
    .getByRole('tab')
    .evaluateAll(tabs => tabs.map(tab => tab.scrollWidth - tab.clientWidth));

  expect(overflows).toEqual([0, 0, 0, 0, 0]);
});

test.describe('a change of layout keeps open', () => {
  test('the list of cycle shapes', async ({ page }) => {
    await chooseOption(page, 'Mine');

    await page.setViewportSize(TABLET_LANDSCAPE);

    await page.getByText('Seven short articles').waitFor();
    await expect(page.getByRole('dialog', { name: 'My cycle shapes' })).toBeVisible();
  });

  test('a piece’s list of parts', async ({ page }) => {
    await openPiece(page, 'Kebo Giro');
    await pressButton(page, 'Practise');

    await page.setViewportSize(TABLET_LANDSCAPE);

    await page.getByText('Seven short articles').waitFor();
    await expect(page.getByRole('dialog', { name: 'Practise a part' })).toBeVisible();
  });
});
