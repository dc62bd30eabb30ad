import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { PlayButton } from '../../components/PlayButton';
import { spacing } from '../../components/theme';
import { useLayout } from '../../context/LayoutProvider';
import { useShowMessage } from '../../context/MessageProvider';
import { useAppDispatch, useAppSelector } from '../../context/store';
import type { TransportControls } from '../../context/useTransport';
import { MAX_TRACK_COUNT } from '../../modules/composition/composition';
import { selectComposition } from '../../modules/composition/compositionSlice';
import { selectLabFigures } from '../../modules/kotekan/kotekanSlice';
import { sendToSequencer } from '../../modules/kotekan/sendToSequencer';

export function ActionBar({ transport }: { transport: TransportControls }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showMessage = useShowMessage();
  const { isShort, isLarge } = useLayout();
  const compositionName = useAppSelector(state => selectComposition(state).name);
  const isSilent = useAppSelector(state =>
    selectLabFigures(state).every(figure => figure.tones.length === 0),
  );

  const sendParts = (): void => {
    const isSent = dispatch(sendToSequencer());
    showMessage(
      isSent
        ? `Both parts added to “${compositionName}”`
        : `The parts need two free tracks, and a composition holds ${MAX_TRACK_COUNT}. Remove one or two first.`,
      { label: 'Open', onPress: () => navigation.navigate('Compose') },
    );
  };

  return (
    <View style={styles.bar}>
      <PlayButton
        subject="kotekan"
        status={transport.status}
        size={isShort ? 44 : isLarge ? 64 : 52}
        onPress={transport.toggle}
      />
      <Button
        label="Send to sequencer"
        icon={ListPlus}
        size={isShort ? 'small' : 'large'}
        disabled={isSilent}
        onPress={sendParts}
        style={styles.send}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  send: { flex: 1 },
});
