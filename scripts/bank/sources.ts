import { existsSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { decodeFlac, decodeWav, type Channels } from './decode';
import { downloadFile } from './download';
import { DOWNLOAD_CACHE_DIRECTORY, LICENSE_FILE_NAME, PROJECT_DIRECTORY } from './paths';
import { RECORDINGS, RecordingSourceError, type Recording } from './recordings';

const SHARED_DIRECTORY = path.resolve(PROJECT_DIRECTORY, '../shared/recordings');
const UPSTREAM_URL =
  'https://raw.githubusercontent.com/Digitopia/CDM-GAMELAN-SAMPLE-LIBRARY/2c71a7d49b36c4962b2421273e8cb06aeddf157e';
// The repository stores the accents decomposed (NFD).
const UPSTREAM_WAV_DIRECTORY =
  'Gamelao_CdM/WAV/Gamela\u0303o da Casa Da Mu\u0301sica - Porto, Portugal';

/** The read functions return null for a file that the source does not have. */
export interface RecordingSource {
  readonly location: string;
  /** Returns a string that changes when the source does, without using the network. */
  getFingerprint(): string;
  readLicense(): Promise<Uint8Array | null>;
  readRecording(recording: Recording): Promise<Channels | null>;
}

async function readOptionalFile(filePath: string): Promise<Uint8Array | null> {
  return existsSync(filePath) ? readFile(filePath) : null;
}

/** Reads `LICENSE` and `flac/<sourcePath, with .flac>`. */
export function createDirectorySource(directory: string): RecordingSource {
  function getFlacPath({ sourcePath }: Recording): string {
    return path.join(directory, 'flac', sourcePath.replace(/\.wav$/, '.flac'));
  }

  return {
    location: directory,
    getFingerprint: () =>
      RECORDINGS.map(getFlacPath)
        .map(flacPath => (existsSync(flacPath) ? statSync(flacPath).size : 0))
        .join(),
    readLicense: () => readOptionalFile(path.join(directory, LICENSE_FILE_NAME)),
    async readRecording(recording) {
      const bytes = await readOptionalFile(getFlacPath(recording));
      const channels = bytes && (await decodeFlac(bytes));
      if (bytes && !channels) {
        throw new RecordingSourceError(`${getFlacPath(recording)} is not a valid FLAC file`);
      }
      return channels;
    },
  };
}

/** Downloads from a server that is laid out like the upstream repository. */
export function createUrlSource(baseUrl: string, cacheDirectory: string): RecordingSource {
  function getUrl(filePath: string): string {
    return [baseUrl.replace(/\/$/, ''), ...filePath.split('/').map(encodeURIComponent)].join('/');
  }

  return {
    location: baseUrl,
    getFingerprint: () => baseUrl,
    // The build reads this first. A single attempt reports an unreachable server within seconds.
    readLicense: () =>
      downloadFile({
        url: getUrl(LICENSE_FILE_NAME),
        cachePath: path.join(cacheDirectory, LICENSE_FILE_NAME),
        attemptCount: 1,
      }),
    async readRecording({ sourcePath, gitBlobSha1 }) {
      const bytes = await downloadFile({
        url: getUrl(`${UPSTREAM_WAV_DIRECTORY}/${sourcePath}`),
        cachePath: path.join(cacheDirectory, sourcePath),
        attemptCount: 3,
        gitBlobSha1,
      });
      return bytes && decodeWav(bytes);
    },
  };
}

/** Returns the first that is present: `configuredLocation`, `sharedDirectory`, upstream. */
export function selectRecordingSource(
  configuredLocation = process.env.LARAS_RECORDINGS_SOURCE,
  sharedDirectory = SHARED_DIRECTORY,
): RecordingSource {
  const location =
    configuredLocation || (existsSync(sharedDirectory) ? sharedDirectory : UPSTREAM_URL);
  return /^https?:\/\//.test(location)
    ? createUrlSource(location, DOWNLOAD_CACHE_DIRECTORY)
    : createDirectorySource(path.resolve(PROJECT_DIRECTORY, location));
}
