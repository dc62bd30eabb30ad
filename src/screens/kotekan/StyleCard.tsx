import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureDrawing } from '../../components/kotekan/FigureDrawing';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { getDemoFigure } from '../../modules/kotekan/demo';
import {
  STYLE_NAMES,
  TECHNIQUE_EXPLANATIONS,
  type KotekanStyle,
  type Technique,
} from '../../modules/kotekan/pattern';

interface Props {
  kotekanStyle: KotekanStyle;
  technique: Technique;
  isSelected: boolean;
  onSelect: (style: KotekanStyle) => void;
}

/** A style with a picture of its figure, for screens with room to show all four. */
export const StyleCard = memo(function Card(props: Props): ReactElement {
  const { kotekanStyle, technique, isSelected, onSelect } = props;
  const name = STYLE_NAMES[kotekanStyle];
  const figure = useMemo(() => getDemoFigure(technique), [technique]);
  return (
    <Touchable
      role="radio"
      label={name}
      description={TECHNIQUE_EXPLANATIONS[technique]}
      aria-checked={isSelected}
      onPress={() => onSelect(kotekanStyle)}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.texts}>
        <Text variant="strong" color={isSelected ? colors.accent : colors.text}>
          {name}
        </Text>
        <Text variant="caption" color={colors.secondaryText}>
          {TECHNIQUE_EXPLANATIONS[technique]}
        </Text>
      </View>
      <FigureDrawing figure={figure} width={116} height={56} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.xs },
});
