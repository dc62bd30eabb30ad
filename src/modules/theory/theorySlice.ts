import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { InstrumentId } from '../instruments/instruments';
import type { Part } from '../kotekan/pattern';
import type { WithSettings } from '../settings/settingsSlice';
import type { ArticleId } from './article';
import type { FormId } from './formLayers';

/** What the reader has chosen in the interactive illustrations. */
export interface DemoOptions {
  formId: FormId;
  /** How many strokes sound, from the gong down. */
  layerCount: number;
  mutedPart: Part | null;
  instrument: InstrumentId;
}

interface TheoryState {
  /** null shows the list. */
  articleId: ArticleId | null;
  demoOptions: DemoOptions;
}

export interface WithTheory extends WithSettings {
  readonly theory: TheoryState;
}

const initialState: TheoryState = {
  articleId: null,
  demoOptions: { formId: 'lancaran', layerCount: 1, mutedPart: null, instrument: 'bonangBarung' },
};

export const theorySlice = createSlice({
  name: 'theory',
  initialState,
  reducers: {
    articleOpened(state, action: PayloadAction<ArticleId | null>) {
      state.articleId = action.payload;
    },
    demoOptionsChanged(state, action: PayloadAction<Partial<DemoOptions>>) {
      Object.assign(state.demoOptions, action.payload);
    },
  },
});

export const { articleOpened, demoOptionsChanged } = theorySlice.actions;

export function selectDemoOptions(state: WithTheory): DemoOptions {
  return state.theory.demoOptions;
}
