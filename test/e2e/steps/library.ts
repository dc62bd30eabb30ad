import type { Page } from '@playwright/test';
import { createStorageEntries, type LibraryContents } from '../../storedLibrary';

/** Replaces everything stored with `entries` and restarts the app. */
export async function seedStorage(page: Page, entries: [string, string][]) {
  await page.getByRole('tab').first().waitFor();
  await page.evaluate(items => {
    localStorage.clear();
    items.forEach(([key, value]) => localStorage.setItem(key, value));
  }, entries);
  await page.reload();
}

/** Restarts the app with `contents` stored. Call it first: it opens on the Play tab. */
export async function seedLibrary(page: Page, contents: LibraryContents) {
  await seedStorage(page, createStorageEntries(contents));
}

/** Types `name` in the open name sheet and submits it. */
export async function submitName(page: Page, name: string) {
  const field = page.getByRole('textbox', { name: 'Name', exact: true });
  await field.fill(name);
  await field.press('Enter');
}
