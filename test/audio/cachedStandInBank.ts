import type { SampleBank } from '../../dev/bank/sampleBank';
import { STAND_IN_BANK } from '../../dev/bank/standInTones';

const filesByInstrument = new Map<string, Promise<Uint8Array>>();

/** Synthesizes each instrument once, for test files that bounce many times. */
export const CACHED_STAND_IN_BANK: SampleBank = {
  isStandIn: true,
  readInstrumentFile(instrument) {
    if (!filesByInstrument.has(instrument)) {
      filesByInstrument.set(instrument, STAND_IN_BANK.readInstrumentFile(instrument));
    }
    return filesByInstrument.get(instrument)!;
  },
};
