import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { getFinalNote } from '../../modules/repertoire/arrangePiece';
import type { Piece } from '../../modules/repertoire/piece';
import { NoteLabel } from '../NoteLabel';
import { colors, radii } from '../theme';
import { MiniWheel } from '../wheel/MiniWheel';

interface Props {
  piece: Piece;
  size: number;
  position?: PlaybackPosition;
}

/** A piece's emblem: its cycle, round the note on its last gong. */
export function PieceWheel({ piece, size, position }: Props): ReactElement {
  return (
    <View aria-hidden>
      <MiniWheel cycle={piece.form.shape} size={size} position={position} />
      <View style={[styles.center, { width: size, height: size }]}>
        <View style={[styles.hub, { width: size * 0.42, height: size * 0.42 }]}>
          <NoteLabel note={getFinalNote(piece)} fontSize={size * 0.2} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  hub: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
});
