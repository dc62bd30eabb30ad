import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, CONTROL_FONT_SCALE, spacing } from '../../components/theme';
import type { CycleShape } from '../../modules/cycle/cycleShape';
import { KETAWANG, LADRANG, LANCARAN } from '../../modules/cycle/forms';

const FORM_DESCRIPTIONS: Record<string, string> = {
  [LANCARAN.id]: 'A quick cycle of four short phrases',
  [KETAWANG.id]: 'A calm cycle of two long phrases',
  [LADRANG.id]: 'A broad cycle of four long phrases',
};

interface Props {
  shape: CycleShape;
  isEdited: boolean;
  /** Gives the name as a heading, with the description beneath. */
  isLarge: boolean;
}

/** Says in plain words which cycle the wheel shows. */
export function ShapeSummary({ shape, isEdited, isLarge }: Props): ReactElement {
  const formDescription = isEdited ? 'Edited, not saved' : FORM_DESCRIPTIONS[shape.id];
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: CONTROL_FONT_SCALE };

  if (!isLarge) {
    return (
      <Text
        {...textProps}
        adjustsFontSizeToFit={formDescription !== undefined}
        variant="caption"
        color={colors.secondaryText}
        style={styles.compact}
      >
        {formDescription ?? shape.name}
      </Text>
    );
  }
  return (
    <View style={styles.large}>
      <Text {...textProps} variant="heading">
        {shape.name}
      </Text>
      <Text {...textProps} variant="detail" color={colors.secondaryText}>
        {formDescription ?? 'Your own cycle'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { textAlign: 'center' },
  large: { flex: 1, gap: spacing.xs / 2 },
});
