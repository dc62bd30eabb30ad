import type { Step } from '../composition/track';
import type { Note } from '../instruments/note';
import type { Tuning } from '../instruments/tuning';

/** Five degrees in ascending order. Figures move by its tones, not by arithmetic on degrees. */
export type ToneSet = readonly number[];

/** Pélog bem has the same degrees as sléndro. */
const BEM: ToneSet = [1, 2, 3, 5, 6];
const BARANG: ToneSet = [2, 3, 5, 6, 7];

/** Returns whether a pélog `melody` uses 7 in place of 1. */
export function isBarang(melody: readonly Step[]): boolean {
  const degrees = melody.map(step => step?.degree);
  return degrees.includes(7) && !degrees.includes(1);
}

/** Returns the degree that pélog 4 replaces in `melody`: 5 in barang, 3 in bem. */
export function getDegreeReplacedByFour(melody: readonly Step[]): number {
  return isBarang(melody) ? 5 : 3;
}

/** Returns the set for a figure on `degree` of `melody`, or null if `tuning` lacks the degree. */
export function selectToneSet(
  melody: readonly Step[],
  degree: number,
  tuning: Tuning,
): ToneSet | null {
  if (tuning === 'slendro') {
    return BEM.includes(degree) ? BEM : null;
  }
  const toneSet = degree === 7 || isBarang(melody) ? BARANG : BEM;
  if (degree !== 4) {
    return toneSet;
  }
  const replacedDegree = getDegreeReplacedByFour(melody);
  return toneSet.map(tone => (tone === replacedDegree ? 4 : tone));
}

/** Returns the tone at `index`. An index past either end continues into the adjacent octave. */
export function getTone(toneSet: ToneSet, index: number): Note {
  const octave = Math.floor(index / toneSet.length);
  return { degree: toneSet[index - octave * toneSet.length], octave };
}
