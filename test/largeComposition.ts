import { createComposition, MAX_TRACK_COUNT } from '../src/modules/composition/composition';
import { createTrack } from '../src/modules/composition/track';
import { createCycle, getBeatStrokes, type CycleShape } from '../src/modules/cycle/cycleShape';
import { LADRANG } from '../src/modules/cycle/forms';
import { INSTRUMENT_IDS } from '../src/modules/instruments/instruments';
import { createRange } from '../src/utils/arrays';

const DEGREES = [1, 2, 3, 5, 6, 5, 3];

/** The longest cycle: a ladrang at half speed. */
export const LONG_SHAPE: CycleShape = {
  id: 'long-shape',
  name: 'Slow ladrang',
  builtin: false,
  createdAt: '2027-01-01T00:00:00.000Z',
  ...createCycle(getBeatStrokes(LADRANG).flatMap(stroke => [null, stroke])),
};

/** Returns 12 tracks at 4x over gongan of `LONG_SHAPE`, with a note on every step. */
export function createLargeComposition(gonganCount: number) {
  const tracks = INSTRUMENT_IDS.slice(0, MAX_TRACK_COUNT).map((instrument, trackIndex) => {
    const steps = createRange(gonganCount * LONG_SHAPE.beats * 4).map(index => ({
      degree: DEGREES[(index + trackIndex) % DEGREES.length],
      octave: 0,
    }));
    return createTrack(instrument, steps, { subdivision: 4 });
  });
  return createComposition(LONG_SHAPE, { gonganCount, tracks });
}
