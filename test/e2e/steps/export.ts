import { readFile } from 'node:fs/promises';
import type { Download, Page } from '@playwright/test';

type FormatName = 'Audio' | 'Stems' | 'MIDI';

export async function startExport(page: Page, format: FormatName) {
  await page.getByRole('button', { name: new RegExp(`^${format},`) }).click();
}

/** Exports from the open export sheet, and returns the files that reach the share sheet. */
export async function downloadExport(page: Page, format: FormatName) {
  const downloads: Download[] = [];
  const addDownload = (download: Download) => downloads.push(download);
  page.on('download', addDownload);
  const firstDownload = page.waitForEvent('download');
  await startExport(page, format);
  await firstDownload;
  await page.getByText('Your export was shared.').waitFor();
  page.off('download', addDownload);
  return Promise.all(
    downloads.map(async download => ({
      name: download.suggestedFilename(),
      bytes: await readFile(await download.path()),
    })),
  );
}

/** Makes the engine fail on its next load of a recording, until the returned function is called. */
export async function corruptRecordings(page: Page) {
  await page.route('**/samples/*', route => route.fulfill({ body: 'damaged' }));
  return () => page.unroute('**/samples/*');
}
