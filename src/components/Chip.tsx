import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { colors, CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const HEIGHT = 36;

interface Props extends Omit<TouchableProps, 'children'> {
  /** Shown in place of `label`, when that needs more words. */
  text?: string;
  /** Makes the chip a radio button. Omit it for a chip that is an action. */
  isSelected?: boolean;
}

export function Chip({ label, text = label, isSelected, style, ...props }: Props): ReactElement {
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hitSlop={{ top: (MIN_TOUCH_SIZE - HEIGHT) / 2, bottom: (MIN_TOUCH_SIZE - HEIGHT) / 2 }}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      <Text
        variant="control"
        color={isSelected ? colors.accent : colors.secondaryText}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        numberOfLines={1}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    height: HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
