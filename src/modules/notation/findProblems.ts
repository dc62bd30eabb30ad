import { formatCount } from '../../utils/text';
import { GATRA_BEAT_COUNT } from '../arrangement/gatra';
import { MAX_COMPOSITION_BEAT_COUNT } from '../composition/composition';
import { getBeatStrokes, type Cycle } from '../cycle/cycleShape';
import { findBuiltinShape } from '../cycle/forms';
import { joinMelodyNotes, type NotesLine } from './classifyLines';
import { getEndBeat, getLastGonganLines, placeTokens, type PlacedLine } from './placeLines';
import { MAX_BUKA_BEAT_COUNT, type MelodyLine } from './readMelodyLines';

const SHORTEST_DURATION = 0.25;

export const TOO_MANY_BEATS_PROBLEM = `This is more than ${MAX_COMPOSITION_BEAT_COUNT} beats, the longest that a composition can be. Paste one section at a time.`;

/** Whether the digits alone pass the beat limit in every style, so that none needs to be tried. */
export function hasTooManyNotes(lines: readonly NotesLine[], subdivision: number): boolean {
  const text = joinMelodyNotes(lines);
  const notesPerBeat = /[jk]/.test(text) ? 1 / SHORTEST_DURATION : subdivision;
  return (
    text.replace(/\D/g, '').length >
    (MAX_COMPOSITION_BEAT_COUNT + MAX_BUKA_BEAT_COUNT) * notesPerBeat
  );
}

function describeCycle(cycle: Cycle): string {
  return findBuiltinShape(cycle)?.name ?? 'this cycle';
}

function describeLength(line: MelodyLine): string {
  return `Line ${line.lineNumber} has ${formatCount(line.beatCount, 'beat')}`;
}

/** Returns what is wrong within single lines, in the user's words. */
export function findLineProblems(lines: readonly MelodyLine[], cycle: Cycle): string[] {
  return lines.flatMap(line => {
    if (line.unreadableSymbols.length > 0) {
      return `Line ${line.lineNumber}: Laras cannot read “${line.unreadableSymbols[0]}” here. Write notes as 1 to 7 and rests as dots.`;
    }
    if (line.tokens.some(token => token.duration < SHORTEST_DURATION)) {
      return `Line ${line.lineNumber} has more than 4 notes in a beat, which is the most that Laras plays.`;
    }
    if (cycle.beats % GATRA_BEAT_COUNT === 0 && line.beatCount % GATRA_BEAT_COUNT !== 0) {
      return `${describeLength(line)}, but a gatra (group) needs 4. Look for a missing or extra note or dot.`;
    }
    return [];
  });
}

/** Returns the one of `suspects` whose length is rarest in the text; of equals, the shortest. */
function findOddLine(suspects: readonly PlacedLine[], lines: readonly PlacedLine[]): PlacedLine {
  const countEquals = (line: PlacedLine): number =>
    lines.filter(other => other.beatCount === line.beatCount).length;
  return [...suspects]
    .reverse()
    .sort((a, b) => countEquals(a) - countEquals(b) || a.beatCount - b.beatCount)[0];
}

/** Whether a gongan ends inside the line, with neither a gong mark nor whole gongan to say so. */
function crossesGongan(line: PlacedLine, cycle: Cycle): boolean {
  const offset = line.startBeat % cycle.beats;
  const isWholeGongan = offset === 0 && line.beatCount % cycle.beats === 0;
  const hasInnerGong = line.tokens.slice(0, -1).some(token => token.stroke === 'gong');
  return offset + line.beatCount > cycle.beats && !isWholeGongan && !hasInnerGong;
}

/** Returns the first reason why the lines do not divide into gongan of `cycle`, or null. */
export function findGonganProblem(lines: readonly PlacedLine[], cycle: Cycle): string | null {
  if (getEndBeat(lines) > MAX_COMPOSITION_BEAT_COUNT) {
    return TOO_MANY_BEATS_PROBLEM;
  }

  const crossingIndex = lines.findIndex(line => crossesGongan(line, cycle));
  const linesRead = crossingIndex < 0 ? lines : lines.slice(0, crossingIndex + 1);
  const strokes = getBeatStrokes(cycle);
  const strayGong = placeTokens(linesRead).find(
    token => token.stroke === 'gong' && strokes[Math.floor(token.beat) % cycle.beats] !== 'gong',
  );
  if (strayGong) {
    const beat = (Math.floor(strayGong.beat) % cycle.beats) + 1;
    return `Line ${strayGong.lineNumber}: the gong falls on beat ${beat}, but ${describeCycle(cycle)} has it on beat ${strokes.lastIndexOf('gong') + 1}. Check the beats before it, or choose another form.`;
  }

  if (crossingIndex >= 0 || getEndBeat(lines) % cycle.beats !== 0) {
    const oddLine = findOddLine(getLastGonganLines(linesRead, cycle.beats), lines);
    return `${describeLength(oddLine)}, so its gongan (gong cycle) does not come to the ${cycle.beats} beats of ${describeCycle(cycle)}. Add what is missing, or choose another form.`;
  }
  return null;
}
