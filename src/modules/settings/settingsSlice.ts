import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_TEMPO } from '../composition/composition';
import type { Tuning } from '../instruments/tuning';

export interface Settings {
  readonly tuning: Tuning;
  /** The last tempo that the user set. */
  readonly tempoDefault: number;
  readonly syncToRecording: boolean;
  readonly sidebarOpen: boolean;
  readonly hintDismissed: boolean;
}

export interface WithSettings {
  readonly settings: Settings;
}

export const DEFAULT_SETTINGS: Settings = {
  tuning: 'pelog',
  tempoDefault: DEFAULT_TEMPO,
  syncToRecording: false,
  sidebarOpen: true,
  hintDismissed: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;

export function selectIsSidebarOpen(state: WithSettings): boolean {
  return state.settings.sidebarOpen;
}

export function selectTuning(state: WithSettings): Tuning {
  return state.settings.tuning;
}

export function selectTempoDefault(state: WithSettings): number {
  return state.settings.tempoDefault;
}
