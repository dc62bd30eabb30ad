import { useLibraryActions } from '../../components/library/useLibraryActions';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { usePlaybackPosition, type PlaybackPosition } from '../../context/usePlaybackPosition';
import { useTransport, type TransportControls } from '../../context/useTransport';
import type { Cycle, CycleShape } from '../../modules/cycle/cycleShape';
import {
  playCycleEdited,
  playShapeSelected,
  selectIsPlayCycleEdited,
  selectPlayCycle,
  selectPlaySchedule,
  selectPlayShape,
} from '../../modules/play/playSlice';

const SOURCE_ID = 'play';

export interface CycleControls {
  readonly shape: CycleShape;
  /** `shape` with its unsaved edits. */
  readonly cycle: Cycle;
  readonly isEdited: boolean;
  readonly transport: TransportControls;
  readonly position: PlaybackPosition;
  readonly selectShape: (shape: CycleShape) => void;
  readonly editCycle: (cycle: Cycle) => void;
  readonly resetCycle: () => void;
  readonly saveShape: () => void;
}

/** The state and actions that the cycle card and its full-size editor share. */
export function useCycleControls(): CycleControls {
  const dispatch = useAppDispatch();
  const { saveCycleShape } = useLibraryActions();
  const shape = useAppSelector(selectPlayShape);
  const cycle = useAppSelector(selectPlayCycle);

  return {
    shape,
    cycle,
    isEdited: useAppSelector(selectIsPlayCycleEdited),
    transport: useTransport(SOURCE_ID, selectPlaySchedule),
    position: usePlaybackPosition(SOURCE_ID),
    selectShape: selectedShape => dispatch(playShapeSelected(selectedShape)),
    editCycle: editedCycle => dispatch(playCycleEdited(editedCycle)),
    resetCycle: () => dispatch(playShapeSelected(shape)),
    saveShape: async () => {
      const savedShape = await saveCycleShape(cycle);
      if (savedShape) {
        dispatch(playShapeSelected(savedShape));
      }
    },
  };
}
