import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { colors } from '../theme';
import { TICKS_PER_BEAT, type CursorPath } from './layOutPage';
import type { Metrics } from './metrics';

interface Props {
  position: PlaybackPosition;
  path: CursorPath;
  metrics: Metrics;
  onLineChange: (y: number) => void;
}

/** The light behind the sounding note. It moves on the UI thread. */
export function NoteCursor({ position, path, metrics, onLineChange }: Props): ReactElement {
  const { startBeat, xs, ys } = path;
  const width = Math.min(metrics.stepWidth * 1.1, metrics.fontSize * 1.5);
  const height = metrics.fontSize * 1.75;

  const tickIndex = useDerivedValue(() => {
    const beat = position.get();
    return beat === null ? -1 : Math.floor((beat - startBeat) * TICKS_PER_BEAT);
  });
  const style = useAnimatedStyle(() => {
    const index = tickIndex.get();
    const isOnPage = index >= 0 && index < xs.length;
    return {
      opacity: isOnPage ? 1 : 0,
      transform: [
        { translateX: isOnPage ? xs[index] - width / 2 : 0 },
        { translateY: isOnPage ? ys[index] - height / 2 : 0 },
      ],
    };
  });
  useAnimatedReaction(
    (): number | undefined => ys[tickIndex.get()],
    (y, previousY) => {
      if (y !== undefined && y !== previousY) {
        scheduleOnRN(onLineChange, y);
      }
    },
  );

  return <Animated.View testID="note-cursor" style={[styles.cursor, { width, height }, style]} />;
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: `${colors.accent}52`,
    pointerEvents: 'none',
  },
});
