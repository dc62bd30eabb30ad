import fc from 'fast-check';
import {
  createComposition,
  MAX_TEMPO,
  MAX_TRACK_COUNT,
  MIN_TEMPO,
  type Composition,
} from '../src/modules/composition/composition';
import { getMaxGonganCount } from '../src/modules/composition/editGongan';
import { SUBDIVISIONS, type Step, type Track } from '../src/modules/composition/track';
import {
  createCycle,
  MAX_CYCLE_BEAT_COUNT,
  MIN_CYCLE_BEAT_COUNT,
  STROKES,
  type CycleShape,
} from '../src/modules/cycle/cycleShape';
import { BUILTIN_SHAPES } from '../src/modules/cycle/forms';
import { INSTRUMENT_IDS, type InstrumentId } from '../src/modules/instruments/instruments';
import { getArticulations } from '../src/modules/instruments/samples';
import { TUNINGS } from '../src/modules/instruments/tuning';

/** Pass to `fc.assert`, so that every run draws the same cases. */
export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 100 };

const idArbitrary = fc.uuid({ version: 4 });

const nameArbitrary = fc
  .string({ unit: fc.constantFrom(...'Kebo Giro 12é"/ꦒ曲🎶'), minLength: 1, maxLength: 30 })
  .map(name => name.trim().replace(/ +/g, ' '))
  .filter(name => name !== '');

const customShapeArbitrary: fc.Arbitrary<CycleShape> = fc
  .record({
    id: idArbitrary,
    name: nameArbitrary,
    strokes: fc.array(fc.constantFrom(null, ...STROKES), {
      minLength: MIN_CYCLE_BEAT_COUNT - 1,
      maxLength: MAX_CYCLE_BEAT_COUNT - 1,
      size: 'max',
    }),
  })
  .map(({ id, name, strokes }) => ({
    id,
    name,
    builtin: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...createCycle([...strokes, 'gong']),
  }));

export const shapeArbitrary = fc.oneof(fc.constantFrom(...BUILTIN_SHAPES), customShapeArbitrary);

function createStepArbitrary(instrument: InstrumentId): fc.Arbitrary<Step> {
  const isDrum = instrument === 'kendhang';
  const note = fc
    .tuple(
      fc.integer({ min: 1, max: isDrum ? 8 : 7 }),
      isDrum ? fc.constant(0) : fc.integer({ min: -1, max: 1 }),
    )
    .map(([degree, octave]) => ({ degree, octave }));
  return fc.option(note, { freq: 3 });
}

export function createTrackArbitrary(beatCount: number): fc.Arbitrary<Track> {
  return fc
    .tuple(fc.constantFrom(...INSTRUMENT_IDS), fc.constantFrom(...SUBDIVISIONS))
    .chain(([instrument, subdivision]) =>
      fc.record({
        id: fc.noBias(fc.noShrink(idArbitrary)),
        instrument: fc.constant(instrument),
        subdivision: fc.constant(subdivision),
        volume: fc.integer({ min: 0, max: 100 }).map(percent => percent / 100),
        muted: fc.boolean(),
        solo: fc.boolean(),
        steps: fc.array(createStepArbitrary(instrument), {
          minLength: beatCount * subdivision,
          maxLength: beatCount * subdivision,
        }),
        octave: fc.integer({ min: -1, max: 1 }),
        pan: fc.integer({ min: -100, max: 100 }).map(percent => percent / 100),
        articulation: fc.constantFrom(...getArticulations(instrument)),
        octaveDoubling: fc.boolean(),
      }),
    )
    .map(track => ({ ...track }));
}

/** Draws a valid composition together with the shape that it refers to. */
export function createCompositionArbitrary({
  maxGonganCount = 3,
  maxTrackCount = MAX_TRACK_COUNT,
} = {}): fc.Arbitrary<{ composition: Composition; shape: CycleShape }> {
  return shapeArbitrary.chain(shape =>
    fc
      .integer({ min: 1, max: Math.min(maxGonganCount, getMaxGonganCount(shape)) })
      .chain(gonganCount =>
        fc.record({
          id: idArbitrary,
          name: nameArbitrary,
          tuning: fc.constantFrom(...TUNINGS),
          tempo: fc.integer({ min: MIN_TEMPO, max: MAX_TEMPO }),
          gonganCount: fc.constant(gonganCount),
          baseMuted: fc.boolean(),
          tracks: fc.array(createTrackArbitrary(gonganCount * shape.beats), {
            maxLength: maxTrackCount,
          }),
          updatedAt: fc.constant('2027-01-02T00:00:00.000Z'),
        }),
      )
      .map(fields => ({ composition: createComposition(shape, fields), shape })),
  );
}
