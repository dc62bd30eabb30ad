import { configureStore } from '@reduxjs/toolkit';
import { createPiece } from '../../../test/factories';
import { createRange } from '../../utils/arrays';
import {
  compositionOpened,
  compositionSaved,
  compositionSlice,
  editComposition,
  editRedone,
  editUndone,
  rewriteHistory,
  selectComposition,
  selectIsEdited,
} from './compositionSlice';

function createStore() {
  const store = configureStore({
    reducer: { composition: compositionSlice.reducer },
    middleware: getDefault => getDefault({ immutableCheck: false, serializableCheck: false }),
  });
  store.dispatch(compositionOpened({ composition: createPiece([], { tempo: 40 }) }));
  return {
    ...store,
    setTempo: (tempo, gestureId?) =>
      store.dispatch(editComposition('Tempo', current => ({ ...current, tempo }), gestureId)),
    getCurrent: () => selectComposition(store.getState()),
    getUndoCount: () => store.getState().composition.undoEntries.length,
  };
}

describe('undo', () => {
  test('restores the composition from before the edit', () => {
    const store = createStore();
    store.setTempo(100);

    store.dispatch(editUndone());

    expect(store.getCurrent().tempo).toBe(40);
  });

  test('drops the oldest entry once 50 are held', () => {
    const store = createStore();
    createRange(52).forEach(index => store.setTempo(41 + index));

    createRange(60).forEach(() => store.dispatch(editUndone()));

    expect(store.getCurrent().tempo).toBe(42);
  });

  test('holds one entry for the edits of one gesture', () => {
    const store = createStore();

    [41, 42, 43].forEach(tempo => store.setTempo(tempo, 'drag'));

    expect(store.getUndoCount()).toBe(1);
  });

  test('holds an entry for each of two gestures', () => {
    const store = createStore();

    store.setTempo(41, 'first');
    store.setTempo(42, 'second');

    expect(store.getUndoCount()).toBe(2);
  });

  test('holds no entry for an edit that changes nothing', () => {
    const store = createStore();

    store.setTempo(40);

    expect(store.getUndoCount()).toBe(0);
  });

  test('keeps the name that a later save gave', () => {
    const store = createStore();
    store.setTempo(100);
    store.dispatch(compositionSaved({ ...store.getCurrent(), name: 'Sketch' }));

    store.dispatch(editUndone());

    expect(store.getCurrent()).toMatchObject({ name: 'Sketch', tempo: 40 });
  });

  test('starts empty when another composition opens', () => {
    const store = createStore();
    store.setTempo(100);

    store.dispatch(compositionOpened({ composition: createPiece([]) }));

    expect(store.getUndoCount()).toBe(0);
  });
});

describe('redo', () => {
  test('reapplies the undone edit', () => {
    const store = createStore();
    store.setTempo(100);
    store.dispatch(editUndone());

    store.dispatch(editRedone());

    expect(store.getCurrent().tempo).toBe(100);
  });

  test('does nothing after a new edit', () => {
    const store = createStore();
    store.setTempo(100);
    store.dispatch(editUndone());
    store.setTempo(60);

    store.dispatch(editRedone());

    expect(store.getCurrent().tempo).toBe(60);
  });
});

describe('selectIsEdited', () => {
  test('is true after an edit', () => {
    const store = createStore();

    store.setTempo(100);

    expect(selectIsEdited(store.getState())).toBe(true);
  });

  test('is false again once every edit is undone', () => {
    const store = createStore();
    store.setTempo(100);

    store.dispatch(editUndone());

    expect(selectIsEdited(store.getState())).toBe(false);
  });

  test('stays true for an edit made while a save was being written', () => {
    const store = createStore();
    const written = store.getCurrent();
    store.setTempo(100);

    store.dispatch(compositionSaved(written));

    expect(selectIsEdited(store.getState())).toBe(true);
  });
});

test('rewriteHistory also rewrites the snapshots that undo restores', () => {
  const store = createStore();
  store.setTempo(100);
  store.dispatch(rewriteHistory(composition => ({ ...composition, baseMuted: true })));

  store.dispatch(editUndone());

  expect(store.getCurrent()).toMatchObject({ tempo: 40, baseMuted: true });
});
