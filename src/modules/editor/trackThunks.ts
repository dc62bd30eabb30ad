import type { Thunk } from '../../utils/thunk';
import { editComposition } from '../composition/compositionSlice';
import {
  changeSubdivision,
  countNotes,
  setTrackSettings,
  type TrackSettings,
} from '../composition/editTrack';
import { addTracks, updateTrack, updateTracks } from '../composition/editTracks';
import { randomizeTrack, type RandomSource } from '../composition/randomize';
import { selectCycleShape } from '../composition/selectCycleShape';
import { replaceSilentNotes } from '../composition/silentNotes';
import { createTrack, type Subdivision, type Track } from '../composition/track';
import type { InstrumentId } from '../instruments/instruments';
import { selectTuning } from '../settings/settingsSlice';
import { selectGonganIndex } from './editorSelectors';
import { cursorMoved, type WithEditor } from './editorSlice';

/** Applies `update` to one track as one undo entry. */
export function editTrack(
  label: string,
  trackId: string,
  update: (track: Track) => Track,
  gestureId?: string,
): Thunk<WithEditor> {
  return editComposition(
    label,
    composition => updateTrack(composition, trackId, update),
    gestureId,
  );
}

export function adjustTrack(
  trackId: string,
  settings: Partial<TrackSettings>,
  gestureId?: string,
): Thunk<WithEditor> {
  return editTrack('Adjust track', trackId, track => setTrackSettings(track, settings), gestureId);
}

/** Adds an empty track and selects its first step in the shown gongan. */
export function addInstrumentTrack(instrument: InstrumentId): Thunk<WithEditor> {
  return (dispatch, getState) => {
    const track = createTrack(instrument, []);
    const cycle = selectCycleShape(getState());
    dispatch(editComposition('Add track', composition => addTracks(composition, cycle, [track])));
    dispatch(
      cursorMoved({
        cursor: { trackId: track.id, beatOffset: 0 },
        gonganIndex: selectGonganIndex(getState()),
      }),
    );
  };
}

/** Returns the number of notes that the change removed. */
export function setSubdivision(
  trackId: string,
  subdivision: Subdivision,
): Thunk<WithEditor, unknown, number> {
  return dispatch => {
    let removedNoteCount = 0;
    dispatch(
      editTrack('Change subdivision', trackId, track => {
        const changed = changeSubdivision(track, subdivision);
        removedNoteCount = countNotes(track) - countNotes(changed);
        return changed;
      }),
    );
    return removedNoteCount;
  };
}

/** Randomizes the track with `trackId`, or all tracks without one, as one undo entry. */
export function randomizeTracks(random: RandomSource, trackId?: string): Thunk<WithEditor> {
  return (dispatch, getState) => {
    const cycle = selectCycleShape(getState());
    const tuning = selectTuning(getState());
    const update = (track: Track): Track =>
      trackId === undefined || track.id === trackId
        ? randomizeTrack(track, cycle, tuning, random)
        : track;
    dispatch(editComposition('Randomize', composition => updateTracks(composition, update)));
  };
}

export function replaceAllSilentNotes(): Thunk<WithEditor> {
  return (dispatch, getState) => {
    const tuning = selectTuning(getState());
    dispatch(
      editComposition('Replace unused notes', composition =>
        updateTracks(composition, track => replaceSilentNotes(track, tuning)),
      ),
    );
  };
}
