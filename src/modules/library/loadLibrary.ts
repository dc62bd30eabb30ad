import { compositionOpened } from '../composition/compositionSlice';
import { customShapesChanged } from '../cycle/cycleShapesSlice';
import { settingsChanged } from '../settings/settingsSlice';
import type { AutosavedRecords } from './autosave';
import { AutosavedRecord } from './autosavedRecord';
import { addComposition, adoptShape, openBlankComposition } from './compositionActions';
import { loadSummaries, readSavedComposition } from './compositionStorage';
import {
  recordFoundUnreadable,
  selectSummary,
  type LibraryThunk,
  type UnreadableRecord,
} from './librarySlice';
import { cycleShapesSchema, draftSchema, settingsSchema, type Draft } from './schemas';

/** A crash can leave the draft behind a save or a rename, and then the saved version wins. */
function restoreDraft(draft: Draft): LibraryThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const summary = selectSummary(getState(), draft.composition.id);
    const isOutdated = summary && summary.updatedAt !== draft.composition.updatedAt;
    const saved = isOutdated ? await dispatch(readSavedComposition(summary.id)) : null;
    const { composition } = dispatch(adoptShape(saved ?? draft));
    dispatch(
      compositionOpened({
        composition: { ...composition, name: summary?.name ?? composition.name },
        isEdited: draft.isEdited && !saved,
      }),
    );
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
