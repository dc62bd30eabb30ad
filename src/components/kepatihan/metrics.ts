import { GATRA_BEAT_COUNT } from '../../modules/arrangement/gatra';
import type { Subdivision } from '../../modules/composition/track';
import { clamp } from '../../utils/math';
import type { Phrase } from './phrase';

const MIN_STEP_WIDTH = 17;
const MAX_STEP_WIDTH = 36;
const MAX_FONT_SIZE = 21;
/** In step widths. */
const GATRA_GAP = 0.6;
/** In step widths, on each side. It leaves room for the gong's circle. */
const LINE_INSET = 0.3;

/** The sizes of one line of notation, in points. */
export interface Metrics {
  readonly stepWidth: number;
  readonly gatraGap: number;
  readonly inset: number;
  readonly fontSize: number;
  /** The vertical centre of the digits. */
  readonly noteY: number;
  readonly height: number;
}

/** With a `gatraGap` of 0, a step's x is linear in time, as a scrolling line needs. */
export function getMetrics(
  stepWidth: number,
  subdivision: Subdivision,
  gatraGap = stepWidth * GATRA_GAP,
): Metrics {
  const fontSize = Math.min(stepWidth * 0.86, MAX_FONT_SIZE);
  const hasBeams = subdivision > 1;
  const noteY = fontSize * (hasBeams ? 2.2 : 1.7);
  const height = noteY + fontSize * (hasBeams ? 1.4 : 1.1);
  const inset = stepWidth * LINE_INSET;
  return { stepWidth, gatraGap, inset, fontSize, noteY, height };
}

/** Returns the most gatra per line, up to `maxGatraCount`, that stay legible in `width`. */
export function fitLine(
  width: number,
  subdivision: Subdivision,
  maxGatraCount: number,
  fontScale: number,
): { gatraCount: number; metrics: Metrics } {
  const getStepWidth = (count: number): number =>
    width / (count * GATRA_BEAT_COUNT * subdivision + (count - 1) * GATRA_GAP + 2 * LINE_INSET);
  const gatraCount =
    [4, 2]
      .map(count => Math.min(count, maxGatraCount))
      .find(count => getStepWidth(count) >= MIN_STEP_WIDTH * fontScale) ?? 1;
  const stepWidth = clamp(getStepWidth(gatraCount), 1, MAX_STEP_WIDTH * fontScale);
  return { gatraCount, metrics: getMetrics(stepWidth, subdivision) };
}

/** Returns the horizontal centre of a step, from the left edge of its line. */
export function getStepX(phrase: Phrase, metrics: Metrics, stepIndex: number): number {
  const columnIndex = phrase.gatraOffset * phrase.subdivision + stepIndex;
  const gatraIndex = Math.floor(columnIndex / (GATRA_BEAT_COUNT * phrase.subdivision));
  return metrics.inset + (columnIndex + 0.5) * metrics.stepWidth + gatraIndex * metrics.gatraGap;
}

export function getLineWidth(phrase: Phrase, metrics: Metrics): number {
  return getStepX(phrase, metrics, phrase.steps.length - 1) + metrics.stepWidth / 2 + metrics.inset;
}
