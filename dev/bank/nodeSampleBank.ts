import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isSampleBankCurrent } from '../../scripts/bank/ensureSampleBank';
import { getInstrumentFileName } from '../../scripts/bank/instrumentFile';
import { BANK_DIRECTORY } from '../../scripts/bank/paths';
import type { InstrumentId } from '../../src/modules/instruments/instruments';
import type { SampleBank } from './sampleBank';
import { STAND_IN_BANK } from './standInTones';

function readInstrumentFile(instrument: InstrumentId): Promise<Uint8Array> {
  return readFile(path.join(BANK_DIRECTORY, getInstrumentFileName(instrument)));
}

/**
 * Returns the recordings if their bank is built and current, or else the stand-in tones. It builds
 * and downloads nothing: call `ensureSampleBank` first for that.
 */
export async function openNodeSampleBank(): Promise<SampleBank> {
  return isSampleBankCurrent() ? { isStandIn: false, readInstrumentFile } : STAND_IN_BANK;
}
