import { createSelector } from '@reduxjs/toolkit';
import { changeCycle } from '../composition/changeCycle';
import type { Composition } from '../composition/composition';
import { selectComposition } from '../composition/compositionSlice';
import { selectCycleShape } from '../composition/selectCycleShape';
import { countSilentNotes } from '../composition/silentNotes';
import type { Track } from '../composition/track';
import type { Cycle } from '../cycle/cycleShape';
import { compileSchedule, loopGongan } from '../playback/compileSchedule';
import { selectTuning } from '../settings/settingsSlice';
import type { WithEditor } from './editorSlice';

/** The id under which Compose holds the transport. */
export const EDITOR_SOURCE_ID = 'compose';

export interface Selection {
  readonly track: Track;
  /** An index into `track.steps`, always within the shown gongan. */
  readonly stepIndex: number;
}

export function selectTracks(state: WithEditor): readonly Track[] {
  return selectComposition(state).tracks;
}

export function selectHasTracks(state: WithEditor): boolean {
  return selectTracks(state).length > 0;
}

export function selectTrack(state: WithEditor, trackId: string): Track | undefined {
  return selectTracks(state).find(track => track.id === trackId);
}

export function selectGonganIndex(state: WithEditor): number {
  return Math.min(state.editor.gonganIndex, selectComposition(state).gonganCount - 1);
}

export const selectSelection = createSelector(
  [(state: WithEditor) => state.editor.cursor, selectTracks, selectCycleShape, selectGonganIndex],
  (cursor, tracks, cycle, gonganIndex): Selection | null => {
    const track = tracks.find(candidate => candidate.id === cursor?.trackId);
    if (!cursor || !track) {
      return null;
    }
    const stepCount = cycle.beats * track.subdivision;
    const stepOffset = Math.min(Math.floor(cursor.beatOffset * track.subdivision), stepCount - 1);
    return { track, stepIndex: gonganIndex * stepCount + stepOffset };
  },
);

/** Whether the view turns to the sounding gongan. It stays put while the user is editing. */
export function selectIsFollowingPlayback(state: WithEditor): boolean {
  const { isGonganPinned, isLoopingGongan, draftCycle } = state.editor;
  return !isGonganPinned && !isLoopingGongan && !draftCycle && !selectSelection(state);
}

export const selectSilentNoteCount = createSelector([selectTracks, selectTuning], countSilentNotes);

/** Returns the cycle that sounds: the draft while reshaping, otherwise the composition's. */
export function selectSoundingCycle(state: WithEditor): Cycle {
  return state.editor.draftCycle ?? selectCycleShape(state);
}

/** Returns the composition divided into gongan of the sounding cycle. */
const selectSoundingComposition = createSelector(
  [selectComposition, selectCycleShape, (state: WithEditor) => selectSoundingCycle(state).beats],
  (composition, shape, beats): Composition =>
    beats === shape.beats
      ? composition
      : (changeCycle(composition, { id: shape.id, beats }) ?? composition),
);

function selectLoopedGonganIndex(state: WithEditor): number | null {
  return state.editor.isLoopingGongan
    ? Math.min(selectGonganIndex(state), selectSoundingComposition(state).gonganCount - 1)
    : null;
}

export const selectEditorSchedule = createSelector(
  [selectSoundingComposition, selectSoundingCycle, selectTuning, selectLoopedGonganIndex],
  (composition, cycle, tuning, loopedGonganIndex) => {
    const schedule = compileSchedule(composition, cycle, tuning);
    return loopedGonganIndex === null ? schedule : loopGongan(schedule, cycle, loopedGonganIndex);
  },
);
