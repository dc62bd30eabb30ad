import { INSTRUMENTS, type InstrumentId } from '../../modules/instruments/instruments';
import { getKendhangStroke } from '../../modules/instruments/kendhang';
import type { Note } from '../../modules/instruments/note';
import { describeInstrumentNote } from '../../modules/instruments/samples';
import type { GridLayout } from './gridLayout';

const MIN_STROKE_NAME_WIDTH = 33;
const MAX_STROKE_FONT_SIZE = 13;

export function getDigitFontSize({ cellWidth, cellHeight }: GridLayout): number {
  return Math.min(cellHeight * 0.42, cellWidth * 1.1);
}

/** Returns a note's spoken name. It includes any abbreviation shown, for voice control. */
export function describeStepSymbol(
  instrument: InstrumentId,
  note: Note,
  { cellWidth }: GridLayout,
): string {
  if (INSTRUMENTS[instrument].hasSinglePitch) {
    return 'strike';
  }
  const name = describeInstrumentNote(instrument, note);
  return instrument === 'kendhang' && cellWidth < MIN_STROKE_NAME_WIDTH
    ? `${name}, ${getKendhangStroke(note.degree).symbol}`
    : name;
}

/** Returns a note as its player reads it: a digit or a drum stroke. null for a one-pitch gong. */
export function getStepSymbol(
  instrument: InstrumentId,
  note: Note,
  layout: GridLayout,
): { text: string; fontSize: number } | null {
  if (INSTRUMENTS[instrument].hasSinglePitch) {
    return null;
  }
  const fontSize = getDigitFontSize(layout);
  if (instrument !== 'kendhang') {
    return { text: String(note.degree), fontSize };
  }

  const { name, symbol } = getKendhangStroke(note.degree);
  const hasName = layout.cellWidth >= MIN_STROKE_NAME_WIDTH;
  const fittingSize = hasName ? layout.cellWidth / 3.5 : (layout.cellWidth * 1.5) / symbol.length;
  return {
    text: hasName ? name : symbol,
    fontSize: Math.min(fontSize, MAX_STROKE_FONT_SIZE, fittingSize),
  };
}
