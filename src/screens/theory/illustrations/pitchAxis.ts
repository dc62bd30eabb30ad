import { getKeyRange } from '../../../modules/theory/scaleComparison';

/** The height of one piano key, 100 cents. The narrowest step is then one touch target high. */
export const KEY_HEIGHT = 40;

const { lowestKey, highestKey } = getKeyRange();

export const AXIS_HEIGHT = (highestKey - lowestKey + 1) * KEY_HEIGHT;

/** Returns the distance from the top of the axis to a pitch, given as a fractional MIDI note. */
export function getPitchY(semitones: number): number {
  return (highestKey - semitones + 0.5) * KEY_HEIGHT;
}
