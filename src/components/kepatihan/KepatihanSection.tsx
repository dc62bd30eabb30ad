import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { colors, radii } from '../theme';
import { Touchable } from '../Touchable';
import { KepatihanLine } from './KepatihanLine';
import { SECTION_PADDING, type SectionLayout } from './layOutPage';

interface Props {
  section: SectionLayout;
  labelHeight: number;
  isSelected: boolean;
  onGonganPress?: (gonganIndex: number) => void;
}

/** One gongan, or the buka, under its label. */
export const KepatihanSection = memo(function Section(props: Props) {
  const { section, labelHeight, isSelected, onGonganPress } = props;
  const { label, gonganIndex, description, lines, metrics } = section;
  const style = [styles.section, isSelected && styles.selected];
  const content = (
    <>
      {label !== null && (
        <Text
          variant="caption"
          color={isSelected ? colors.accent : colors.secondaryText}
          numberOfLines={1}
          style={{ height: labelHeight, paddingLeft: metrics.inset }}
        >
          {label}
        </Text>
      )}
      {lines.map(line => (
        <KepatihanLine key={line.startBeat} phrase={line} metrics={metrics} />
      ))}
    </>
  );

  if (onGonganPress && gonganIndex !== null) {
    return (
      <Touchable
        role="checkbox"
        label={`Gongan ${gonganIndex + 1}`}
        accessibilityHint={description}
        aria-checked={isSelected}
        onPress={() => onGonganPress(gonganIndex)}
        style={style}
      >
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible role="img" aria-label={`${label ?? 'Notation'}: ${description}`} style={style}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { paddingVertical: SECTION_PADDING, borderRadius: radii.cell },
  selected: { backgroundColor: colors.accentTint },
});
