import type { Composition } from '../composition/composition';
import type { Cycle } from '../cycle/cycleShape';
import type { Tuning } from '../instruments/tuning';
import { compileSchedule } from '../playback/compileSchedule';
import type { Schedule, ScheduleTrack } from '../playback/schedule';
import { startOnGong } from './startOnGong';

export const LOOP_COUNTS = [1, 4] as const;

export interface ExportOptions {
  /** How many times the audio and the stems play the composition. MIDI plays it once. */
  readonly loopCount: (typeof LOOP_COUNTS)[number];
  readonly startsOnGong: boolean;
  readonly includesBaseInMidi: boolean;
}

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  loopCount: 4,
  startsOnGong: false,
  includesBaseInMidi: false,
};

/** What every export format is made from. */
export interface ExportJob extends ExportOptions {
  readonly composition: Composition;
  readonly schedule: Schedule;
}

export function createExportJob(
  composition: Composition,
  cycle: Cycle,
  tuning: Tuning,
  options: ExportOptions = DEFAULT_EXPORT_OPTIONS,
): ExportJob {
  const schedule = compileSchedule(composition, cycle, tuning);
  return {
    ...options,
    composition,
    schedule: options.startsOnGong ? startOnGong(schedule) : schedule,
  };
}

export function hasAudibleEvents(tracks: readonly ScheduleTrack[]): boolean {
  return tracks.some(track => track.gain > 0 && track.events.length > 0);
}

export function getLoopBeatCount(schedule: Schedule): number {
  return schedule.loopEndBeat - schedule.loopStartBeat;
}

/** Returns how many beats after the start of the export a position first sounds. */
export function getElapsedBeats(schedule: Schedule, beat: number): number {
  return beat - schedule.startBeat + (beat < schedule.startBeat ? getLoopBeatCount(schedule) : 0);
}
