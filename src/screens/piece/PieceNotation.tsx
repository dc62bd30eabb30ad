import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { KepatihanLegend } from '../../components/kepatihan/KepatihanLegend';
import { KepatihanView } from '../../components/kepatihan/KepatihanView';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { INSTRUMENTS } from '../../modules/instruments/instruments';
import { arrangePiece, parseBuka } from '../../modules/repertoire/arrangePiece';
import { describePiecePart } from '../../modules/repertoire/describePiece';
import type { Piece } from '../../modules/repertoire/piece';

interface Props {
  piece: Piece;
  position: PlaybackPosition;
  trackIndex: number;
  onTrackIndexChange: (trackIndex: number) => void;
  onLineChange: (windowY: number) => void;
}

/** The notation of any one part of the arrangement. */
export const PieceNotation = memo(function Notation(props: Props) {
  const { piece, position, trackIndex, onTrackIndexChange, onLineChange } = props;
  const composition = useMemo(() => arrangePiece(piece), [piece]);
  const buka = useMemo(() => parseBuka(piece), [piece]);
  const track = composition.tracks[trackIndex];

  return (
    <Card style={styles.card}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label="Part" style={styles.chips}>
          {composition.tracks.map(({ instrument }, index) => (
            <Chip
              key={instrument}
              label={INSTRUMENTS[instrument].name}
              isSelected={index === trackIndex}
              onPress={() => onTrackIndexChange(index)}
            />
          ))}
        </View>
      </ScrollView>
      <View style={styles.content}>
        <Text variant="detail" style={styles.description}>
          {describePiecePart(piece, composition, track)}
        </Text>
        <KepatihanView
          track={track}
          cycle={piece.form.shape}
          position={position}
          buka={buka}
          gonganLabels={piece.gonganLabels}
          onLineChange={onLineChange}
        />
        <View style={styles.divider} />
        <KepatihanLegend />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingHorizontal: 0, overflow: 'hidden' },
  chips: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  content: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  description: { paddingHorizontal: spacing.xs },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
});
