import { GATRA_BEAT_COUNT } from '../../modules/arrangement/gatra';
import type { Subdivision } from '../../modules/composition/track';
import { clamp } from '../../utils/math';
import { MIN_TOUCH_SIZE, radii } from '../theme';

const MAX_ROW_BEAT_COUNT = 16;
const GROUP_GAP = 4;
const COMPACT_CELL_HEIGHT = 26;
const MIN_EDITING_COLUMN_COUNT = 8;
const MIN_EDITING_COLUMN_WIDTH = 38;

/**
 * - `compact`: low cells, aligned in time under the stroke ruler.
 * - `large`: the same columns, tall enough to tap.
 * - `editing`: tall cells, in as many rows as it takes for each to be wide enough to tap.
 */
export type GridSize = 'compact' | 'large' | 'editing';

/** The geometry of one gongan's cells. Drawing, hit testing and the playhead all read it. */
export interface GridLayout {
  readonly cellCount: number;
  readonly cellsPerBeat: number;
  readonly columnCount: number;
  readonly groupColumnCount: number;
  /** A cell's width and the gap beside it. */
  readonly columnWidth: number;
  /** A cell's height and the gap below it. */
  readonly rowHeight: number;
  readonly cellWidth: number;
  readonly cellHeight: number;
  readonly height: number;
}

export interface GridOptions {
  readonly width: number;
  readonly beatCount: number;
  readonly subdivision: Subdivision;
  readonly size: GridSize;
}

function getEditingColumnCount(width: number): number {
  const fittingCount = 2 ** Math.floor(Math.log2(width / MIN_EDITING_COLUMN_WIDTH));
  return Math.max(MIN_EDITING_COLUMN_COUNT, fittingCount);
}

export function getGridLayout(
  { width, beatCount, subdivision, size }: GridOptions,
  cellHeight = size === 'compact' ? COMPACT_CELL_HEIGHT : MIN_TOUCH_SIZE,
): GridLayout {
  const alignedCount = Math.min(beatCount, MAX_ROW_BEAT_COUNT) * subdivision;
  const columnCount =
    size === 'editing' ? Math.min(alignedCount, getEditingColumnCount(width)) : alignedCount;
  const groupColumnCount = GATRA_BEAT_COUNT * (columnCount === alignedCount ? subdivision : 1);
  const groupGapCount = Math.ceil(columnCount / groupColumnCount) - 1;
  const columnWidth = (width - groupGapCount * GROUP_GAP) / columnCount;
  const rowHeight = cellHeight + (size === 'compact' ? 3 : 5);
  const cellCount = beatCount * subdivision;
  return {
    cellCount,
    cellsPerBeat: subdivision,
    columnCount,
    groupColumnCount,
    columnWidth,
    rowHeight,
    cellWidth: columnWidth - clamp(columnWidth / 10, 1, 4),
    cellHeight,
    height: (Math.ceil(cellCount / columnCount) - 1) * rowHeight + cellHeight,
  };
}

export function getCellOrigin(
  layout: GridLayout,
  cellIndex: number,
): { left: number; top: number } {
  'worklet';
  const column = cellIndex % layout.columnCount;
  return {
    left:
      column * layout.columnWidth +
      Math.floor(column / layout.groupColumnCount) * GROUP_GAP +
      (layout.columnWidth - layout.cellWidth) / 2,
    top: Math.floor(cellIndex / layout.columnCount) * layout.rowHeight,
  };
}

/** Returns the cell nearest to a point, or null in the blank end of the last row. */
export function findCellIndex(layout: GridLayout, x: number, y: number): number | null {
  const groupWidth = layout.groupColumnCount * layout.columnWidth + GROUP_GAP;
  const groupIndex = Math.floor((x + GROUP_GAP / 2) / groupWidth);
  const columnInGroup = clamp(
    Math.floor((x - groupIndex * groupWidth) / layout.columnWidth),
    0,
    layout.groupColumnCount - 1,
  );
  const column = clamp(
    groupIndex * layout.groupColumnCount + columnInGroup,
    0,
    layout.columnCount - 1,
  );
  const row = Math.floor(clamp(y, 0, layout.height) / layout.rowHeight);
  const cellIndex = row * layout.columnCount + column;
  return cellIndex < layout.cellCount ? cellIndex : null;
}

export function getCellRadius(layout: GridLayout): number {
  return Math.min(radii.cell, layout.cellWidth / 4, layout.cellHeight / 4);
}
