import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { compositionSlice } from '../modules/composition/compositionSlice';
import { cycleShapesSlice } from '../modules/cycle/cycleShapesSlice';
import { editorSlice } from '../modules/editor/editorSlice';
import { kotekanSlice } from '../modules/kotekan/kotekanSlice';
import { librarySlice } from '../modules/library/librarySlice';
import { notationSlice } from '../modules/notation/notationSlice';
import { playSlice } from '../modules/play/playSlice';
import { playbackSlice } from '../modules/playback/playbackSlice';
import { practiceSlice } from '../modules/practice/practiceSlice';
import { settingsSlice } from '../modules/settings/settingsSlice';
import { theorySlice } from '../modules/theory/theorySlice';
import type { Services } from './services';

const rootReducer = combineSlices(
  compositionSlice,
  cycleShapesSlice,
  editorSlice,
  kotekanSlice,
  librarySlice,
  notationSlice,
  playSlice,
  playbackSlice,
  practiceSlice,
  settingsSlice,
  theorySlice,
);

export type AppState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<AppState, Services, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

/** Thunks receive `services` as their third argument. */
export function createAppStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks visit every step of 50 snapshots on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();
