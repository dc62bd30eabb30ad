import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayButton } from '../../components/PlayButton';
import { Sheet } from '../../components/Sheet';
import { MIN_TOUCH_SIZE, spacing } from '../../components/theme';
import { CycleEditor } from '../../components/wheel/CycleEditor';
import { ShapeActions } from './ShapeActions';
import type { CycleControls } from './useCycleControls';

interface Props {
  controls: CycleControls;
  onClose: () => void;
}

export function CycleEditorSheet({ controls, onClose }: Props): ReactElement {
  const { cycle, position, transport, editCycle } = controls;
  const footer = (
    <View style={styles.footer}>
      <PlayButton
        subject="cycle"
        status={transport.status}
        onPress={transport.toggle}
        size={MIN_TOUCH_SIZE}
      />
      <View style={styles.actions}>
        <ShapeActions controls={controls} />
      </View>
    </View>
  );
  return (
    <Sheet title="Shape the cycle" onClose={onClose} footer={footer}>
      <CycleEditor cycle={cycle} position={position} onChange={editCycle} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  actions: { flex: 1 },
});
