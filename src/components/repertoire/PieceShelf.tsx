import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutProvider';
import type { Piece } from '../../modules/repertoire/piece';
import { PIECES } from '../../modules/repertoire/pieces';
import { splitIntoChunks } from '../../utils/arrays';
import { SectionHeader } from '../SectionHeader';
import { spacing } from '../theme';
import { PieceCard } from './PieceCard';

/** Wider than any upright phone. */
const GRID_MIN_WIDTH = 460;
const FOUR_COLUMN_MIN_WIDTH = 680;

/** The Library's traditional section: a grid in a wide pane, else two tiles above a list. */
export const PieceShelf = memo(function Shelf() {
  const navigation = useNavigation();
  const { width } = useLayout();
  const openPiece = useCallback(
    (piece: Piece) =>
      navigation.navigate('Library', { screen: 'Piece', params: { pieceId: piece.id } }),
    [navigation],
  );

  const columnCount = width >= FOUR_COLUMN_MIN_WIDTH ? 4 : 2;
  const tileCount = width >= GRID_MIN_WIDTH ? PIECES.length : columnCount;
  return (
    <View style={styles.shelf}>
      <SectionHeader title="Traditional pieces" />
      {splitIntoChunks(PIECES.slice(0, tileCount), columnCount).map(pieces => (
        <View key={pieces[0].id} style={styles.gridRow}>
          {pieces.map(piece => (
            <PieceCard key={piece.id} piece={piece} isTile onPress={openPiece} />
          ))}
        </View>
      ))}
      {PIECES.slice(tileCount).map(piece => (
        <PieceCard key={piece.id} piece={piece} isTile={false} onPress={openPiece} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  shelf: { gap: spacing.sm },
  gridRow: { flexDirection: 'row', gap: spacing.sm },
});
