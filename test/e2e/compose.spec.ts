import type { Page } from '@playwright/test';
import { findSample } from '../../src/modules/instruments/samples';
import { findOnsets } from '../audio/findOnsets';
import { measureLevelAt } from '../audio/measureLevel';
import { createNotatedTrack, createPiece, KEBO_GIRO_GONGAN } from '../factories';
import { createLargeComposition, LONG_SHAPE } from '../largeComposition';
import { recordAudio } from './audioRecorder';
import { chooseOption, expect, openTab, pressButton, test } from './fixtures';
import {
  addTrack,
  chooseCompositionAction,
  chooseSubdivision,
  chooseTrackAction,
  enterNotes,
  getContour,
  getStep,
  getSteps,
  openInCompose,
  readSteps,
  toggleSwitch,
} from './steps/compose';
import { submitName } from './steps/library';

const DUET = createPiece([
  createNotatedTrack(),
  createNotatedTrack('bonangBarung', '5.5. 2.2. 2.2. 5.5.'),
]);

const AUDIBLE_LEVEL = 0.005;

function getToolbarUndo(page: Page) {
  return page.getByRole('button', { name: 'Undo' }).first();
}

function measureNoteLevel({ frames, sampleRate }, instrument, degree) {
  const { measuredHz } = findSample(instrument, 'pelog', { degree, octave: 0 });
  // One window per quarter second: repeated strokes would cancel each other in a longer one.
  const windowSize = sampleRate / 4;
  const levels = [];
  for (let start = 0; start + windowSize <= frames.length; start += windowSize) {
    levels.push(measureLevelAt(frames.subarray(start, start + windowSize), sampleRate, measuredHz));
  }
  return Math.max(...levels);
}

/** Waits until a note of the playing loop is heard, then returns the next three seconds. */
async function recordOnceAudible(page: Page, instrument, degree) {
  await expect
    .poll(async () => measureNoteLevel(await recordAudio(page, 1), instrument, degree))
    .toBeGreaterThan(AUDIBLE_LEVEL);
  return recordAudio(page, 3);
}

test('acceptance 1: a clean install shows the empty state, with Undo disabled', async ({
  page,
}) => {
  await openTab(page, 'Compose');

  await expect(page.getByText('No tracks yet – add an instrument or load a piece.')).toBeVisible();
  await expect(getToolbarUndo(page)).toBeDisabled();
});

test('acceptance 5: only a solo track sounds, and un-soloing restores both', async ({ page }) => {
  const tracks = [
    createNotatedTrack('saron', '2'.repeat(16)),
    createNotatedTrack('saronDemung', '6'.repeat(16)),
  ];
  await openInCompose(page, createPiece(tracks, { baseMuted: true }));

  await toggleSwitch(page, 'Solo Saron');
  await pressButton(page, 'Play composition');
  const solo = await recordOnceAudible(page, 'saron', 2);
  await toggleSwitch(page, 'Solo Saron');
  const both = await recordOnceAudible(page, 'saronDemung', 6);

  const saronLevel = measureNoteLevel(both, 'saron', 2);
  const demungLevel = measureNoteLevel(both, 'saronDemung', 6);
  expect(saronLevel).toBeGreaterThan(AUDIBLE_LEVEL);
  // The saron's attack has a little energy at every frequency.
  expect(measureNoteLevel(solo, 'saronDemung', 6)).toBeLessThan(demungLevel / 20);
});

test('acceptance 6: a track at 2x shows 32 steps and plays two to a beat', async ({ page }) => {
  const track = createNotatedTrack('gambang', '1235'.repeat(16), { subdivision: 4 });
  await openInCompose(page, createPiece([track], { tempo: 60, baseMuted: true }));

  await chooseSubdivision(page, 'Gambang', 2);
  await pressButton(page, 'Play composition');
  const { frames, sampleRate } = await recordOnceAudible(page, 'gambang', 1);

  await expect(getSteps(page, 'Gambang')).toHaveCount(32);
  // The recording starts inside a note, which counts as an onset.
  const onsets = findOnsets(frames, sampleRate).slice(1);
  expect(onsets.length).toBeGreaterThanOrEqual(5);
  onsets.slice(1).forEach((onset, index) => expect(onset - onsets[index]).toBeCloseTo(0.5, 1));
});

test('acceptance 7: Undo after Randomize all restores the grid exactly', async ({ page }) => {
  const readGrid = async () => [
    await readSteps(page, 'Saron'),
    await readSteps(page, 'Bonang barung'),
  ];
  await openInCompose(page, DUET);
  const expectedGrid = await readGrid();

  await pressButton(page, 'Random');
  await expect.poll(readGrid).not.toEqual(expectedGrid);
  await pressButton(page, 'Undo');

  await expect.poll(readGrid).toEqual(expectedGrid);
});

test('the keypad writes a melody step by step', async ({ page }) => {
  await openTab(page, 'Compose');
  await addTrack(page, 'Saron');

  await enterNotes(page, '.6.5');

  await expect
    .poll(async () => (await readSteps(page, 'Saron')).slice(0, 5))
    .toEqual(['rest', '6', 'rest', '5', 'rest']);
});

test('a long press clears a step', async ({ page }) => {
  await openInCompose(page, DUET);

  await getStep(page, 'Saron', 2).hover();
  await page.mouse.down();

  await expect(getStep(page, 'Saron', 2)).toHaveAccessibleName('Saron step 2, rest');
});

