import { compositionOpened } from '../composition/compositionSlice';
import { customShapesChanged } from '../cycle/cycleShapesSlice';
import { settingsChanged } from '../settings/settingsSlice';
import type { AutosavedRecords } from './autosave';
import { AutosavedRecord } from './autosavedRecord';
import { addComposition, adoptShape, openBlankComposition } from './compositionActions';
import { getCompositionKey, loadSummaries, readSavedComposition } from './compositionStorage';
import {
  recordFoundUnreadable,
  selectUnreadableRecords,
  type LibraryThunk,
  type UnreadableRecord,
} from './librarySlice';
import { cycleShapesSchema, draftSchema, settingsSchema, type Draft } from './schemas';

function restoreDraft(draft: Draft): LibraryThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { id, updatedAt } = draft.composition;
    const saved = await dispatch(readSavedComposition(id));
    // A crash can leave the draft behind a save or a rename.
    const isOutdated = saved !== null && saved.composition.updatedAt !== updatedAt;
    const { composition } = dispatch(adoptShape(isOutdated ? saved : draft));
    const name = saved?.composition.name ?? composition.name;
    const isOnlyReadableCopy = selectUnreadableRecords(getState()).some(
      record => record.key === getCompositionKey(id),
    );
    const isEdited = isOnlyReadableCopy || (draft.isEdited && !isOutdated);
    dispatch(compositionOpened({ composition: { ...composition, name }, isEdited }));
  };
}

/** Saves a draft that an earlier start could not read. Rejects if the write fails. */
function recoverDraft({ composition, cycleShape, isEdited }: Draft): LibraryThunk<Promise<void>> {
  return async dispatch => {
    if (isEdited) {
      const name = `Recovered: ${composition.name}`;
      await dispatch(addComposition({ composition: { ...composition, name }, cycleShape }));
    }
  };
}

/**
 * Fills the store from storage, reporting each record that cannot be read. Resolves with the records
 * that `Autosave` writes, and never rejects.
 */
export function loadLibrary(): LibraryThunk<Promise<AutosavedRecords>> {
  return async (dispatch, _, { storage }) => {
    const records = {
      settings: new AutosavedRecord(storage, 'settings', settingsSchema),
      cycleShapes: new AutosavedRecord(storage, 'cycleShapes', cycleShapesSchema),
      draft: new AutosavedRecord(storage, 'draft', draftSchema),
    };
    const reportRecord = (record: UnreadableRecord): void => {
      dispatch(recordFoundUnreadable(record));
    };

    const keys = await storage.getAllKeys().catch(() => null);
    if (!keys) {
      reportRecord({ key: '', kind: 'keys', cause: 'unavailable' });
      return records;
    }
    const [settingsCopies, shapesCopies, draftCopies] = await Promise.all([
      records.settings.readCopies(keys, reportRecord),
      records.cycleShapes.readCopies(keys, reportRecord),
      records.draft.readCopies(keys, reportRecord),
      dispatch(loadSummaries(keys)),
    ]);

    dispatch(settingsChanged(settingsCopies.at(-1)?.value ?? {}));
    records.settings.markObsolete(settingsCopies);

    const shapes = shapesCopies.flatMap(copy => copy.value.cycleShapes);
    dispatch(customShapesChanged([...new Map(shapes.map(shape => [shape.id, shape])).values()]));
    records.cycleShapes.markObsolete(shapesCopies);

    for (const { key, value } of draftCopies.slice(0, -1)) {
      // After a failure the copy stays, and the next start tries again.
      await dispatch(recoverDraft(value))
        .then(() => storage.removeItem(key))
        .catch(() => {});
    }
    const draftCopy = draftCopies.at(-1);
    await dispatch(draftCopy ? restoreDraft(draftCopy.value) : openBlankComposition());
    records.draft.markObsolete(draftCopies.slice(-1));
    return records;
  };
}
