import { existsSync, readFileSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { INSTRUMENT_IDS } from '../../src/modules/instruments/instruments';
import { buildInstrumentFile, type Logger } from './buildInstrument';
import { getInstrumentFileName } from './instrumentFile';
import { BANK_DIRECTORY, LICENSE_FILE_NAME } from './paths';
import { RECORDINGS, RecordingSourceError } from './recordings';
import { selectRecordingSource, type RecordingSource } from './sources';
import { computeStamp } from './stamp';

const STAMP_FILE_NAME = 'stamp';

const SOURCE_INSTRUCTIONS =
  'Connect to the internet, or set LARAS_RECORDINGS_SOURCE to a directory or base URL that has ' +
  'the recordings (see docs/recordings.md). Then run the command again.';

export interface SampleBankOptions {
  readonly source?: RecordingSource;
  readonly outputDirectory?: string;
  readonly log?: Logger;
}

/** `message` says why the recordings are unavailable, and how to get them. */
export type SampleBankResult =
  { readonly isAvailable: true } | { readonly isAvailable: false; readonly message: string };

type FilesByName = Map<string, Uint8Array | string>;

async function buildBankFiles(source: RecordingSource, log: Logger): Promise<FilesByName> {
  const license = await source.readLicense();
  if (!license) {
    throw new RecordingSourceError(`${source.location} does not have ${LICENSE_FILE_NAME}`);
  }
  const files: FilesByName = new Map([[LICENSE_FILE_NAME, license]]);
  for (const [index, instrument] of INSTRUMENT_IDS.entries()) {
    const recordings = RECORDINGS.filter(recording => recording.instrument === instrument);
    log(`  [${index + 1}/${INSTRUMENT_IDS.length}] ${instrument}, ${recordings.length} notes`);
    const bytes = await buildInstrumentFile(recordings, source, log);
    files.set(getInstrumentFileName(instrument), bytes);
  }
  return files.set(STAMP_FILE_NAME, computeStamp(source));
}

/** The files appear in one rename, so an interrupted write never leaves a partial directory. */
async function replaceDirectory(directory: string, files: FilesByName): Promise<void> {
  const stagingDirectory = `${directory}.${process.pid}.partial`;
  try {
    await mkdir(stagingDirectory, { recursive: true });
    for (const [fileName, contents] of files) {
      await writeFile(path.join(stagingDirectory, fileName), contents);
    }
    await rm(directory, { recursive: true, force: true });
    await rename(stagingDirectory, directory);
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}

/** Returns whether the bank is complete and up to date, without using the network. */
export function isSampleBankCurrent({
  source = selectRecordingSource(),
  outputDirectory = BANK_DIRECTORY,
}: SampleBankOptions = {}): boolean {
  const fileNames = [
    STAMP_FILE_NAME,
    LICENSE_FILE_NAME,
    ...INSTRUMENT_IDS.map(getInstrumentFileName),
  ];
  return (
    fileNames.every(fileName => existsSync(path.join(outputDirectory, fileName))) &&
    readFileSync(path.join(outputDirectory, STAMP_FILE_NAME), 'utf8') === computeStamp(source)
  );
}

/** Builds the bank unless it is current. If the source fails, `outputDirectory` is unchanged. */
export async function ensureSampleBank({
  source = selectRecordingSource(),
  outputDirectory = BANK_DIRECTORY,
  log = console.log,
}: SampleBankOptions = {}): Promise<SampleBankResult> {
  if (isSampleBankCurrent({ source, outputDirectory })) {
    return { isAvailable: true };
  }
  log(`Building the sample bank from ${source.location}`);
  try {
    await replaceDirectory(outputDirectory, await buildBankFiles(source, log));
    return { isAvailable: true };
  } catch (error) {
    if (!(error instanceof RecordingSourceError)) {
      throw error;
    }
    const message = `The recordings are unavailable. ${error.message}.\n${SOURCE_INSTRUCTIONS}`;
    return { isAvailable: false, message };
  }
}
