import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PlayButton } from '../../components/PlayButton';
import { spacing } from '../../components/theme';
import { useAppSelector } from '../../context/store';
import { TUNING_NAMES } from '../../modules/instruments/tuning';
import { getPieceTuning, type Piece } from '../../modules/repertoire/piece';
import { describeForeignTuning } from '../../modules/repertoire/describePiece';
import { selectTuning } from '../../modules/settings/settingsSlice';
import type { PiecePlayer } from './usePiecePlayer';

interface Props {
  piece: Piece;
  player: PiecePlayer;
}

export function ListenBar({ piece, player }: Props): ReactElement {
  const currentTuning = useAppSelector(selectTuning);
  const pieceTuning = getPieceTuning(piece, currentTuning);

  if (player.status === 'stopped') {
    return <Button variant="primary" icon={Play} label="Listen" onPress={player.listen} />;
  }
  return (
    <View style={styles.bar}>
      {pieceTuning !== currentTuning && (
        <Notice
          text={describeForeignTuning(piece, currentTuning)}
          action={{ label: `Use ${TUNING_NAMES[pieceTuning]}`, onPress: player.restoreTuning }}
        />
      )}
      <View style={styles.row}>
        <PlayButton status={player.status} subject={piece.name} size={50} onPress={player.stop} />
        <Button
          label={player.isFinishing ? 'Finishing at the gong' : 'Finish at the next gong'}
          isBusy={player.isFinishing}
          disabled={player.status === 'loading'}
          onPress={player.finish}
          style={styles.finish}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  finish: { flex: 1, paddingHorizontal: spacing.md },
});
