import type { Composition } from '../src/modules/composition/composition';
import { createCycle, type CycleShape } from '../src/modules/cycle/cycleShape';
import { findCycleShape } from '../src/modules/cycle/forms';
import { getCompositionKey } from '../src/modules/library/compositionStorage';
import { encodeRecord } from '../src/modules/library/records';
import {
  compositionRecordSchema,
  cycleShapesSchema,
  draftSchema,
  settingsSchema,
} from '../src/modules/library/schemas';
import { DEFAULT_SETTINGS, type Settings } from '../src/modules/settings/settingsSlice';

export interface LibraryContents {
  readonly compositions?: readonly Composition[];
  readonly shapes?: readonly CycleShape[];
  /** The composition that is open in Compose. */
  readonly draft?: Composition;
  readonly isDraftEdited?: boolean;
  readonly settings?: Partial<Settings>;
}

/** Returns the storage entries of an app that holds `contents`. It builds the index as it starts. */
export function createStorageEntries(contents: LibraryContents): [string, string][] {
  const { compositions = [], shapes = [], draft, isDraftEdited = false, settings } = contents;
  const addShape = (composition: Composition) => ({
    composition,
    cycleShape: findCycleShape(shapes, composition.cycleShapeId)!,
  });

  const records = new Map<string, object>();
  for (const composition of compositions) {
    const record = encodeRecord(compositionRecordSchema, addShape(composition));
    records.set(getCompositionKey(composition.id), record);
  }
  if (shapes.length > 0) {
    records.set('cycleShapes', encodeRecord(cycleShapesSchema, { cycleShapes: shapes }));
  }
  if (draft) {
    const value = { ...addShape(draft), isEdited: isDraftEdited };
    records.set('draft', encodeRecord(draftSchema, value));
  }
  if (settings) {
    records.set('settings', encodeRecord(settingsSchema, { ...DEFAULT_SETTINGS, ...settings }));
  }
  return [...records].map(([key, record]) => [key, JSON.stringify(record)]);
}

/** A user's shape of 8 beats, half of Lancaran. */
export const SHORT_SHAPE: CycleShape = {
  id: '0b0c6f0e-5d0c-4f57-9d53-0c7b3f6f1a01',
  name: 'Short walk',
  builtin: false,
  createdAt: '2027-01-02T09:00:00.000Z',
  ...createCycle(['kethuk', null, 'kethuk', 'kenong', 'kethuk', 'kempul', 'kethuk', 'gong']),
};
