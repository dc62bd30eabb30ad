import { joinMelodyNotes, type NotesLine } from './classifyLines';
import { NOTATION_STYLES, type NotationStyle } from './notationStyles';
import { isSeparator } from './tokenize';

/**
 * Returns the styles worth trying: those that know every symbol of the melody, or all if none does.
 * Of styles that give those symbols the same meanings, only the first is kept.
 */
export function findCandidateStyles(lines: readonly NotesLine[]): NotationStyle[] {
  const melodyText = joinMelodyNotes(lines);
  const symbols = [...new Set(melodyText)].filter(symbol => !isSeparator(symbol));

  const candidates = NOTATION_STYLES.map(style => {
    const meanings = symbols.map(symbol => ({
      step: style.steps[symbol],
      prefix: style.prefixes[symbol],
      suffix: style.suffixes[symbol],
    }));
    const knowsAll = meanings.every(
      ({ step, prefix, suffix }) => step !== undefined || prefix || suffix,
    );
    return { style, knowsAll, meaningsKey: JSON.stringify(meanings) };
  });
  const hasCompleteStyle = candidates.some(candidate => candidate.knowsAll);

  return candidates
    .filter(candidate => candidate.knowsAll || !hasCompleteStyle)
    .filter(
      candidate =>
        candidate === candidates.find(other => other.meaningsKey === candidate.meaningsKey),
    )
    .map(candidate => candidate.style);
}
