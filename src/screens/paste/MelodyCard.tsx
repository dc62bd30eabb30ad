import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { KepatihanView } from '../../components/kepatihan/KepatihanView';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { MiniWheel } from '../../components/wheel/MiniWheel';
import { usePlaybackPosition } from '../../context/usePlaybackPosition';
import { INSTRUMENTS } from '../../modules/instruments/instruments';
import type { CompositionWithShape } from '../../modules/library/schemas';

interface Props {
  record: CompositionWithShape;
  sourceId: string;
}

/** The melody as it was read. */
export const MelodyCard = memo(function Melody({ record, sourceId }: Props) {
  const { composition, cycleShape } = record;
  const [track] = composition.tracks;
  const position = usePlaybackPosition(sourceId);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <MiniWheel cycle={cycleShape} size={48} position={position} />
        <View style={styles.titles}>
          <Text variant="heading" role="heading" numberOfLines={2}>
            {composition.name}
          </Text>
          <Text variant="caption" color={colors.secondaryText}>
            {INSTRUMENTS[track.instrument].name} · {composition.gonganCount} gongan (gong{' '}
            {composition.gonganCount === 1 ? 'cycle' : 'cycles'}) of {cycleShape.beats} beats
          </Text>
        </View>
      </View>
      <KepatihanView track={track} cycle={cycleShape} position={position} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
