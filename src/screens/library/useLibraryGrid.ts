import { spacing } from '../../components/theme';
import { useLayout } from '../../context/LayoutProvider';

/** Wider than any upright phone, and narrower than an upright tablet beside the sidebar. */
const GRID_MIN_WIDTH = 460;
const MIN_TILE_WIDTH = 180;

interface LibraryGrid {
  /** Whether an item is a tile, as on a tablet, or a row. */
  readonly hasTiles: boolean;
  readonly columnCount: number;
}

export function useLibraryGrid(): LibraryGrid {
  const { width, isWide, isShort } = useLayout();
  if (isShort || width < GRID_MIN_WIDTH) {
    return { hasTiles: false, columnCount: isWide ? 2 : 1 };
  }
  return { hasTiles: true, columnCount: Math.floor((width - 2 * spacing.lg) / MIN_TILE_WIDTH) };
}
