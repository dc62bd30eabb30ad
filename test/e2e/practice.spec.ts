import { createCycle } from '../../src/modules/cycle/cycleShape';
import { LANCARAN } from '../../src/modules/cycle/forms';
import { findSample } from '../../src/modules/instruments/samples';
import { createRange } from '../../src/utils/arrays';
import { measureLevelAt, sliceSeconds } from '../audio/measureLevel';
import { createNotatedTrack, createPiece } from '../factories';
import { recordAudio } from './audioRecorder';
import { chooseOption, expect, pressButton, test } from './fixtures';
import { getButton, getButtonCenter } from './steps/play';
import { practiseComposition, practisePiece, waitForGongan } from './steps/practice';

const SHORT_SHAPE = {
  ...LANCARAN,
  id: 'short-shape',
  name: 'Short',
  builtin: false,
  ...createCycle([null, null, null, 'gong']),
};

function practiseSaron(page, tracks, tempo) {
  const piece = createPiece(tracks, { tempo, baseMuted: true }, SHORT_SHAPE);
  return practiseComposition(page, piece, 'Saron', { shapes: [SHORT_SHAPE] });
}

/** Measures in short windows, because the phases of repeated strikes cancel in a long one. */
function measureNoteLevel({ frames, sampleRate }, instrument, degree) {
  const { measuredHz } = findSample(instrument, 'pelog', { degree, octave: 0 });
  const levels = createRange(10).map(index =>
    measureLevelAt(
      sliceSeconds(frames, sampleRate, index * 0.15, (index + 1) * 0.15),
      sampleRate,
      measuredHz,
    ),
  );
  return Math.max(...levels);
}

test("a piece's part opens on its instrument, led in by the buka", async ({ page }) => {
  await practisePiece(page, 'Kebo Giro', 'Kenong');

  await expect(page.getByRole('group', { name: 'Kenong keys' })).toBeVisible();
  await expect(page.getByText('Buka · the opening solo')).toBeVisible();
});

for (const { stage, expectedToSound } of [
  { stage: 'Play along', expectedToSound: true },
  { stage: 'Play alone', expectedToSound: false },
]) {
  test(`"${stage}" sounds the ensemble ${expectedToSound ? 'with' : 'without'} the part`, async ({
    page,
  }) => {
    // The peking is above the part, so none of its partials can be taken for the saron.
    const tracks = [createNotatedTrack('saron', '5555'), createNotatedTrack('saronPeking', '2222')];
    await practiseSaron(page, tracks, 160);
    await chooseOption(page, stage);
    await pressButton(page, 'Play practice');
    await waitForGongan(page, 1);

    const recording = await recordAudio(page, 1.5);

    const ensembleLevel = measureNoteLevel(recording, 'saronPeking', 2);
    expect(ensembleLevel).toBeGreaterThan(0.01);
    expect(measureNoteLevel(recording, 'saron', 5) > ensembleLevel / 20).toBe(expectedToSound);
  });
}

test('after a gongan, the struck note and the missed note are marked', async ({ page }) => {
  await practiseSaron(page, [createNotatedTrack('saron', '5..2 5..2')], 40);
  await chooseOption(page, 'Play alone');
  const key = await getButtonCenter(page, 'Saron 5');
  await pressButton(page, 'Play practice');

  // A busy machine can delay the tap past the note's tolerance, so each repeat gets one tap.
  await expect(async () => {
    await waitForGongan(page, 1);
    await page.touchscreen.tap(key.x, key.y);
    await page.getByText(/^Gongan 1: /).waitFor();
    const outcomes = await page
      .getByRole('img', { name: /^Saron \d, / })
      .evaluateAll(cells => cells.map(cell => cell.ariaLabel));

    expect(outcomes).toEqual([expect.stringMatching(/^Saron 5, (hit|late)$/), 'Saron 2, missed']);
  }).toPass({ timeout: 75_000 });
});

test('a looped gongan starts after a count-in', async ({ page }) => {
  await practisePiece(page, 'Kebo Giro', 'Saron');
  await chooseOption(page, 'Loop gongan 3');
  await expect(page.getByText(/^Count-in/)).toBeVisible();

  await pressButton(page, 'Play practice');

  await expect(page.getByText('Gongan 3 of 5')).toBeVisible();
});

test('leaving practice returns to the wheel', async ({ page }) => {
  await practisePiece(page, 'Kebo Giro', 'Saron');

  await pressButton(page, 'Back to Play');

  await expect(getButton(page, 'Play cycle')).toBeVisible();
});
