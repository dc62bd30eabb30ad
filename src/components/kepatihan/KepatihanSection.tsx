import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { colors } from '../theme';
import { KepatihanLine } from './KepatihanLine';
import { SECTION_PADDING, type SectionLayout } from './layOutPage';

interface Props {
  section: SectionLayout;
  labelHeight: number;
}

/** One gongan, or the buka, under its label. */
export const KepatihanSection = memo(function Section({ section, labelHeight }: Props) {
  const { label, description, lines, metrics } = section;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label ?? 'Notation'}: ${description}`}
      style={styles.section}
    >
      {label !== null && (
        <Text
          variant="caption"
          color={colors.secondaryText}
          numberOfLines={1}
          style={{ height: labelHeight, paddingLeft: metrics.inset }}
        >
          {label}
        </Text>
      )}
      {lines.map(line => (
        <KepatihanLine key={line.startBeat} phrase={line} metrics={metrics} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { paddingVertical: SECTION_PADDING },
});
