import { getBaseTrackId } from '../playback/compileBase';
import type { Schedule, ScheduleEvent } from '../playback/schedule';

/** Returns the gong strokes of the base, even if it is muted. */
export function getGongEvents(schedule: Schedule): readonly ScheduleEvent[] {
  return schedule.tracks.find(track => track.id === getBaseTrackId('gong'))?.events ?? [];
}

/**
 * Starts a composition's schedule on the gong that leads into its first beat, so that the gong
 * falls on a DAW's downbeat: the final gong, unless there is one on beat 1.
 * Positions stay those of the composition.
 */
export function startOnGong(schedule: Schedule): Schedule {
  const gongs = getGongEvents(schedule);
  const gong = gongs.find(event => event.beat === schedule.loopStartBeat) ?? gongs.at(-1);
  return gong ? { ...schedule, startBeat: gong.beat } : schedule;
}
