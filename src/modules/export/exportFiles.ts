import { BounceError, type AudioEngine, type BounceOptions } from '../playback/audioEngine';
import { createBounceRequest, planBounce } from './bouncePlan';
import type { ExportJob } from './exportJob';
import { createFileName } from './fileName';
import type { FileService } from './fileService';
import { exportMidi } from './midi/exportMidi';
import { writeShareDirectory } from './shareDirectory';

export const EXPORT_FORMATS = ['audio', 'stems', 'midi'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const NO_SPACE_MESSAGE = 'Not enough storage to export';
export const NOTHING_AUDIBLE_MESSAGE =
  'Nothing to export. Add some notes, or unmute a track or the base.';

/** Left free, so that an export never takes the space that saving a composition needs. */
const RESERVED_BYTE_COUNT = 10_000_000;

export interface ExportedFiles {
  readonly paths: readonly string[];
  readonly mimeType: string;
  readonly warning: string | null;
}

interface ExportServices {
  readonly audioEngine: AudioEngine;
  readonly files: FileService;
}

/** Returns the user's message for any error of an export. */
export function getExportErrorMessage(error: unknown): string {
  return error instanceof BounceError && error.code === 'NO_SPACE'
    ? NO_SPACE_MESSAGE
    : 'Export failed – try again';
}

/** Throws a `BounceError` unless files of `byteCount` fit. */
export function checkFreeSpace(byteCount: number, freeByteCount: number): void {
  if (byteCount + RESERVED_BYTE_COUNT > freeByteCount) {
    throw new BounceError('NO_SPACE', `byteCount is ${byteCount}, but ${freeByteCount} are free`);
  }
}

async function writeMidi(
  job: ExportJob,
  directory: string,
  files: FileService,
): Promise<ExportedFiles> {
  const { bytes, warning } = exportMidi(job);
  const path = `${directory}/${createFileName(job.composition.name, 'mid')}`;
  checkFreeSpace(bytes.length, await files.getFreeByteCount());
  await files.writeBytes(path, bytes);
  return { paths: [path], mimeType: 'audio/midi', warning };
}

async function writeWavs(
  job: ExportJob,
  directory: string,
  format: 'audio' | 'stems',
  { audioEngine, files }: ExportServices,
  options: BounceOptions,
): Promise<ExportedFiles> {
  const plan = planBounce(job);
  const request = createBounceRequest(
    plan,
    format === 'audio'
      ? { mixPath: `${directory}/${createFileName(job.composition.name, 'wav')}` }
      : { stemDirectory: directory },
  );
  const paths = request.outputs.flatMap(output => output.path ?? []);
  checkFreeSpace(paths.length * plan.fileByteCount, await files.getFreeByteCount());
  await audioEngine.bounceToFile(request, options);
  return { paths, mimeType: 'audio/wav', warning: null };
}

/** Writes one format into the cache, in place of the last export. If it rejects, no file remains. */
export function exportFiles(
  job: ExportJob,
  format: ExportFormat,
  services: ExportServices,
  options: BounceOptions = {},
): Promise<ExportedFiles> {
  return writeShareDirectory(services.files, async directory => {
    const exported = await (format === 'midi'
      ? writeMidi(job, directory, services.files)
      : writeWavs(job, directory, format, services, options));
    if (options.signal?.aborted) {
      throw new BounceError('CANCELLED', 'The export was cancelled after its last write');
    }
    return exported;
  });
}
