import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { createRange } from '../../utils/arrays';
import { colors } from '../theme';
import { getPlayheadAngle, getWheelPoint } from './wheelGeometry';

const TRAIL_ANGLE = 56;
const TRAIL_SECTOR_COUNT = 16;
/** One pixel of a tablet's screen, in points. */
const PIXEL_LENGTH = 0.5;

interface Props {
  position: PlaybackPosition;
  beatCount: number;
  size: number;
  /** How far the playhead reaches from the centre. */
  radius: number;
  /** The tip moves in steps of this many points, so that the frames between them draw nothing. */
  stepLength?: number;
}

/** A line that sweeps the wheel, with a fading trail behind it. */
export const Playhead = memo(function PlayheadView({
  position,
  beatCount,
  size,
  radius,
  stepLength = PIXEL_LENGTH,
}: Props) {
  const stepAngle = (stepLength / radius) * (180 / Math.PI);
  const sweepAngle = useDerivedValue(() => {
    const beats = position.get();
    if (beats === null) {
      return null;
    }
    return Math.round(getPlayheadAngle(beats, beatCount) / stepAngle) * stepAngle;
  });
  const sweepStyle = useAnimatedStyle(() => {
    const angle = sweepAngle.get();
    return { opacity: angle === null ? 0 : 1, transform: [{ rotate: `${angle ?? 0}deg` }] };
  });

  const center = size / 2;
  const tipY = center - radius;
  return (
    <Animated.View aria-hidden style={[styles.playhead, sweepStyle]}>
      <Svg width={size} height={size}>
        {/* SVG has no conic gradient, so the trail is a stack of faint sectors. */}
        {createRange(TRAIL_SECTOR_COUNT).map(index => {
          const angle = -TRAIL_ANGLE * ((index + 1) / TRAIL_SECTOR_COUNT) ** 1.5;
          const { x, y } = getWheelPoint(size, radius, angle);
          return (
            <Path
              key={index}
              d={`M${center} ${center}V${tipY}A${radius} ${radius} 0 0 0 ${x} ${y}Z`}
              fill={colors.accent}
              fillOpacity={0.022}
            />
          );
        })}
        <Line
          x1={center}
          y1={center}
          x2={center}
          y2={tipY}
          stroke={colors.accent}
          strokeWidth={Math.min(2, size / 40)}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  playhead: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
