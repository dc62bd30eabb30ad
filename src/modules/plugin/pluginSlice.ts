import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { cursorMoved, type WithEditor } from '../editor/editorSlice';
import type { InstanceSettings } from './panelDocument';
import type { PluginStatus } from './pluginInstance';

/** `unreadable` means that the host restored a state that this version cannot show. */
export type PanelContent = 'empty' | 'unreadable' | 'composition';

interface PluginState {
  readonly content: PanelContent;
  readonly settings: InstanceSettings;
  readonly status: PluginStatus;
}

export interface WithPlugin extends WithEditor {
  readonly plugin: PluginState;
}

export const DEFAULT_INSTANCE_SETTINGS: InstanceSettings = {
  countInBarCount: 0,
  isStartLocked: false,
  startsOnGong: false,
  midiTrackId: null,
};

export const INITIAL_STATUS: PluginStatus = {
  restoreCount: 0,
  isStateRefused: false,
  hostState: 'unknown',
  isPreviewing: false,
  hostTempo: 0,
  startBar: 0,
  areInstrumentsLoaded: true,
};

const initialState: PluginState = {
  content: 'empty',
  settings: DEFAULT_INSTANCE_SETTINGS,
  status: INITIAL_STATUS,
};

export const pluginSlice = createSlice({
  name: 'plugin',
  initialState,
  reducers: {
    contentChanged(state, action: PayloadAction<PanelContent>) {
      state.content = action.payload;
    },
    instanceSettingsChanged(state, action: PayloadAction<Partial<InstanceSettings>>) {
      Object.assign(state.settings, action.payload);
    },
    statusPolled(state, action: PayloadAction<PluginStatus>) {
      Object.assign(state.status, action.payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(cursorMoved, (state, action) => {
      state.settings.midiTrackId = action.payload.cursor.trackId;
    }),
});

export const { contentChanged, instanceSettingsChanged, statusPolled } = pluginSlice.actions;

export function selectInstanceSettings(state: WithPlugin): InstanceSettings {
  return state.plugin.settings;
}

export function selectPluginStatus(state: WithPlugin): PluginStatus {
  return state.plugin.status;
}
