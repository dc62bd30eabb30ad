import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../fixtures';

export const CLASS_NOTATION = `KEBOGIRO, Lanc, Pl. Br.
Buka :   5 6 7 2   7 3 7 2   7 6 7 5
         t t p b   . p . p
[: . 6 . 5  . 3 . 2  . 3 . 2  . 6 . 5  2x
   . 6 . 5  . 6 . 7  . 6 . 7  . 6 . 5  2x
   . 7 . 6  . 3 . 2  . 3 . 2  . 6 . 5 :]
Slow down when the drum says so`;

export async function pasteNotation(page: Page, text: string) {
  await openTab(page, 'Library');
  await pressButton(page, 'Paste notation');
  await page.getByRole('textbox', { name: 'Your notation' }).fill(text);
  await page.getByText('Hear the piece from class').waitFor({ state: text ? 'hidden' : 'visible' });
}
