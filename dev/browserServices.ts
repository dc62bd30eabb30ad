import type { Services } from '../src/context/services';
import type { ShareService } from '../src/modules/export/shareService';
import type { DocumentPicker } from '../src/modules/library/documentPicker';
import type { KeyValueStorage } from '../src/modules/library/keyValueStorage';
import type { AudioEngine } from '../src/modules/playback/audioEngine';
import { browserSharedContainer } from './browserSharedContainer';
import type { MemoryFileService } from './memoryFileService';

/** Chromium drops downloads that start in too quick a succession. */
const DOWNLOAD_INTERVAL_MS = 150;

const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

const documentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files![0];
        resolve({ name: file.name, byteCount: file.size, readText: () => file.text() });
      };
      input.click();
    }),
};

async function downloadFile(name: string, contents: BlobPart, type: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type }));
  link.download = name;
  link.click();
  await new Promise(resolve => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
  URL.revokeObjectURL(link.href);
}

/** Downloads stand in for the share sheet. */
function createShareService(files: MemoryFileService): ShareService {
  return {
    async shareFiles(paths, mimeType) {
      for (const path of paths) {
        const bytes = files.contentsByPath.get(path) as Uint8Array<ArrayBuffer>;
        await downloadFile(path.split('/').at(-1)!, bytes, mimeType);
      }
      return 'completed';
    },
    async shareText(text) {
      await downloadFile('Shared text.txt', text, 'text/plain');
      return 'completed';
    },
    saveFiles: null,
  };
}

export function createBrowserServices(
  audioEngine: AudioEngine,
  files: MemoryFileService,
): Services {
  return {
    audioEngine,
    files,
    storage: browserStorage,
    share: createShareService(files),
    documentPicker,
    haptics: { playTick: () => navigator.vibrate?.(8) },
    sharedContainer: browserSharedContainer,
  };
}
