import type { Composition } from '../composition/composition';
import { getTrackName } from '../composition/track';
import { STROKE_INSTRUMENTS, STROKES, type Cycle } from '../cycle/cycleShape';
import { INSTRUMENTS, type InstrumentId } from '../instruments/instruments';
import { getBaseTrackId } from '../playback/compileBase';

/** Something that one player can practise. */
export interface Part {
  /** The id of its track in the composition's schedule. */
  readonly id: string;
  readonly name: string;
  readonly instrument: InstrumentId;
}

/** Returns the strokes that the cycle has, from the lightest to the gong. */
export function getBaseParts(cycle: Cycle): Part[] {
  return [...STROKES]
    .reverse()
    .filter(stroke => cycle.markers.some(marker => marker.stroke === stroke))
    .map(stroke => {
      const instrument = STROKE_INSTRUMENTS[stroke];
      return { id: getBaseTrackId(stroke), name: INSTRUMENTS[instrument].name, instrument };
    });
}

/** Returns the tracks that have at least one note. */
export function getTrackParts({ tracks }: Composition): Part[] {
  return tracks
    .filter(track => track.steps.some(step => step !== null))
    .map(track => ({
      id: track.id,
      name: getTrackName(tracks, track),
      instrument: track.instrument,
    }));
}
