import { openNodeSampleBank } from '../dev/bank/nodeSampleBank';
import type { SampleBank } from '../dev/bank/sampleBank';
import { ensureSampleBank } from './bank/ensureSampleBank';
import { CommandError } from './export/CommandError';
import { runExportCommand } from './export/exportCommand';

/** Refuses the stand-in tones, because their files could later be taken for the gamelan. */
async function openRecordings(): Promise<SampleBank> {
  const result = await ensureSampleBank();
  if (!result.isAvailable) {
    throw new CommandError(result.message);
  }
  return openNodeSampleBank();
}

async function main(): Promise<void> {
  const controller = new AbortController();
  process.once('SIGINT', () => controller.abort());
  process.once('SIGTERM', () => controller.abort());
  process.exitCode = await runExportCommand(process.argv.slice(2), {
    // npm runs a script in the project's directory, and keeps the user's in INIT_CWD.
    workingDirectory: process.env.INIT_CWD ?? process.cwd(),
    openBank: openRecordings,
    output: console,
    signal: controller.signal,
  });
}

void main();
