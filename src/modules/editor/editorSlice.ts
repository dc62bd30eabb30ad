import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { compositionOpened, type WithComposition } from '../composition/compositionSlice';
import type { Cycle } from '../cycle/cycleShape';
import type { WithCycleShapes } from '../cycle/cycleShapesSlice';
import type { WithSettings } from '../settings/settingsSlice';

/** Where the keypad writes. It is a time, so that it outlasts a change of subdivision or gongan. */
export interface Cursor {
  readonly trackId: string;
  /** Beats from the start of the shown gongan. */
  readonly beatOffset: number;
}

/**
 * Undo does not restore this state, so `cursor` and `gonganIndex` can point past the composition.
 * Read them through editorSelectors, which keep them valid.
 */
export interface EditorState {
  readonly cursor: Cursor | null;
  readonly gonganIndex: number;
  /** Whether the user chose the shown gongan, so that playback must not replace it. */
  readonly isGonganPinned: boolean;
  readonly isLoopingGongan: boolean;
  /** The reshaped cycle, which plays in place of the composition's until saved or discarded. */
  readonly draftCycle: Cycle | null;
  /** How many compositions have been opened. Saving a copy changes the id, but not this. */
  readonly openCount: number;
}

export interface WithEditor extends WithComposition, WithCycleShapes, WithSettings {
  readonly editor: EditorState;
}

const initialState: EditorState = {
  cursor: null,
  gonganIndex: 0,
  isGonganPinned: false,
  isLoopingGongan: false,
  draftCycle: null,
  openCount: 0,
};

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    cursorMoved(state, action: PayloadAction<{ cursor: Cursor; gonganIndex: number }>) {
      Object.assign(state, action.payload);
    },
    selectionCleared(state) {
      state.cursor = null;
      state.isGonganPinned = false;
    },
    gonganChosen(state, action: PayloadAction<number>) {
      state.gonganIndex = action.payload;
      state.isGonganPinned = true;
    },
    gonganFollowed(state, action: PayloadAction<number>) {
      state.gonganIndex = action.payload;
    },
    gonganUnpinned(state) {
      state.isGonganPinned = false;
    },
    gonganLoopToggled(state) {
      state.isLoopingGongan = !state.isLoopingGongan;
      state.isGonganPinned = false;
    },
    draftCycleChanged: (state, action: PayloadAction<Cycle | null>) => ({
      ...state,
      draftCycle: action.payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(compositionOpened, state => ({
      ...initialState,
      openCount: state.openCount + 1,
    })),
});

export const {
  cursorMoved,
  selectionCleared,
  gonganChosen,
  gonganFollowed,
  gonganUnpinned,
  gonganLoopToggled,
  draftCycleChanged,
} = editorSlice.actions;
