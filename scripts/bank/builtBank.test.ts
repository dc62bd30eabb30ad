import { readFileSync } from 'node:fs';
import path from 'node:path';
import { INSTRUMENT_IDS, INSTRUMENTS } from '../../src/modules/instruments/instruments';
import { getCentsBetween } from '../../src/modules/instruments/pitch';
import { measurePitch } from '../../test/audio/measurePitch';
import { describeWithBank } from '../../test/describeWithBank';
import {
  BANK_SAMPLE_RATE,
  convertToFloat,
  decodeInstrumentFile,
  getFrameCount,
  getInstrumentFileName,
} from './instrumentFile';
import { getTargetLoudness, PEAK_CEILING_DBFS } from './levels';
import { convertGainToDb, measureLoudness, measurePeak } from './loudness';
import { BANK_DIRECTORY } from './paths';
import { RECORDINGS } from './recordings';

describeWithBank('the bank built from the recordings', () => {
  let files;
  let samplesById;
  let framesById;

  beforeAll(() => {
    files = INSTRUMENT_IDS.map(instrument =>
      readFileSync(path.join(BANK_DIRECTORY, getInstrumentFileName(instrument))),
    );
    samplesById = new Map(files.flatMap(decodeInstrumentFile).map(sample => [sample.id, sample]));
    framesById = new Map([...samplesById].map(([id, { frames }]) => [id, convertToFloat(frames)]));
  });

  /** Returns the ids of the notes for which `isViolation(frames, recording)` is true. */
  function findViolations(isViolation, recordings = RECORDINGS) {
    return recordings
      .filter(recording => isViolation(framesById.get(recording.id), recording))
      .map(({ id }) => id);
  }

  function isOutOfTune(frames, { instrument, articulation, measuredHz }) {
    const isShort = instrument === 'gambang' || articulation === 'muted';
    const hasPitchDrift =
      isShort || instrument === 'kempul' || INSTRUMENTS[instrument].family === 'bonang';
    const excerpt = frames.subarray(0, getFrameCount(isShort ? 0.25 : 2));
    const cents = getCentsBetween(measuredHz, measurePitch(excerpt, BANK_SAMPLE_RATE, measuredHz));
    return !(Math.abs(cents) <= (hasPitchDrift ? 25 : 5));
  }

  test('has the 281 ids of the catalog', () => {
    expect(samplesById.size).toBe(281);
    expect([...samplesById.keys()].sort()).toEqual(RECORDINGS.map(({ id }) => id).sort());
  });

  test('is at most 100 MB', () => {
    expect(files.reduce((sum, file) => sum + file.length, 0)).toBeLessThanOrEqual(100e6);
  });

  test('has the lengths of the catalog', () => {
    expect(
      findViolations(
        (frames, { durationSeconds }) => frames.length !== getFrameCount(durationSeconds),
      ),
    ).toEqual([]);
  });

  test('sounds until the last 5% of each length', () => {
    const endsEarly = frames => measurePeak(frames.subarray(0.95 * frames.length)) === 0;
    const originals = RECORDINGS.filter(({ substituteId }) => !substituteId);

    expect(findViolations(endsEarly, originals)).toEqual([]);
  });

  test('has the pitches of the catalog', () => {
    const measured = RECORDINGS.filter(
      ({ measuredHz, substituteId }) => measuredHz && !substituteId,
    );

    expect(findViolations(isOutOfTune, measured)).toEqual([]);
  });

  test('reaches -30 dB of each peak within 1.5 ms', () => {
    const startsLate = frames =>
      convertGainToDb(
        measurePeak(frames.subarray(0, getFrameCount(0.0015))) / measurePeak(frames),
      ) < -30;

    expect(findViolations(startsLate)).toEqual([]);
  });

  test('starts and ends each note at zero', () => {
    expect(findViolations(frames => frames[0] !== 0 || frames.at(-1) !== 0)).toEqual([]);
  });

  test('keeps each note within 1 dB of the loudness of its instrument and stroke', () => {
    const isUneven = (frames, recording) =>
      Math.abs(measureLoudness(frames) - getTargetLoudness(recording)) > 1;

    expect(findViolations(isUneven)).toEqual([]);
  });

  test('keeps each peak under the ceiling', () => {
    expect(
      findViolations(frames => convertGainToDb(measurePeak(frames)) > PEAK_CEILING_DBFS + 0.01),
    ).toEqual([]);
  });

  test('exempts only the gongs from voice stealing', () => {
    const exempt = RECORDINGS.filter(({ id }) => samplesById.get(id).isExemptFromStealing);

    expect(exempt.map(({ instrument }) => instrument)).toEqual([
      'gongAgeng',
      'gongAgeng',
      'gongSuwukan',
      'gongSuwukan',
    ]);
  });
});
