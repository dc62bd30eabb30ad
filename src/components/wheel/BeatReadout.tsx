import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { useIsInLeadIn, type PlaybackPosition } from '../../context/usePlaybackPosition';
import { createRange } from '../../utils/arrays';
import { clamp } from '../../utils/math';
import { Text } from '../Text';
import { colors } from '../theme';
import { getSoundingBeat, type WheelGeometry } from './wheelGeometry';

const MIN_CAPTION_RADIUS = 24;

interface Props {
  geometry: WheelGeometry;
}

interface LiveProps extends Props {
  position: PlaybackPosition;
}

function getNumberMetrics({ hubRadius }: WheelGeometry): { fontSize: number; lineHeight: number } {
  const fontSize = clamp(hubRadius * 0.62, 15, 56);
  return { fontSize, lineHeight: Math.ceil(fontSize * 1.12) };
}

function BeatNumber({ geometry, beat }: Props & { beat: number }): ReactElement {
  const metrics = getNumberMetrics(geometry);
  return (
    <Text
      variant="title"
      allowFontScaling={false}
      style={[metrics, { height: metrics.lineHeight }]}
    >
      {beat}
    </Text>
  );
}

function Caption({ geometry: { hubRadius }, text }: Props & { text: string }): ReactElement | null {
  const fontSize = clamp(hubRadius * 0.25, 10, 16);
  return hubRadius < MIN_CAPTION_RADIUS ? null : (
    <Text
      variant="control"
      color={colors.secondaryText}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.2 }}
    >
      {text}
    </Text>
  );
}

/** A clipped column of all beat numbers. It moves on the UI thread, so it agrees with the playhead. */
function SoundingBeat({ geometry, position }: LiveProps): ReactElement {
  const { beatCount } = geometry;
  const { lineHeight } = getNumberMetrics(geometry);
  const beat = useDerivedValue(() => {
    const beats = position.get();
    return beats === null ? beatCount : getSoundingBeat(beats, beatCount);
  });
  const columnStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - beat.get()) * lineHeight }],
  }));
  return (
    <View style={[styles.clip, { height: lineHeight }]}>
      <Animated.View style={[styles.column, columnStyle]}>
        {createRange(beatCount).map(index => (
          <BeatNumber key={index} geometry={geometry} beat={index + 1} />
        ))}
      </Animated.View>
    </View>
  );
}

export function BeatCountReadout({ geometry }: Props): ReactElement {
  return (
    <>
      <BeatNumber geometry={geometry} beat={geometry.beatCount} />
      <Caption geometry={geometry} text="beats" />
    </>
  );
}

/** The sounding beat, or the beat count while stopped. */
export function LiveBeatReadout({ geometry, position }: LiveProps): ReactElement {
  const isInLeadIn = useIsInLeadIn(position);
  if (isInLeadIn === null) {
    return <BeatCountReadout geometry={geometry} />;
  }
  return (
    <View aria-hidden style={styles.column}>
      <SoundingBeat geometry={geometry} position={position} />
      <Caption geometry={geometry} text={isInLeadIn ? 'lead-in' : `of ${geometry.beatCount}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  column: { alignItems: 'center' },
});
