import type { InstrumentId } from '../instruments/instruments';
import type { Schedule } from './schedule';

/** The transport as the listener hears it: output latency is already subtracted. */
export interface PlaybackClock {
  readonly isPlaying: boolean;
  /** Position in the schedule, which wraps from `loopEndBeat` to `loopStartBeat`. 0 if stopped. */
  readonly positionBeats: number;
  /** Beats since playback started. It never decreases while playing. 0 if stopped. */
  readonly elapsedBeats: number;
}

export const STOPPED_CLOCK: PlaybackClock = { isPlaying: false, positionBeats: 0, elapsedBeats: 0 };

/** Why playback ended without `stopPlayback`: `elapsedBeatLimit`, or a device event. */
export type PlaybackEndReason = 'finished' | 'interrupted';

export const BOUNCE_SAMPLE_RATE = 44100;

/** One stereo 16-bit WAV file, the sum of some of the schedule's tracks. */
export interface BounceOutput {
  readonly trackIds: readonly string[];
  /** With null, the output counts towards the common gain but is not written. */
  readonly path: string | null;
}

export interface BounceRequest {
  /** Its `elapsedBeatLimit` ends the music; the remaining frames hold the decay. */
  readonly schedule: Schedule;
  /** The exact length of every file, at `BOUNCE_SAMPLE_RATE`. */
  readonly frameCount: number;
  /** How many of the last frames fade to silence. */
  readonly fadeFrameCount: number;
  /** All come from the same voices, at one gain that puts the loudest peak at -1 dBFS. */
  readonly outputs: readonly BounceOutput[];
}

export interface BounceOptions {
  /** Receives fractions from 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
  readonly signal?: AbortSignal;
}

export type BounceErrorCode = 'NO_SPACE' | 'FAILED' | 'CANCELLED';

export class BounceError extends Error {
  constructor(
    readonly code: BounceErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'BounceError';
  }
}

export interface AudioEngine {
  /** Loads the instruments' samples. A sample that is not loaded is silent. */
  loadSamples(instruments: readonly InstrumentId[]): Promise<void>;
  /**
   * Strikes a sample at once, and returns the clock at the strike. A worklet may capture and call
   * this function (the function, not the engine object).
   */
  readonly playSample: (sampleId: string, gain: number) => PlaybackClock;
  /** A worklet may capture and call this function. */
  readonly getClock: () => PlaybackClock;
  /** Plays `schedule` from its `startBeat`, in place of whatever was playing. */
  startPlayback(schedule: Schedule): void;
  /**
   * Replaces the playing schedule (events, tempo, gains, pans, loop) without a restart. A position
   * outside `startBeat` to `loopEndBeat` moves into the loop, modulo the loop's length. Does
   * nothing while stopped.
   */
  scheduleEvents(schedule: Schedule): void;
  /** Stops the transport and fades its voices. Notes played by hand ring on. */
  stopPlayback(): void;
  /** Returns the function that removes the listener. */
  addPlaybackEndListener(listener: (reason: PlaybackEndReason) => void): () => void;
  /**
   * Renders offline, loading what it needs and leaving live playback alone. Rejects with a
   * `BounceError`, and then leaves none of the files behind.
   */
  bounceToFile(request: BounceRequest, options?: BounceOptions): Promise<void>;
}
