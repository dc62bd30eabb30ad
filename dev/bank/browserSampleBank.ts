import { getInstrumentFileName } from '../../scripts/bank/instrumentFile';
import type { InstrumentId } from '../../src/modules/instruments/instruments';
import { BANK_STATUS_FILE_NAME, type SampleBank, type SampleBankStatus } from './sampleBank';
import { STAND_IN_BANK } from './standInTones';

async function fetchAsset(assetPath: string): Promise<Response> {
  const response = await fetch(`/${assetPath}`, {
    // With the default Accept header, Vite answers a missing file with index.html.
    headers: { Accept: 'application/*' },
    // Chromium fails overlapping requests for a file that is too large for its cache.
    cache: 'no-store',
  });
  if (!response.ok) {
    throw new Error(`Cannot load ${assetPath}: HTTP status ${response.status}`);
  }
  return response;
}

async function readInstrumentFile(instrument: InstrumentId): Promise<Uint8Array> {
  const response = await fetchAsset(`samples/${getInstrumentFileName(instrument)}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Returns the recordings that the preview's server has, or else the stand-in tones. */
export async function openBrowserSampleBank(): Promise<SampleBank> {
  const response = await fetchAsset(BANK_STATUS_FILE_NAME);
  const status: SampleBankStatus = await response.json();
  return status.isStandIn ? STAND_IN_BANK : { isStandIn: false, readInstrumentFile };
}
