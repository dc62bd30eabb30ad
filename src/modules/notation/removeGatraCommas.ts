import { GATRA_BEAT_COUNT } from '../arrangement/gatra';
import { joinMelodyNotes, type NotesLine } from './classifyLines';
import { FIELD_NAMES } from './notationHeader';

/** The degrees that a balungan commonly plays in the low octave. */
const LOW_DEGREES = '567';

/** Whether a comma ends each gatra of the line, except perhaps the last, and stands nowhere else. */
function isDividedByCommas({ notes }: NotesLine): boolean {
  const groups = notes.replace(/,\s*$/, '').split(',');
  return (
    groups.length > 1 &&
    groups.every(group => group.match(/[\d.!i-]/g)?.length === GATRA_BEAT_COUNT) &&
    !/,[)\]]/.test(notes)
  );
}

/** Whether the commas follow only degrees that are often low, and those wherever they occur. */
function hasConsistentLowNotes(melodyText: string): boolean {
  return [...melodyText.matchAll(/(.),/g)].every(
    ([, symbol]) => LOW_DEGREES.includes(symbol) && !new RegExp(`${symbol}(?!,)`).test(melodyText),
  );
}

/**
 * A comma lowers the note before it, but people also type one between gatra. This removes them
 * where every line is divided so. The text that Laras prints, which names its instrument, never is.
 */
export function removeGatraCommas(
  lines: readonly NotesLine[],
  headerLines: readonly string[],
): readonly NotesLine[] {
  const areSeparators =
    !headerLines.some(line => line.startsWith(`${FIELD_NAMES.instrument}:`)) &&
    lines.every(line => line.isBuka || isDividedByCommas(line)) &&
    !hasConsistentLowNotes(joinMelodyNotes(lines));
  return areSeparators
    ? lines.map(line => ({ ...line, notes: line.notes.replace(/,/g, ' ') }))
    : lines;
}
