import { getKendhangStroke, type KendhangStroke } from '../instruments/kendhang';
import type { Key, Stand } from './keys';
import { centerRect, insetRect, splitIntoColumns, splitIntoRows, type Rect } from './rect';

const DRUM_GAP = 3;

/** Lays out one head per stroke: the ciblon's behind, the ketipung's and the ageng's in front. */
export function layOutDrums(keys: readonly Key[], area: Rect): Stand[] {
  const placeDrum = (drum: KendhangStroke['drum'], drumArea: Rect, headScale: number): Stand => {
    const drumKeys = keys.filter(key => getKendhangStroke(key.note.degree).drum === drum);
    const bounds = insetRect(drumArea, DRUM_GAP);
    const cells = splitIntoColumns(
      insetRect(bounds, bounds.height * 0.06, 0),
      drumKeys.map(() => 1),
    );
    return {
      bounds,
      keys: cells.map((cell, index) => ({
        ...drumKeys[index],
        bounds: cell,
        body: centerRect(cell, Math.min(cell.width * 0.94, cell.height * headScale)),
      })),
    };
  };

  const [farRow, nearRow] = splitIntoRows(area, 2);
  const [nearLeft, nearRight] = splitIntoColumns(nearRow, [1, 1]);
  return [
    placeDrum('ageng', nearRight, 0.92),
    placeDrum('ketipung', nearLeft, 0.8),
    placeDrum('ciblon', farRow, 0.82),
  ];
}
