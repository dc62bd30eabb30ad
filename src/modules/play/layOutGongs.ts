import { splitIntoChunks } from '../../utils/arrays';
import { compareNotes } from '../instruments/note';
import { parseSteps } from '../notation/parseSteps';
import type { Key, PlacedKey, Stand } from './keys';
import { centerRect, splitIntoColumns, splitIntoRows, type Rect } from './rect';

/** Players exchange the Pélog bonang's 1 and 7 kettles for a piece in barang. */
export type BonangOrder = 'bem' | 'barang' | 'slendro';

/** The far row, then the near row. Sléndro starts with the silent keys. */
const BONANG_ROWS: Record<BonangOrder, readonly string[]> = {
  bem: ['4 6 5 3 2 1, 7', '7, 1 2, 3, 5, 6, 4,'],
  barang: ['4 6 5 3 2 7 1,', '1 7, 2, 3, 5, 6, 4,'],
  slendro: ["4 6 5 3 2 1' 2'", '7 1 2, 3, 5, 6, 1,'],
};

const MAX_BONANG_CELL_ASPECT_RATIO = 1.7;
/** The diameter of the highest kettle or gong, as a fraction of the lowest. */
const HIGHEST_DIAMETER = 0.84;
const SILENT_DIAMETER = 0.62;

/** Returns `key` as a disc in `bounds`, smaller the higher it is among `keys`. */
function placeDisc(key: Key, keys: readonly Key[], bounds: Rect, fullDiameter: number): PlacedKey {
  const taper = 1 - ((1 - HIGHEST_DIAMETER) * keys.indexOf(key)) / Math.max(1, keys.length - 1);
  const diameter = fullDiameter * (key.sample ? taper : SILENT_DIAMETER);
  return { ...key, bounds, body: centerRect(bounds, diameter) };
}

function splitIntoCells(row: Rect, keys: readonly unknown[]): Rect[] {
  return splitIntoColumns(
    row,
    keys.map(() => 1),
  );
}

/** Lays the kettles out in the two rows of a real bonang. */
export function layOutBonang(keys: readonly Key[], area: Rect, order: BonangOrder): Stand[] {
  const rows = BONANG_ROWS[order].map(notation =>
    parseSteps(notation).flatMap(note =>
      keys.filter(key => note && compareNotes(key.note, note) === 0),
    ),
  );
  const cellWidth = Math.min(area.width / rows[0].length, area.height / 2);
  const cellHeight = Math.min(area.height / 2, cellWidth * MAX_BONANG_CELL_ASPECT_RATIO);
  const rack = centerRect(area, cellWidth * rows[0].length, 2 * cellHeight);

  return splitIntoRows(rack, 2).map((bounds, rowIndex) => ({
    bounds,
    keys: splitIntoCells(bounds, rows[rowIndex]).map((cell, index) =>
      placeDisc(rows[rowIndex][index], keys, cell, cellWidth * 0.93),
    ),
  }));
}

/** Lays kettles or hanging gongs out from low to high, in the one or two rows that suit `area`. */
export function layOutGongs(keys: readonly Key[], area: Rect): Stand[] {
  const getCellSize = (rowCount: number): number =>
    Math.min(area.width / Math.ceil(keys.length / rowCount), area.height / rowCount);
  const rowCount = keys.length > 1 && getCellSize(2) > getCellSize(1) ? 2 : 1;
  const cellSize = getCellSize(rowCount);
  const rows = splitIntoChunks(keys, Math.ceil(keys.length / rowCount));
  const cellWidth = Math.min(area.width / rows[0].length, cellSize * 1.3);
  const cellHeight = Math.min(area.height / rowCount, cellSize * 1.3);

  return splitIntoRows(centerRect(area, area.width, cellHeight * rowCount), rowCount).map(
    (rowArea, rowIndex) => {
      const row = rows[rowIndex];
      const bounds = centerRect(rowArea, cellWidth * row.length, cellHeight);
      return {
        bounds,
        keys: splitIntoCells(bounds, row).map((cell, index) =>
          placeDisc(row[index], keys, cell, cellSize * 0.82),
        ),
      };
    },
  );
}
