import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayButton } from '../../components/PlayButton';
import { TempoControl } from '../../components/TempoControl';
import { spacing } from '../../components/theme';
import { useLayout } from '../../context/LayoutProvider';
import { useAppDispatch, useAppSelector } from '../../context/store';
import type { TransportControls } from '../../context/useTransport';
import { selectTempoDefault, settingsChanged } from '../../modules/settings/settingsSlice';

interface Props {
  transport: TransportControls;
  isRow: boolean;
}

export function CycleTransport({ transport, isRow }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { isLarge } = useLayout();
  const tempo = useAppSelector(selectTempoDefault);
  return (
    <View style={[styles.transport, isRow && styles.row]}>
      <PlayButton
        subject="cycle"
        status={transport.status}
        onPress={transport.toggle}
        size={isLarge ? 76 : 60}
      />
      <TempoControl
        tempo={tempo}
        onChange={tempoDefault => dispatch(settingsChanged({ tempoDefault }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  transport: { alignItems: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.lg },
});
