import { expect, openTab, pressButton, test } from './fixtures';
import { CLASS_NOTATION, pasteNotation } from './steps/paste';

test('opens pasted class notation as an arranged composition', async ({ page }) => {
  await pasteNotation(page, CLASS_NOTATION);

  await pressButton(page, 'Open in Compose');

  await expect(page.getByRole('button', { name: 'Saron step 2, 6', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Demung step 4, 5/ })).toBeVisible();
});

test('shows the buka and the drum line that it set aside', async ({ page }) => {
  await pasteNotation(page, CLASS_NOTATION);

  await expect(page.getByText('Line 2 · buka, the opening solo')).toBeVisible();
  await expect(page.getByText('Line 3 · drum or gong strokes')).toBeVisible();
});

test('names the line that lacks a beat, and offers nothing to open', async ({ page }) => {
  await pasteNotation(page, '.6.5 .3.2 .3.2 .6.5\n.6.5 .3.2 3.2 .6.5');

  await expect(page.getByRole('alert')).toContainText('Line 2 has 15 beats');
  await expect(page.getByRole('button', { name: 'Open in Compose' })).toBeHidden();
});

test('reads the text again in the form that the user chooses', async ({ page }) => {
  await pasteNotation(page, '.6.5 .3.2 .3.2 .6.5 2x');

  await page.getByRole('radio', { name: 'Ladrang' }).click();

  await expect(page.getByText('1 gongan (gong cycle) of 32 beats')).toBeVisible();
});

test('keeps the text after leaving the screen', async ({ page }) => {
  await pasteNotation(page, '.6.5 .3.2');

  await openTab(page, 'Library');
  await pressButton(page, 'Paste notation');

  await expect(page.getByRole('textbox', { name: 'Your notation' })).toHaveValue('.6.5 .3.2');
});

test('leads back to the Library after opening from Compose', async ({ page }) => {
  await openTab(page, 'Compose');
  await pressButton(page, 'Composition actions');
  await page.getByRole('dialog').getByText('Paste notation').click();

  await page.getByRole('button', { name: /Back to Library/ }).click();

  await expect(page.getByText('No saved compositions')).toBeVisible();
});
