import { createUuid } from '../../utils/createUuid';
import { moveItem } from '../../utils/moveItem';
import type { Cycle } from '../cycle/cycleShape';
import { resizeTrack } from './changeCycle';
import { MAX_TRACK_COUNT, type Composition } from './composition';
import { getMaxGonganCount, growComposition } from './editGongan';
import type { Track } from './track';

export function getFreeTrackCount(composition: Composition): number {
  return MAX_TRACK_COUNT - composition.tracks.length;
}

/**
 * Appends `tracks`, all or none. A short track is padded with rests, and a long one grows the
 * composition. Returns `composition` itself if they would pass the track or the beat limit.
 */
export function addTracks(
  composition: Composition,
  cycle: Cycle,
  tracks: readonly Track[],
): Composition {
  const gonganCount = Math.max(
    composition.gonganCount,
    ...tracks.map(track => Math.ceil(track.steps.length / track.subdivision / cycle.beats)),
  );
  if (tracks.length > getFreeTrackCount(composition) || gonganCount > getMaxGonganCount(cycle)) {
    return composition;
  }
  const grown = growComposition(composition, cycle, gonganCount);
  const addedTracks = tracks.map(track => resizeTrack(track, gonganCount * cycle.beats));
  return { ...grown, tracks: [...grown.tracks, ...addedTracks] };
}

/** Applies `update` to every track. Returns `composition` itself if no track changes. */
export function updateTracks(
  composition: Composition,
  update: (track: Track) => Track,
): Composition {
  const tracks = composition.tracks.map(update);
  const isUnchanged = tracks.every((track, index) => track === composition.tracks[index]);
  return isUnchanged ? composition : { ...composition, tracks };
}

export function updateTrack(
  composition: Composition,
  trackId: string,
  update: (track: Track) => Track,
): Composition {
  return updateTracks(composition, track => (track.id === trackId ? update(track) : track));
}

export function removeTrack(composition: Composition, trackId: string): Composition {
  return { ...composition, tracks: composition.tracks.filter(track => track.id !== trackId) };
}

/** Inserts a copy after the track. Returns `composition` itself at the track limit. */
export function duplicateTrack(composition: Composition, trackId: string): Composition {
  if (getFreeTrackCount(composition) === 0) {
    return composition;
  }
  const tracks = composition.tracks.flatMap(track =>
    track.id === trackId ? [track, { ...track, id: createUuid() }] : [track],
  );
  return { ...composition, tracks };
}

export function moveTrack(
  composition: Composition,
  fromIndex: number,
  toIndex: number,
): Composition {
  return { ...composition, tracks: moveItem(composition.tracks, fromIndex, toIndex) };
}
