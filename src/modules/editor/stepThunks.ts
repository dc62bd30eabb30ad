import type { Thunk } from '../../utils/thunk';
import { setStep } from '../composition/editTrack';
import { selectCycleShape } from '../composition/selectCycleShape';
import type { Step } from '../composition/track';
import { selectSelection, selectTrack } from './editorSelectors';
import { cursorMoved, type WithEditor } from './editorSlice';
import { editTrack } from './trackThunks';

/** Selects a step by its index in the track, and shows its gongan. */
export function moveCursor(trackId: string, stepIndex: number): Thunk<WithEditor> {
  return (dispatch, getState) => {
    const track = selectTrack(getState(), trackId);
    if (!track) {
      return;
    }
    const { beats } = selectCycleShape(getState());
    const beat = stepIndex / track.subdivision;
    dispatch(
      cursorMoved({
        cursor: { trackId, beatOffset: beat % beats },
        gonganIndex: Math.floor(beat / beats),
      }),
    );
  };
}

/** Writes the selected step and selects the one that plays next. */
export function enterStep(step: Step): Thunk<WithEditor> {
  return (dispatch, getState) => {
    const selection = selectSelection(getState());
    if (!selection) {
      return;
    }
    const { track, stepIndex } = selection;
    const loopStepCount = getState().editor.isLoopingGongan
      ? selectCycleShape(getState()).beats * track.subdivision
      : track.steps.length;
    const loopStartIndex = stepIndex - (stepIndex % loopStepCount);
    dispatch(editTrack('Set step', track.id, current => setStep(current, stepIndex, step)));
    dispatch(moveCursor(track.id, loopStartIndex + ((stepIndex + 1) % loopStepCount)));
  };
}

export function clearStep(trackId: string, stepIndex: number): Thunk<WithEditor> {
  return editTrack('Clear step', trackId, track => setStep(track, stepIndex, null));
}
