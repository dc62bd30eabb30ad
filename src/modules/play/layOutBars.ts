import type { Key, PlacedKey, Stand } from './keys';
import {
  centerRect,
  insetRect,
  splitIntoColumns,
  splitIntoRows,
  sumWeights,
  type Rect,
} from './rect';

const MIN_BAR_WIDTH = 32;
const MIN_ROW_HEIGHT = 50;
/** The saron family, with at most this many keys, is never divided. */
const MAX_UNDIVIDED_KEY_COUNT = 11;
const SILENT_KEY_WEIGHT = 0.42;
/** The length of the highest bar, as a fraction of the lowest. */
const HIGHEST_BAR_LENGTH = 0.76;
const MIN_BAR_ASPECT_RATIO = 2.6;
const MAX_BAR_ASPECT_RATIO = 8;
/** A bar may be this wide even if that makes it stubby. */
const COMFORTABLE_BAR_WIDTH = 56;

function getWeights(keys: readonly Key[]): number[] {
  return keys.map(key => (key.sample ? 1 : SILENT_KEY_WEIGHT));
}

function getWidestRowWeight(rows: readonly (readonly Key[])[]): number {
  return Math.max(...rows.map(row => sumWeights(getWeights(row))));
}

/** An octave starts at a change of octave dot, or on the degree of the lowest key. */
function isOctaveStart(keys: readonly Key[], index: number): boolean {
  const { degree, octave } = keys[index].note;
  return octave !== keys[index - 1].note.octave || degree === keys[0].note.degree;
}

/** Divides `keys` at octave boundaries into `rowCount` rows, as evenly as possible. */
function divideByOctave(keys: readonly Key[], rowCount: number): (readonly Key[])[] {
  let bestRows = [keys];
  for (let index = 1; rowCount > 1 && index < keys.length; index++) {
    if (isOctaveStart(keys, index)) {
      const rows = [keys.slice(0, index), ...divideByOctave(keys.slice(index), rowCount - 1)];
      if (getWidestRowWeight(rows) < getWidestRowWeight(bestRows)) {
        bestRows = rows;
      }
    }
  }
  return bestRows;
}

/** Returns the fewest rows in which every bar is wide enough to strike, or the most that fit. */
function wrapKeys(keys: readonly Key[], { width, height }: Rect): (readonly Key[])[] {
  const maxRowCount =
    keys.length > MAX_UNDIVIDED_KEY_COUNT ? Math.max(2, height / MIN_ROW_HEIGHT) : 1;
  let rows = [keys];
  for (
    let rowCount = 2;
    rowCount <= maxRowCount && width / getWidestRowWeight(rows) < MIN_BAR_WIDTH;
    rowCount++
  ) {
    rows = divideByOctave(keys, rowCount);
  }
  return rows;
}

/** Lays bars out from low on the left to high on the right. The lowest row is nearest the player. */
export function layOutBars(keys: readonly Key[], area: Rect): Stand[] {
  const rows = wrapKeys(keys, area);
  const rowAreas = splitIntoRows(area, rows.length).reverse();
  const maxUnitWidth = Math.max(COMFORTABLE_BAR_WIDTH, rowAreas[0].height / MIN_BAR_ASPECT_RATIO);
  const unitWidth = Math.min(area.width / getWidestRowWeight(rows), maxUnitWidth);
  const rowGap = rows.length > 1 ? 8 : 2;
  const longestLength = Math.min(rowAreas[0].height - rowGap, unitWidth * MAX_BAR_ASPECT_RATIO);

  const placeKey = (key: Key, bounds: Rect): PlacedKey => {
    const taper = 1 - ((1 - HIGHEST_BAR_LENGTH) * keys.indexOf(key)) / (keys.length - 1);
    const length = longestLength * taper * (key.sample ? 1 : 0.66);
    const gap = unitWidth * (key.sample ? 0.11 : 0.05);
    return { ...key, bounds, body: centerRect(bounds, bounds.width - gap, length) };
  };

  return rows.map((row, rowIndex) => {
    const weights = getWeights(row);
    const rowArea = centerRect(
      rowAreas[rowIndex],
      unitWidth * sumWeights(weights),
      rowAreas[rowIndex].height,
    );
    const columns = splitIntoColumns(rowArea, weights);
    return {
      bounds: insetRect(rowArea, 0, (rowArea.height - longestLength) / 2),
      keys: row.map((key, index) => placeKey(key, columns[index])),
    };
  });
}
