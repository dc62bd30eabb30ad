import type { Page } from '@playwright/test';
import { getCentsBetween } from '../../src/modules/instruments/pitch';
import { findSample } from '../../src/modules/instruments/samples';
import { findOnsets } from '../audio/findOnsets';
import { measurePeak } from '../audio/measureLevel';
import { measurePitch } from '../audio/measurePitch';
import { createNotatedTrack, createPiece } from '../factories';
import { recordAudio } from './audioRecorder';
import { chooseOption, expect, openTab, pressButton, test } from './fixtures';
import { getStep, readSteps, toggleSwitch } from './steps/compose';
import { chooseItemCommand } from './steps/library';
import {
  chooseComposition,
  chooseHostOption,
  mirrorLibrary,
  openDamagedProject,
  openInPlugin,
  openStandInHost,
  pressCompositionRow,
  readMirroredNames,
  saveProject,
  SYNC_SWITCH,
} from './steps/plugin';

test.use({ viewport: { width: 1180, height: 820 } });

const STUDY = createPiece([createNotatedTrack('saron', '6..2 .... .... ....')], {
  name: 'Study',
  tempo: 200,
  baseMuted: true,
});

/** Returns the onsets after pressing `buttonName`, in seconds from the first. */
async function recordOnsets(page: Page, buttonName: string, seconds: number) {
  const { frames, sampleRate } = await recordAudio(page, seconds, () =>
    pressButton(page, buttonName),
  );
  const onsets = findOnsets(frames, sampleRate);
  return onsets.map(onset => onset - onsets[0]);
}

function expectTimes(actualSeconds: number[], expectedSeconds: number[]) {
  expect(actualSeconds).toEqual(expectedSeconds.map(seconds => expect.closeTo(seconds, 1.5)));
}

async function openSyncedStudy(page: Page) {
  await openInPlugin(page, STUDY);
  await toggleSwitch(page, SYNC_SWITCH);
}

for (const [hostKind, countIn] of [
  ['Moves, then records', 'None'],
  ['Negative beats', 'None'],
  ['Count-in not reported', '1 bar'],
]) {
  test(`acceptance 12: the piece starts one bar after the first click (${hostKind})`, async ({
    page,
  }) => {
    await openSyncedStudy(page);
    await chooseHostOption(page, 'Kind of host', hostKind);
    await chooseOption(page, countIn);

    // Four clicks at 120 BPM, then steps 0 and 3 at the host's tempo.
    expectTimes(await recordOnsets(page, '● Record', 4), [0, 0.5, 1, 1.5, 2, 3.5]);
    await expect(page.getByText('Playing with the host at 120 BPM')).toBeVisible();
  });
}

test('a reopened project plays its take with the panel closed', async ({ page }) => {
  await openSyncedStudy(page);
  await pressButton(page, '● Record');
  await expect(page.getByText('Playing with the host')).toBeVisible();
  await saveProject(page);

  await pressButton(page, 'Reopen project');
  await expect(page.getByText('The panel is closed')).toBeVisible();
  await pressButton(page, '■ Stop');

  expectTimes(await recordOnsets(page, '▶ Play', 4), [0, 1.5]);
  await pressButton(page, '■ Stop');
  await pressButton(page, 'Open panel');
  await expect(page.getByText('Starts at bar 2', { exact: true })).toBeVisible();
});

test('Preview plays in a host without transport, and the panel says so', async ({ page }) => {
  await openInPlugin(page, STUDY);
  await chooseHostOption(page, 'Kind of host', 'No transport');

  await expect(page.getByText('Host does not report transport')).toBeVisible();
  expectTimes(await recordOnsets(page, 'Play preview', 1.5), [0, 0.9]);
  await expect(page.getByText('of 16')).toBeVisible();
});

test('a muted track is silent', async ({ page }) => {
  await openInPlugin(page, STUDY);
  await toggleSwitch(page, 'Mute Saron');

  const { frames } = await recordAudio(page, 1, () => pressButton(page, 'Play preview'));

  expect(measurePeak(frames)).toBe(0);
});

test('a MIDI key plays the saron in the instance’s tuning', async ({ page }) => {
  await openInPlugin(page, STUDY);
  await chooseOption(page, 'Sléndro');
  await expect(page.getByRole('radio', { name: 'Sléndro' })).toBeChecked();

  const { frames, sampleRate } = await recordAudio(page, 1, () => pressButton(page, 'D5'));

  const { measuredHz } = findSample('saron', 'slendro', { degree: 2, octave: 0 });
  expect(Math.abs(getCentsBetween(measuredHz, measurePitch(frames, sampleRate)))).toBeLessThan(10);
});

test('a step is edited and undone in the smallest panel', async ({ page }) => {
  await openInPlugin(page, STUDY);
  await chooseHostOption(page, 'Panel size', '320 × 260');

  await getStep(page, 'Saron', 2).click();
  await pressButton(page, 'Enter 3');
  await expect(getStep(page, 'Saron', 2)).toHaveAccessibleName('Saron step 2, 3');

  await pressButton(page, 'Undo');
  await expect(getStep(page, 'Saron', 2)).toHaveAccessibleName('Saron step 2, rest');
});

test('the dice leave the library’s composition as it was', async ({ page }) => {
  await openInPlugin(page, STUDY);
  const savedSteps = await readSteps(page, 'Saron');
  await pressButton(page, 'Randomize all');
  await expect.poll(() => readSteps(page, 'Saron')).not.toEqual(savedSteps);

  await pressButton(page, 'Composition: Study');
  await pressCompositionRow(page, 'Study');
  await pressButton(page, 'Replace');

  await expect.poll(() => readSteps(page, 'Saron')).toEqual(savedSteps);
});

test('the open panel follows the host’s revert', async ({ page }) => {
  await openInPlugin(page, STUDY);
  await saveProject(page);
  await toggleSwitch(page, 'Mute Saron');

  await pressButton(page, 'Revert');

  await expect(page.getByRole('switch', { name: 'Mute Saron' })).not.toBeChecked();
});

test('a damaged project is reported, and another piece can replace it', async ({ page }) => {
  await openInPlugin(page, STUDY);
  await openDamagedProject(page);
  await expect(page.getByText('can’t be opened')).toBeVisible();

  await chooseComposition(page, 'Kebo Giro');

  await expect(getStep(page, 'Saron', 1)).toBeVisible();
});

test('a composition deleted in the app leaves the picker', async ({ page }) => {
  await mirrorLibrary(page, { compositions: [STUDY] });
  await openTab(page, 'Library');
  await chooseItemCommand(page, 'Study', 'Delete');
  await page
    .getByRole('dialog', { name: /Delete/ })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect.poll(() => readMirroredNames(page)).toEqual([]);

  await openStandInHost(page);
  await pressButton(page, 'Choose a composition');

  await expect(page.getByText('What you save in Laras appears here.')).toBeVisible();
});
