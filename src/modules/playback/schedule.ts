import type { InstrumentId } from '../instruments/instruments';

/**
 * What an event fades when it starts.
 * - `track`: every voice that its track started at an earlier beat.
 * - `sample`: its track's earlier voices of the same sample.
 * - `none`: nothing.
 */
export type Damping = 'track' | 'sample' | 'none';

export interface ScheduleEvent {
  /** Position in beats. 0 is the first step, on beat 1; an introduction is negative. */
  readonly beat: number;
  readonly sampleId: string;
  /** Linear, 0 to 1. */
  readonly gain: number;
  readonly damping: Damping;
}

/** One bus of the mix. Its voices follow `id` when a later schedule reorders the tracks. */
export interface ScheduleTrack {
  readonly id: string;
  readonly instrument: InstrumentId;
  /** Linear, 0 to 1. A track at 0 starts no voices. */
  readonly gain: number;
  /** -1 (left) to 1 (right). */
  readonly pan: number;
  /** In ascending `beat` order. An unchanged track keeps the same array, so it can key a cache. */
  readonly events: readonly ScheduleEvent[];
}

/** What to play. Playback, export, MIDI, highlights and the plug-in all read this. */
export interface Schedule {
  /** Beats per minute. */
  readonly tempo: number;
  /** Where playback starts. Events from here up to `loopStartBeat` play once. */
  readonly startBeat: number;
  readonly loopStartBeat: number;
  /** Exclusive. */
  readonly loopEndBeat: number;
  /**
   * Playback ends, and its notes ring on, once this many beats have elapsed since it started. An
   * event exactly at the limit does not sound. null loops until stopped.
   */
  readonly elapsedBeatLimit: number | null;
  readonly tracks: readonly ScheduleTrack[];
}

/** Returns a schedule that loops `tracks` over beats 0 to `beatCount` until stopped. */
export function createLoopSchedule(
  tracks: readonly ScheduleTrack[],
  beatCount: number,
  tempo: number,
): Schedule {
  return {
    tempo,
    startBeat: 0,
    loopStartBeat: 0,
    loopEndBeat: beatCount,
    elapsedBeatLimit: null,
    tracks,
  };
}

/** Returns the instruments whose samples `schedule` needs. */
export function getScheduleInstruments(schedule: Schedule): InstrumentId[] {
  return [...new Set(schedule.tracks.map(track => track.instrument))];
}
