import type { ShareService } from '../src/modules/export/shareService';
import type { MemoryFileService } from './memoryFileService';

/** Chromium drops downloads that start in too quick a succession. */
const DOWNLOAD_INTERVAL_MS = 150;

declare global {
  interface Window {
    showDirectoryPicker(options: { mode: 'readwrite' }): Promise<FileSystemDirectoryHandle>;
  }
}

async function downloadFile(name: string, contents: BlobPart, type: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type }));
  link.download = name;
  link.click();
  await new Promise(resolve => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
  URL.revokeObjectURL(link.href);
}

/** Resolves with null if the user cancels. */
async function pickDirectory(): Promise<FileSystemDirectoryHandle | null> {
  try {
    return await window.showDirectoryPicker({ mode: 'readwrite' });
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') {
      return null;
    }
    throw error;
  }
}

function getFileName(path: string): string {
  return path.split('/').at(-1)!;
}

/** Downloads stand in for the share sheet, and Chromium's directory picker for Android's. */
export function createBrowserShare(files: MemoryFileService): ShareService {
  const readBytes = (path: string): BlobPart =>
    files.contentsByPath.get(path) as Uint8Array<ArrayBuffer>;
  return {
    async shareFiles(paths, mimeType) {
      for (const path of paths) {
        await downloadFile(getFileName(path), readBytes(path), mimeType);
      }
      return 'completed';
    },
    async shareText(text) {
      await downloadFile('Shared text.txt', text, 'text/plain');
      return 'completed';
    },
    async saveFiles(paths) {
      const parent = await pickDirectory();
      if (!parent) {
        return 'cancelled';
      }
      // A new directory, because the browser would overwrite a file of the same name.
      const directory = await parent.getDirectoryHandle(`Laras ${Date.now()}`, { create: true });
      for (const path of paths) {
        const file = await directory.getFileHandle(getFileName(path), { create: true });
        const stream = await file.createWritable();
        await stream.write(readBytes(path));
        await stream.close();
      }
      return 'completed';
    },
  };
}
