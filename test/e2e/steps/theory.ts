import type { Page } from '@playwright/test';

import { openTab } from '../fixtures';

/** Shows the list of articles. A tablet already has it in the sidebar. */
export async function openTheory(page: Page) {
  await page.getByRole('tab').first().waitFor();
  if (await page.getByRole('tab', { name: 'Theory' }).isVisible()) {
    await openTab(page, 'Theory');
  }
}

export async function openArticle(page: Page, title: string) {
  await openTheory(page);
  await page.getByRole('button', { name: `${title}, ` }).click();
}
