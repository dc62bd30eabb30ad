import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { spacing } from '../../components/theme';
import type { CycleControls } from './useCycleControls';

/** Reset and Save shape, which are disabled until the cycle is edited. */
export function ShapeActions({ controls }: { controls: CycleControls }): ReactElement {
  return (
    <View style={styles.actions}>
      <Button
        label="Reset"
        icon={RotateCcw}
        size="small"
        disabled={!controls.isEdited}
        onPress={controls.resetCycle}
      />
      <Button
        label="Save shape"
        variant="primary"
        size="small"
        disabled={!controls.isEdited}
        onPress={controls.saveShape}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  save: { flex: 1 },
});
