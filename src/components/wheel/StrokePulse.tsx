import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import type { Stroke } from '../../modules/cycle/cycleShape';
import { modulo } from '../../utils/math';
import { strokeColors } from '../theme';
import { StrokeGlyphs } from './StrokeGlyphs';
import { getBeatPoint, getSoundingBeat, type WheelGeometry } from './wheelGeometry';

/** An introduction has no strokes before its closing gong, which is at this position. */
const FIRST_STROKE_POSITION = -1;
const PEAK_GROWTH = 0.35;

interface Props {
  stroke: Stroke;
  /** The stroke of each beat. Index 0 is beat 1. */
  beatStrokes: readonly (Stroke | null)[];
  geometry: WheelGeometry;
  position: PlaybackPosition;
}

/** A glowing copy of a marker, which moves to each beat of its stroke as that beat sounds. */
export function StrokePulse({ stroke, beatStrokes, geometry, position }: Props): ReactElement {
  const id = useId();
  const growth = useReducedMotion() ? 0 : PEAK_GROWTH;
  const glyphSize = stroke === 'gong' ? geometry.gongSize : geometry.markerSize;
  const radius = glyphSize * (stroke === 'kethuk' ? 0.55 : 0.85);

  const pulseStyle = useAnimatedStyle(() => {
    const beats = position.get();
    if (beats === null || beats < FIRST_STROKE_POSITION) {
      return { opacity: 0 };
    }
    const beat = getSoundingBeat(beats, geometry.beatCount);
    if (beatStrokes[beat - 1] !== stroke) {
      return { opacity: 0 };
    }
    const strength = 1 - modulo(beats, 1);
    const { x, y } = getBeatPoint(geometry, beat);
    return {
      opacity: strength,
      transform: [
        { translateX: x - radius },
        { translateY: y - radius },
        { scale: 1 + growth * strength * strength },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.pulse, pulseStyle]}>
      <Svg width={2 * radius} height={2 * radius}>
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0.25} stopColor={strokeColors[stroke]} stopOpacity={0.55} />
            <Stop offset={1} stopColor={strokeColors[stroke]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={radius} cy={radius} r={radius} fill={`url(#${id})`} />
        <StrokeGlyphs glyphs={[{ stroke, x: radius, y: radius }]} size={glyphSize} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pulse: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
