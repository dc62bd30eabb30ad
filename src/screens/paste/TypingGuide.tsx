import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../components/theme';

const SIGNS = [
  ['1–7', 'Notes, one to a beat'],
  ['. -', 'A beat with no new note'],
  ["1' 6,", 'High and low notes. So are 1+, ! and 6-'],
  ['(5)', 'The gong. So are 5G and g5'],
  ['2x', 'Play the line twice'],
];

/** Shown until there is text to read. */
export function TypingGuide(): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="heading" role="heading">
        Hear the piece from class
      </Text>
      <Text variant="detail" color={colors.secondaryText}>
        Paste a balungan, the core melody, just as it was sent to you. Laras sets aside titles, drum
        lines and remarks, then plays it with the whole ensemble.
      </Text>
      {SIGNS.map(([sign, meaning]) => (
        <View key={sign} style={styles.row}>
          <Text variant="strong" color={colors.accent} style={styles.sign}>
            {sign}
          </Text>
          <Text variant="detail" style={styles.meaning}>
            {meaning}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sign: {
    minWidth: 56,
    padding: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.cell,
    backgroundColor: colors.raised,
    textAlign: 'center',
  },
  meaning: { flex: 1 },
});
