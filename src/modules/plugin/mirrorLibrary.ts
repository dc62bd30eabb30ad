import { shallowEqual } from 'react-redux';
import { readSavedComposition } from '../library/compositionStorage';
import { serializeLarasFile } from '../library/larasFile';
import { selectSummaries, type LibraryThunk } from '../library/librarySlice';
import type { CompositionSummary } from '../library/schemas';
import {
  getMirrorFileName,
  isMirrorFileName,
  readMirrorIndex,
  writeMirrorIndex,
} from './mirrorFiles';
import type { SharedContainer } from './sharedContainer';

type MirrorThunk<Result> = LibraryThunk<Promise<Result>, { sharedContainer: SharedContainer }>;

/** Resolves with whether the composition was written. */
function copyComposition(id: string): MirrorThunk<boolean> {
  return async (dispatch, _, { sharedContainer }) => {
    const record = await dispatch(readSavedComposition(id));
    if (!record) {
      return false;
    }
    return sharedContainer.writeFile(getMirrorFileName(id), serializeLarasFile(record)).then(
      () => true,
      () => false,
    );
  };
}

/**
 * Brings the shared container up to date with the saved compositions. The index is written after
 * the files that it lists, and records what each holds, so the next call repeats whatever failed.
 */
export function mirrorLibrary(): MirrorThunk<void> {
  return async (dispatch, getState, { sharedContainer }) => {
    const summaries = selectSummaries(getState());
    const fileNames = await sharedContainer.listFiles();
    const oldIndex = await readMirrorIndex(sharedContainer).catch(() => []);
    const oldSummariesById = new Map(oldIndex.map(summary => [summary.id, summary]));

    const index: CompositionSummary[] = [];
    for (const summary of summaries) {
      const hasFile = fileNames.includes(getMirrorFileName(summary.id));
      const oldSummary = hasFile ? oldSummariesById.get(summary.id) : undefined;
      if (shallowEqual(summary, oldSummary) || (await dispatch(copyComposition(summary.id)))) {
        index.push(summary);
      } else if (oldSummary) {
        index.push(oldSummary);
      }
    }
    await writeMirrorIndex(sharedContainer, index);

    const listedFileNames = new Set(index.map(summary => getMirrorFileName(summary.id)));
    for (const fileName of fileNames.filter(isMirrorFileName)) {
      if (!listedFileNames.has(fileName)) {
        await sharedContainer.removeFile(fileName);
      }
    }
  };
}
