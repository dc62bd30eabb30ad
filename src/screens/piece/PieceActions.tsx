import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useLibraryActions } from '../../components/library/useLibraryActions';
import { spacing } from '../../components/theme';
import { useAppSelector } from '../../context/store';
import { arrangePiece } from '../../modules/repertoire/arrangePiece';
import type { Piece } from '../../modules/repertoire/piece';
import { selectTuning } from '../../modules/settings/settingsSlice';

interface Props {
  piece: Piece;
  /** Called before the app moves to another tab. */
  onLeave: () => void;
}

export function PieceActions({ piece, onLeave }: Props): ReactElement {
  const navigation = useNavigation();
  const { openComposition } = useLibraryActions();
  const tuning = useAppSelector(selectTuning);

  const loadPiece = async (): Promise<void> => {
    if (await openComposition(arrangePiece(piece, tuning))) {
      onLeave();
      navigation.navigate('Compose');
    }
  };

  return (
    <View style={styles.row}>
      <Button size="small" label="Load into sequencer" onPress={loadPiece} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
