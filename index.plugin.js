// The plug-in's panel. It must not import NativeAudioEngine, which opens the audio device.

import { useMemo } from 'react';
import { AppRegistry, Platform } from 'react-native';
import NativePlugin from './src/modules/platform/NativePlugin';
import { createPhonePluginInstance } from './src/modules/platform/phonePluginInstance';
import { createPhoneSharedContainer } from './src/modules/platform/phoneSharedContainer';
import { PluginApp } from './src/PluginApp';

const sharedContainer = createPhoneSharedContainer(Platform.OS, NativePlugin);

/**
 * All of a process's panels share this runtime. Each view passes the id of its processor.
 * @param {{ instanceId: number }} props
 */
function PhonePluginApp({ instanceId }) {
  const instance = useMemo(() => createPhonePluginInstance(NativePlugin, instanceId), [instanceId]);
  return <PluginApp instance={instance} sharedContainer={sharedContainer} />;
}

AppRegistry.registerComponent('LarasPlugin', () => PhonePluginApp);
