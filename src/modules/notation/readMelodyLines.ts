import type { Aside, NotesLine } from './classifyLines';
import type { NotationHeader } from './notationHeader';
import type { NotationStyle } from './notationStyles';
import { applyModifier, tokenize, type Token } from './tokenize';

/** A buka is shorter than the shortest form's gongan. */
export const MAX_BUKA_BEAT_COUNT = 16;
const KENDHANG_ONLY_DEGREE = 8;

export interface MelodyLine extends NotesLine {
  /** Their durations are in beats. */
  readonly tokens: readonly Token[];
  readonly beatCount: number;
  readonly unreadableSymbols: readonly string[];
}

function countBeats(lines: readonly { beatCount: number }[]): number {
  return lines.reduce((sum, line) => sum + line.beatCount, 0);
}

function sumDurations(tokens: readonly Token[]): number {
  return tokens.reduce((sum, token) => sum + token.duration, 0);
}

function readLine(line: NotesLine, style: NotationStyle, header: NotationHeader): MelodyLine {
  const { tokens, unreadableSymbols } = tokenize(line.notes, style);
  for (const column of line.lowColumns) {
    const tokenAbove = [column, column - 1, column + 1]
      .map(nearby => tokens.find(token => token.step && token.column === nearby))
      .find(token => token !== undefined);
    if (!tokenAbove || !applyModifier(tokenAbove, { octaveShift: -1 })) {
      unreadableSymbols.push('~');
    }
  }
  if (
    header.voice.instrument !== 'kendhang' &&
    tokens.some(token => token.step?.degree === KENDHANG_ONLY_DEGREE)
  ) {
    unreadableSymbols.push(String(KENDHANG_ONLY_DEGREE));
  }

  const beatTokens = tokens.map(token => ({
    ...token,
    duration: token.duration / header.subdivision,
  }));
  return { ...line, tokens: beatTokens, beatCount: sumDurations(beatTokens), unreadableSymbols };
}

/** Divides a buka line after its gong, where the melody follows on the same line. */
function splitAfterBuka(line: MelodyLine): MelodyLine[] {
  const bukaLength = line.tokens.findIndex(token => token.stroke === 'gong') + 1;
  const melodyTokens = line.tokens.slice(bukaLength);
  if (!line.isBuka || bukaLength === 0 || !melodyTokens.some(token => token.step)) {
    return [line];
  }
  const bukaTokens = line.tokens.slice(0, bukaLength);
  return [
    { ...line, tokens: bukaTokens, beatCount: sumDurations(bukaTokens) },
    { ...line, isBuka: false, tokens: melodyTokens, beatCount: sumDurations(melodyTokens) },
  ];
}

/** Returns the lines labelled as buka, with those that continue one up to its gong. */
function findBukaLines(lines: readonly MelodyLine[]): MelodyLine[] {
  const startIndex = lines.findIndex(line => line.isBuka);
  const gongIndex = lines.findIndex(
    (line, index) => index >= startIndex && line.tokens.at(-1)?.stroke === 'gong',
  );
  const linesToGong = startIndex < 0 ? [] : lines.slice(startIndex, gongIndex + 1);
  const isContinued = countBeats(linesToGong) <= MAX_BUKA_BEAT_COUNT;
  return lines.filter(line => line.isBuka || (isContinued && linesToGong.includes(line)));
}

/** Reads the lines in one style, and sets the buka aside. */
export function readMelodyLines(
  notesLines: readonly NotesLine[],
  style: NotationStyle,
  header: NotationHeader,
): { lines: MelodyLine[]; bukaAsides: Aside[] } {
  const lines = notesLines.flatMap(line => splitAfterBuka(readLine(line, style, header)));
  const bukaLines = findBukaLines(lines);
  return {
    lines: lines.filter(line => !bukaLines.includes(line)),
    bukaAsides: bukaLines.map(({ lineNumber, text }) => ({ lineNumber, text, kind: 'buka' })),
  };
}
