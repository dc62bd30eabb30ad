import { createNotatedTrack, createPiece } from '../factories';
import { expect, openTab, pressButton, test } from './fixtures';
import { chooseTrackAction, getStep, getSteps, openInCompose, readSteps } from './steps/compose';
import { submitName } from './steps/library';
import { openPiece } from './steps/piece';

test('acceptance 9: an edited Gangsaran is saved as a copy, and the original is unchanged', async ({
  page,
}) => {
  await openPiece(page, 'Gangsaran');
  await pressButton(page, 'Load into sequencer');
  const originalSteps = await readSteps(page, 'Saron');

  await getStep(page, 'Saron', 2).click();
  await pressButton(page, 'Enter 5');
  await expect(getStep(page, 'Saron', 2)).toHaveAccessibleName('Saron step 2, 5');
  await pressButton(page, 'Save');
  await submitName(page, 'Test');

  await openTab(page, 'Library');
  await pressButton(page, 'Back to Library');
  await expect(page.getByRole('button', { name: 'Open Test' })).toBeVisible();

  await openPiece(page, 'Gangsaran');
  await pressButton(page, 'Load into sequencer');
  await expect(getStep(page, 'Saron', 2)).toHaveAccessibleName('Saron step 2, 2');
  expect(await readSteps(page, 'Saron')).toEqual(originalSteps);
});

test('Listen lights the notation, and ends by itself at the next gong', async ({ page }) => {
  await openPiece(page, 'Manyar Sewu');
  const cursor = page.getByTestId('note-cursor');

  await pressButton(page, 'Listen');
  await expect(cursor).toHaveCSS('opacity', '1');
  await pressButton(page, 'Finish at the next gong');

  await expect(page.getByRole('button', { name: 'Listen' })).toBeVisible();
  await expect(cursor).toHaveCSS('opacity', '0');
});

test('arranged parts arrive as tracks that one Undo removes', async ({ page }) => {
  await openInCompose(page, createPiece([createNotatedTrack()]));

  await chooseTrackAction(page, 'Saron', 'Arrange from melody');
  await pressButton(page, 'Add 6 parts');
  expect((await readSteps(page, 'Peking')).join('')).toBe('5665533223322665');

  await page.getByRole('button', { name: /^Undo/ }).click();
  await expect(getSteps(page, 'Peking')).toHaveCount(0);
  await expect(getSteps(page, 'Saron')).toHaveCount(16);
});

test("Practise opens a part on the Play tab, in the piece's tuning", async ({ page }) => {
  await openPiece(page, 'Pangkur');

  await pressButton(page, 'Practise');
  await pressButton(page, 'Practise Saron');

  await expect(page.getByText('Ladrang Pangkur').filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Play', selected: true })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Sléndro' })).toBeChecked();
});
