import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { spacing } from '../../components/theme';
import { useLayout } from '../../context/LayoutProvider';
import { usePlaybackPosition } from '../../context/usePlaybackPosition';
import { useTransport } from '../../context/useTransport';
import { selectLabSchedule } from '../../modules/kotekan/kotekanSlice';
import { ActionBar } from './ActionBar';
import { CellEditor } from './CellEditor';
import { LabInterlock } from './LabInterlock';
import { SoundControls } from './SoundControls';
import { StylePicker } from './StylePicker';

const SOURCE_ID = 'kotekan';
const TALL_MIN_HEIGHT = 1050;

export function KotekanScreen(): ReactElement {
  const { width, height, isWide, isShort } = useLayout();
  const transport = useTransport(SOURCE_ID, selectLabSchedule);
  const position = usePlaybackPosition(SOURCE_ID);
  const isTall = height >= TALL_MIN_HEIGHT;
  const hasColumns = isWide && (!isTall || width > height);
  const isSpacious = isTall || (hasColumns && !isShort);

  const editor = (
    <>
      <CellEditor position={position} isSpacious={isSpacious} />
      <StylePicker hasCards={isSpacious} />
    </>
  );
  const interlock = <LabInterlock position={position} />;

  return (
    <Screen title="Kotekan">
      {hasColumns ? (
        <View style={styles.columns}>
          <ScrollView style={styles.editorColumn} contentContainerStyle={styles.column}>
            {editor}
            {isShort && <SoundControls />}
          </ScrollView>
          <ScrollView style={styles.interlockColumn} contentContainerStyle={styles.column}>
            {interlock}
            {!isShort && <SoundControls />}
            <ActionBar transport={transport} />
          </ScrollView>
        </View>
      ) : (
        <>
          <ScrollView contentContainerStyle={styles.page}>
            {editor}
            {interlock}
            <SoundControls />
          </ScrollView>
          <View style={styles.footer}>
            <ActionBar transport={transport} />
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  columns: { flex: 1, flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg },
  editorColumn: { flex: 1, minWidth: 288, maxWidth: 420 },
  interlockColumn: { flex: 1 },
  column: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.sm },
});
