import type { InstrumentId } from '../../src/modules/instruments/instruments';

/** Always among the preview's assets, so that the browser never requests a bank that is absent. */
export const BANK_STATUS_FILE_NAME = 'sampleBankStatus.json';

export interface SampleBankStatus {
  /** Whether plain tones replace the recordings. */
  readonly isStandIn: boolean;
}

export interface SampleBank extends SampleBankStatus {
  readonly readInstrumentFile: (instrument: InstrumentId) => Promise<Uint8Array>;
}
