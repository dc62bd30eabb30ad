import { createRange } from '../../utils/arrays';
import { moveItem } from '../../utils/moveItem';
import type { Cycle } from '../cycle/cycleShape';
import { MAX_COMPOSITION_BEAT_COUNT, type Composition } from './composition';
import { createRests, type Step, type Track } from './track';

export function getMaxGonganCount(cycle: Cycle): number {
  return Math.floor(MAX_COMPOSITION_BEAT_COUNT / cycle.beats);
}

function getGonganSteps(track: Track, cycle: Cycle, gonganIndex: number): Step[] {
  const stepCount = cycle.beats * track.subdivision;
  return track.steps.slice(gonganIndex * stepCount, (gonganIndex + 1) * stepCount);
}

/**
 * Rebuilds every track from `sourceIndices`: each is the index of an existing gongan, or null for
 * an empty one. Returns `composition` itself if the result would have no gongan or too many.
 */
function rebuildGongan(
  composition: Composition,
  cycle: Cycle,
  sourceIndices: readonly (number | null)[],
): Composition {
  if (sourceIndices.length < 1 || sourceIndices.length > getMaxGonganCount(cycle)) {
    return composition;
  }
  const rebuildTrack = (track: Track): Track => {
    const runs = sourceIndices.map(index =>
      index === null
        ? createRests(cycle.beats * track.subdivision)
        : getGonganSteps(track, cycle, index),
    );
    // `concat` copies in bulk, several times as fast as `flat` in an interpreter.
    return { ...track, steps: ([] as Step[]).concat(...runs) };
  };
  return {
    ...composition,
    gonganCount: sourceIndices.length,
    tracks: composition.tracks.map(rebuildTrack),
  };
}

/** Appends empty gongan up to `gonganCount`. Never shrinks, nor grows past the beat limit. */
export function growComposition(
  composition: Composition,
  cycle: Cycle,
  gonganCount: number,
): Composition {
  if (gonganCount <= composition.gonganCount) {
    return composition;
  }
  const indices = createRange(gonganCount).map(index =>
    index < composition.gonganCount ? index : null,
  );
  return rebuildGongan(composition, cycle, indices);
}

/** Inserts a copy after the gongan. */
export function duplicateGongan(
  composition: Composition,
  cycle: Cycle,
  gonganIndex: number,
): Composition {
  const indices = createRange(composition.gonganCount);
  indices.splice(gonganIndex, 0, gonganIndex);
  return rebuildGongan(composition, cycle, indices);
}

export function clearGongan(
  composition: Composition,
  cycle: Cycle,
  gonganIndex: number,
): Composition {
  const indices = createRange(composition.gonganCount).map(index =>
    index === gonganIndex ? null : index,
  );
  return rebuildGongan(composition, cycle, indices);
}

/** The only gongan is never deleted. */
export function deleteGongan(
  composition: Composition,
  cycle: Cycle,
  gonganIndex: number,
): Composition {
  const indices = createRange(composition.gonganCount).filter(index => index !== gonganIndex);
  return rebuildGongan(composition, cycle, indices);
}

export function moveGongan(
  composition: Composition,
  cycle: Cycle,
  fromIndex: number,
  toIndex: number,
): Composition {
  const indices = moveItem(createRange(composition.gonganCount), fromIndex, toIndex);
  return rebuildGongan(composition, cycle, indices);
}
