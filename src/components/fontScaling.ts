import { AppState, type TextProps } from 'react-native';

/** In an iOS app extension React Native scales fonts by 0, so the plug-in's panel opts out. */
export function getFontScalingProps(): Pick<
  TextProps,
  'allowFontScaling' | 'maxFontSizeMultiplier'
> {
  return { allowFontScaling: AppState.currentState !== 'extension', maxFontSizeMultiplier: 2 };
}
