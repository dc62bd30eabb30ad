import { createRests, SUBDIVISIONS, type Step, type Subdivision } from '../composition/track';
import type { Cycle } from '../cycle/cycleShape';
import { LANCARAN } from '../cycle/forms';
import { TUNING_DEGREES, type Tuning } from '../instruments/tuning';
import { classifyLines, type Aside, type NotesLine } from './classifyLines';
import { findCandidateStyles } from './findCandidateStyles';
import { findAsideDoubt, findOmittedRestsDoubt } from './findDoubts';
import {
  findGonganProblem,
  findLineProblems,
  hasTooManyNotes,
  TOO_MANY_BEATS_PROBLEM,
} from './findProblems';
import { inferCycle } from './inferCycle';
import { readHeader, type NotationHeader } from './notationHeader';
import type { NotationStyle } from './notationStyles';
import { getEndBeat, placeLines, placeTokens, type PlacedToken } from './placeLines';
import { readMelodyLines, type MelodyLine } from './readMelodyLines';
import { removeGatraCommas } from './removeGatraCommas';

export const MAX_NOTATION_LENGTH = 20_000;

/** What the user chose in the preview, in place of the title or a guess. */
export interface NotationChoices {
  readonly cycle?: Cycle;
  readonly tuning?: Tuning;
  readonly style?: NotationStyle;
}

export interface Melody {
  readonly steps: readonly Step[];
  readonly subdivision: Subdivision;
}

export interface NotationReading {
  readonly header: NotationHeader;
  readonly cycle: Cycle;
  readonly tuning: Tuning;
  readonly style: NotationStyle;
  /** null if there are problems. */
  readonly melody: Melody | null;
  readonly problems: readonly string[];
  /** What the user should confirm although the text was read. */
  readonly doubts: readonly string[];
  /** The styles that read the text without a problem, one for each length that they give. */
  readonly possibleStyles: readonly NotationStyle[];
  readonly asides: readonly Aside[];
}

interface Attempt {
  readonly style: NotationStyle;
  readonly cycle: Cycle;
  readonly lines: readonly MelodyLine[];
  readonly tokens: readonly PlacedToken[];
  readonly beatCount: number;
  readonly problems: readonly string[];
  /** Lower is a better fit: an unknown symbol counts far more than a miscounted line. */
  readonly penalty: number;
  readonly bukaAsides: readonly Aside[];
}

const UNREADABLE_SYMBOL_PENALTY = 1000;
const TOO_LONG_PROBLEM = 'This is more than 20,000 characters. Paste one piece at a time.';
const UNMARKED_GONGS_DOUBT =
  'The gong marks are further apart than in any form that Laras knows, so it adds gongs between them. Name the form to confirm.';
const NO_MELODY_PROBLEM = 'No melody found. Write notes as 1 to 7 and rests as dots: .6.5 .3.2';

function attemptStyle(
  notesLines: readonly NotesLine[],
  style: NotationStyle,
  header: NotationHeader,
  chosenCycle: Cycle | undefined,
): Attempt {
  const { lines, bukaAsides } = readMelodyLines(notesLines, style, header);
  const cycle = chosenCycle ?? (lines.length > 0 ? inferCycle(lines) : LANCARAN);
  const placedLines = placeLines(lines, cycle.beats);
  const beatCount = getEndBeat(placedLines);

  const problems = findLineProblems(lines, cycle);
  const symbolCount = lines.reduce((sum, line) => sum + line.unreadableSymbols.length, 0);
  const penalty = symbolCount * UNREADABLE_SYMBOL_PENALTY + problems.length * 2;
  const gonganProblem = beatCount === 0 ? NO_MELODY_PROBLEM : findGonganProblem(placedLines, cycle);
  const attempt = { style, cycle, lines, tokens: placeTokens(placedLines), beatCount, bukaAsides };
  return problems.length === 0 && gonganProblem
    ? { ...attempt, problems: [gonganProblem], penalty: 1 }
    : { ...attempt, problems, penalty };
}

