import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AudioEngine } from './audioEngine';
import {
  loadInstruments,
  selectLoadStatus,
  selectUnloadedInstruments,
  transportChanged,
  type WithPlayback,
} from './playbackSlice';
import { getScheduleInstruments, type Schedule } from './schedule';

/** Must be memoized: the engine is updated whenever it returns a different object. */
export type ScheduleSelector<State> = (state: State) => Schedule;

interface TransportStore<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
  dispatch: ThunkDispatch<WithPlayback, { audioEngine: AudioEngine }, UnknownAction>;
}

interface Source<State> {
  readonly id: string;
  selectSchedule: ScheduleSelector<State>;
  /** What the engine is playing. null while the samples load. */
  schedule: Schedule | null;
}

/**
 * The app's one transport. It follows the store, so an edit reaches the engine during its dispatch,
 * before React renders.
 */
export class Transport<State extends WithPlayback> {
  private source: Source<State> | null = null;

  constructor(
    private readonly audioEngine: AudioEngine,
    private readonly store: TransportStore<State>,
    /** Called when an instrument that joins during playback fails to load. */
    private readonly onLoadFailure?: () => void,
  ) {}

  /** Starts following the store and the engine. Returns the function that disconnects. */
  connect(): () => void {
    const unsubscribe = this.store.subscribe(() => this.sendSchedule());
    const removeListener = this.audioEngine.addPlaybackEndListener(() => this.releaseSource());
    return () => {
      unsubscribe();
      removeListener();
    };
  }

  /** Plays in place of whatever was playing. Resolves with false if the samples fail to load. */
  async start(sourceId: string, selectSchedule: ScheduleSelector<State>): Promise<boolean> {
    this.stop();
    const source: Source<State> = { id: sourceId, selectSchedule, schedule: null };
    this.source = source;

    const state = this.store.getState();
    const instruments = getScheduleInstruments(selectSchedule(state));
    if (selectUnloadedInstruments(state, instruments).length > 0) {
      this.store.dispatch(transportChanged({ sourceId, status: 'loading' }));
    }
    const isLoaded = await this.store.dispatch(loadInstruments(instruments));
    if (this.source !== source) {
      return true;
    }
    if (!isLoaded) {
      this.releaseSource();
      return false;
    }
    source.schedule = source.selectSchedule(this.store.getState());
    this.audioEngine.startPlayback(source.schedule);
    this.store.dispatch(transportChanged({ sourceId, status: 'playing' }));
    void this.loadNewInstruments(source.schedule);
    return true;
  }

  /** Replaces the selector without a restart, if `sourceId` holds the transport. */
  update(sourceId: string, selectSchedule: ScheduleSelector<State>): void {
    if (this.source?.id === sourceId) {
      this.source.selectSchedule = selectSchedule;
      this.sendSchedule();
    }
  }

  /** Stops playback. With `sourceId`, only if that source holds the transport. */
  stop(sourceId?: string): void {
    if (this.source && (sourceId === undefined || this.source.id === sourceId)) {
      this.audioEngine.stopPlayback();
      this.releaseSource();
    }
  }

  private releaseSource(): void {
    this.source = null;
    this.store.dispatch(transportChanged({ sourceId: null, status: 'stopped' }));
  }

  private sendSchedule(): void {
    if (!this.source?.schedule) {
      return;
    }
    const schedule = this.source.selectSchedule(this.store.getState());
    if (schedule !== this.source.schedule) {
      this.source.schedule = schedule;
      this.audioEngine.scheduleEvents(schedule);
      void this.loadNewInstruments(schedule);
    }
  }

  private async loadNewInstruments(schedule: Schedule): Promise<void> {
    const state = this.store.getState();
    const instruments = getScheduleInstruments(schedule).filter(id => !selectLoadStatus(state, id));
    if (!(await this.store.dispatch(loadInstruments(instruments)))) {
      this.onLoadFailure?.();
    }
  }
}
