import type { Note } from '../instruments/note';
import { findSample } from '../instruments/samples';
import { TUNING_DEGREES, type Tuning } from '../instruments/tuning';
import type { Step, Track } from './track';
import type { TrackVoice } from './trackRange';

const DEGREE_COUNT = TUNING_DEGREES.pelog.length;

/** Returns the degrees that the track's instrument lacks in `tuning`. */
export function getSilentDegrees(voice: TrackVoice, tuning: Tuning): number[] {
  return TUNING_DEGREES.pelog.filter(
    degree => !findSample(voice.instrument, tuning, { degree, octave: 0 }, voice.articulation),
  );
}

// The count is read on every edit, and an edit replaces only its own track's steps.
const degreeCountCache = new WeakMap<readonly Step[], Record<number, number>>();

function countDegrees(steps: readonly Step[]): Record<number, number> {
  let counts = degreeCountCache.get(steps);
  if (!counts) {
    counts = {};
    for (const step of steps) {
      if (step) {
        counts[step.degree] = (counts[step.degree] ?? 0) + 1;
      }
    }
    degreeCountCache.set(steps, counts);
  }
  return counts;
}

export function countSilentNotes(tracks: readonly Track[], tuning: Tuning): number {
  return tracks
    .flatMap(track =>
      getSilentDegrees(track, tuning).map(degree => countDegrees(track.steps)[degree] ?? 0),
    )
    .reduce((sum, count) => sum + count, 0);
}

function shiftNote(note: Note, degreeOffset: number): Note {
  const position = note.octave * DEGREE_COUNT + note.degree - 1 + degreeOffset;
  const octave = Math.floor(position / DEGREE_COUNT);
  return { degree: position - octave * DEGREE_COUNT + 1, octave };
}

/** Returns the nearest degree that sounds. A tie goes up from 7, and down from the others. */
function findReplacement(note: Note, silentDegrees: readonly number[]): Note {
  const direction = note.degree === 7 ? 1 : -1;
  return (
    [1, -1, 2, -2, 3, -3]
      .map(distance => shiftNote(note, distance * direction))
      .find(candidate => !silentDegrees.includes(candidate.degree)) ?? note
  );
}

/** Replaces each silent note as players do: 7 with the 1 above it, 4 with its neighbour 3. */
export function replaceSilentNotes(track: Track, tuning: Tuning): Track {
  if (countSilentNotes([track], tuning) === 0) {
    return track;
  }
  const silentDegrees = getSilentDegrees(track, tuning);
  const steps = track.steps.map(step =>
    step && silentDegrees.includes(step.degree) ? findReplacement(step, silentDegrees) : step,
  );
  return { ...track, steps };
}
