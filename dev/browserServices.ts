import type { Services } from '../src/context/services';
import type { DocumentPicker } from '../src/modules/library/documentPicker';
import type { KeyValueStorage } from '../src/modules/library/keyValueStorage';
import type { AudioEngine } from '../src/modules/playback/audioEngine';
import { createBrowserShare } from './browserShare';
import { browserSharedContainer } from './browserSharedContainer';
import type { MemoryFileService } from './memoryFileService';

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
        const file = input.files!.item(0);
        resolve(file && { name: file.name, byteCount: file.size, readText: () => file.text() });
      };
      input.click();
    }),
};

export function createBrowserServices(
  audioEngine: AudioEngine,
  files: MemoryFileService,
): Services {
  return {
    audioEngine,
    files,
    storage: browserStorage,
    share: createBrowserShare(files),
    documentPicker,
    haptics: { playTick: () => navigator.vibrate?.(8) },
    sharedContainer: browserSharedContainer,
  };
}
