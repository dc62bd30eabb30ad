import fc from 'fast-check';

import { getSample } from '../instruments/samples';
import { TUNING_DEGREES, TUNINGS } from '../instruments/tuning';
import { parseSteps } from '../notation/parseSteps';
import { getFigures, getToneIndexes } from './figures';
import { compileInterlock, createInterlock, findCellSample } from './interlock';
import { KOTEKAN_STYLES, PARTS, type Pattern } from './pattern';

const TELU: Pattern = { cell: [1, 2, 3, 5], technique: 'telu', voice: 'bonang' };

const randomCases = fc
  .tuple(fc.constantFrom(...TUNINGS), fc.constantFrom(4, 8))
  .chain(([tuning, stepCount]) =>
    fc.record({
      tuning: fc.constant(tuning),
      cell: fc.array(fc.constantFrom(null, ...TUNING_DEGREES[tuning]), {
        minLength: stepCount,
        maxLength: stepCount,
      }),
      technique: fc.constantFrom(...KOTEKAN_STYLES, 'javaneseImbal' as const),
      voice: fc.constantFrom('bonang' as const, 'gender' as const),
    }),
  );

test('every note is on the instrument, with none folded into another octave', () => {
  fc.assert(
    fc.property(randomCases, ({ tuning, ...pattern }) => {
      const interlock = createInterlock(pattern, tuning);

      for (const part of PARTS) {
        const scheduledSteps = getFigures(interlock).flatMap(figure => figure[part]);
        expect(scheduledSteps).toEqual(interlock.tracks[part].steps);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('the two parts together sound every stroke of every step that is not a rest', () => {
  fc.assert(
    fc.property(randomCases, ({ tuning, ...pattern }) => {
      const interlock = createInterlock(pattern, tuning);
      const { polos } = interlock.tracks;
      const strokesPerStep = polos.steps.length / pattern.cell.length;
      const expectedBeats = polos.steps.flatMap((_, index) =>
        pattern.cell[Math.floor(index / strokesPerStep)] ? [index / polos.subdivision] : [],
      );

      const { tracks } = compileInterlock(interlock, 96);

      const beats = tracks.flatMap(track => track.events.map(event => event.beat));
      expect(beats).toEqual(expect.arrayContaining(expectedBeats));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('pans polos left and sangsih right', () => {
  const { tracks } = compileInterlock(createInterlock(TELU, 'pelog'), 96);

  expect(tracks.map(track => [track.id, Math.sign(track.pan)])).toEqual([
    ['polos', -1],
    ['sangsih', 1],
  ]);
});

test('silences only the muted part', () => {
  const { tracks } = compileInterlock(createInterlock(TELU, 'pelog'), 96, ['polos']);

  expect(tracks.map(track => track.gain > 0)).toEqual([false, true]);
});

test('plays Javanese imbal on barung and panerus within one octave', () => {
  const interlock = createInterlock({ ...TELU, technique: 'javaneseImbal' }, 'slendro');

  const samples = compileInterlock(interlock, 96).tracks.flatMap(track =>
    track.events.map(event => getSample(event.sampleId)),
  );

  const frequencies = samples.map(sample => sample.measuredHz!);
  expect(new Set(samples.map(sample => sample.instrument)).size).toBe(2);
  expect(Math.max(...frequencies) / Math.min(...frequencies)).toBeLessThan(2);
});

test.each([
  ['bem', [4, 1, 2, 3], 3],
  ['barang', [4, 7, 2, 3], 5],
])('the gendér substitutes for 4 in %s', (_, cell, expectedDegree) => {
  const sample = findCellSample({ ...TELU, cell, voice: 'gender' }, 0, 'pelog');

  expect(sample?.degree).toBe(expectedDegree);
});

test('draws a degree that sléndro lacks as a rest', () => {
  const interlock = createInterlock(
    { ...TELU, cell: [1, 4, 7, 2], technique: 'nyogCag' },
    'slendro',
  );

  expect(getFigures(interlock)).toMatchObject([
    { polos: parseSteps('1...'), sangsih: parseSteps('...2') },
  ]);
});

test('indexes the tones of a figure from low to high across the octave', () => {
  const figure = getFigures(createInterlock(TELU, 'slendro'))[3];

  expect(figure.tones).toEqual(parseSteps("561'"));
  expect(getToneIndexes(figure, 'sangsih')).toEqual([2, null, 2, 1, null, 2, 1, null]);
});
