import { arrangeMelody } from '../arrangement/arrangeMelody';
import { readMelody } from '../arrangement/melody';
import { createComposition, type Composition } from '../composition/composition';
import { createTrack, type Step } from '../composition/track';
import type { Note } from '../instruments/note';
import { TUNING_NAMES, type Tuning } from '../instruments/tuning';
import { parseSteps } from '../notation/parseSteps';
import { getPieceTuning, type Piece } from './piece';
import { PIECES } from './pieces';

/** Returns "Lancaran Kebo Giro". A piece that we have in both tunings also names its tuning. */
function getCompositionName(piece: Piece): string {
  if (piece.tuning === 'both') {
    return piece.name;
  }
  const hasNamesake = PIECES.some(other => other.id !== piece.id && other.name === piece.name);
  const suffix = hasNamesake ? `, ${TUNING_NAMES[piece.tuning]}` : '';
  return `${piece.form.name} ${piece.name}${suffix}`;
}

/**
 * Returns a new composition of the piece for the full ensemble, with the saron's balungan first.
 * Its shape is `piece.form.shape`. `currentTuning` matters only to a piece that suits both.
 */
export function arrangePiece(piece: Piece, currentTuning: Tuning = 'pelog'): Composition {
  const { shape, tempo } = piece.form;
  const tuning = getPieceTuning(piece, currentTuning);
  const saron = createTrack('saron', parseSteps(piece.gongan.join(' ')));
  return createComposition(shape, {
    name: getCompositionName(piece),
    tuning,
    tempo,
    gonganCount: piece.gongan.length,
    tracks: [saron, ...arrangeMelody(readMelody(saron, shape, tuning)!)],
    source: 'traditional',
  });
}

export function parseBuka(piece: Piece): Step[] | null {
  return piece.buka === null ? null : parseSteps(piece.buka);
}

/** Returns the note on the piece's last gong. */
export function getFinalNote(piece: Piece): Note {
  return parseSteps(piece.gongan.at(-1)!).at(-1)!;
}
