import { findSample } from '../../src/modules/instruments/samples';
import { measureLevelAt, measurePeak } from '../audio/measureLevel';
import { recordAudio, type Recording } from './audioRecorder';
import { chooseOption, expect, openTab, pressButton, test } from './fixtures';
import { submitName } from './steps/library';
import {
  getButton,
  getButtonCenter,
  openCycleEditor,
  openTouchScreen,
  readSoundingBeat,
} from './steps/play';

const SILENCE_PEAK = 0.0005;
/** A struck degree is at least this share of the loudest. */
const MIN_RELATIVE_LEVEL = 0.1;

/** Returns the degrees of the Pélog saron that sound in a recording. */
function findSaronDegrees({ frames, sampleRate }: Recording) {
  const degrees = [1, 2, 3, 4, 5, 6, 7];
  const levels = degrees.map(degree => {
    const { measuredHz } = findSample('saron', 'pelog', { degree, octave: 0 });
    return measureLevelAt(frames, sampleRate, measuredHz);
  });
  const threshold = Math.max(SILENCE_PEAK, MIN_RELATIVE_LEVEL * Math.max(...levels));
  return degrees.filter((_, index) => levels[index] > threshold);
}

test('the first tap after launch sounds, and shows its pitch', async ({ page }) => {
  const recording = await recordAudio(page, 0.5, () => getButton(page, 'Saron 5').tap());

  expect(findSaronDegrees(recording)).toEqual([5]);
  await expect(page.getByText(/^5 · 84\d Hz · G♯5 \+\d+¢$/)).toBeVisible();
});

test('acceptance 2: saron 4 sounds in Pélog, and is greyed and silent in Sléndro', async ({
  page,
}) => {
  const key = getButton(page, 'Saron 4');
  expect(findSaronDegrees(await recordAudio(page, 0.5, () => key.tap()))).toEqual([4]);

  await chooseOption(page, 'Sléndro');
  await expect
    .poll(async () => measurePeak((await recordAudio(page, 0.2)).frames))
    .toBeLessThan(SILENCE_PEAK);
  const recording = await recordAudio(page, 0.5, () => key.tap({ force: true }));

  await expect(key).toBeDisabled();
  await expect(page.getByText('4 and 7 are Pélog only')).toBeVisible();
  expect(measurePeak(recording.frames)).toBeLessThan(SILENCE_PEAK);
});

test('three fingers sound three keys at touch-down', async ({ page }) => {
  await pressButton(page, 'Dismiss hint');
  const sendTouches = await openTouchScreen(page);
  const points = await Promise.all(
    ['Saron 1', 'Saron 3', 'Saron 6'].map(name => getButtonCenter(page, name)),
  );

  const recording = await recordAudio(page, 0.5, () => sendTouches('touchStart', points));

  expect(findSaronDegrees(recording)).toEqual([1, 3, 6]);
});

test('a finger that slides onto the next key strikes it', async ({ page }) => {
  await pressButton(page, 'Dismiss hint');
  const sendTouches = await openTouchScreen(page);
  const start = await getButtonCenter(page, 'Saron 2');
  const end = await getButtonCenter(page, 'Saron 3');

  const recording = await recordAudio(page, 0.5, async () => {
    await sendTouches('touchStart', [start]);
    await sendTouches('touchMove', [end]);
  });

  expect(findSaronDegrees(recording)).toEqual([2, 3]);
});

test('every instrument’s drawing defines the gradients that it uses', async ({ page }) => {
  await openTab(page, 'Compose');
  await pressButton(page, 'Add an instrument');
  const drawings = page.getByRole('dialog').locator('svg:has(defs)');
  await expect(drawings).toHaveCount(16);

  const undefinedFills = await drawings
    .locator('[fill^="url("]')
    .evaluateAll(shapes =>
      shapes
        .map(shape => shape.getAttribute('fill').slice('url(#'.length, -1))
        .filter(id => !document.getElementById(id)),
    );

  expect(undefinedFills).toEqual([]);
});

test('acceptance 3: taps on an empty beat give kethuk, kempul, kenong, then gong', async ({
  page,
}) => {
  const beat = page.getByRole('button', { name: /^Beat 2,/ });
  await expect(beat).toHaveAccessibleName('Beat 2, empty');

  for (const stroke of ['kethuk', 'kempul', 'kenong', 'gong']) {
    await beat.tap();
    await expect(beat).toHaveAccessibleName(`Beat 2, ${stroke}`);
  }
});

test('a tap inside the ring selects the nearest beat by angle', async ({ page }) => {
  const beat = await getButtonCenter(page, 'Beat 4, kenong');

  await page.touchscreen.tap(beat.x - 24, beat.y + 6);

  await expect(getButton(page, 'Beat 4, gong')).toBeVisible();
});

test('acceptance 4: a shape without a gong is refused and not saved', async ({ page }) => {
  await pressButton(page, 'Beat 16, gong');

  await pressButton(page, 'Save shape');

  await expect(page.getByText('A cycle needs a gong')).toBeVisible();
  await openTab(page, 'Library');
  await expect(page.getByText('No custom cycles')).toBeVisible();
});

test('Reset restores the form', async ({ page }) => {
  await pressButton(page, 'Beat 2, empty');

  await pressButton(page, 'Reset');

  await expect(getButton(page, 'Beat 2, empty')).toBeVisible();
});

test('the running cycle sounds, and the wheel counts its beats', async ({ page }) => {
  await pressButton(page, 'Play cycle');

  await expect.poll(() => readSoundingBeat(page)).toMatch(/^[2-9]$/);
  await expect(page.getByRole('group', { name: 'Cycle wheel' })).toHaveText(/of 16$/);
  expect(measurePeak((await recordAudio(page, 1.5)).frames)).toBeGreaterThan(0.02);
});

test('a shape from the editor survives a reload', async ({ page }) => {
  await openCycleEditor(page);
  await pressButton(page, 'Increase beat count');
  await pressButton(page, 'Save shape');
  await submitName(page, 'Seventeen');
  await expect(getButton(page, 'Save shape')).toBeDisabled();

  await page.reload();
  await chooseOption(page, 'Mine');
  await chooseOption(page, 'Seventeen');

  await expect(getButton(page, 'Beat 17, gong')).toBeVisible();
});

test('the tuning, the tempo and the dismissed hint survive a reload', async ({ page }) => {
  await chooseOption(page, 'Sléndro');
  await pressButton(page, 'Increase tempo');
  await pressButton(page, 'Dismiss hint');
  await page.waitForFunction(() =>
    localStorage.getItem('settings')?.includes('"hintDismissed":true'),
  );

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Sléndro' })).toBeChecked();
  await expect(getButton(page, '97 BPM, tap tempo')).toBeVisible();
  await expect(getButton(page, 'Dismiss hint')).toBeHidden();
});

test('the hint opens a piece to hear', async ({ page }) => {
  await pressButton(page, 'Hear a piece');

  await expect(page.getByRole('heading', { name: /Kebo Giro/ })).toBeVisible();
});
