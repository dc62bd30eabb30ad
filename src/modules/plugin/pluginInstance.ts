import type { PlaybackClock } from '../playback/audioEngine';

/** In the order of `HostState` in native/plugin/HostTransport.h, which documents them. */
export const HOST_STATES = [
  'unknown',
  'noTransport',
  'stopped',
  'notFollowing',
  'beforeStart',
  'following',
] as const;

export type HostState = (typeof HOST_STATES)[number];

export interface PluginStatus {
  /** Increments whenever the host restores a state, even one that is refused. */
  readonly restoreCount: number;
  /** Whether the host's state was damaged or newer, and no patch has replaced it. */
  readonly isStateRefused: boolean;
  readonly hostState: HostState;
  readonly isPreviewing: boolean;
  /** Beats per minute. 0 if the host has not reported one. */
  readonly hostTempo: number;
  /** The host's bar on which the latest take started, counting from 1. 0 before the first take. */
  readonly startBar: number;
  /** Whether every instrument of the patch is loaded. */
  readonly areInstrumentsLoaded: boolean;
}

/** The panel's view of one processor (native/plugin/Processor.h). */
export interface PluginInstance {
  /** The panel polls this. */
  getStatus(): PluginStatus;
  /** Returns the document of the latest patch or restored state, or '' if there is none. */
  getDocument(): string;
  /**
   * Replaces what the instance plays and saves, without a restart, and loads its instruments.
   * `document` is opaque to the processor; `program` comes from `encodeProgram`. The patch is
   * ignored if the host has restored a state since the panel read `restoreCount`.
   */
  setPatch(document: string, program: Uint8Array, restoreCount: number): void;
  /** Plays the patch at its own tempo. The host's transport takes precedence. */
  startPreview(): void;
  stopPreview(): void;
  /** Strikes a sample at once. One that is not loaded is silent. */
  playSample(sampleId: string, gain: number): void;
  /** A worklet may capture and call this function. */
  readonly getClock: () => PlaybackClock;
}
