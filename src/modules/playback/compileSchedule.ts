import { findBalunganTrack } from '../composition/balungan';
import type { Composition } from '../composition/composition';
import { getAudibleTracks } from '../composition/track';
import type { Cycle } from '../cycle/cycleShape';
import type { Tuning } from '../instruments/tuning';
import { compileBase } from './compileBase';
import { compileTrack } from './compileTrack';
import { createLoopSchedule, type Schedule } from './schedule';

/** Returns the whole composition as a loop: its tracks in order, then the base's four. */
export function compileSchedule(composition: Composition, cycle: Cycle, tuning: Tuning): Schedule {
  const { tracks, gonganCount, baseMuted, tempo } = composition;
  const audibleTracks = getAudibleTracks(tracks);
  const balungan = findBalunganTrack(tracks);
  return createLoopSchedule(
    [
      ...tracks.map(track => compileTrack(track, tuning, audibleTracks.includes(track))),
      ...compileBase(cycle, tuning, { gonganCount, balungan, isMuted: baseMuted }),
    ],
    gonganCount * cycle.beats,
    tempo,
  );
}

/** Returns a loop of the cycle's strokes alone. */
export function compileCycleSchedule(cycle: Cycle, tuning: Tuning, tempo: number): Schedule {
  return createLoopSchedule(compileBase(cycle, tuning), cycle.beats, tempo);
}

/** Narrows a composition's schedule to one gongan. Positions stay those of the composition. */
export function loopGongan(schedule: Schedule, cycle: Cycle, gonganIndex: number): Schedule {
  const startBeat = gonganIndex * cycle.beats;
  return { ...schedule, startBeat, loopStartBeat: startBeat, loopEndBeat: startBeat + cycle.beats };
}
