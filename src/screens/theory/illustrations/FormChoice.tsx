import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/Text';
import { colors, CONTROL_FONT_SCALE, radii, spacing } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { MiniWheel } from '../../../components/wheel/MiniWheel';
import type { CycleShape } from '../../../modules/cycle/cycleShape';

interface Props {
  shape: CycleShape;
  isSelected: boolean;
  onPress: () => void;
}

export function FormChoice({ shape, isSelected, onPress }: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      label={`${shape.name}, ${shape.beats} beats`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.choice, isSelected && styles.selected]}
    >
      <MiniWheel cycle={shape} size={64} />
      <Text
        variant="control"
        color={isSelected ? colors.accent : colors.secondaryText}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
      >
        {shape.name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent },
});
