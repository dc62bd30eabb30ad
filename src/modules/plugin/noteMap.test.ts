import { INSTRUMENT_IDS, INSTRUMENTS } from '../instruments/instruments';
import { getEqualTemperedPitch } from '../instruments/pitch';
import { getInstrumentSamples } from '../instruments/samples';
import { TUNINGS } from '../instruments/tuning';
import { createNoteMap } from './noteMap';

function getNoteMap(instrument, tuning) {
  const articulation = INSTRUMENTS[instrument].defaultArticulation;
  return createNoteMap({ instrument, articulation, octave: 0 }, tuning);
}

test.each(INSTRUMENT_IDS.flatMap(instrument => TUNINGS.map(tuning => [instrument, tuning])))(
  'the keys reach every note of %s in %s, and nothing else',
  (instrument, tuning) => {
    expect(new Set(getNoteMap(instrument, tuning))).toEqual(
      new Set(getInstrumentSamples(instrument, tuning)),
    );
  },
);

test('a note is on the key nearest to its measured pitch', () => {
  const samples = getInstrumentSamples('saron', 'pelog');
  const noteMap = getNoteMap('saron', 'pelog');

  const keys = samples.map(sample => getEqualTemperedPitch(sample.measuredHz).midiNote);

  expect(keys.map(key => noteMap[key])).toEqual(samples);
});

test('keys outside the range fold into it by octaves', () => {
  const sample = getInstrumentSamples('saron', 'pelog')[2];
  const key = getEqualTemperedPitch(sample.measuredHz).midiNote;
  const noteMap = getNoteMap('saron', 'pelog');

  expect([noteMap[key - 24], noteMap[key + 12]]).toEqual([sample, sample]);
});

test('the kendhang’s strokes run upwards from middle C', () => {
  const strokes = getNoteMap('kendhang', 'pelog').slice(60, 68);

  expect(strokes.map(sample => sample.degree)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});
