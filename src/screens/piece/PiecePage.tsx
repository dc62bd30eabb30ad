import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../components/theme';
import { useLayout } from '../../context/LayoutProvider';
import type { Piece } from '../../modules/repertoire/piece';
import { clamp } from '../../utils/math';
import { ListenBar } from './ListenBar';
import { PieceActions } from './PieceActions';
import { PieceArticle } from './PieceArticle';
import { PieceHero } from './PieceHero';
import { PieceNotation } from './PieceNotation';
import { useLineFollower } from './useLineFollower';
import { usePiecePlayer } from './usePiecePlayer';

const TWO_COLUMN_MIN_WIDTH = 700;

interface Props {
  piece: Piece;
  onPractise: () => void;
}

/** One column above a pinned Listen bar, or the text beside the notation. */
export function PiecePage({ piece, onPractise }: Props): ReactElement {
  const { width, isShort } = useLayout();
  const player = usePiecePlayer(piece);
  const { scrollViewProps, followLine } = useLineFollower(player.status === 'playing');
  const [trackIndex, setTrackIndex] = useState(0);

  const hasTwoColumns = width >= TWO_COLUMN_MIN_WIDTH;
  const columnWidth = hasTwoColumns ? width / 2 : width;
  const wheelSize = isShort ? 96 : clamp(Math.round(columnWidth * 0.3), 88, 180);

  const hero = <PieceHero piece={piece} position={player.position} wheelSize={wheelSize} />;
  const listenBar = <ListenBar piece={piece} player={player} />;
  const actions = <PieceActions piece={piece} onLoad={player.stop} onPractise={onPractise} />;
  const article = <PieceArticle piece={piece} />;
  const notation = (
    <PieceNotation
      piece={piece}
      position={player.position}
      trackIndex={trackIndex}
      onTrackIndexChange={setTrackIndex}
      onLineChange={followLine}
    />
  );

  if (hasTwoColumns) {
    return (
      <View style={styles.columns}>
        <ScrollView style={styles.column} contentContainerStyle={styles.content}>
          {hero}
          {listenBar}
          {actions}
          {article}
        </ScrollView>
        <ScrollView
          {...scrollViewProps}
          style={styles.column}
          contentContainerStyle={[styles.content, styles.right]}
        >
          {notation}
        </ScrollView>
      </View>
    );
  }
  return (
    <>
      <ScrollView {...scrollViewProps} contentContainerStyle={styles.content}>
        {hero}
        {actions}
        {notation}
        {article}
      </ScrollView>
      <View style={styles.footer}>{listenBar}</View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  right: { paddingLeft: 0 },
  footer: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
});
