import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { SoundingIndex } from './useSoundingIndex';

interface Props {
  soundingIndex: SoundingIndex;
  /** The centre for each step, or null to hide the highlight on that step. */
  points: readonly ({ readonly x: number; readonly y: number } | null)[];
  /** The size and look of the highlight. */
  style: StyleProp<ViewStyle>;
  testID?: string;
}

/** One view that moves to each step as it sounds, with no React render. */
export function Highlight({ soundingIndex, points, style, testID }: Props): ReactElement {
  const anchorStyle = useAnimatedStyle(() => {
    const index = soundingIndex.get();
    const point = index === null ? null : points[index];
    return point
      ? { opacity: 1, transform: [{ translateX: point.x }, { translateY: point.y }] }
      : { opacity: 0 };
  });

  return (
    <Animated.View aria-hidden style={[styles.anchor, anchorStyle]}>
      <View testID={testID} style={style} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
