import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { colors, CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const INSET = 4;

const TONES = {
  accent: { backgroundColor: colors.accent, color: colors.textOnAccent },
  neutral: { backgroundColor: colors.selected, color: colors.text },
};

interface Props<Value> extends Pick<TouchableProps, 'disabled' | 'isSlow'> {
  label: string;
  options: readonly { readonly value: Value; readonly label: string }[];
  value: Value | null;
  /** Also called when the selected option is pressed again. */
  onChange: (value: Value) => void;
  tone?: keyof typeof TONES;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  tone = 'neutral',
  style,
  ...segmentProps
}: Props<Value>): ReactElement {
  const { backgroundColor, color } = TONES[tone];
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            {...segmentProps}
            hitSlop={{ top: INSET, bottom: INSET }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor }]}
          >
            <Text
              variant="control"
              color={isSelected ? color : colors.secondaryText}
              maxFontSizeMultiplier={CONTROL_FONT_SCALE}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    height: MIN_TOUCH_SIZE,
    padding: INSET,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  // Segments share the free space, so a control that is given a width spreads them out.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
  },
});
