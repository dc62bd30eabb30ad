import type { Cycle } from '../cycle/cycleShape';
import { LANCARAN } from '../cycle/forms';
import type { Aside } from './classifyLines';
import { normalizeLine } from './normalizeLine';
import { findForm, type NotationHeader } from './notationHeader';
import type { MelodyLine } from './readMelodyLines';
import { mentionsRepeat } from './repeatSigns';

/** Returns a doubt about the first text that was set aside but may bear on the melody. */
export function findAsideDoubt(
  asides: readonly Aside[],
  lines: readonly MelodyLine[],
  cycle: Cycle,
): string | null {
  const hasBuka = asides.some(aside => aside.kind === 'buka');
  for (const { lineNumber, kind, text } of asides) {
    const isBeforeNotes = lineNumber < (lines.at(-1)?.lineNumber ?? 0);
    const isRepeated = lines.some(line => line.lineNumber === lineNumber && line.repeat);
    const isAmongNotes = isBeforeNotes && (kind === 'label' || kind === 'remark');
    const words = normalizeLine(text);

    if (isAmongNotes && !isRepeated && mentionsRepeat(words)) {
      return `Line ${lineNumber} may ask for a repeat, which Laras left out. To repeat notes, put 2x after them.`;
    }
    if (isAmongNotes && (findForm(text) ?? cycle) !== cycle) {
      return `Line ${lineNumber} names another form. Paste one piece at a time.`;
    }
    if (kind === 'title' && !hasBuka && !text.includes(':') && /\bbuk[ao]\b/.test(words)) {
      return `Line ${lineNumber} mentions a buka. If the first notes are one, put “Buka:” before them.`;
    }
  }
  return null;
}

/** A lancaran is often typed as its 8 notes a gongan, which would read as half a gongan. */
export function findOmittedRestsDoubt(
  lines: readonly MelodyLine[],
  { cycle, name = '' }: NotationHeader,
): string | null {
  const mayOmitRests =
    cycle === LANCARAN &&
    !/bubaran/i.test(name) &&
    lines.every(
      ({ beatCount, tokens }) =>
        beatCount === LANCARAN.beats / 2 && tokens.every(token => token.step && !token.stroke),
    );
  return mayOmitRests
    ? 'Laras plays two of these lines to each gong. If each line ends on a gong, put a dot before every note: .6.5 .3.2'
    : null;
}
