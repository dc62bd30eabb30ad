import type { Composition } from '../composition/composition';
import { findCycleShape } from '../cycle/forms';
import type { KeyValueStorage } from './keyValueStorage';
import {
  recordFoundUnreadable,
  selectSummaries,
  selectSummary,
  selectUnreadableRecords,
  summariesChanged,
  unreadableRecordCleared,
  type LibraryThunk,
} from './librarySlice';
import { readRecord, writeRecord } from './records';
import {
  compositionRecordSchema,
  indexSchema,
  type CompositionSummary,
  type CompositionWithShape,
} from './schemas';

const INDEX_KEY = 'compositionIndex';
const KEY_PREFIX = 'composition/';

export function getCompositionKey(id: string): string {
  return KEY_PREFIX + id;
}

function createSummary(composition: Composition): CompositionSummary {
  const { id, name, tuning, cycleShapeId, updatedAt, tracks } = composition;
  return { id, name, tuning, cycleShapeId, updatedAt, trackCount: tracks.length };
}

function removeSummary(id: string): LibraryThunk {
  return (dispatch, getState) => {
    dispatch(summariesChanged(selectSummaries(getState()).filter(summary => summary.id !== id)));
  };
}

/** A failure is ignored: the next start rebuilds a missing index. */
function writeIndex(): LibraryThunk<Promise<void>> {
  return (_, getState, { storage }) =>
    writeRecord(storage, INDEX_KEY, indexSchema, { summaries: selectSummaries(getState()) }).catch(
      () => {},
    );
}

/** Reads a saved composition with its shape. Resolves with null, and reports it, if it cannot. */
export function readSavedComposition(
  id: string,
): LibraryThunk<Promise<CompositionWithShape | null>> {
  return async (dispatch, getState, { storage }) => {
    const key = getCompositionKey(id);
    const result = await readRecord(storage, key, compositionRecordSchema);
    if (result.status === 'valid') {
      if (selectUnreadableRecords(getState()).some(record => record.key === key)) {
        dispatch(unreadableRecordCleared(key));
      }
      const { composition, cycleShape } = result.value;
      // The listed shape has the current name.
      const listedShape = findCycleShape(getState().cycleShapes, cycleShape.id);
      return { composition, cycleShape: listedShape ?? cycleShape };
    }

    const summary = selectSummary(getState(), id);
    if (result.status !== 'missing') {
      const cause = result.status;
      dispatch(recordFoundUnreadable({ key, kind: 'composition', cause, name: summary?.name }));
    }
    if (summary && result.status !== 'unavailable') {
      dispatch(removeSummary(id));
    }
    return null;
  };
}

/** Lists the compositions under `storedKeys`, reading only those that the index lacks. */
export function loadSummaries(storedKeys: readonly string[]): LibraryThunk<Promise<void>> {
  return async (dispatch, _, { storage }) => {
    const index = await readRecord(storage, INDEX_KEY, indexSchema);
    const indexed = index.status === 'valid' ? index.value.summaries : [];
    const indexedById = new Map(indexed.map(summary => [summary.id, summary]));

    const summaries: CompositionSummary[] = [];
    let isIndexStale = false;
    for (const key of storedKeys.filter(storedKey => storedKey.startsWith(KEY_PREFIX))) {
      const id = key.slice(KEY_PREFIX.length);
      const summary = indexedById.get(id);
      const record = summary ? null : await dispatch(readSavedComposition(id));
      if (summary) {
        summaries.push(summary);
      } else if (record) {
        summaries.push(createSummary(record.composition));
        isIndexStale = true;
      }
    }
    dispatch(summariesChanged(summaries));
    if (isIndexStale) {
      await dispatch(writeIndex());
    }
  };
}

const lastChangesByStorage = new WeakMap<KeyValueStorage, Promise<unknown>>();

/**
 * Runs `change`, which calls `writeComposition` or `removeComposition`, after every earlier change.
 * The index is absent meanwhile, so a crash leaves it to be rebuilt rather than out of date.
 */
export function changeCompositions<Result>(
  change: LibraryThunk<Promise<Result>>,
): LibraryThunk<Promise<Result>> {
  return (dispatch, _, { storage }) => {
    const runChange = async (): Promise<Result> => {
      await storage.removeItem(INDEX_KEY);
      try {
        return await dispatch(change);
      } finally {
        await dispatch(writeIndex());
      }
    };
    const lastChange = lastChangesByStorage.get(storage) ?? Promise.resolve();
    const result = lastChange.then(runChange, runChange);
    lastChangesByStorage.set(storage, result);
    return result;
  };
}

export function writeComposition(record: CompositionWithShape): LibraryThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const { id } = record.composition;
    await writeRecord(storage, getCompositionKey(id), compositionRecordSchema, record);
    const others = selectSummaries(getState()).filter(summary => summary.id !== id);
    dispatch(summariesChanged([createSummary(record.composition), ...others]));
  };
}

export function removeComposition(id: string): LibraryThunk<Promise<void>> {
  return async (dispatch, _, { storage }) => {
    await storage.removeItem(getCompositionKey(id));
    dispatch(removeSummary(id));
    dispatch(unreadableRecordCleared(getCompositionKey(id)));
  };
}
