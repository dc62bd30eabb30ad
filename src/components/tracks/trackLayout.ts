import type { Layout } from '../../context/LayoutProvider';
import type { Subdivision } from '../../modules/composition/track';
import { getGridLayout, type GridLayout } from '../grid/gridLayout';
import { MIN_TOUCH_SIZE, spacing } from '../theme';

const NARROW_MAX_WIDTH = 385;
const TALL_MIN_HEIGHT = 1000;

// The track list scrolls by these figures without measuring its cards.
export const CARD_BORDER_WIDTH = 1;
export const CARD_PADDING = spacing.md - 2;
export const CARD_GAP = spacing.sm;
/** From the top of a card to the top of its grid. */
export const CARD_HEADER_HEIGHT = CARD_BORDER_WIDTH + MIN_TOUCH_SIZE;

export function isNarrowLayout(pane: Layout): boolean {
  return pane.width <= NARROW_MAX_WIDTH;
}

/** Whether the pane is a tablet's. Upright and beside the sidebar, it is tall but not wide. */
export function isTabletLayout(pane: Layout): boolean {
  return pane.isLarge || pane.height >= TALL_MIN_HEIGHT;
}

export function getScreenMargin(pane: Layout): number {
  return isNarrowLayout(pane) ? spacing.sm : spacing.lg;
}

export function getGridWidth(pane: Layout): number {
  return pane.width - 2 * (getScreenMargin(pane) + CARD_BORDER_WIDTH + CARD_PADDING);
}

export function getTrackGridLayout(
  pane: Layout,
  beatCount: number,
  subdivision: Subdivision,
  isSelected: boolean,
): GridLayout {
  const idleSize = isTabletLayout(pane) ? 'large' : 'compact';
  const size = isSelected ? 'editing' : idleSize;
  return getGridLayout({ width: getGridWidth(pane), beatCount, subdivision, size });
}

/** Returns the height of a card and the gap below it. */
export function getCardHeight(grid: GridLayout): number {
  return CARD_HEADER_HEIGHT + grid.height + CARD_PADDING + CARD_BORDER_WIDTH + CARD_GAP;
}
