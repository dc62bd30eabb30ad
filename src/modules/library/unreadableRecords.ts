import {
  selectUnreadableRecords,
  unreadableRecordCleared,
  type LibraryThunk,
  type UnreadableRecord,
} from './librarySlice';
import type { ReadFailure } from './records';

const KIND_TITLES: Record<UnreadableRecord['kind'], string> = {
  composition: 'A composition',
  cycleShapes: 'Your cycle shapes',
  settings: 'Your settings',
  draft: 'The composition that was open',
  keys: 'Your whole library',
};

const CAUSE_ADVICE: Record<ReadFailure, string> = {
  unavailable: 'The device did not respond. Restart Laras to try again.',
  newer: 'Saved by a newer version of Laras. Update the app to get it back.',
  damaged: 'The stored data is damaged.',
};

export function describeUnreadableRecord(record: UnreadableRecord): {
  title: string;
  advice: string;
} {
  return { title: record.name ?? KIND_TITLES[record.kind], advice: CAUSE_ADVICE[record.cause] };
}

/** Removes the damaged records. The others may still be read by a later start or release. */
export function deleteDamagedRecords(): LibraryThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    for (const { key, cause } of selectUnreadableRecords(getState())) {
      if (cause === 'damaged') {
        await storage.removeItem(key);
        dispatch(unreadableRecordCleared(key));
      }
    }
  };
}
