import type { Haptics } from '../modules/cycle/haptics';
import type { FileService } from '../modules/export/fileService';
import type { ShareService } from '../modules/export/shareService';
import type { DocumentPicker } from '../modules/library/documentPicker';
import type { KeyValueStorage } from '../modules/library/keyValueStorage';
import type { AudioEngine } from '../modules/playback/audioEngine';
import type { SharedContainer } from '../modules/plugin/sharedContainer';

/** Everything outside JavaScript that the app uses. The entry point creates it. */
export interface Services {
  readonly audioEngine: AudioEngine;
  readonly storage: KeyValueStorage;
  readonly files: FileService;
  readonly share: ShareService;
  readonly documentPicker: DocumentPicker;
  readonly haptics: Haptics;
  readonly sharedContainer: SharedContainer;
}
