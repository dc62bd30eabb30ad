import { MAX_COMPOSITION_BEAT_COUNT } from '../composition/composition';
import type { MelodyLine } from './readMelodyLines';
import type { Token } from './tokenize';

export interface PlacedLine extends MelodyLine {
  readonly startBeat: number;
}

export interface PlacedToken extends Token {
  readonly beat: number;
  readonly lineNumber: number;
}

export function getEndBeat(lines: readonly PlacedLine[]): number {
  const lastLine = lines.at(-1);
  return lastLine ? lastLine.startBeat + lastLine.beatCount : 0;
}

/** Returns the lines from the last one that starts a gongan. */
export function getLastGonganLines(
  lines: readonly PlacedLine[],
  cycleBeatCount: number,
): PlacedLine[] {
  const startsGongan = lines.map(line => line.startBeat % cycleBeatCount === 0);
  return lines.slice(startsGongan.lastIndexOf(true));
}

/**
 * Gives each line its position, writing out the repeats. A repeat sign at the end of a gongan
 * repeats all of that gongan's lines. Stops once the melody is longer than a composition can be.
 */
export function placeLines(lines: readonly MelodyLine[], cycleBeatCount: number): PlacedLine[] {
  const placedLines: PlacedLine[] = [];
  const hasRoom = (): boolean => getEndBeat(placedLines) <= MAX_COMPOSITION_BEAT_COUNT;
  const placeLine = (line: MelodyLine): void => {
    placedLines.push({ ...line, startBeat: getEndBeat(placedLines) });
  };
  let bracketIndex = 0;

  for (const line of lines) {
    if (!hasRoom()) {
      break;
    }
    if (line.notes.includes('[')) {
      bracketIndex = placedLines.length;
    }
    placeLine(line);
    if (!line.repeat) {
      continue;
    }

    let repeatedLines = placedLines.slice(-1);
    if (line.repeat.isBracketed) {
      repeatedLines = placedLines.slice(bracketIndex);
    } else if (getEndBeat(placedLines) % cycleBeatCount === 0) {
      repeatedLines = getLastGonganLines(placedLines, cycleBeatCount);
    }
    for (let count = 1; count < line.repeat.count && hasRoom(); count++) {
      repeatedLines.forEach(placeLine);
    }
  }
  return placedLines;
}

export function placeTokens(lines: readonly PlacedLine[]): PlacedToken[] {
  return lines.flatMap(({ tokens, startBeat, lineNumber }) => {
    let nextBeat = startBeat;
    return tokens.map(token => {
      const beat = nextBeat;
      nextBeat += token.duration;
      return { ...token, beat, lineNumber };
    });
  });
}
