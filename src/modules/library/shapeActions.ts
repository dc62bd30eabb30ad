import { createUuid } from '../../utils/createUuid';
import { changeCycle } from '../composition/changeCycle';
import type { Composition } from '../composition/composition';
import { rewriteHistory, selectComposition } from '../composition/compositionSlice';
import { areCyclesEqual, type Cycle, type CycleShape } from '../cycle/cycleShape';
import { customShapesChanged, selectCustomShapes } from '../cycle/cycleShapesSlice';
import { BUILTIN_SHAPES, findCycleShape, LANCARAN } from '../cycle/forms';
import { changeCompositions, readSavedComposition, writeComposition } from './compositionStorage';
import {
  selectSummaries,
  type LibraryRootState,
  type LibraryThunk,
  type WithLibrary,
} from './librarySlice';
import { createUniqueName } from './names';
import type { CompositionSummary } from './schemas';

// These change the store, and `Autosave` writes the list of shapes.

function selectAllShapes(state: LibraryRootState): CycleShape[] {
  return [...BUILTIN_SHAPES, ...selectCustomShapes(state)];
}

/** Adds `cycle`, which must have a gong, to the user's shapes. */
export function addCycleShape(
  { beats, markers }: Cycle,
  requestedName: string,
  id = createUuid(),
): LibraryThunk<CycleShape> {
  return (dispatch, getState) => {
    const name = createUniqueName(requestedName, selectAllShapes(getState()));
    const shape = { id, name, builtin: false, createdAt: new Date().toISOString(), beats, markers };
    dispatch(customShapesChanged([...selectCustomShapes(getState()), shape]));
    return shape;
  };
}

/** Returns the listed shape that equals one from a file or a record, adding it if there is none. */
export function ensureCycleShape(shape: CycleShape): LibraryThunk<CycleShape> {
  return (dispatch, getState) => {
    const equalShapes = selectAllShapes(getState()).filter(other => areCyclesEqual(other, shape));
    const isIdTaken = findCycleShape(selectCustomShapes(getState()), shape.id) !== undefined;
    return (
      equalShapes.find(other => other.id === shape.id) ??
      (isIdTaken ? equalShapes[0] : undefined) ??
      dispatch(addCycleShape(shape, shape.name, isIdTaken ? createUuid() : shape.id))
    );
  };
}

export function renameCycleShape(id: string, requestedName: string): LibraryThunk {
  return (dispatch, getState) => {
    const otherShapes = selectAllShapes(getState()).filter(shape => shape.id !== id);
    const name = createUniqueName(requestedName, otherShapes);
    const shapes = selectCustomShapes(getState());
    dispatch(
      customShapesChanged(shapes.map(shape => (shape.id === id ? { ...shape, name } : shape))),
    );
  };
}

function selectSummariesUsingShape(state: WithLibrary, id: string): CompositionSummary[] {
  return selectSummaries(state).filter(summary => summary.cycleShapeId === id);
}

/** Returns the names of the compositions on the shape, the open one included. */
export function selectNamesUsingShape(state: LibraryRootState, id: string): string[] {
  const open = selectComposition(state);
  const saved = selectSummariesUsingShape(state, id);
  const isOpenUnlisted = open.cycleShapeId === id && !saved.some(summary => summary.id === open.id);
  return [...(isOpenUnlisted ? [open] : []), ...saved].map(composition => composition.name);
}

/** Moves the shape's compositions to Lancaran, then removes it. A failed write keeps the shape. */
export function deleteCycleShape(id: string): LibraryThunk<Promise<void>> {
  // The beat limit is a multiple of Lancaran's length, so `changeCycle` never refuses.
  const moveToLancaran = (composition: Composition): Composition =>
    composition.cycleShapeId === id ? changeCycle(composition, LANCARAN)! : composition;

  return changeCompositions(async (dispatch, getState) => {
    for (const summary of selectSummariesUsingShape(getState(), id)) {
      const record = await dispatch(readSavedComposition(summary.id));
      if (record) {
        const composition = moveToLancaran(record.composition);
        await dispatch(writeComposition({ composition, cycleShape: LANCARAN }));
      }
    }
    dispatch(rewriteHistory(moveToLancaran));
    dispatch(customShapesChanged(selectCustomShapes(getState()).filter(shape => shape.id !== id)));
  });
}
