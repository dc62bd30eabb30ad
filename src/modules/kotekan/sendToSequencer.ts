import { createRange } from '../../utils/arrays';
import { createUuid } from '../../utils/createUuid';
import type { Thunk } from '../../utils/thunk';
import { alignToGrid } from '../arrangement/alignment';
import {
  editComposition,
  selectComposition,
  type WithComposition,
} from '../composition/compositionSlice';
import { addTracks, getFreeTrackCount } from '../composition/editTracks';
import { selectCycleShape } from '../composition/selectCycleShape';
import type { Track } from '../composition/track';
import type { WithCycleShapes } from '../cycle/cycleShapesSlice';
import type { Interlock } from './interlock';
import { selectLabInterlock, type WithKotekan } from './kotekanSlice';
import { PARTS } from './pattern';

/** Repeats both parts over `beatCount` beats. */
function createSequencerTracks(interlock: Interlock, beatCount: number): Track[] {
  return PARTS.map(part => {
    const track = interlock.tracks[part];
    const strokes = createRange(beatCount * track.subdivision).map(
      index => track.steps[index % track.steps.length],
    );
    const steps = interlock.isEndAligned ? alignToGrid(strokes, track.subdivision) : strokes;
    return { ...track, id: createUuid(), steps };
  });
}

/** Adds the Lab's parts as one undo entry. Returns false if two tracks are not free. */
export function sendToSequencer(): Thunk<
  WithKotekan & WithComposition & WithCycleShapes,
  unknown,
  boolean
> {
  return (dispatch, getState) => {
    const state = getState();
    const composition = selectComposition(state);
    if (getFreeTrackCount(composition) < PARTS.length) {
      return false;
    }
    const shape = selectCycleShape(state);
    const interlock = selectLabInterlock(state);
    const gonganCount = Math.max(
      composition.gonganCount,
      Math.ceil(interlock.beatCount / shape.beats),
    );
    const tracks = createSequencerTracks(interlock, gonganCount * shape.beats);
    // A composition that already has music keeps its own tempo.
    const { tempo } = composition.tracks.length === 0 ? state.kotekan : composition;
    dispatch(
      editComposition('Add kotekan', current => ({ ...addTracks(current, shape, tracks), tempo })),
    );
    return true;
  };
}
