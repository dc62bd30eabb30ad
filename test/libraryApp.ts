import { createAppStore } from '../src/context/store';
import { editComposition } from '../src/modules/composition/compositionSlice';
import { Autosave } from '../src/modules/library/autosave';
import { readSavedComposition } from '../src/modules/library/compositionStorage';
import { selectSummaries } from '../src/modules/library/librarySlice';
import { loadLibrary } from '../src/modules/library/loadLibrary';
import { createFakeServices } from './fakeServices';
import { FakeStorage } from './fakeStorage';
import { createStorageEntries, type LibraryContents } from './storedLibrary';

export function createStorage(contents: LibraryContents = {}) {
  return new FakeStorage(createStorageEntries(contents));
}

/** Starts the app's store on `storage`, without views. Autosave writes only when it is flushed. */
export async function startApp(storage = new FakeStorage()) {
  const services = createFakeServices(storage);
  const store = createAppStore(services);
  const records = await store.dispatch(loadLibrary());
  const autosave = new Autosave(store, records, () => {});
  const { dispatch, getState } = store;

  return {
    services,
    storage,
    dispatch,
    getState,
    autosave,
    getOpen: () => getState().composition.current,
    getNames: () => selectSummaries(getState()).map(summary => summary.name),
    setTempo: (tempo: number) => dispatch(editComposition('Tempo', open => ({ ...open, tempo }))),
    readSaved: async (id: string) => (await dispatch(readSavedComposition(id)))?.composition,
    /** Starts another app on a copy of what is stored now, as after the process is killed. */
    restart: () => startApp(new FakeStorage(storage.entries)),
  };
}

export type LibraryApp = Awaited<ReturnType<typeof startApp>>;
