import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../components/theme';
import { MiniWheel } from '../../components/wheel/MiniWheel';
import type { Cycle } from '../../modules/cycle/cycleShape';
import { ROW_WHEEL_SIZE } from './ItemCard';

export const EMPTY_CYCLE: Cycle = { beats: 16, markers: [] };

/** Stands in a list that has no items. `advice` says how to add one. */
export function EmptyCard({ title, advice }: { title: string; advice: string }): ReactElement {
  return (
    <View style={styles.card}>
      <MiniWheel cycle={EMPTY_CYCLE} size={ROW_WHEEL_SIZE} />
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color={colors.secondaryText}>
          {advice}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.selected,
  },
  texts: { flex: 1, gap: 2 },
});
