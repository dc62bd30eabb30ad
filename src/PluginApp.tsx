import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PluginInstance } from './modules/plugin/pluginInstance';
import type { SharedContainer } from './modules/plugin/sharedContainer';

interface Props {
  readonly instance: PluginInstance;
  readonly sharedContainer: SharedContainer;
}

/** The root of one plug-in instance's panel. */
export function PluginApp(_props: Props): ReactElement {
  return <View />;
}
