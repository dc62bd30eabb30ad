import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Thunk } from '../../utils/thunk';
import type { WithComposition } from '../composition/compositionSlice';
import type { WithCycleShapes } from '../cycle/cycleShapesSlice';
import type { WithSettings } from '../settings/settingsSlice';
import type { KeyValueStorage } from './keyValueStorage';
import type { ReadFailure } from './records';
import type { CompositionSummary } from './schemas';

/** A stored record that could not be read. It is left as it is. */
export interface UnreadableRecord {
  readonly key: string;
  /** `keys` stands for the list of stored keys. */
  readonly kind: 'composition' | 'cycleShapes' | 'settings' | 'draft' | 'keys';
  readonly cause: ReadFailure;
  /** The composition's name, if the index still had it. */
  readonly name?: string;
}

interface LibraryState {
  /** Newest first. A summary is replaced whenever its composition is written. */
  readonly summaries: readonly CompositionSummary[];
  readonly unreadableRecords: readonly UnreadableRecord[];
}

export interface WithLibrary {
  readonly library: LibraryState;
}

export type LibraryRootState = WithLibrary & WithComposition & WithCycleShapes & WithSettings;

export type LibraryThunk<Result = void, Dependencies = unknown> = Thunk<
  LibraryRootState,
  { storage: KeyValueStorage } & Dependencies,
  Result
>;

const initialState: LibraryState = { summaries: [], unreadableRecords: [] };

function compareByDate(first: CompositionSummary, second: CompositionSummary): number {
  return Number(first.updatedAt < second.updatedAt) - Number(first.updatedAt > second.updatedAt);
}

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    summariesChanged: (state, action: PayloadAction<readonly CompositionSummary[]>) => {
      state.summaries = [...action.payload].sort(compareByDate);
    },
    recordFoundUnreadable: (state, { payload }: PayloadAction<UnreadableRecord>) => {
      const others = state.unreadableRecords.filter(record => record.key !== payload.key);
      state.unreadableRecords = [...others, payload];
    },
    unreadableRecordCleared: (state, { payload: key }: PayloadAction<string>) => {
      state.unreadableRecords = state.unreadableRecords.filter(record => record.key !== key);
    },
  },
});

export const { summariesChanged, recordFoundUnreadable, unreadableRecordCleared } =
  librarySlice.actions;

export function selectSummaries(state: WithLibrary): readonly CompositionSummary[] {
  return state.library.summaries;
}

export function selectSummary(state: WithLibrary, id: string): CompositionSummary | undefined {
  return state.library.summaries.find(summary => summary.id === id);
}

export function selectUnreadableRecords(state: WithLibrary): readonly UnreadableRecord[] {
  return state.library.unreadableRecords;
}
