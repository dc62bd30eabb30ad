import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { hasBars, type KeyLayout } from '../../modules/play/keyLayout';
import { getKeyLabel } from '../../modules/play/keys';
import type { KeyCue } from '../../modules/practice/keyCue';
import { colors, spacing } from '../theme';
import { KeyLabel } from './KeyLabel';

// A fade is not motion, and without it a strike would not show at all.
const GLOW_FADE = {
  duration: 700,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};
const MIN_CUE_OPACITY = 0.55;
const ACTIONS = [{ name: 'activate' }];

interface CueProps {
  sampleId: string;
  cue: DerivedValue<KeyCue>;
  frame: ViewStyle;
}

/** Outlines the key before its beat, and lights it while the part sounds it. */
function CueLights({ sampleId, cue, frame }: CueProps): ReactElement {
  const outlineStyle = useAnimatedStyle(() => {
    const { nextSampleIds, progress } = cue.get();
    const opacity = MIN_CUE_OPACITY + (1 - MIN_CUE_OPACITY) * progress;
    return { opacity: nextSampleIds.includes(sampleId) ? opacity : 0 };
  });
  const glowStyle = useAnimatedStyle(() => {
    const { soundingSampleIds, soundingLevel } = cue.get();
    return { opacity: soundingSampleIds.includes(sampleId) ? soundingLevel : 0 };
  });
  return (
    <>
      <Animated.View style={[styles.glow, frame, glowStyle]} />
      <Animated.View style={[styles.outline, frame, outlineStyle]} />
    </>
  );
}

interface Props {
  layout: KeyLayout;
  keyIndex: number;
  /** How often each key has been struck, by key index. */
  strikeCounts: SharedValue<Record<number, number>>;
  cue?: DerivedValue<KeyCue>;
  /** Called by a screen reader. Fingers reach the keys through the instrument's gesture. */
  onActivate: (keyIndex: number) => void;
}

/** The label and the lights of one key, over the drawing. */
export const KeyView = memo(function KeyOverlay(props: Props) {
  const { layout, keyIndex, strikeCounts, cue, onActivate } = props;
  const placedKey = layout.keys[keyIndex];
  const { note, sample, bounds, body } = placedKey;

  const glow = useSharedValue(0);
  useAnimatedReaction(
    () => strikeCounts.get()[keyIndex] ?? 0,
    (count, previousCount) => {
      if (previousCount !== null && count > previousCount) {
        glow.set(1);
        glow.set(withTiming(0, GLOW_FADE));
      }
    },
  );
  const glowStyle = useAnimatedStyle(() => ({ opacity: glow.get() }));

  const frame = {
    width: body.width,
    height: body.height,
    borderRadius: body.width * (hasBars(layout) ? 0.15 : 0.5),
  };
  return (
    <View
      style={[
        styles.key,
        { left: bounds.x, top: bounds.y, width: bounds.width, height: bounds.height },
      ]}
    >
      {sample && <Animated.View style={[styles.glow, frame, glowStyle]} />}
      {sample && cue && <CueLights sampleId={sample.id} cue={cue} frame={frame} />}
      <View aria-hidden style={styles.label}>
        <KeyLabel layout={layout} placedKey={placedKey} />
      </View>
      <View
        accessible
        role="button"
        aria-label={getKeyLabel(layout.instrument, note)}
        aria-disabled={!sample}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={() => onActivate(keyIndex)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  key: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  label: { alignItems: 'center', gap: spacing.xs, pointerEvents: 'none', userSelect: 'none' },
  glow: {
    position: 'absolute',
    backgroundColor: 'rgba(255, 244, 208, 0.55)',
    boxShadow: '0 0 20px 6px rgba(255, 214, 130, 0.7)',
    pointerEvents: 'none',
  },
  outline: {
    position: 'absolute',
    borderWidth: 3,
    borderColor: colors.teal,
    backgroundColor: 'rgba(92, 201, 182, 0.42)',
    boxShadow: '0 0 14px 3px rgba(92, 201, 182, 0.8)',
    pointerEvents: 'none',
  },
});
