import type { Page } from '@playwright/test';

import { chooseOption, expect, openTab, pressButton, test } from './fixtures';
import { enterCell, playKotekan } from './steps/kotekan';
import { openArticle } from './steps/theory';

const PHONE = { width: 390, height: 844 };
const TABLET_LANDSCAPE = { width: 1180, height: 820 };
const TABLET_PORTRAIT = { width: 820, height: 1180 };

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('the Next cards lead through all seven articles', async ({ page }) => {
  await openArticle(page, 'What is gamelan?');

  for (let articleNumber = 2; articleNumber <= 7; articleNumber++) {
    await page.getByRole('button', { name: /^Next: / }).click();
    await expect(page.getByText(`Theory · ${articleNumber} of 7`)).toBeInViewport();
  }
});

test('a tapped name sounds, and ends by itself', async ({ page }) => {
  await openArticle(page, 'Pélog & Sléndro');

  await page.getByRole('link', { name: 'Hear Pélog' }).click();

  await expect(page.getByRole('link', { name: 'Stop Pélog' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Hear Pélog' })).toBeVisible();
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET_LANDSCAPE });

  test('Theory leaves the tab bar and stays beside every tab', async ({ page }) => {
    await openArticle(page, 'Java and Bali');

    await expect(page.getByRole('tab')).toHaveText(['Play', 'Kotekan', 'Compose', 'Library']);
    for (const tabName of ['Kotekan', 'Compose', 'Library']) {
      await openTab(page, tabName);
      await expect(page.getByRole('heading', { name: 'Java and Bali' })).toBeVisible();
    }
  });

  test('a collapsed sidebar is remembered after a reload', async ({ page }) => {
    await pressButton(page, 'Hide Theory');
    await page.waitForFunction(() =>
      Object.values(localStorage).some(value => value.includes('"sidebarOpen":false')),
    );

    await page.reload();

    await expect(getButton(page, 'Show Theory')).toBeVisible();
    await expect(page.getByText('Java and Bali')).toBeHidden();
  });

  test('collapsing the sidebar stops its example and keeps its article', async ({ page }) => {
    await openArticle(page, 'Kotekan');
    await pressButton(page, 'Play Both');

    await pressButton(page, 'Hide Theory');
    await pressButton(page, 'Show Theory');

    await expect(getButton(page, 'Play Both')).toBeVisible();
  });

  test('reading beside the Lab does not stop it', async ({ page }) => {
    await openTab(page, 'Kotekan');
    await playKotekan(page);

    await openArticle(page, 'Java and Bali');
    await pressButton(page, 'Hide Theory');
    await getButton(page, 'Show Theory').waitFor();

    await expect(getButton(page, 'Stop kotekan')).toBeVisible();
  });

  test('rotation and split view keep the Lab’s cell and playback', async ({ page }) => {
    await enterCell(page, '7');
    await playKotekan(page);

    for (const size of [TABLET_PORTRAIT, PHONE, TABLET_LANDSCAPE]) {
      await page.setViewportSize(size);
      await expect(page.getByRole('tab')).toHaveCount(size === PHONE ? 5 : 4);
      await expect(page.getByRole('radio', { name: 'Cell step 1, 7' })).toBeVisible();
      await expect(getButton(page, 'Stop kotekan')).toBeVisible();
    }
  });

  test('split view moves the article to the tab, with its example still playing', async ({
    page,
  }) => {
    await openArticle(page, 'Colotomic structure');
    await chooseOption(page, 'With kempul');

    await page.setViewportSize(PHONE);
    await openTab(page, 'Theory');

    await expect(page.getByRole('radio', { name: 'With kempul' })).toBeChecked();
    await expect(getButton(page, 'Stop Lancaran cycle')).toBeVisible();
  });
});

test('widening the window moves the open article to the sidebar', async ({ page }) => {
  await openArticle(page, 'Kotekan');
  await pressButton(page, 'Play Both');

  await page.setViewportSize(TABLET_LANDSCAPE);

  const sidebar = page.getByRole('complementary', { name: 'Theory' });
  await expect(sidebar.getByRole('button', { name: 'Stop Both' })).toBeVisible();
});
