import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { colors } from '../theme';
import { getPlayheadAngle, getWheelPoint } from './wheelGeometry';

const TRAIL_ANGLE = 56;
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
  const id = useId();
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
  const trailEnd = getWheelPoint(size, radius, -TRAIL_ANGLE);
  const trailDepth = center - trailEnd.x;
  const peak = getWheelPoint(size, trailDepth, 90 - TRAIL_ANGLE);
  return (
    <Animated.View aria-hidden style={[styles.playhead, sweepStyle]}>
      <Svg width={size} height={size}>
        {/* SVG has no conic gradient. This one rises at a right angle to the trail's far edge. */}
        <Defs>
          <LinearGradient
            id={id}
            gradientUnits="userSpaceOnUse"
            x1={center}
            y1={center}
            x2={peak.x}
            y2={peak.y}
          >
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0} />
            <Stop offset={0.5} stopColor={colors.accent} stopOpacity={0.12} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0.36} />
          </LinearGradient>
        </Defs>
        <Path
          d={`M${center} ${center}V${tipY}A${radius} ${radius} 0 0 0 ${trailEnd.x} ${trailEnd.y}Z`}
          fill={`url(#${id})`}
        />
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
