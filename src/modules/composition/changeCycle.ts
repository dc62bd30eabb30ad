import type { CycleShape } from '../cycle/cycleShape';
import { MAX_COMPOSITION_BEAT_COUNT, type Composition } from './composition';
import { createRests, type Track } from './track';

/** Returns the number of beats up to and including the track's last note. */
function getUsedBeatCount(track: Track): number {
  let stepCount = track.steps.length;
  while (stepCount > 0 && track.steps[stepCount - 1] === null) {
    stepCount--;
  }
  return Math.ceil(stepCount / track.subdivision);
}

/** Cuts the track to `beatCount` beats, or pads it with rests. */
export function resizeTrack(track: Track, beatCount: number): Track {
  const stepCount = beatCount * track.subdivision;
  if (stepCount === track.steps.length) {
    return track;
  }
  const padding = createRests(Math.max(0, stepCount - track.steps.length));
  return { ...track, steps: [...track.steps.slice(0, stepCount), ...padding] };
}

/**
 * Divides the same run of steps into gongan of `shape`, padding with rests and dropping trailing
 * empty gongan. Returns null if the notes would need more than `MAX_COMPOSITION_BEAT_COUNT` beats.
 */
export function changeCycle(
  composition: Composition,
  shape: Pick<CycleShape, 'id' | 'beats'>,
): Composition | null {
  const usedBeatCount = Math.max(1, ...composition.tracks.map(getUsedBeatCount));
  const gonganCount = Math.ceil(usedBeatCount / shape.beats);
  const beatCount = gonganCount * shape.beats;
  if (beatCount > MAX_COMPOSITION_BEAT_COUNT) {
    return null;
  }
  return {
    ...composition,
    cycleShapeId: shape.id,
    gonganCount,
    tracks: composition.tracks.map(track => resizeTrack(track, beatCount)),
  };
}
