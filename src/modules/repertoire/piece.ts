import type { CycleShape } from '../cycle/cycleShape';
import { LADRANG, LANCARAN } from '../cycle/forms';
import type { Tuning } from '../instruments/tuning';
import type { Source } from './sources';

export interface Form {
  readonly name: string;
  readonly shape: CycleShape;
  readonly tempo: number;
}

export const FORMS = {
  lancaran: { name: 'Lancaran', shape: LANCARAN, tempo: 160 },
  bubaran: { name: 'Bubaran', shape: LANCARAN, tempo: 100 },
  ladrang: { name: 'Ladrang', shape: LADRANG, tempo: 72 },
} as const satisfies Record<string, Form>;

/** A traditional piece, as it is written. `arrangePiece` gives it an ensemble. */
export interface Piece {
  readonly id: string;
  readonly name: string;
  readonly form: Form;
  readonly tuning: Tuning | 'both';
  /** The mode, where the sources name one. */
  readonly pathet: string | null;
  /** A few words for the Library. */
  readonly tagline: string;
  /** The opening solo, in the notation that `parseSteps` reads. null if no source gives it. */
  readonly buka: string | null;
  /** The balungan, one string per gongan. */
  readonly gongan: readonly string[];
  readonly gonganLabels?: readonly string[];
  /** Whether a performance plays the first gongan twice before it goes on. */
  readonly repeatsFirstGongan?: boolean;
  /** Paragraphs about the piece. */
  readonly context: readonly string[];
  /** What is uncertain in this version, or chosen by us. */
  readonly editorialNote: string;
  readonly sources: readonly Source[];
}

/** Returns the tuning that a piece is played in. One that suits both keeps `currentTuning`. */
export function getPieceTuning(piece: Piece, currentTuning: Tuning): Tuning {
  return piece.tuning === 'both' ? currentTuning : piece.tuning;
}
