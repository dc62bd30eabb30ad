import { createAppStore } from '../src/context/store';
import type { Composition } from '../src/modules/composition/composition';
import { compositionOpened } from '../src/modules/composition/compositionSlice';
import type { CycleShape } from '../src/modules/cycle/cycleShape';
import { customShapesChanged } from '../src/modules/cycle/cycleShapesSlice';
import { createFakeServices } from './fakeServices';

/** Returns the app's store with `composition` open, and `select` to read its current state. */
export function createEditorStore(composition: Composition, customShapes: CycleShape[] = []) {
  const store = createAppStore(createFakeServices());
  store.dispatch(customShapesChanged(customShapes));
  store.dispatch(compositionOpened({ composition }));
  return { ...store, select: selector => selector(store.getState()) };
}
