import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Thunk } from '../../utils/thunk';
import type { InstrumentId } from '../instruments/instruments';
import type { AudioEngine } from './audioEngine';

export type LoadStatus = 'loading' | 'loaded' | 'failed';

export type TransportStatus = 'stopped' | 'loading' | 'playing';

export interface PlaybackState {
  /** Names the view that holds the transport. */
  sourceId: string | null;
  status: TransportStatus;
  loadStatuses: Partial<Record<InstrumentId, LoadStatus>>;
}

export interface WithPlayback {
  readonly playback: PlaybackState;
}

const initialState: PlaybackState = { sourceId: null, status: 'stopped', loadStatuses: {} };

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    transportChanged(state, action: PayloadAction<Pick<PlaybackState, 'sourceId' | 'status'>>) {
      Object.assign(state, action.payload);
    },
    loadStatusChanged(
      state,
      action: PayloadAction<{ instruments: readonly InstrumentId[]; status: LoadStatus }>,
    ) {
      for (const instrument of action.payload.instruments) {
        state.loadStatuses[instrument] = action.payload.status;
      }
    },
  },
});

export const { transportChanged, loadStatusChanged } = playbackSlice.actions;

export function selectTransportStatus(state: WithPlayback, sourceId: string): TransportStatus {
  return state.playback.sourceId === sourceId ? state.playback.status : 'stopped';
}

export function selectLoadStatus(
  state: WithPlayback,
  instrument: InstrumentId,
): LoadStatus | undefined {
  return state.playback.loadStatuses[instrument];
}

export function selectUnloadedInstruments(
  state: WithPlayback,
  instruments: readonly InstrumentId[],
): InstrumentId[] {
  return instruments.filter(id => selectLoadStatus(state, id) !== 'loaded');
}

/** Loads the instruments that are not loaded yet. Resolves with whether all are now loaded. */
export function loadInstruments(
  requested: readonly InstrumentId[],
): Thunk<WithPlayback, { audioEngine: AudioEngine }, Promise<boolean>> {
  return async (dispatch, getState, { audioEngine }) => {
    const instruments = selectUnloadedInstruments(getState(), requested);
    if (instruments.length === 0) {
      return true;
    }
    dispatch(loadStatusChanged({ instruments, status: 'loading' }));
    try {
      await audioEngine.loadSamples(instruments);
    } catch {
      dispatch(loadStatusChanged({ instruments, status: 'failed' }));
      return false;
    }
    dispatch(loadStatusChanged({ instruments, status: 'loaded' }));
    return true;
  };
}
