import { createUuid } from '../../utils/createUuid';
import { createComposition, type Composition } from '../composition/composition';
import {
  compositionOpened,
  compositionSaved,
  rewriteHistory,
  selectComposition,
  selectIsEdited,
} from '../composition/compositionSlice';
import { selectCycleShape } from '../composition/selectCycleShape';
import { findCycleShape, LANCARAN } from '../cycle/forms';
import { selectTempoDefault, selectTuning, settingsChanged } from '../settings/settingsSlice';
import {
  changeCompositions,
  readSavedComposition,
  removeComposition,
  writeComposition,
} from './compositionStorage';
import {
  selectSummaries,
  selectSummary,
  type LibraryRootState,
  type LibraryThunk,
} from './librarySlice';
import { createUniqueName } from './names';
import type { CompositionWithShape } from './schemas';
import { ensureCycleShape } from './shapeActions';

// A thunk here rejects if its write fails, and then leaves the store as it was.

export function selectWithShape(
  state: LibraryRootState,
  composition: Composition,
): CompositionWithShape {
  const cycleShape = findCycleShape(state.cycleShapes, composition.cycleShapeId);
  if (!cycleShape) {
    throw new Error(`composition refers to an unknown cycleShapeId: ${composition.cycleShapeId}`);
  }
  return { composition, cycleShape };
}

/** Returns `record` on a shape that is in the store. */
export function adoptShape(record: CompositionWithShape): LibraryThunk<CompositionWithShape> {
  return dispatch => {
    const cycleShape = dispatch(ensureCycleShape(record.cycleShape));
    return { composition: { ...record.composition, cycleShapeId: cycleShape.id }, cycleShape };
  };
}

/** Replaces the open composition without asking, and switches to its tuning. */
export function openRecord(record: CompositionWithShape, isEdited = false): LibraryThunk {
  return dispatch => {
    const { composition } = dispatch(adoptShape(record));
    dispatch(compositionOpened({ composition, isEdited }));
    dispatch(settingsChanged({ tuning: composition.tuning }));
  };
}

export function openBlankComposition(): LibraryThunk {
  return (dispatch, getState) => {
    const fields = { tuning: selectTuning(getState()), tempo: selectTempoDefault(getState()) };
    dispatch(compositionOpened({ composition: createComposition(LANCARAN, fields) }));
  };
}

function getAvailableName(state: LibraryRootState, requestedName: string, id: string): string {
  return createUniqueName(
    requestedName,
    selectSummaries(state).filter(summary => summary.id !== id),
  );
}

/** Whether the open composition has a saved version, edited since or not. */
export function selectIsInLibrary(state: LibraryRootState): boolean {
  return selectSummary(state, selectComposition(state).id) !== undefined;
}

/**
 * Saves the open composition over its saved version. It becomes a new composition if `newName` is
 * given, or if the saved version cannot be read and so must not be overwritten.
 */
export function saveComposition(newName?: string): LibraryThunk<Promise<Composition>> {
  return (dispatch, getState) => {
    const open = selectComposition(getState());
    const cycleShape = selectCycleShape(getState());
    const tuning = selectTuning(getState());

    return dispatch(
      changeCompositions(async () => {
        const isOverwrite =
          newName === undefined && (await dispatch(readSavedComposition(open.id))) !== null;
        const id = isOverwrite ? open.id : createUuid();
        const name = getAvailableName(getState(), newName ?? open.name, id);
        const composition = { ...open, id, name, tuning, updatedAt: new Date().toISOString() };
        await dispatch(writeComposition({ composition, cycleShape }));
        if (selectComposition(getState()).id === open.id) {
          dispatch(compositionSaved(composition));
        }
        return composition;
      }),
    );
  };
}

/** Saves `record` as a new composition, with its own id and a name that is not taken. */
export function addComposition(record: CompositionWithShape): LibraryThunk<Promise<Composition>> {
  return changeCompositions(async (dispatch, getState) => {
    const { composition: source, cycleShape } = dispatch(adoptShape(record));
    const id = createUuid();
    const name = getAvailableName(getState(), source.name, id);
    const composition = { ...source, id, name, updatedAt: new Date().toISOString() };
    await dispatch(writeComposition({ composition, cycleShape }));
    return composition;
  });
}

/** Resolves with false if the composition cannot be read. Unsaved edits stay unsaved. */
export function renameComposition(
  id: string,
  requestedName: string,
): LibraryThunk<Promise<boolean>> {
  return changeCompositions(async (dispatch, getState) => {
    const record = await dispatch(readSavedComposition(id));
    if (!record) {
      return false;
    }
    const name = getAvailableName(getState(), requestedName, id);
    await dispatch(writeComposition({ ...record, composition: { ...record.composition, name } }));
    if (selectComposition(getState()).id === id) {
      dispatch(rewriteHistory(composition => ({ ...composition, name })));
    }
    return true;
  });
}

/** If the composition is open, it closes, unless it has unsaved edits. */
export function deleteComposition(id: string): LibraryThunk<Promise<void>> {
  return changeCompositions(async (dispatch, getState) => {
    await dispatch(removeComposition(id));
    if (selectComposition(getState()).id === id && !selectIsEdited(getState())) {
      dispatch(openBlankComposition());
    }
  });
}
