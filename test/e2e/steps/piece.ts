import type { Page } from '@playwright/test';
import { openTab } from '../fixtures';

/** Opens the page of the first piece whose card's label starts with `name`. */
export async function openPiece(page: Page, name: string) {
  await openTab(page, 'Library');
  await page
    .getByRole('button', { name: new RegExp(`^${name}.*(Pélog|Sléndro|Either)`) })
    .first()
    .click();
  await page.getByRole('button', { name: 'Listen', exact: true }).waitFor();
}
