import { clamp } from '../../utils/math';
import { MAX_TEMPO, MIN_TEMPO } from './composition';

const MAX_TAP_COUNT = 6;
const TAP_TIMEOUT_MS = 2000;

/** Adds a tap to the recent ones. A tap after a pause starts a new run. */
export function addTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  const isNewRun = timeMs - (tapTimesMs.at(-1) ?? -Infinity) > TAP_TIMEOUT_MS;
  return isNewRun ? [timeMs] : [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** Returns the mean tempo of a run of taps, or null before the second tap. */
export function getTappedTempo(tapTimesMs: readonly number[]): number | null {
  const intervalCount = tapTimesMs.length - 1;
  if (intervalCount < 1) {
    return null;
  }
  const intervalMs = (tapTimesMs[intervalCount] - tapTimesMs[0]) / intervalCount;
  return clamp(Math.round(60_000 / intervalMs), MIN_TEMPO, MAX_TEMPO);
}
