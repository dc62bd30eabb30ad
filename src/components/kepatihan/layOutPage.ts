import { createRange } from '../../utils/arrays';
import { getRhythm } from './beams';
import { getStepX, type Metrics } from './metrics';
import type { Section } from './pages';
import { describePhrase, splitPhrase, type Phrase } from './phrase';

export const SECTION_PADDING = 4;
/** The cursor has one position for each step of the finest subdivision. */
export const TICKS_PER_BEAT = 4;

export interface SectionLayout extends Section {
  readonly description: string;
  readonly lines: readonly Phrase[];
  readonly metrics: Metrics;
}

/** The centre of the symbol that sounds at each tick from `startBeat`. */
export interface CursorPath {
  readonly startBeat: number;
  readonly xs: readonly number[];
  readonly ys: readonly number[];
}

/** Returns, for each tick of a line, the x of the last symbol written at or before it. */
function getTickXs(line: Phrase, metrics: Metrics): number[] {
  const { steps, strokes, subdivision } = line;
  return strokes.flatMap((_, beatIndex) => {
    const { writtenIndexes } = getRhythm(steps, beatIndex * subdivision, subdivision);
    return createRange(TICKS_PER_BEAT).map(tickIndex => {
      const stepPosition = (beatIndex + tickIndex / TICKS_PER_BEAT) * subdivision;
      return getStepX(line, metrics, writtenIndexes.filter(index => index <= stepPosition).at(-1)!);
    });
  });
}

/** Stacks consecutive sections, each under its label, in lines of `gatraCount` gatra. */
export function layOutPage(
  sections: readonly Section[],
  fitPhrase: (phrase: Phrase) => { gatraCount: number; metrics: Metrics },
  labelHeight: number,
): { sections: SectionLayout[]; cursorPath: CursorPath } {
  const xs: number[] = [];
  const ys: number[] = [];
  let top = 0;

  const layouts = sections.map(section => {
    const { gatraCount, metrics } = fitPhrase(section.phrase);
    const lines = splitPhrase(section.phrase, gatraCount);
    top += SECTION_PADDING + (section.label === null ? 0 : labelHeight);
    for (const line of lines) {
      for (const x of getTickXs(line, metrics)) {
        xs.push(x);
        ys.push(top + metrics.noteY);
      }
      top += metrics.height;
    }
    top += SECTION_PADDING;
    return { ...section, description: describePhrase(section.phrase), lines, metrics };
  });
  return { sections: layouts, cursorPath: { startBeat: sections[0].phrase.startBeat, xs, ys } };
}
