import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getBeatStrokes, type Cycle } from '../../modules/cycle/cycleShape';
import { colors } from '../theme';
import { StrokeGlyphs } from './StrokeGlyphs';
import { getBeatPoint, getWheelGeometry } from './wheelGeometry';

/** Without the empty beats between them, markers need not shrink beyond this beat count. */
const MAX_SIZING_BEAT_COUNT = 24;

interface Props {
  cycle: Cycle;
  size: number;
  hasEmptyBeats: boolean;
}

/** The ring and its markers. */
export const WheelFace = memo(function WheelFaceView({ cycle, size, hasEmptyBeats }: Props) {
  const geometry = getWheelGeometry(size, cycle.beats);
  const { gongSize, markerSize } = hasEmptyBeats
    ? geometry
    : getWheelGeometry(size, Math.min(cycle.beats, MAX_SIZING_BEAT_COUNT));
  const glyphs = getBeatStrokes(cycle)
    .map((stroke, index) => ({ stroke, ...getBeatPoint(geometry, index + 1) }))
    .filter(({ stroke }) => hasEmptyBeats || stroke !== null);
  return (
    <Svg width={size} height={size} aria-hidden style={styles.face}>
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={geometry.ringRadius}
        fill="none"
        stroke={colors.raised}
        strokeWidth={geometry.ringWidth}
      />
      <StrokeGlyphs glyphs={glyphs} size={markerSize} gongSize={gongSize} />
    </Svg>
  );
});

const styles = StyleSheet.create({ face: { pointerEvents: 'none' } });
