import { INSTRUMENT_IDS } from './instruments';
import { getEqualTemperedPitch, getMidiNoteName } from './pitch';
import { findSample, getArticulations, getInstrumentSamples } from './samples';
import { TUNINGS } from './tuning';

test('reaches all 281 samples through instruments, tunings and articulations', () => {
  const samples = INSTRUMENT_IDS.flatMap(instrument =>
    TUNINGS.flatMap(tuning =>
      getArticulations(instrument).flatMap(articulation =>
        getInstrumentSamples(instrument, tuning, articulation),
      ),
    ),
  );

  expect(new Set(samples).size).toBe(281);
});

test('finds the exact octave when the instrument has it', () => {
  expect(findSample('saron', 'slendro', { degree: 1, octave: 1 })).toMatchObject({ octave: 1 });
});

test('folds a note outside the range to the nearest octave', () => {
  expect(findSample('saron', 'slendro', { degree: 6, octave: -2 })).toMatchObject({ octave: -1 });
});

test('finds nothing for a degree that the instrument lacks in the tuning', () => {
  expect(findSample('gambang', 'pelog', { degree: 7, octave: 0 })).toBeNull();
});

test('ignores the degree on a one-pitch instrument', () => {
  expect(findSample('kethuk', 'slendro', { degree: 7, octave: 0 })).toMatchObject({ degree: 2 });
});

test('names 844 Hz as G♯5 plus 28 cents', () => {
  const { midiNote, centsFromNearest12TET } = getEqualTemperedPitch(844);

  expect([getMidiNoteName(midiNote), Math.round(centsFromNearest12TET)]).toEqual(['G♯5', 28]);
});
