import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PracticeSession } from './session';

interface PracticeState {
  /** While one is open, the Play tab shows it. */
  readonly session: PracticeSession | null;
}

type Material = Pick<PracticeSession, 'composition' | 'shape' | 'buka' | 'part'>;
type Options = Pick<PracticeSession, 'stage' | 'speed' | 'loopedGonganIndex'>;

const DEFAULT_OPTIONS: Options = { stage: 'listen', speed: 1, loopedGonganIndex: null };

const initialState: PracticeState = { session: null };

export const practiceSlice = createSlice({
  name: 'practice',
  initialState,
  reducers: {
    practiceOpened: (_, action: PayloadAction<Material>) => ({
      session: { ...action.payload, ...DEFAULT_OPTIONS },
    }),
    practiceOptionsChanged(state, action: PayloadAction<Partial<Options>>) {
      if (state.session) {
        Object.assign(state.session, action.payload);
      }
    },
    practiceClosed: () => initialState,
  },
});

export const { practiceOpened, practiceOptionsChanged, practiceClosed } = practiceSlice.actions;
