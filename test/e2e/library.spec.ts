import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { findSample } from '../../src/modules/instruments/samples';
import { createRange } from '../../src/utils/arrays';
import { measureLevelAt } from '../audio/measureLevel';
import { createNotatedTrack, createPiece } from '../factories';
import { SHORT_SHAPE } from '../storedLibrary';
import { recordAudio } from './audioRecorder';
import { chooseOption, expect, openTab, pressButton, test } from './fixtures';
import { addTrack, enterNotes, readSteps } from './steps/compose';
import {
  chooseItemCommand,
  fillStorage,
  importFile,
  seedLibrary,
  submitName,
} from './steps/library';

const MELODY = '2321 3216 5653 2165';
const MELODY_STEPS = [...MELODY.replaceAll(' ', '')];
const SKETCH = createPiece([createNotatedTrack('saron', MELODY)], { name: 'Sketch' });
const WALK = createPiece([createNotatedTrack('saron', MELODY)], { name: 'Walk' }, SHORT_SHAPE);

function getItem(page: Page, name: string) {
  return page.getByRole('button', { name: `Open ${name},` });
}

async function showLibrary(page: Page, contents: Parameters<typeof seedLibrary>[1]) {
  await seedLibrary(page, contents);
  await openTab(page, 'Library');
}

async function pressInSheet(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

test('a new install shows both empty states', async ({ page }) => {
  await openTab(page, 'Library');

  await expect(page.getByText('No saved compositions')).toBeVisible();
  await expect(page.getByText('No custom cycles')).toBeVisible();
});

test('the draft and the tuning survive a reload straight after an edit', async ({ page }) => {
  await openTab(page, 'Compose');
  await chooseOption(page, 'Sléndro');
  await addTrack(page, 'Saron');
  await enterNotes(page, '653');
  await page.reload();
  await openTab(page, 'Compose');

  expect((await readSteps(page, 'Saron')).slice(0, 4)).toEqual(['6', '5', '3', 'rest']);
  await expect(page.getByRole('radio', { name: 'Sléndro' })).toBeChecked();
});

test('opening another composition offers to save unsaved work', async ({ page }) => {
  const draft = createPiece([createNotatedTrack('gambang')]);
  await showLibrary(page, { compositions: [SKETCH], draft, isDraftEdited: true });
  await getItem(page, 'Sketch').click();
  await pressInSheet(page, 'Save');
  await submitName(page, 'Idea');

  expect(await readSteps(page, 'Saron')).toEqual(MELODY_STEPS);
  await openTab(page, 'Library');
  await expect(getItem(page, 'Idea')).toBeVisible();
});

test('a save that fails on a full device can be retried', async ({ page }) => {
  await seedLibrary(page, { draft: SKETCH, isDraftEdited: true });
  await openTab(page, 'Compose');
  const freeStorage = await fillStorage(page);
  await pressButton(page, 'Save');
  await submitName(page, 'Dawn');
  await expect(page.getByRole('alert')).toContainText('could not be saved');

  await freeStorage();
  await pressButton(page, 'Retry');
  await expect(page.getByText('Saved “Dawn”')).toBeVisible();
  await page.reload();
  await openTab(page, 'Library');
  await expect(getItem(page, 'Dawn')).toBeVisible();
});

test('a shared file imports into a new install with its notes and shape', async ({ page }) => {
  await showLibrary(page, { compositions: [WALK], shapes: [SHORT_SHAPE] });
  const downloading = page.waitForEvent('download');
  await chooseItemCommand(page, 'Walk', 'Share');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Walk.laras');

  await showLibrary(page, {});
  await importFile(page, 'Walk.laras', readFileSync(await download.path()));
  await expect(getItem(page, 'Short walk')).toBeVisible();
  await getItem(page, 'Walk').click();
  expect(await readSteps(page, 'Saron')).toEqual(MELODY_STEPS.slice(0, 8));
});

test('a file over 5 MB is refused with the reason', async ({ page }) => {
  await openTab(page, 'Library');
  await importFile(page, 'Rehearsal.wav', Buffer.alloc(5_000_001));

  await expect(page.getByRole('dialog')).toContainText('over 5 MB');
});

test('deleting a shape in use names the composition and keeps its notes', async ({ page }) => {
  await showLibrary(page, { compositions: [WALK], shapes: [SHORT_SHAPE] });
  await chooseItemCommand(page, 'Short walk', 'Delete');
  await expect(page.getByText('“Walk” uses this shape.')).toBeVisible();
  await pressInSheet(page, 'Delete');

  await expect(page.getByText('No custom cycles')).toBeVisible();
  await getItem(page, 'Walk').click();
  expect(await readSteps(page, 'Saron')).toEqual(MELODY_STEPS);
});

test('a shape opens on Play', async ({ page }) => {
  await showLibrary(page, { shapes: [SHORT_SHAPE] });
  await getItem(page, 'Short walk').click();

  await expect(page.getByRole('button', { name: 'Beat 8, gong' })).toBeVisible();
});

test('a duplicate can be renamed, and its original deleted', async ({ page }) => {
  await showLibrary(page, { compositions: [SKETCH] });
  await chooseItemCommand(page, 'Sketch', 'Duplicate');
  await chooseItemCommand(page, 'Sketch (2)', 'Rename');
  await submitName(page, 'Soré');
  await chooseItemCommand(page, 'Sketch', 'Delete');
  await pressInSheet(page, 'Delete');

  await expect(getItem(page, 'Soré')).toBeVisible();
  await expect(getItem(page, 'Sketch')).toBeHidden();
});

test('a preview sounds the composition in the tuning that it was saved in', async ({ page }) => {
  const tracks = [createNotatedTrack('saron', '1'.repeat(16))];
  const composition = createPiece(tracks, { name: 'Ones', tuning: 'slendro', baseMuted: true });
  await showLibrary(page, { compositions: [composition] });
  const { frames, sampleRate } = await recordAudio(page, 1.5, async () => {
    await pressButton(page, 'Play Ones');
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  });

  const [slendroLevel, pelogLevel] = (['slendro', 'pelog'] as const).map(tuning => {
    const { measuredHz } = findSample('saron', tuning, { degree: 1, octave: 0 }, 'open')!;
    return measureLevelAt(frames, sampleRate, measuredHz!);
  });
  expect(slendroLevel).toBeGreaterThan(10 * pelogLevel);
});

test('Practise opens the chosen part on Play', async ({ page }) => {
  await showLibrary(page, { compositions: [SKETCH] });
  await chooseItemCommand(page, 'Sketch', 'Practise');
  await pressButton(page, 'Practise Saron');

  await expect(page.getByRole('tab', { name: 'Play' })).toHaveAttribute('aria-selected', 'true');
});

test.describe('with 500 compositions', () => {
  test.beforeEach(({ page }) =>
    showLibrary(page, {
      compositions: createRange(500).map(index =>
        createPiece([], {
          name: `Étude ${index}`,
          updatedAt: new Date(2027, 0, -index).toISOString(),
        }),
      ),
    }),
  );

  test('only the rows near the screen are drawn', async ({ page }) => {
    await pressButton(page, 'Show all 500');
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 600);
      await expect(getItem(page, 'Étude 60')).toBeAttached({ timeout: 300 });
    }).toPass({ intervals: [0] });

    expect(await page.getByRole('button', { name: /^Open Étude/ }).count()).toBeLessThan(60);
  });

  test('search ignores case and accents', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Search your library' }).fill('ETUDE 437');

    await expect(page.getByRole('button', { name: /^Open Étude/ })).toHaveText([/^Étude 437/]);
  });
});
