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
  /** Called once the piece is open in Compose. */
  onLoad: () => void;
  onPractise: () => void;
}

export function PieceActions({ piece, onLoad, onPractise }: Props): ReactElement {
  const navigation = useNavigation();
  const { openComposition } = useLibraryActions();
  const tuning = useAppSelector(selectTuning);

  const loadPiece = async (): Promise<void> => {
    if (await openComposition(arrangePiece(piece, tuning))) {
      onLoad();
      navigation.navigate('Compose');
    }
  };

  return (
    <View style={styles.row}>
      <Button
        isSlow
        size="small"
        label="Load into sequencer"
        onPress={loadPiece}
        style={styles.button}
      />
      <Button size="small" label="Practise" onPress={onPractise} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
