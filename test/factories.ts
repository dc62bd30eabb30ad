import { createComposition, type Composition } from '../src/modules/composition/composition';
import { createTrack, type Track } from '../src/modules/composition/track';
import { LANCARAN } from '../src/modules/cycle/forms';
import type { InstrumentId } from '../src/modules/instruments/instruments';
import { parseSteps } from '../src/modules/notation/parseSteps';

export const KEBO_GIRO_GONGAN = '.6.5 .3.2 .3.2 .6.5';

export function createNotatedTrack(
  instrument: InstrumentId = 'saron',
  notation = KEBO_GIRO_GONGAN,
  fields: Partial<Track> = {},
) {
  return createTrack(instrument, parseSteps(notation), fields);
}

/** Returns a composition of `tracks`, as many gongan long as the first track. */
export function createPiece(tracks: Track[], fields: Partial<Composition> = {}, shape = LANCARAN) {
  const beatCount =
    tracks.length > 0 ? tracks[0].steps.length / tracks[0].subdivision : shape.beats;
  return createComposition(shape, { tracks, gonganCount: beatCount / shape.beats, ...fields });
}
