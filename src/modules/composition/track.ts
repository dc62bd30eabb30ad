import { createUuid } from '../../utils/createUuid';
import { INSTRUMENTS, type Articulation, type InstrumentId } from '../instruments/instruments';
import type { Note } from '../instruments/note';
import { findSample, type Sample } from '../instruments/samples';
import type { Tuning } from '../instruments/tuning';

export const SUBDIVISIONS = [1, 2, 4] as const;

export type Subdivision = (typeof SUBDIVISIONS)[number];

export const DEFAULT_VOLUME = 0.8;

/** A note whose octave is an offset from its track's octave, or a rest. */
export type Step = Note | null;

export interface Track {
  readonly id: string;
  readonly instrument: InstrumentId;
  /** Steps per beat. */
  readonly subdivision: Subdivision;
  /** The fader position, 0 to 1. */
  readonly volume: number;
  readonly muted: boolean;
  readonly solo: boolean;
  /** gonganCount × beats × subdivision steps. Step 0 sounds on beat 1. */
  readonly steps: readonly Step[];
  readonly octave: number;
  /** -1 (left) to 1 (right). */
  readonly pan: number;
  readonly articulation: Articulation;
  /** Whether each note also sounds an octave away, as in the bonang's gembyang. */
  readonly octaveDoubling: boolean;
}

export function createRests(stepCount: number): Step[] {
  return new Array<Step>(stepCount).fill(null);
}

export function createTrack(
  instrument: InstrumentId,
  steps: readonly Step[],
  fields: Partial<Track> = {},
): Track {
  return {
    id: createUuid(),
    instrument,
    subdivision: 1,
    volume: DEFAULT_VOLUME,
    muted: false,
    solo: false,
    steps,
    octave: 0,
    pan: INSTRUMENTS[instrument].pan,
    articulation: INSTRUMENTS[instrument].defaultArticulation,
    octaveDoubling: false,
    ...fields,
  };
}

/** Returns the tracks that are neither muted nor excluded by another track's solo. */
export function getAudibleTracks(tracks: readonly Track[]): Track[] {
  const hasSolo = tracks.some(track => track.solo);
  return tracks.filter(track => !track.muted && (track.solo || !hasSolo));
}

/** Returns the samples that a step strikes: none if it is silent, two with octave doubling. */
export function getStepSamples(track: Track, step: Note, tuning: Tuning): Sample[] {
  const findInOctave = (octave: number): Sample | null =>
    findSample(track.instrument, tuning, { degree: step.degree, octave }, track.articulation);

  const sample = findInOctave(track.octave + step.octave);
  if (!sample) {
    return [];
  }
  if (!track.octaveDoubling) {
    return [sample];
  }
  const double = [sample.octave + 1, sample.octave - 1]
    .map(findInOctave)
    .find(candidate => candidate !== sample);
  return double ? [sample, double] : [sample];
}

/** Returns the instrument's name, numbered if other tracks have the same instrument. */
export function getTrackName(tracks: readonly Track[], track: Track): string {
  const { name } = INSTRUMENTS[track.instrument];
  const siblings = tracks.filter(other => other.instrument === track.instrument);
  return siblings.length > 1
    ? `${name} ${siblings.findIndex(other => other.id === track.id) + 1}`
    : name;
}
