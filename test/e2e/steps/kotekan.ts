import type { Page } from '@playwright/test';

import { openTab, pressButton } from '../fixtures';
import { enterNotes } from './compose';

/** Opens the Lab and enters `notation`, such as `21.6`, from the cell's first step. */
export async function enterCell(page: Page, notation: string) {
  await openTab(page, 'Kotekan');
  await page.getByRole('radio', { name: 'Cell step 1,' }).click();
  await enterNotes(page, notation);
}

export async function playKotekan(page: Page) {
  await pressButton(page, 'Play kotekan');
  await page.getByRole('button', { name: 'Stop kotekan' }).waitFor();
}
