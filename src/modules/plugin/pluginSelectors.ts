import { createSelector } from '@reduxjs/toolkit';
import { selectComposition, selectIsEdited } from '../composition/compositionSlice';
import { selectCycleShape } from '../composition/selectCycleShape';
import type { Track } from '../composition/track';
import { selectEditorSchedule, selectTracks } from '../editor/editorSelectors';
import { startOnGong } from '../export/startOnGong';
import { getVolumeGain } from '../playback/compileTrack';
import { selectTuning } from '../settings/settingsSlice';
import { createNoteMap } from './noteMap';
import type { PanelDocument } from './panelDocument';
import { selectInstanceSettings, selectPluginStatus, type WithPlugin } from './pluginSlice';
import type { Program } from './program';

/** Returns the track that MIDI notes play, or undefined if the composition has none. */
export function selectMidiTrack(state: WithPlugin): Track | undefined {
  const tracks = selectTracks(state);
  return tracks.find(track => track.id === selectInstanceSettings(state).midiTrackId) ?? tracks[0];
}

export function selectIsSyncEnabled(state: WithPlugin): boolean {
  return state.settings.syncToRecording;
}

/** Whether the host's transport plays the piece, or is about to. Preview must wait meanwhile. */
export function selectIsHostInControl(state: WithPlugin): boolean {
  const { hostState } = selectPluginStatus(state);
  return hostState === 'beforeStart' || hostState === 'following';
}

export const selectPanelDocument = createSelector(
  [
    selectComposition,
    selectCycleShape,
    selectTuning,
    selectIsSyncEnabled,
    selectInstanceSettings,
    selectIsEdited,
  ],
  (composition, cycleShape, tuning, syncToRecording, settings, isEdited): PanelDocument => ({
    record: { composition: { ...composition, tuning }, cycleShape },
    syncToRecording,
    settings,
    isEdited,
  }),
);

/** A muted track still plays MIDI notes, so that a part can be replaced by playing it live. */
export function selectProgram(state: WithPlugin): Program {
  const { countInBarCount, isStartLocked, startsOnGong } = selectInstanceSettings(state);
  const track = selectMidiTrack(state);
  const schedule = selectEditorSchedule(state);
  return {
    isSyncEnabled: selectIsSyncEnabled(state),
    countInBarCount,
    isStartLocked,
    noteMap: track ? createNoteMap(track, selectTuning(state)) : [],
    noteGain: getVolumeGain(track?.volume ?? 0),
    notePan: track?.pan ?? 0,
    schedule: startsOnGong ? startOnGong(schedule) : schedule,
  };
}
