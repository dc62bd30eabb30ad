import { AppRegistry, Platform } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import NativeAudioEngine from './src/modules/platform/NativeAudioEngine';
import NativePlugin from './src/modules/platform/NativePlugin';
import { createPhoneAudioEngine } from './src/modules/platform/phoneAudioEngine';
import { phoneDocumentPicker } from './src/modules/platform/phoneDocumentPicker';
import { phoneFileService } from './src/modules/platform/phoneFileService';
import { phoneHaptics } from './src/modules/platform/phoneHaptics';
import { createPhoneSharedContainer } from './src/modules/platform/phoneSharedContainer';
import { createPhoneShareService } from './src/modules/platform/phoneShareService';
import { phoneStorage } from './src/modules/platform/phoneStorage';

/** @type {import('./src/context/services').Services} */
const services = {
  audioEngine: createPhoneAudioEngine(NativeAudioEngine),
  storage: phoneStorage,
  files: phoneFileService,
  share: createPhoneShareService(Platform.OS),
  documentPicker: phoneDocumentPicker,
  haptics: phoneHaptics,
  sharedContainer: createPhoneSharedContainer(Platform.OS, NativePlugin),
};

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
