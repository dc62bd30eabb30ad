import { appendFileSync, rmSync, writeFileSync } from 'node:fs';
import { BounceError } from '../../src/modules/playback/audioEngine';
import type { BounceDestination } from './wasmBounce';

/** Streams a bounce to real files. */
export function createDiskDestination(): BounceDestination {
  const createdPaths = new Set<string>();
  return {
    appendBytes(path, bytes) {
      try {
        if (!createdPaths.has(path)) {
          writeFileSync(path, '');
          createdPaths.add(path);
        }
        appendFileSync(path, bytes);
      } catch (error) {
        const { code, message } = error as NodeJS.ErrnoException;
        throw new BounceError(code === 'ENOSPC' ? 'NO_SPACE' : 'FAILED', message);
      }
    },
    async commitFiles() {},
    discardFiles() {
      createdPaths.forEach(path => rmSync(path, { force: true }));
    },
  };
}
