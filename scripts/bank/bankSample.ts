import type { Sample } from '../../src/modules/instruments/samples';
import { convertToPcm, type BankSample } from './instrumentFile';

/** Returns the bank's entry for a catalog row, from frames between -1 and 1. */
export function createBankSample({ id, instrument }: Sample, frames: Float32Array): BankSample {
  return {
    id,
    frames: convertToPcm(frames),
    // A gong rings under the whole next cycle, so it is always the oldest voice.
    isExemptFromStealing: instrument === 'gongAgeng' || instrument === 'gongSuwukan',
  };
}
