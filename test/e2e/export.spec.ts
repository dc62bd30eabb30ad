import { getCentsBetween, getEqualTemperedPitch } from '../../src/modules/instruments/pitch';
import { findSample } from '../../src/modules/instruments/samples';
import { findOnsets } from '../audio/findOnsets';
import { measureLevelAt, measurePeak, sliceSeconds } from '../audio/measureLevel';
import { measurePitch } from '../audio/measurePitch';
import { readWav } from '../audio/readWav';
import { createNotatedTrack, createPiece } from '../factories';
import { readMidi, replayMidi } from '../midi/replayMidi';
import { recordAudio, type Recording } from './audioRecorder';
import { expect, openTab, pressButton, test } from './fixtures';
import { addTrack, enterNotes, openInCompose } from './steps/compose';
import { corruptRecordings, downloadExport, startExport } from './steps/export';

const DUET = createPiece(
  [
    createNotatedTrack('saron', '1234 567. .... ....'),
    createNotatedTrack('bonangBarung', '.... .... 1234 567.'),
  ],
  { name: 'Duet', tempo: 120 },
);

function getMeasuredHz(instrument, degree) {
  return findSample(instrument, 'pelog', { degree, octave: 0 })!.measuredHz!;
}

async function openExportSheet(page, composition = DUET) {
  await openInCompose(page, composition);
  await pressButton(page, 'Export');
}

test('acceptance 10: MIDI has two named tracks plus tempo, bent by the cents table', async ({
  page,
}) => {
  await openExportSheet(page);

  const [file] = await downloadExport(page, 'MIDI');

  expect(file.name).toBe('Duet.mid');
  const [tempoTrack, ...tracks] = readMidi(file.bytes).tracks;
  expect(tempoTrack.events).toContainEqual(
    expect.objectContaining({ microsecondsPerBeat: 500_000 }),
  );
  expect(tracks.map(track => track.name)).toEqual(['Saron', 'Bonang barung']);
  expect(replayMidi(file.bytes)).toMatchObject(
    ['saron', 'bonangBarung'].flatMap(instrument =>
      [1, 2, 3, 4, 5, 6, 7].map(degree => {
        const pitch = getEqualTemperedPitch(getMeasuredHz(instrument, degree));
        return {
          key: pitch.midiNote,
          bend: Math.round((pitch.centsFromNearest12TET / 200) * 8192),
        };
      }),
    ),
  );
});

test('acceptance 11: a 16-beat cycle at 120 BPM bounces to 32 s plus the tail', async ({
  page,
}) => {
  await openExportSheet(page);

  const [file] = await downloadExport(page, 'Audio');

  const { mono, sampleRate, frameCount } = readWav(file.bytes);
  expect(frameCount / sampleRate).toBe(32 + 8);
  expect(findOnsets(mono, sampleRate).at(-1)).toBeLessThan(32);
  expect(measurePeak(sliceSeconds(mono, sampleRate, 33, 34))).toBeGreaterThan(0.01);
});

test('shares one stem per track and the base', async ({ page }) => {
  await openExportSheet(page);

  const files = await downloadExport(page, 'Stems');

  expect(files.map(file => file.name)).toEqual([
    'Duet - Saron.wav',
    'Duet - Bonang barung.wav',
    'Duet - base.wav',
  ]);
});

test('exports on a second try after a failure', async ({ page }) => {
  await openExportSheet(page);
  const restoreRecordings = await corruptRecordings(page);
  await startExport(page, 'Audio');
  await expect(page.getByText('Export failed – try again')).toBeVisible();
  await restoreRecordings();

  const download = page.waitForEvent('download');
  await pressButton(page, 'Try again');

  expect((await download).suggestedFilename()).toBe('Duet.wav');
});

test.describe('from an empty composition to a WAV file', () => {
  /** A new composition plays at 96 BPM. */
  const BEAT_SECONDS = 0.625;
  const WINDOW_SECONDS = 0.25;
  const MELODY = [
    { beat: 0, frequencyHz: getMeasuredHz('saron', 2) },
    { beat: 1, frequencyHz: getMeasuredHz('bonangBarung', 5) },
    { beat: 2, frequencyHz: getMeasuredHz('saron', 3) },
    { beat: 4, frequencyHz: getMeasuredHz('bonangBarung', 7) },
    { beat: 6, frequencyHz: getMeasuredHz('saron', 1) },
  ];
  const GONG = { beat: 15, frequencyHz: getMeasuredHz('gongAgeng', 1) };

  /** Expects each note's pitch to start on its beat, counted from `startSeconds`. */
  function expectNotes({ frames, sampleRate }: Recording, startSeconds: number) {
    const slice = (start: number) =>
      sliceSeconds(frames, sampleRate, Math.max(0, start), start + WINDOW_SECONDS);
    for (const { beat, frequencyHz } of [...MELODY.slice(1), GONG]) {
      const onsetSeconds = startSeconds + beat * BEAT_SECONDS;
      const [before, after] = [onsetSeconds - WINDOW_SECONDS, onsetSeconds].map(start =>
        measureLevelAt(slice(start), sampleRate, frequencyHz),
      );
      expect(after, `level at beat ${beat}`).toBeGreaterThan(5 * before);
    }
    for (const { beat, frequencyHz } of MELODY) {
      const heardHz = measurePitch(
        slice(startSeconds + beat * BEAT_SECONDS),
        sampleRate,
        frequencyHz,
      );
      expect(Math.abs(getCentsBetween(frequencyHz, heardHz)), `cents at beat ${beat}`).toBeLessThan(
        5,
      );
    }
  }

  test('plays and exports the catalog pitches of a saron and a bonang over Lancaran', async ({
    page,
  }) => {
    await openTab(page, 'Compose');
    await addTrack(page, 'Saron');
    await enterNotes(page, '2.3. ..1');
    await addTrack(page, 'Bonang barung');
    await enterNotes(page, '.5.. 7');
    // Lets the notes that the keypad sounded die away.
    await recordAudio(page, 4);

    const live = await recordAudio(page, 12, () => pressButton(page, 'Play composition'));
    await pressButton(page, 'Export');
    const [file] = await downloadExport(page, 'Audio');

    expectNotes(live, findOnsets(live.frames, live.sampleRate)[0]);
    const { mono, sampleRate } = readWav(file.bytes);
    for (const loopIndex of [0, 3]) {
      expectNotes({ frames: mono, sampleRate }, loopIndex * 16 * BEAT_SECONDS);
    }
    const onsets = findOnsets(mono, sampleRate);
    for (const { beat } of MELODY) {
      expect(onsets).toContainEqual(expect.closeTo(beat * BEAT_SECONDS, 1.4));
    }
  });
});
