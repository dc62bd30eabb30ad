import type { Thunk } from '../../utils/thunk';
import { changeCycle } from '../composition/changeCycle';
import type { Composition } from '../composition/composition';
import { editComposition, selectComposition } from '../composition/compositionSlice';
import { selectCycleShape } from '../composition/selectCycleShape';
import { areCyclesEqual, type Cycle, type CycleShape } from '../cycle/cycleShape';
import type { AudioEngine } from '../playback/audioEngine';
import { encodeSchedule } from '../playback/encodeSchedule';
import { loadInstruments, type WithPlayback } from '../playback/playbackSlice';
import { getScheduleInstruments } from '../playback/schedule';
import { settingsChanged } from '../settings/settingsSlice';
import { selectEditorSchedule } from './editorSelectors';
import { draftCycleChanged, gonganChosen, type WithEditor } from './editorSlice';

/** Compiles the open composition and loads its instruments, so that Play sounds at once. */
export function preparePlayback(): Thunk<WithEditor & WithPlayback, { audioEngine: AudioEngine }> {
  return (dispatch, getState) => {
    const schedule = selectEditorSchedule(getState());
    // This fills the cache of encoded tracks.
    encodeSchedule(schedule);
    void dispatch(loadInstruments(getScheduleInstruments(schedule)));
  };
}

/** Sets the tempo, which also becomes the tempo of the next new composition. */
export function setTempo(tempo: number, gestureId?: string): Thunk<WithEditor> {
  return dispatch => {
    dispatch(
      editComposition('Change tempo', composition => ({ ...composition, tempo }), gestureId),
    );
    dispatch(settingsChanged({ tempoDefault: tempo }));
  };
}

export function toggleBaseMuted(): Thunk<WithEditor> {
  return editComposition('Mute base', composition => ({
    ...composition,
    baseMuted: !composition.baseMuted,
  }));
}

/** Applies an edit of the gongan as one undo entry, then shows the gongan at `shownIndex`. */
export function editGongan(
  label: string,
  edit: (composition: Composition) => Composition,
  shownIndex: number,
): Thunk<WithEditor> {
  return (dispatch, getState) => {
    dispatch(editComposition(label, edit));
    dispatch(gonganChosen(Math.min(shownIndex, selectComposition(getState()).gonganCount - 1)));
  };
}

/** Gives the composition `shape` and drops the draft. Returns false if the notes do not fit. */
export function applyCycleShape(shape: CycleShape): Thunk<WithEditor, unknown, boolean> {
  return (dispatch, getState) => {
    const composition = selectComposition(getState());
    const changed =
      shape.id === composition.cycleShapeId ? composition : changeCycle(composition, shape);
    if (!changed) {
      return false;
    }
    dispatch(editComposition('Change cycle', () => changed));
    dispatch(draftCycleChanged(null));
    return true;
  };
}

/** Plays `cycle` as a draft. Returns false, and changes nothing, if the notes do not fit it. */
export function reshapeCycle(cycle: Cycle): Thunk<WithEditor, unknown, boolean> {
  return (dispatch, getState) => {
    const shape = selectCycleShape(getState());
    if (!changeCycle(selectComposition(getState()), { id: shape.id, beats: cycle.beats })) {
      return false;
    }
    dispatch(draftCycleChanged(areCyclesEqual(cycle, shape) ? null : cycle));
    return true;
  };
}
