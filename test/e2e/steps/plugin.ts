import type { Page } from '@playwright/test';
import type { Composition } from '../../../src/modules/composition/composition';
import type { LibraryContents } from '../../storedLibrary';
import { expect, pressButton } from '../fixtures';
import { seedLibrary } from './library';

export const SYNC_SWITCH = 'Sync sequence to recording';

export async function openStandInHost(page: Page) {
  await page.goto('/plugin.html');
}

/** Starts the app with `contents` stored, and waits until it has mirrored them. */
export async function mirrorLibrary(page: Page, contents: LibraryContents) {
  await seedLibrary(page, contents);
  await expect.poll(() => readMirroredNames(page)).toHaveLength(contents.compositions!.length);
}

export function readMirroredNames(page: Page) {
  return page.evaluate(async () => {
    const index = await (await caches.match('/index.json'))?.json();
    return index?.summaries.map(summary => summary.name) ?? [];
  });
}

/** Presses the first row of the open picker whose name starts with `name`. */
export async function pressCompositionRow(page: Page, name: string) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: `${name}, ` })
    .first()
    .click();
}

/** Chooses the first composition of a new instance. */
export async function chooseComposition(page: Page, name: string) {
  await pressButton(page, 'Choose a composition');
  await pressCompositionRow(page, name);
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Saves `composition` in the app, then loads it into a new instance in the stand-in host. */
export async function openInPlugin(
  page: Page,
  composition: Composition,
  contents: LibraryContents = {},
) {
  await mirrorLibrary(page, { compositions: [composition], ...contents });
  await openStandInHost(page);
  await chooseComposition(page, composition.name);
}

export async function chooseHostOption(page: Page, name: string, label: string) {
  await page.getByRole('combobox', { name }).selectOption({ label });
}

export async function saveProject(page: Page) {
  await pressButton(page, 'Save project');
  await expect(page.getByRole('button', { name: 'Revert' })).toBeEnabled();
}

/** Reopens a project whose state has lost its last byte. */
export async function openDamagedProject(page: Page) {
  await saveProject(page);
  await page.evaluate(() => {
    const bytes = JSON.parse(sessionStorage.standInHostProject);
    sessionStorage.standInHostProject = JSON.stringify(bytes.slice(0, -1));
  });
  await page.reload();
  await pressButton(page, 'Open panel');
}
