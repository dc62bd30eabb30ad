import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieceBackdrop } from '../../components/repertoire/PieceBackdrop';
import { PieceWheel } from '../../components/repertoire/PieceWheel';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../components/theme';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { describePieceTuning } from '../../modules/repertoire/describePiece';
import type { Piece } from '../../modules/repertoire/piece';

interface Props {
  piece: Piece;
  position: PlaybackPosition;
  wheelSize: number;
}

export function PieceHero({ piece, position, wheelSize }: Props): ReactElement {
  const { name, shape, tempo } = piece.form;
  return (
    <View style={styles.hero}>
      <PieceBackdrop piece={piece} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="overline" color={colors.accent}>
            {name}
          </Text>
          <Text
            variant="title"
            role="heading"
            maxFontSizeMultiplier={1.2}
            style={wheelSize < 100 && styles.compactTitle}
          >
            {piece.name}
          </Text>
          <Text variant="detail">{describePieceTuning(piece)}</Text>
          <Text variant="caption" color={colors.secondaryText}>
            {shape.beats}-beat cycle · {tempo} BPM
          </Text>
        </View>
        <PieceWheel piece={piece} size={wheelSize} position={position} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  texts: { flex: 1, gap: 2 },
  compactTitle: { fontSize: 23, lineHeight: 30 },
});
