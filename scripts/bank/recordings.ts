import { SAMPLES, type Sample } from '../../src/modules/instruments/samples';

/** A catalog row, with the fields that only the bank build reads. */
export interface Recording extends Sample {
  /** The WAV file's path in the published set. */
  readonly sourcePath: string;
  /** The Git object id of that file. */
  readonly gitBlobSha1: string;
  /** A recording of the same pitch, for a source that lacks this one. */
  readonly substituteId?: string;
}

export const RECORDINGS = SAMPLES as readonly Recording[];

/** The source is unreachable, incomplete or corrupt. */
export class RecordingSourceError extends Error {}
