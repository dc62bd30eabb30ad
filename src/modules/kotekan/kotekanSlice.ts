import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_TEMPO } from '../composition/composition';
import { selectTuning, type WithSettings } from '../settings/settingsSlice';
import { DEMO_CELL } from './demo';
import { getFigures } from './figures';
import { compileInterlock, createInterlock } from './interlock';
import {
  getTechnique,
  type Cell,
  type KotekanStyle,
  type Part,
  type Pattern,
  type Voice,
} from './pattern';

export const CELL_STEP_COUNTS = [4, 8] as const;
type CellStepCount = (typeof CELL_STEP_COUNTS)[number];

interface LabOptions {
  style: KotekanStyle;
  isJavaneseImbal: boolean;
  voice: Voice;
  tempo: number;
}

interface KotekanState extends LabOptions {
  /** Always eight, so that shortening the cell loses nothing. */
  steps: (number | null)[];
  stepCount: CellStepCount;
  selectedStepIndex: number;
  isKeypadOpen: boolean;
  mutedParts: Part[];
}

export interface WithKotekan extends WithSettings {
  readonly kotekan: KotekanState;
}

const initialState: KotekanState = {
  steps: [...DEMO_CELL],
  stepCount: 4,
  selectedStepIndex: 0,
  isKeypadOpen: false,
  style: 'telu',
  isJavaneseImbal: false,
  voice: 'bonang',
  tempo: DEFAULT_TEMPO,
  mutedParts: [],
};

export const kotekanSlice = createSlice({
  name: 'kotekan',
  initialState,
  reducers: {
    labOptionsChanged(state, action: PayloadAction<Partial<LabOptions>>) {
      Object.assign(state, action.payload);
    },
    cellResized(state, action: PayloadAction<CellStepCount>) {
      state.stepCount = action.payload;
      state.selectedStepIndex %= action.payload;
    },
    cellStepSelected(state, action: PayloadAction<number>) {
      state.selectedStepIndex = action.payload;
      state.isKeypadOpen = true;
    },
    keypadClosed(state) {
      state.isKeypadOpen = false;
    },
    cellStepCleared(state, action: PayloadAction<number>) {
      state.steps[action.payload] = null;
    },
    /** Sets the selected step and selects the next. */
    cellStepEntered(state, action: PayloadAction<number | null>) {
      state.steps[state.selectedStepIndex] = action.payload;
      state.selectedStepIndex = (state.selectedStepIndex + 1) % state.stepCount;
    },
    partMuteToggled(state, { payload: part }: PayloadAction<Part>) {
      state.mutedParts = state.mutedParts.includes(part)
        ? state.mutedParts.filter(mutedPart => mutedPart !== part)
        : [...state.mutedParts, part];
    },
  },
});

export const {
  labOptionsChanged,
  cellResized,
  cellStepSelected,
  keypadClosed,
  cellStepCleared,
  cellStepEntered,
  partMuteToggled,
} = kotekanSlice.actions;

export const selectLabCell = createSelector(
  [(state: WithKotekan) => state.kotekan.steps, (state: WithKotekan) => state.kotekan.stepCount],
  (steps, stepCount): Cell => steps.slice(0, stepCount),
);

export const selectLabPattern = createSelector(
  [
    selectLabCell,
    (state: WithKotekan) => getTechnique(state.kotekan.style, state.kotekan.isJavaneseImbal),
    (state: WithKotekan) => state.kotekan.voice,
  ],
  (cell, technique, voice): Pattern => ({ cell, technique, voice }),
);

export const selectLabInterlock = createSelector([selectLabPattern, selectTuning], createInterlock);

export const selectLabFigures = createSelector([selectLabInterlock], getFigures);

export const selectLabSchedule = createSelector(
  [
    selectLabInterlock,
    (state: WithKotekan) => state.kotekan.tempo,
    (state: WithKotekan) => state.kotekan.mutedParts,
  ],
  compileInterlock,
);