test('one drag of a volume slider is one undo entry', async ({ page }) => {
  await openInCompose(page, DUET);
  const slider = page.getByRole('slider', { name: 'Saron volume' });
  await slider.hover();
  const { x, y } = await slider.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x, y + 22, { steps: 8 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuenow', '0');
  await pressButton(page, 'Undo');

  await expect(slider).toHaveAttribute('aria-valuenow', '80');
  await expect(getToolbarUndo(page)).toBeDisabled();
});

test('lowering a subdivision counts the removed notes and offers Undo', async ({ page }) => {
  await openInCompose(
    page,
    createPiece([createNotatedTrack('saron', KEBO_GIRO_GONGAN.repeat(2), { subdivision: 2 })]),
  );

  await chooseSubdivision(page, 'Saron', 1);
  const message = page.getByRole('status').filter({ hasText: '16 notes removed from Saron' });
  await message.getByRole('button', { name: 'Undo' }).click();

  await expect(getSteps(page, 'Saron')).toHaveCount(32);
});

test('notes that Sléndro lacks are flagged, counted and replaced in one tap', async ({ page }) => {
  await openInCompose(page, createPiece([createNotatedTrack('saron', '747. .... .... ....')]));

  await chooseOption(page, 'Sléndro');
  await expect(page.getByText('3 notes unused in Sléndro')).toBeVisible();
  await expect(getStep(page, 'Saron', 1)).toHaveAccessibleName('Saron step 1, 7, silent');
  await pressButton(page, 'Replace');

  await expect(page.getByText('unused in Sléndro')).toBeHidden();
  await expect
    .poll(async () => (await readSteps(page, 'Saron')).slice(0, 3))
    .toEqual(['high 1', '3', 'high 1']);
});

test('a duplicated gongan is shown, with the same notes', async ({ page }) => {
  await openInCompose(page, DUET);
  const expectedSteps = await readSteps(page, 'Saron');

  await pressButton(page, 'Gongan actions');
  await pressButton(page, 'Duplicate');

  await expect(page.getByRole('radio', { name: 'Gongan 2' })).toBeChecked();
  expect(await readSteps(page, 'Saron')).toEqual(expectedSteps);
});

test('a track moves down the list', async ({ page }) => {
  await openInCompose(page, DUET);

  await chooseTrackAction(page, 'Saron', 'Move down');
  await pressButton(page, 'Close');

  await expect(page.getByRole('button', { name: / options$/ })).toHaveText([
    'Bonang barung',
    'Saron',
  ]);
});

test('the selected step stays in view as the keypad advances', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openInCompose(page, createLargeComposition(1), { shapes: [LONG_SHAPE] });

  await getContour(page, 'Saron').click();
  await getStep(page, 'Saron', 200).click();
  await enterNotes(page, '1');

  await expect(getStep(page, 'Saron', 201)).toBeInViewport({ ratio: 1 });
});

test('rotation keeps the selection and playback', async ({ page }) => {
  await openInCompose(page, DUET);
  await getStep(page, 'Saron', 10).click();
  await pressButton(page, 'Play composition');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByRole('group', { name: 'Keypad' })).toContainText('beat 10');
  await expect(page.getByRole('button', { name: 'Stop composition' })).toBeVisible();
});

test.describe('closing a reshaped cycle', () => {
  test.beforeEach(async ({ page }) => {
    await openInCompose(page, DUET);
    await pressButton(page, 'Change cycle');
    await pressButton(page, 'Increase beat count');
    await pressButton(page, 'Close');
    // The sheet has its own Save shape, until the prompt covers it.
    await expect(page.getByRole('dialog', { name: 'Cycle', exact: true })).toHaveCount(0);
  });

  test('with Discard leaves the composition as it was', async ({ page }) => {
    await pressButton(page, 'Discard');

    await expect(
      page.getByRole('button', { name: 'Untitled, Lancaran · 16 beats', exact: true }),
    ).toBeVisible();
  });

  test('with Save shape gives the composition the new shape', async ({ page }) => {
    await pressButton(page, 'Save shape');
    await submitName(page, 'Seventeen');

    await expect(
      page.getByRole('button', { name: 'Untitled, Seventeen · 17 beats · Edited' }),
    ).toBeVisible();
    await expect(getSteps(page, 'Saron')).toHaveCount(17);
  });
});

test('a cycle that would take the notes past 512 beats is refused', async ({ page }) => {
  await openInCompose(
    page,
    createPiece([createNotatedTrack('saron', KEBO_GIRO_GONGAN.repeat(32))]),
  );
  await pressButton(page, 'Change cycle');

  await pressButton(page, 'Increase beat count');

  await expect(page.getByText('your notes would run past 512 beats')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Beat 16, gong' })).toBeVisible();
});

test('a new composition starts at the last tempo that was set', async ({ page }) => {
  await openInCompose(page, DUET);
  await pressButton(page, 'Increase tempo');

  await chooseCompositionAction(page, 'New composition');
  await pressButton(page, 'Discard');

  await expect(page.getByText('No tracks yet')).toBeVisible();
  await expect(page.getByRole('button', { name: '97 BPM' })).toBeVisible();
});

test('Load a piece opens the Library’s lists, also after Paste notation', async ({ page }) => {
  await openTab(page, 'Compose');
  await chooseCompositionAction(page, 'Paste notation');
  await expect(page.getByRole('textbox')).toBeVisible();
  await openTab(page, 'Compose');

  await pressButton(page, 'Load a piece');

  await expect(page.getByText('No saved compositions')).toBeVisible();
});

test('Practise offers the composition’s tracks', async ({ page }) => {
  await openInCompose(page, DUET);

  await chooseTrackAction(page, 'Saron', 'Practise');

  await expect(page.getByRole('button', { name: 'Practise Bonang barung' })).toBeVisible();
});
