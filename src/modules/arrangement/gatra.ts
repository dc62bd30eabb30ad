import { modulo } from '../../utils/math';

/** A gatra is a group of beats whose last, the seleh, is the strong one. */
export const GATRA_BEAT_COUNT = 4;

/** Gatra are counted back from the gong, so the first of `beatCount` beats may lack some. */
export function countMissingGatraBeats(beatCount: number): number {
  return modulo(-beatCount, GATRA_BEAT_COUNT);
}
