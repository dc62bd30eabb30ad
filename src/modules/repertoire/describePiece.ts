import { PART_INSTRUMENTS, suggestBonangStyle } from '../arrangement/arrangeMelody';
import { describePart } from '../arrangement/describeParts';
import { findMissingDegrees, readMelody } from '../arrangement/melody';
import type { Composition } from '../composition/composition';
import type { Track } from '../composition/track';
import { TUNING_NAMES, type Tuning } from '../instruments/tuning';
import { parseSteps } from '../notation/parseSteps';
import { FORMS, getPieceTuning, type Piece } from './piece';

/** Returns "Pélog barang", or "Either tuning". */
export function describePieceTuning({ tuning, pathet }: Piece): string {
  return tuning === 'both' ? 'Either tuning' : `${TUNING_NAMES[tuning]} ${pathet}`;
}

/** Says what is lost when a piece plays in a tuning other than its own. */
export function describeForeignTuning(piece: Piece, tuning: Tuning): string {
  const missingDegrees = findMissingDegrees(parseSteps(piece.gongan.join(' ')), tuning);
  const origin = `This is a ${TUNING_NAMES[getPieceTuning(piece, tuning)]} piece.`;
  return missingDegrees.length === 0
    ? origin
    : `${origin} ${TUNING_NAMES[tuning]} has no ${missingDegrees.join(' or ')}, so those notes are silent.`;
}

/** Says what `track` plays in `composition`, which is the piece's arrangement. */
export function describePiecePart(piece: Piece, composition: Composition, track: Track): string {
  const [balungan] = composition.tracks;
  if (track === balungan) {
    return 'The balungan, or core melody. A gongan is one round of the cycle, ending on the gong.';
  }
  const melody = readMelody(balungan, piece.form.shape, composition.tuning)!;
  const instrument = PART_INSTRUMENTS.find(part => part === track.instrument)!;
  const strokeKey = instrument === 'kendhang' ? ': b is dha, p is dhung' : '';
  return `${describePart(melody, instrument, suggestBonangStyle(melody))}${strokeKey}.`;
}

export function describeArrangement({ form, buka }: Piece): string {
  return [
    'The arrangement and its tempo are ours: each part is derived from the melody by rule, where musicians would vary it.',
    buka !== null && 'We give the buka to the bonang.',
    form === FORMS.lancaran && 'The higher bonang simply doubles the lower one.',
    form === FORMS.ladrang
      ? 'The drum leaves out its two lightest strokes, which this set’s recordings lack.'
      : 'The great gong ends every cycle, where players often use the smaller gong suwukan until the last.',
  ]
    .filter(Boolean)
    .join(' ');
}
