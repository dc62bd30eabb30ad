import pLimit from 'p-limit';
import { getSample } from '../../src/modules/instruments/samples';
import { createBankSample } from './bankSample';
import { correctRecording } from './corrections';
import type { Channels } from './decode';
import { encodeInstrumentFile, type BankSample } from './instrumentFile';
import { normalizeLoudness } from './levels';
import { RecordingSourceError, type Recording } from './recordings';
import type { RecordingSource } from './sources';

const PARALLEL_READ_COUNT = 4;

export type Logger = (message: string) => void;

async function readRecordingOrSubstitute(
  recording: Recording,
  source: RecordingSource,
  log: Logger,
): Promise<Channels> {
  const channels = await source.readRecording(recording);
  if (channels) {
    return channels;
  }
  const { id, sourcePath, substituteId } = recording;
  if (!substituteId) {
    throw new RecordingSourceError(`${source.location} does not have ${sourcePath}`);
  }
  log(`    ${sourcePath} is not in the source: ${id} uses ${substituteId}`);
  return readRecordingOrSubstitute(getSample(substituteId) as Recording, source, log);
}

/** Returns the instrument file that holds `recordings`, corrected and at their target loudness. */
export async function buildInstrumentFile(
  recordings: readonly Recording[],
  source: RecordingSource,
  log: Logger,
): Promise<Uint8Array> {
  async function buildSample(recording: Recording): Promise<BankSample> {
    const channels = await readRecordingOrSubstitute(recording, source, log);
    const frames = normalizeLoudness(correctRecording(channels, recording), recording);
    return createBankSample(recording, frames);
  }

  const limit = pLimit(PARALLEL_READ_COUNT);
  try {
    const samples = await Promise.all(recordings.map(recording => limit(buildSample, recording)));
    return encodeInstrumentFile(samples);
  } finally {
    limit.clearQueue();
  }
}
