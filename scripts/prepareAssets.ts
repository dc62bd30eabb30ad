import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { BANK_STATUS_FILE_NAME, type SampleBankStatus } from '../dev/bank/sampleBank';
import { ensureSampleBank } from './bank/ensureSampleBank';
import { ASSETS_DIRECTORY } from './bank/paths';
import { buildEngineWasm } from './wasm/buildEngine';

async function prepareSampleBank(): Promise<SampleBankStatus> {
  const bank = await ensureSampleBank();
  if (!bank.isAvailable) {
    console.warn(`${bank.message}\nUntil then, the preview plays plain stand-in tones.`);
  }
  const status: SampleBankStatus = { isStandIn: !bank.isAvailable };
  await mkdir(ASSETS_DIRECTORY, { recursive: true });
  await writeFile(path.join(ASSETS_DIRECTORY, BANK_STATUS_FILE_NAME), JSON.stringify(status));
  return status;
}

/** Builds whichever of the preview's assets are missing or outdated, and prints its progress. */
export async function prepareAssets(): Promise<SampleBankStatus> {
  const [status] = await Promise.all([prepareSampleBank(), buildEngineWasm()]);
  return status;
}