function createMelody({ tokens, beatCount }: Attempt): Melody {
  const subdivision = SUBDIVISIONS.find(count =>
    tokens.every(token => Number.isInteger(token.duration * count)),
  )!;
  const steps = createRests(beatCount * subdivision);
  for (const token of tokens) {
    steps[token.beat * subdivision] = token.step;
  }
  return { steps, subdivision };
}

/** Returns the first note that only pélog has. */
function findPelogNote(tokens: readonly PlacedToken[], header: NotationHeader): PlacedToken | null {
  const isDrum = header.voice.instrument === 'kendhang';
  return (
    tokens.find(({ step }) => !isDrum && step && !TUNING_DEGREES.slendro.includes(step.degree)) ??
    null
  );
}

function findPossibleStyles(attempts: readonly Attempt[]): NotationStyle[] {
  const cleanAttempts = attempts.filter(
    ({ penalty, style }) => penalty === 0 && !style.isLastResort,
  );
  return cleanAttempts
    .filter(
      attempt => attempt === cleanAttempts.find(other => other.beatCount === attempt.beatCount),
    )
    .map(attempt => attempt.style);
}

function hasUnmarkedGongs({ tokens, beatCount, cycle }: Attempt): boolean {
  const gongCount = tokens.filter(token => token.stroke === 'gong').length;
  return gongCount > 0 && gongCount < beatCount / cycle.beats;
}

function describeAmbiguity([first, second]: readonly NotationStyle[]): string {
  return `This can be read in two ways, with different lengths: “${first.name}” or “${second.name}”.`;
}

function describeSilentNote({ lineNumber, step }: PlacedToken): string {
  return `Line ${lineNumber} has a ${step?.degree}, which is silent in Sléndro.`;
}

/** Reads typed kepatihan. It tries every style and keeps the one that gives whole gongan. */
export function readNotation(text: string, choices: NotationChoices = {}): NotationReading {
  const isTooLong = text.length > MAX_NOTATION_LENGTH;
  const { notesLines, asides, headerLines } = classifyLines(isTooLong ? '' : text);
  const header = readHeader(headerLines);
  const knownCycle = choices.cycle ?? header.cycle;

  const refusal =
    (isTooLong && TOO_LONG_PROBLEM) ||
    (hasTooManyNotes(notesLines, header.subdivision) && TOO_MANY_BEATS_PROBLEM);
  const linesToRead = refusal ? [] : removeGatraCommas(notesLines, headerLines);

  const attempts = findCandidateStyles(linesToRead).map(style =>
    attemptStyle(linesToRead, style, header, knownCycle),
  );
  const possibleStyles = findPossibleStyles(attempts);
  const best =
    attempts.find(({ style }) => style === choices.style && possibleStyles.includes(style)) ??
    attempts.reduce((first, second) => (second.penalty < first.penalty ? second : first));
  const problems = refusal ? [refusal] : best.problems;

  const pelogNote = findPelogNote(best.tokens, header);
  const tuning = choices.tuning ?? header.tuning ?? (pelogNote ? 'pelog' : 'slendro');
  const allAsides = [...asides, ...best.bukaAsides].sort((a, b) => a.lineNumber - b.lineNumber);
  const doubts = [
    possibleStyles.length > 1 && !choices.style ? describeAmbiguity(possibleStyles) : null,
    !knownCycle && hasUnmarkedGongs(best) ? UNMARKED_GONGS_DOUBT : null,
    tuning === 'slendro' && pelogNote ? describeSilentNote(pelogNote) : null,
    findOmittedRestsDoubt(best.lines, header),
    findAsideDoubt(allAsides, best.lines, header.cycle ?? best.cycle),
  ].filter(doubt => doubt !== null);

  return {
    header,
    cycle: best.cycle,
    tuning,
    style: best.style,
    melody: problems.length === 0 ? createMelody(best) : null,
    problems,
    doubts: problems.length === 0 ? doubts : [],
    possibleStyles,
    asides: allAsides,
  };
}
