import type { Page } from '@playwright/test';
import { createStorageEntries, type LibraryContents } from '../../storedLibrary';
import { pressButton } from '../fixtures';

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

/** Chooses `command` in the menu of the composition or shape called `name`. */
export async function chooseItemCommand(page: Page, name: string, command: string) {
  await pressButton(page, `More for ${name}`);
  await pressButton(page, command);
}

export async function importFile(page: Page, name: string, contents: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import file');
  const buffer = Buffer.from(contents);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Makes every write fail, as on a full device. Resolves with the function that undoes that. */
export async function fillStorage(page: Page) {
  const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Injected failure', 'QuotaExceededError');
    };
  });
  return () =>
    setItem.evaluate(original => {
      Storage.prototype.setItem = original;
    });
}
