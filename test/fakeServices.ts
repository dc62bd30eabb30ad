import { FakeAudioEngine } from '../dev/fakeAudioEngine';
import { MemoryFileService } from '../dev/memoryFileService';
import { FakeSharedContainer } from './fakeSharedContainer';
import { FakeStorage } from './fakeStorage';

export function createFakeServices(storage = new FakeStorage()) {
  const files = new MemoryFileService();
  return {
    audioEngine: new FakeAudioEngine(files),
    storage,
    files,
    share: {
      shareFiles: jest.fn().mockResolvedValue('completed'),
      shareText: jest.fn().mockResolvedValue('completed'),
      saveFiles: null,
    },
    documentPicker: { pickDocument: jest.fn().mockResolvedValue(null) },
    haptics: { playTick: jest.fn() },
    sharedContainer: new FakeSharedContainer(),
  };
}
