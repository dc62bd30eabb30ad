import { useMemo } from 'react';
import {
  useCompetingGestures,
  useLongPressGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { findCellIndex, type GridLayout } from './gridLayout';

const LONG_PRESS_MS = 450;
const MAX_TAP_DISTANCE = 10;

type CellHandler = (cellIndex: number) => void;

/** Returns one gesture for all cells of a grid. Memoize the arguments. */
export function useCellGesture(
  layout: GridLayout,
  onTap: CellHandler,
  onLongPress: CellHandler,
): ComposedGesture {
  // Each new configuration object is sent to the native handler.
  const configs = useMemo(() => {
    const createHandler = (handleCell: CellHandler) => (point: { x: number; y: number }) => {
      const cellIndex = findCellIndex(layout, point.x, point.y);
      if (cellIndex !== null) {
        handleCell(cellIndex);
      }
    };
    return {
      tap: { runOnJS: true, maxDistance: MAX_TAP_DISTANCE, onActivate: createHandler(onTap) },
      longPress: {
        runOnJS: true,
        minDuration: LONG_PRESS_MS,
        onActivate: createHandler(onLongPress),
      },
    };
  }, [layout, onTap, onLongPress]);

  return useCompetingGestures(useTapGesture(configs.tap), useLongPressGesture(configs.longPress));
}
