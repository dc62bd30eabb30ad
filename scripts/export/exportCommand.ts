import { statfsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createNodeAudioEngine } from '../../dev/audio/nodeAudioEngine';
import type { SampleBank } from '../../dev/bank/sampleBank';
import { createBounceRequest, planBounce } from '../../src/modules/export/bouncePlan';
import {
  checkFreeSpace,
  getExportErrorMessage,
  NOTHING_AUDIBLE_MESSAGE,
} from '../../src/modules/export/exportFiles';
import {
  createExportJob,
  hasAudibleEvents,
  type ExportJob,
} from '../../src/modules/export/exportJob';
import { exportMidi } from '../../src/modules/export/midi/exportMidi';
import { LarasFileError, serializeLarasFile } from '../../src/modules/library/larasFile';
import { NotationError } from '../../src/modules/notation/importNotation';
import { CommandError } from './CommandError';
import {
  COMPOSITION_FILE,
  inspectOutputDirectory,
  MIDI_FILE,
  MIX_FILE,
  replaceExport,
  STEM_DIRECTORY,
} from './outputDirectory';
import { parseArguments } from './parseArguments';
import { readInput } from './readInput';

export interface CommandEnvironment {
  /** What relative paths start from. */
  readonly workingDirectory: string;
  readonly openBank: () => Promise<SampleBank>;
  readonly output: Pick<Console, 'log' | 'error'>;
  readonly signal?: AbortSignal;
}

async function writeWavs(
  job: ExportJob,
  directory: string,
  bank: SampleBank,
  signal?: AbortSignal,
): Promise<void> {
  const plan = planBounce(job);
  const request = createBounceRequest(plan, {
    mixPath: path.join(directory, MIX_FILE),
    stemDirectory: path.join(directory, STEM_DIRECTORY),
  });
  const { bavail, bsize } = statfsSync(directory);
  checkFreeSpace(request.outputs.length * plan.fileByteCount, bavail * bsize);
  const engine = await createNodeAudioEngine(bank.readInstrumentFile);
  await engine.bounceToFile(request, { signal });
}

async function exportInput(args: string[], environment: CommandEnvironment): Promise<void> {
  const { workingDirectory, openBank, output, signal } = environment;
  const { input, outputDirectory, options } = parseArguments(args);
  const record = readInput(input, workingDirectory);
  const { composition, cycleShape } = record;
  const job = createExportJob(composition, cycleShape, composition.tuning, options);
  if (!hasAudibleEvents(job.schedule.tracks)) {
    throw new CommandError(NOTHING_AUDIBLE_MESSAGE);
  }
  const destination = await inspectOutputDirectory(
    path.resolve(workingDirectory, outputDirectory),
    path.resolve(workingDirectory, input),
  );
  const bank = await openBank();
  const midi = exportMidi(job);

  const files = await replaceExport(destination, async directory => {
    await writeWavs(job, directory, bank, signal);
    writeFileSync(path.join(directory, MIDI_FILE), midi.bytes);
    if (!destination.keepsComposition) {
      writeFileSync(path.join(directory, COMPOSITION_FILE), serializeLarasFile(record));
    }
  });
  output.log([`Exported ${composition.name} to ${destination.path}`, ...files].join('\n  '));
  if (midi.warning) {
    output.error(midi.warning);
  }
}

function describeError(error: unknown): string {
  const { message } = error as Error;
  const isForUser = [CommandError, LarasFileError, NotationError].some(
    type => error instanceof type,
  );
  return isForUser ? message : `${getExportErrorMessage(error)} (${message})`;
}

/** Runs `npm run export`, and returns its exit code. */
export async function runExportCommand(
  args: string[],
  environment: CommandEnvironment,
): Promise<number> {
  try {
    await exportInput(args, environment);
    return 0;
  } catch (error) {
    environment.output.error(
      environment.signal?.aborted ? 'Export cancelled' : describeError(error),
    );
    return 1;
  }
}
