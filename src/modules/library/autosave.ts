import { createSelector } from '@reduxjs/toolkit';
import { selectComposition, selectIsEdited } from '../composition/compositionSlice';
import { selectCycleShape } from '../composition/selectCycleShape';
import type { CycleShape } from '../cycle/cycleShape';
import { selectCustomShapes } from '../cycle/cycleShapesSlice';
import type { Settings } from '../settings/settingsSlice';
import type { AutosavedRecord } from './autosavedRecord';
import type { LibraryRootState } from './librarySlice';
import type { Draft } from './schemas';

export const AUTOSAVE_DELAY_MS = 500;

export interface AutosavedRecords {
  readonly cycleShapes: AutosavedRecord<{ cycleShapes: readonly CycleShape[] }>;
  readonly draft: AutosavedRecord<Draft>;
  readonly settings: AutosavedRecord<Settings>;
}

interface AutosaveStore {
  getState(): LibraryRootState;
  subscribe(listener: () => void): () => void;
}

interface Writer {
  isStale(): boolean;
  write(): Promise<void>;
}

/** `selectValue` must be memoized: the record is written whenever it returns another object. */
function createWriter<Value>(
  store: AutosaveStore,
  record: AutosavedRecord<Value>,
  selectValue: (state: LibraryRootState) => Value,
): Writer {
  let writtenValue = selectValue(store.getState());
  return {
    isStale: () => selectValue(store.getState()) !== writtenValue,
    async write() {
      const value = selectValue(store.getState());
      await record.write(value);
      writtenValue = value;
    },
  };
}

/** Keeps the stored shapes, draft and settings equal to the store's, from its creation on. */
export class Autosave {
  private readonly writers: readonly Writer[];
  private lastFlush = Promise.resolve(true);
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: AutosaveStore,
    records: AutosavedRecords,
    private readonly onFlush: (isSaved: boolean) => void,
  ) {
    const selectShapesRecord = createSelector([selectCustomShapes], cycleShapes => ({
      cycleShapes,
    }));
    const selectDraft = createSelector(
      [selectComposition, selectCycleShape, selectIsEdited],
      (composition, cycleShape, isEdited) => ({ composition, cycleShape, isEdited }),
    );
    this.writers = [
      createWriter(store, records.cycleShapes, selectShapesRecord),
      createWriter(store, records.draft, selectDraft),
      createWriter(store, records.settings, state => state.settings),
    ];
  }

  /** Starts following the store. Returns the function that disconnects. */
  connect(): () => void {
    const unsubscribe = this.store.subscribe(() => this.scheduleFlush());
    this.scheduleFlush();
    return () => {
      unsubscribe();
      this.cancelTimer();
    };
  }

  /** Writes every changed record now. Resolves with whether all were written. */
  flush(): Promise<boolean> {
    this.cancelTimer();
    this.lastFlush = this.lastFlush.then(async () => {
      const staleWriters = this.writers.filter(writer => writer.isStale());
      const results = await Promise.allSettled(staleWriters.map(writer => writer.write()));
      const isSaved = results.every(result => result.status === 'fulfilled');
      this.onFlush(isSaved);
      // A change that was reverted during its write set no timer.
      if (isSaved) {
        this.scheduleFlush();
      }
      return isSaved;
    });
    return this.lastFlush;
  }

  /** Later changes do not postpone the write, so continuous editing is saved too. */
  private scheduleFlush(): void {
    if (this.timer === undefined && this.writers.some(writer => writer.isStale())) {
      this.timer = setTimeout(() => this.flush(), AUTOSAVE_DELAY_MS);
    }
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
