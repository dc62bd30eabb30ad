import { createRange } from '../../utils/arrays';
import { modulo } from '../../utils/math';
import { fillRests, getBeatSteps, isNibani } from '../composition/balungan';
import type { Step, Track } from '../composition/track';
import { areCyclesEqual, type Cycle } from '../cycle/cycleShape';
import { LANCARAN } from '../cycle/forms';
import { INSTRUMENTS } from '../instruments/instruments';
import type { Note } from '../instruments/note';
import { TUNING_DEGREES, TUNING_NAMES, type Tuning } from '../instruments/tuning';
import type { Gatra } from './figures';
import { countMissingGatraBeats, GATRA_BEAT_COUNT } from './gatra';

/** A track, read as the balungan that the other parts follow. */
export interface Melody {
  readonly track: Track;
  readonly cycle: Cycle;
  readonly tuning: Tuning;
  /** The track's steps, with its octave added. */
  readonly steps: readonly Step[];
  /** The tone that sounds on each beat. */
  readonly tones: readonly Note[];
  /** The density of the parts: lancar for a nibani lancaran, otherwise twice that, tanggung. */
  readonly irama: 'lancar' | 'tanggung';
}

/** Returns the degrees in `steps` that `tuning` lacks, in ascending order. */
export function findMissingDegrees(steps: readonly Step[], tuning: Tuning): number[] {
  const degrees = new Set(steps.map(step => step?.degree));
  return TUNING_DEGREES.pelog.filter(
    degree => degrees.has(degree) && !TUNING_DEGREES[tuning].includes(degree),
  );
}

/** Returns why `track` cannot be arranged, in the user's words, or null if it can. */
export function findMelodyProblem(track: Track, tuning: Tuning): string | null {
  const { name, hasSinglePitch } = INSTRUMENTS[track.instrument];
  if (hasSinglePitch || track.instrument === 'kendhang') {
    return `${name} plays no melody. Arrange from a track with notes, such as the saron.`;
  }
  if (track.steps.every(step => step === null)) {
    return 'This track has no notes yet. Write a melody first.';
  }
  const missingDegrees = findMissingDegrees(track.steps, tuning);
  if (missingDegrees.length > 0) {
    return `${TUNING_NAMES[tuning]} has no ${missingDegrees.join(' or ')}. Switch to Pélog, or change those notes.`;
  }
  return null;
}

/** Returns null if `findMelodyProblem` has a message for the track. */
export function readMelody(track: Track, cycle: Cycle, tuning: Tuning): Melody | null {
  if (findMelodyProblem(track, tuning)) {
    return null;
  }
  const steps = track.steps.map(
    step => step && { degree: step.degree, octave: step.octave + track.octave },
  );
  const tones = fillRests(steps)!.filter((_, index) => index % track.subdivision === 0);
  const isLancar = areCyclesEqual(cycle, LANCARAN) && isNibani(getBeatSteps(track));
  return { track, cycle, tuning, steps, tones, irama: isLancar ? 'lancar' : 'tanggung' };
}

/**
 * Joins one figure per gatra. A gongan's incomplete first gatra borrows the tones before it, and
 * keeps only the end of its figure.
 */
export function mapGatra(melody: Melody, getFigure: (gatra: Gatra) => readonly Step[]): Step[] {
  const { tones, cycle } = melody;
  const missingBeatCount = countMissingGatraBeats(cycle.beats);
  const gatraCount = (cycle.beats + missingBeatCount) / GATRA_BEAT_COUNT;

  return createRange(tones.length / cycle.beats).flatMap(gonganIndex => {
    const strokes = createRange(gatraCount).flatMap(gatraIndex => {
      const start = gonganIndex * cycle.beats - missingBeatCount + gatraIndex * GATRA_BEAT_COUNT;
      const getTone = (index: number): Note => tones[modulo(start + index, tones.length)];
      return getFigure([getTone(0), getTone(1), getTone(2), getTone(3)]);
    });
    const strokesPerBeat = strokes.length / (gatraCount * GATRA_BEAT_COUNT);
    return strokes.slice(missingBeatCount * strokesPerBeat);
  });
}
