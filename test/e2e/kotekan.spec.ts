import type { Page } from '@playwright/test';

import { createNotatedTrack, createPiece } from '../factories';
import { recordAudio } from './audioRecorder';
import { chooseOption, expect, openTab, pressButton, test } from './fixtures';
import { getSteps, readSteps, toggleSwitch } from './steps/compose';
import { enterCell, playKotekan } from './steps/kotekan';
import { seedLibrary } from './steps/library';

const POLOS_COLOR = 'rgb(245, 176, 74)';
const SANGSIH_COLOR = 'rgb(109, 184, 247)';

/** Watches every frame, and returns the lit highlights of the next `strokeCount` strokes. */
async function readHighlights(page: Page, strokeCount: number) {
  return page.getByTestId('note-highlight').evaluateAll(async (highlights, count) => {
    const strokes: { x: number; color: string }[][] = [];
    while (strokes.length < count) {
      await new Promise(requestAnimationFrame);
      const lit = highlights
        .filter(highlight => highlight.checkVisibility({ opacityProperty: true }))
        .map(highlight => ({
          x: highlight.parentElement!.getBoundingClientRect().x,
          color: getComputedStyle(highlight).backgroundColor,
        }));
      if (lit.length > 0 && lit[0].x !== strokes.at(-1)?.[0].x) {
        strokes.push(lit);
      }
    }
    return strokes;
  }, strokeCount);
}

test('acceptance 8: nyog cag highlights alternate between the polos and sangsih colours', async ({
  page,
}) => {
  await openTab(page, 'Kotekan');
  await chooseOption(page, '4 steps');
  await chooseOption(page, 'Nyog Cag');
  await playKotekan(page);

  const strokes = await readHighlights(page, 12);

  // Pairing each colour with its column makes the result independent of dropped frames.
  const colorsByColumn = [...new Set(strokes.flat().map(({ x }) => x))]
    .sort((first, second) => first - second)
    .map(x => [
      ...new Set(
        strokes
          .flat()
          .filter(lit => lit.x === x)
          .map(lit => lit.color),
      ),
    ]);
  expect(colorsByColumn).toEqual([[POLOS_COLOR], [SANGSIH_COLOR], [POLOS_COLOR], [SANGSIH_COLOR]]);
});

test('a muted part is not highlighted', async ({ page }) => {
  await openTab(page, 'Kotekan');
  await toggleSwitch(page, 'Mute Polos');
  await playKotekan(page);

  const strokes = await readHighlights(page, 8);

  expect(new Set(strokes.flat().map(lit => lit.color))).toEqual(new Set([SANGSIH_COLOR]));
});

test('the figure follows playback through the cell', async ({ page }) => {
  await enterCell(page, '1555');

  await playKotekan(page);

  await expect(page.getByRole('img', { name: 'Polos: rest, 5, rest, 6, 5' })).toBeVisible();
});

test('the Lab sounds through the engine', async ({ page }) => {
  await openTab(page, 'Kotekan');

  const { frames } = await recordAudio(page, 2, () => playKotekan(page));

  expect(frames.reduce((peak, value) => Math.max(peak, value), 0)).toBeGreaterThan(0.02);
});

test('sent parts open in Compose, and one Undo removes both', async ({ page }) => {
  await enterCell(page, '2353');
  await chooseOption(page, 'Nyog Cag');

  await pressButton(page, 'Send to sequencer');
  await pressButton(page, 'Open');

  const steps = await readSteps(page, 'Bonang barung 2');
  expect(steps.slice(0, 4)).toEqual(['rest', '3', 'rest', '3']);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getSteps(page, 'Bonang barung.*')).toHaveCount(0);
});

test('sending to a composition with one free track says so', async ({ page }) => {
  const tracks = Array.from({ length: 11 }, () => createNotatedTrack());
  await seedLibrary(page, { draft: createPiece(tracks) });
  await openTab(page, 'Kotekan');

  await pressButton(page, 'Send to sequencer');

  await expect(page.getByText('The parts need two free tracks')).toBeVisible();
});
