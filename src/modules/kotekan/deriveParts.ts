import { fillRests } from '../composition/balungan';
import { createRests, type Step, type Subdivision } from '../composition/track';
import type { Tuning } from '../instruments/tuning';
import { getImbalFigure } from './imbalFigure';
import type { Part, Technique } from './pattern';
import { getTone, selectToneSet, type ToneSet } from './toneSet';

const FIGURE_STROKE_COUNT = 8;

type PartSteps = Record<Part, readonly Step[]>;

/** Both parts, one step per stroke, from the first stroke of the pattern. */
export interface Parts extends PartSteps {
  readonly subdivision: Subdivision;
  /** The strokes that are read as one figure: those of one cell step, or the whole cell. */
  readonly figureStrokeCount: number;
  /** Whether the last stroke falls on a beat. Otherwise the first does. */
  readonly isEndAligned: boolean;
}

// Scale steps above the cell's tone, on which the figure ends.
const POLOS_OFFSETS = [null, 0, null, 1, 0, null, 1, 0];
const TELU_SANGSIH_OFFSETS = [2, null, 2, 1, null, 2, 1, null];
const EMPAT_SANGSIH_OFFSETS = [2, 3, 2, null, 3, 2, null, 3];

/** Gives the melody's steps to the two parts in turn, `turnStepCount` at a time. */
function alternateSteps(
  melody: readonly Step[],
  turnStepCount: number,
): Omit<Parts, 'isEndAligned'> {
  const isPolos = (index: number): boolean => Math.floor(index / turnStepCount) % 2 === 0;
  return {
    polos: melody.map((step, index) => (isPolos(index) ? step : null)),
    sangsih: melody.map((step, index) => (isPolos(index) ? null : step)),
    subdivision: 2,
    figureStrokeCount: melody.length,
  };
}

/** Replaces each step of the melody with a figure. A rest repeats the previous figure. */
function expandSteps(
  melody: readonly Step[],
  tuning: Tuning,
  createFigure: (toneSet: ToneSet, degree: number) => PartSteps,
): Parts {
  const rests = createRests(FIGURE_STROKE_COUNT);
  const figures = (fillRests(melody) ?? melody).map(step => {
    const toneSet = step && selectToneSet(melody, step.degree, tuning);
    return toneSet ? createFigure(toneSet, step.degree) : { polos: rests, sangsih: rests };
  });
  return {
    polos: figures.flatMap(figure => figure.polos),
    sangsih: figures.flatMap(figure => figure.sangsih),
    subdivision: 4,
    figureStrokeCount: FIGURE_STROKE_COUNT,
    isEndAligned: true,
  };
}

function deriveKotekan(
  melody: readonly Step[],
  tuning: Tuning,
  sangsihOffsets: readonly (number | null)[],
): Parts {
  return expandSteps(melody, tuning, (toneSet, degree) => {
    const getStep = (offset: number | null): Step =>
      offset === null ? null : getTone(toneSet, toneSet.indexOf(degree) + offset);
    return { polos: POLOS_OFFSETS.map(getStep), sangsih: sangsihOffsets.map(getStep) };
  });
}

function deriveJavaneseImbal(melody: readonly Step[], tuning: Tuning): Parts {
  return expandSteps(melody, tuning, (toneSet, degree) => {
    const { onBeat, offBeat } = getImbalFigure(toneSet, degree);
    return { polos: [...onBeat, ...onBeat], sangsih: [...offBeat, ...offBeat] };
  });
}

/** Every technique ends on a beat, except nyog cag, which starts on one so that polos keeps it. */
export function deriveParts(melody: readonly Step[], technique: Technique, tuning: Tuning): Parts {
  switch (technique) {
    case 'nyogCag':
      return { ...alternateSteps(melody, 1), isEndAligned: false };
    case 'imbal':
      return { ...alternateSteps(melody, 2), isEndAligned: true };
    case 'javaneseImbal':
      return deriveJavaneseImbal(melody, tuning);
    case 'telu':
      return deriveKotekan(melody, tuning, TELU_SANGSIH_OFFSETS);
    case 'empat':
      return deriveKotekan(melody, tuning, EMPAT_SANGSIH_OFFSETS);
  }
}
