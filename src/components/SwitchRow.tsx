import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Text } from './Text';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from './theme';
import { Touchable } from './Touchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const INSET = 3;

interface Props {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, description, isOn, onChange, disabled }: Props): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      description={description}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="control">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color={colors.secondaryText}>
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  texts: { flex: 1, gap: 2 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * INSET,
    padding: INSET,
    borderRadius: radii.round,
    backgroundColor: colors.selected,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.secondaryText,
  },
  thumbOn: { backgroundColor: colors.textOnAccent },
});
