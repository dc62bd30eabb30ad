import { BounceError } from '../../src/modules/playback/audioEngine';
import { concatenateBytes } from '../../src/utils/concatenateBytes';
import type { MemoryFileService } from '../memoryFileService';
import type { BounceDestination } from './wasmBounce';

/** Collects a bounce, and adds its files to `files` once all are complete. */
export function createMemoryDestination(files: MemoryFileService): BounceDestination {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let totalByteCount = 0;
  return {
    appendBytes(path, bytes) {
      totalByteCount += bytes.length;
      if (totalByteCount > files.freeByteCount) {
        throw new BounceError('NO_SPACE', `The bounce exceeds ${files.freeByteCount} free bytes`);
      }
      const chunks = chunksByPath.get(path) ?? [];
      chunks.push(bytes.slice());
      chunksByPath.set(path, chunks);
    },
    async commitFiles() {
      for (const [path, chunks] of chunksByPath) {
        // Emptying `chunks` releases each file's first copy before the next is made.
        await files.writeBytes(path, concatenateBytes(chunks.splice(0)));
      }
    },
    discardFiles() {
      chunksByPath.forEach((_, path) => files.contentsByPath.delete(path));
    },
  };
}
