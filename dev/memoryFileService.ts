import type { FileService } from '../src/modules/export/fileService';

/** A file system in memory, for the preview and for tests. */
export class MemoryFileService implements FileService {
  readonly cacheDirectory = '/cache';
  readonly contentsByPath = new Map<string, Uint8Array>();
  freeByteCount = 2_000_000_000;

  async getFreeByteCount(): Promise<number> {
    return this.freeByteCount;
  }

  /** Directories exist only as prefixes of file paths. */
  async createDirectory(): Promise<void> {}

  async removeDirectory(path: string): Promise<void> {
    for (const filePath of this.contentsByPath.keys()) {
      if (filePath.startsWith(`${path}/`)) {
        this.contentsByPath.delete(filePath);
      }
    }
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.contentsByPath.set(path, bytes);
  }

  async writeText(path: string, text: string): Promise<void> {
    await this.writeBytes(path, new TextEncoder().encode(text));
  }
}
