import type { Figure } from '../../modules/kotekan/figures';

/** The space left of the strokes, for the graph's tones and each part's glyph. */
export const AXIS_WIDTH = 22;

const MAX_NOTE_RADIUS = 19;
const MAX_TONE_SPACING = 130;

interface GraphGeometry {
  readonly columnWidth: number;
  readonly noteRadius: number;
  /** The centre of each stroke's column. */
  readonly strokeXs: readonly number[];
  /** The line of each of the figure's tones. */
  readonly toneYs: readonly number[];
}

export function getGraphGeometry(figure: Figure, width: number, height: number): GraphGeometry {
  const toneCount = figure.tones.length;
  const columnWidth = width / figure.polos.length;
  const noteRadius = Math.min(
    MAX_NOTE_RADIUS,
    columnWidth * 0.27,
    height / (2 * Math.max(5, toneCount)),
  );
  const toneSpacing = Math.min(
    MAX_TONE_SPACING,
    (height - 4 * noteRadius) / Math.max(1, toneCount - 1),
  );
  return {
    columnWidth,
    noteRadius,
    strokeXs: figure.polos.map((_, index) => (index + 0.5) * columnWidth),
    toneYs: figure.tones.map(
      (_, index) => height / 2 + ((toneCount - 1) / 2 - index) * toneSpacing,
    ),
  };
}
