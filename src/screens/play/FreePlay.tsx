import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { spacing } from '../../components/theme';
import { useLayout } from '../../context/LayoutProvider';
import { CycleCard } from './CycleCard';
import { FirstRunHint } from './FirstRunHint';
import { InstrumentPanel } from './InstrumentPanel';
import { InstrumentPicker } from './InstrumentPicker';

/** An instrument to play, with a cycle to play it over. */
export function FreePlay(): ReactElement {
  const { width, height, isShort, isWide } = useLayout();
  const hasColumns = isShort && isWide;
  return (
    <Screen title="Play">
      <View style={[styles.body, hasColumns && styles.columns]}>
        <View
          style={
            hasColumns
              ? styles.instrumentColumn
              : [styles.instrumentRow, width > height && styles.wideInstrumentRow]
          }
        >
          <InstrumentPicker />
          <InstrumentPanel />
          {hasColumns && <FirstRunHint />}
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          style={hasColumns ? styles.cycleColumn : styles.cycleRow}
          contentContainerStyle={styles.cycleContent}
        >
          {!hasColumns && <FirstRunHint />}
          <CycleCard />
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: spacing.lg },
  columns: { flexDirection: 'row', gap: spacing.md },
  instrumentRow: { flexGrow: 46, flexBasis: 0, minHeight: 224 },
  wideInstrumentRow: { flexGrow: 56 },
  instrumentColumn: { flex: 1 },
  cycleRow: { flexGrow: 54, flexBasis: 0 },
  cycleColumn: { flexGrow: 0, flexBasis: '41%', minWidth: 300 },
  cycleContent: { flexGrow: 1, paddingBottom: spacing.sm },
});
