import { INSTRUMENT_IDS } from '../instruments/instruments';
import { describeNote } from '../instruments/note';
import { findSample, getArticulations, SAMPLES } from '../instruments/samples';
import { TUNINGS } from '../instruments/tuning';
import { describeSample, getKeyLabel, getKeys } from './keys';

test('has a key for every recorded note', () => {
  const keys = INSTRUMENT_IDS.flatMap(instrument =>
    TUNINGS.flatMap(tuning =>
      getArticulations(instrument).flatMap(articulation =>
        getKeys(instrument, tuning, articulation),
      ),
    ),
  );

  const playableSamples = new Set(keys.map(key => key.sample).filter(Boolean));
  expect(playableSamples).toEqual(new Set(SAMPLES));
});

test.each([
  { instrument: 'saron', expected: ['4', '7'] },
  { instrument: 'kenong', expected: ['7'] },
  { instrument: 'gambang', expected: [] },
  { instrument: 'kendhang', expected: [] },
])('keeps $expected silent on the Sléndro $instrument', ({ instrument, expected }) => {
  const silentKeys = getKeys(instrument, 'slendro').filter(key => !key.sample);

  expect(silentKeys.map(key => describeNote(key.note))).toEqual(expected);
});

test.each([
  { instrument: 'saron', octave: 1, expected: 'Saron high 1' },
  { instrument: 'kendhang', octave: 0, expected: 'Kendhang dha' },
  { instrument: 'gongAgeng', octave: 0, expected: 'Gong ageng' },
])('labels a key "$expected"', ({ instrument, octave, expected }) => {
  expect(getKeyLabel(instrument, { degree: 1, octave })).toBe(expected);
});

test.each([
  { instrument: 'saron', measuredHz: 445, expected: '1 · 445 Hz · A4 +20¢' },
  { instrument: 'saron', measuredHz: 435, expected: '1 · 435 Hz · A4 −20¢' },
  { instrument: 'gongAgeng', measuredHz: 110, expected: '110 Hz · A2 +0¢' },
  { instrument: 'kendhang', measuredHz: null, expected: 'dha' },
])('describes a sample as "$expected"', ({ instrument, measuredHz, expected }) => {
  const sample = findSample(instrument, 'pelog', { degree: 1, octave: 0 });

  expect(describeSample({ ...sample, measuredHz })).toBe(expected);
});
