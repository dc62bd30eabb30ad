import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { getFinalNote } from '../../modules/repertoire/arrangePiece';
import type { Piece } from '../../modules/repertoire/piece';
import { NoteLabel } from '../NoteLabel';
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
        <NoteLabel note={getFinalNote(piece)} fontSize={size * 0.24} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
