import { BounceError } from '../../src/modules/playback/audioEngine';
import type { MemoryFileService } from '../memoryFileService';
import type { BounceDestination } from './wasmBounce';

/** Collects a bounce, and adds its files to `files` once all are complete. */
export function createMemoryDestination(files: MemoryFileService): BounceDestination {
  const chunksByPath = new Map<string, Uint8Array<ArrayBuffer>[]>();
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
        const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
        let byteOffset = 0;
        for (const chunk of chunks.splice(0)) {
          bytes.set(chunk, byteOffset);
          byteOffset += chunk.length;
        }
        await files.writeBytes(path, bytes);
      }
    },
    discardFiles() {
      chunksByPath.forEach((_, path) => files.contentsByPath.delete(path));
    },
  };
}
