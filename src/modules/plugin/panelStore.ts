import {
  combineSlices,
  configureStore,
  createAction,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { compositionOpened, compositionSlice } from '../composition/compositionSlice';
import { customShapesChanged, cycleShapesSlice } from '../cycle/cycleShapesSlice';
import { editorSlice } from '../editor/editorSlice';
import type { CompositionWithShape } from '../library/schemas';
import { settingsChanged, settingsSlice } from '../settings/settingsSlice';
import { contentChanged, pluginSlice, type WithPlugin } from './pluginSlice';

const combinedReducer = combineSlices(
  compositionSlice,
  cycleShapesSlice,
  editorSlice,
  pluginSlice,
  settingsSlice,
);

type PanelState = ReturnType<typeof combinedReducer>;

export type PanelStore = Store<PanelState> & {
  dispatch: ThunkDispatch<WithPlugin, unknown, UnknownAction>;
};

/** Replaces the composition, its shape and the tuning at once, so no subscriber sees a mixture. */
export const recordOpened = createAction<CompositionWithShape & { isEdited?: boolean }>(
  'plugin/recordOpened',
);

function reducePanelState(state: PanelState | undefined, action: UnknownAction): PanelState {
  if (!recordOpened.match(action)) {
    return combinedReducer(state, action);
  }
  const { composition, cycleShape, isEdited } = action.payload;
  return [
    customShapesChanged([cycleShape]),
    compositionOpened({ composition, isEdited }),
    settingsChanged({ tuning: composition.tuning }),
    contentChanged('composition'),
  ].reduce((current, next) => combinedReducer(current, next), state!);
}

/** Returns the store of one instance. The app's editor thunks and track views work on it. */
export function createPanelStore(): PanelStore {
  return configureStore({
    reducer: reducePanelState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
