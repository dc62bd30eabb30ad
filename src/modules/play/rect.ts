import { createRange } from '../../utils/arrays';

export interface Rect {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

export function insetRect(rect: Rect, insetX: number, insetY = insetX): Rect {
  'worklet';
  return {
    x: rect.x + insetX,
    y: rect.y + insetY,
    width: rect.width - 2 * insetX,
    height: rect.height - 2 * insetY,
  };
}

export function containsPoint(rect: Rect, x: number, y: number): boolean {
  'worklet';
  return x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height;
}

/** Returns a rectangle of the given size with the same centre as `rect`. */
export function centerRect(rect: Rect, width: number, height = width): Rect {
  return insetRect(rect, (rect.width - width) / 2, (rect.height - height) / 2);
}

export function getCenter(rect: Rect): { cx: number; cy: number } {
  return { cx: rect.x + rect.width / 2, cy: rect.y + rect.height / 2 };
}

/** Divides `rect` into equal rows, from the top down. */
export function splitIntoRows(rect: Rect, rowCount: number): Rect[] {
  const height = rect.height / rowCount;
  return createRange(rowCount).map(index => ({ ...rect, y: rect.y + index * height, height }));
}

export function sumWeights(weights: readonly number[]): number {
  return weights.reduce((sum, weight) => sum + weight, 0);
}

/** Divides `rect` into columns whose widths are in proportion to `weights`. */
export function splitIntoColumns(rect: Rect, weights: readonly number[]): Rect[] {
  const unitWidth = rect.width / sumWeights(weights);
  return weights.map((weight, index) => ({
    ...rect,
    x: rect.x + unitWidth * sumWeights(weights.slice(0, index)),
    width: unitWidth * weight,
  }));
}
