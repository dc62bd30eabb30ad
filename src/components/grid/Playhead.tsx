import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { getCellOrigin, getCellRadius, type GridLayout } from './gridLayout';

interface Props {
  layout: GridLayout;
  gonganIndex: number;
  position: PlaybackPosition;
  color: string;
}

interface HighlightProps extends Pick<Props, 'layout' | 'color'> {
  cellIndex: DerivedValue<number | null>;
}

const CellHighlight = memo(function Highlight({ layout, cellIndex, color }: HighlightProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const index = cellIndex.get();
    const { left, top } = getCellOrigin(layout, index ?? 0);
    return {
      opacity: index === null ? 0 : 1,
      transform: [{ translateX: left }, { translateY: top }],
    };
  });

  const appearance = {
    width: layout.cellWidth,
    height: layout.cellHeight,
    borderRadius: getCellRadius(layout),
    backgroundColor: color,
  };
  return <Animated.View style={[styles.playhead, appearance, animatedStyle]} />;
});

/** Highlights the sounding cell on the UI thread. It is hidden while another gongan sounds. */
export function Playhead({ layout, gonganIndex, position, color }: Props): ReactElement {
  // The style depends on this index, not the position, so it changes once a step, not every frame.
  const cellIndex = useDerivedValue(() => {
    const beats = position.get();
    if (beats === null) {
      return null;
    }
    const index = Math.floor(beats * layout.cellsPerBeat) - gonganIndex * layout.cellCount;
    return index >= 0 && index < layout.cellCount ? index : null;
  });
  return <CellHighlight layout={layout} cellIndex={cellIndex} color={color} />;
}

const styles = StyleSheet.create({
  playhead: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
