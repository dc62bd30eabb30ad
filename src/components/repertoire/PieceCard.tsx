import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describePieceTuning } from '../../modules/repertoire/describePiece';
import type { Piece } from '../../modules/repertoire/piece';
import { Text } from '../Text';
import { colors, radii, spacing } from '../theme';
import { Touchable } from '../Touchable';
import { MiniWheel } from '../wheel/MiniWheel';
import { PieceBackdrop } from './PieceBackdrop';

interface Props {
  piece: Piece;
  /** A tile stands in a grid row; otherwise the card is a row of a list. */
  isTile: boolean;
  onPress: (piece: Piece) => void;
}

export const PieceCard = memo(function Card({ piece, isTile, onPress }: Props) {
  const details = `${piece.form.name} · ${describePieceTuning(piece)}`;
  const touchableProps = {
    label: (isTile ? [piece.name, piece.tagline, details] : [piece.name, details]).join(', '),
    isSlow: true,
    onPress: () => onPress(piece),
  };

  if (isTile) {
    return (
      <Touchable {...touchableProps} style={[styles.card, styles.tile]}>
        <PieceBackdrop piece={piece} />
        <View style={styles.tileContent}>
          <MiniWheel cycle={piece.form.shape} size={112} />
          <Text variant="heading" maxFontSizeMultiplier={1.2} style={styles.tileTitle}>
            {piece.name}
          </Text>
          <Text variant="caption">{piece.tagline}</Text>
          <Text variant="caption" color={colors.secondaryText}>
            {details}
          </Text>
        </View>
      </Touchable>
    );
  }
  return (
    <Touchable {...touchableProps} style={[styles.card, styles.row]}>
      <MiniWheel cycle={piece.form.shape} size={56} />
      <View style={styles.rowTexts}>
        <Text variant="strong">{piece.name}</Text>
        <Text variant="caption" color={colors.secondaryText}>
          {details}
        </Text>
      </View>
      <ChevronRight size={18} color={colors.secondaryText} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  tile: { flex: 1 },
  tileContent: { gap: 2, padding: spacing.md },
  tileTitle: { marginTop: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  rowTexts: { flex: 1, gap: 2 },
});
