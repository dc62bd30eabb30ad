import type { Size } from '../../components/instruments/MeasuredArea';

/**
 * - `beside`: the transport is to the right of the wheel.
 * - `below`: the transport is under the wheel.
 * - `split`: the wheel has the card's full height, and everything else is to its right.
 */
type Arrangement = 'beside' | 'below' | 'split';

export const TRANSPORT_WIDTH = 112;
export const SPLIT_PANEL_WIDTH = 340;
const PICKER_AND_LEGEND_HEIGHT = 80;
const TRANSPORT_ROW_HEIGHT = 84;
const MAX_WHEEL_SIZE = 560;

/** Returns the arrangement that gives the largest wheel in the card's content area. */
export function getCycleCardLayout({ width, height }: Size): {
  arrangement: Arrangement;
  wheelSize: number;
} {
  const wheelHeight = height - PICKER_AND_LEGEND_HEIGHT;
  const candidates: [Arrangement, number][] = [
    ['split', Math.min(width - SPLIT_PANEL_WIDTH - 24, height)],
    ['beside', Math.min(width - TRANSPORT_WIDTH - 6, wheelHeight)],
    ['below', Math.min(width, wheelHeight - TRANSPORT_ROW_HEIGHT)],
  ];
  const [arrangement, size] = candidates.reduce((best, next) => (next[1] > best[1] ? next : best));
  return { arrangement, wheelSize: Math.min(Math.floor(size), MAX_WHEEL_SIZE) };
}
