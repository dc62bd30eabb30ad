import { createEditorStore } from '../../../test/editorStore';
import { createNotatedTrack, createPiece, KEBO_GIRO_GONGAN } from '../../../test/factories';
import { compositionOpened, editComposition, editUndone } from '../composition/compositionSlice';
import { growComposition } from '../composition/editGongan';
import { removeTrack } from '../composition/editTracks';
import { LADRANG, LANCARAN } from '../cycle/forms';
import { settingsChanged } from '../settings/settingsSlice';
import { applyCycleShape, editGongan } from './compositionThunks';
import {
  selectEditorSchedule,
  selectGonganIndex,
  selectIsFollowingPlayback,
  selectSelection,
} from './editorSelectors';
import { gonganChosen, gonganFollowed, gonganLoopToggled, selectionCleared } from './editorSlice';
import { moveCursor } from './stepThunks';
import { setSubdivision } from './trackThunks';

const TRACK = createNotatedTrack('saron', KEBO_GIRO_GONGAN.repeat(2));

function createStore() {
  return createEditorStore(createPiece([TRACK]));
}

describe('the selection', () => {
  test('keeps its beat in another gongan', () => {
    const store = createStore();
    store.dispatch(moveCursor(TRACK.id, 3));

    store.dispatch(gonganChosen(1));

    expect(store.select(selectSelection).stepIndex).toBe(19);
  });

  test('keeps its beat at another subdivision', () => {
    const store = createStore();
    store.dispatch(moveCursor(TRACK.id, 3));

    store.dispatch(setSubdivision(TRACK.id, 4));

    expect(store.select(selectSelection).stepIndex).toBe(12);
  });

  test('stays within the gongan when the cycle gets shorter', () => {
    const store = createEditorStore(createPiece([TRACK], {}, LADRANG));
    store.dispatch(moveCursor(TRACK.id, 30));

    store.dispatch(applyCycleShape(LANCARAN));

    expect(store.select(selectSelection).stepIndex).toBe(15);
  });

  test('ends when its track is removed', () => {
    const store = createStore();
    store.dispatch(moveCursor(TRACK.id, 3));

    store.dispatch(editComposition('Remove', composition => removeTrack(composition, TRACK.id)));

    expect(store.select(selectSelection)).toBeNull();
  });

  test('ends when a composition opens, even one with the same track', () => {
    const store = createStore();
    store.dispatch(moveCursor(TRACK.id, 3));

    store.dispatch(compositionOpened({ composition: createPiece([TRACK]) }));

    expect(store.select(selectSelection)).toBeNull();
  });
});

test('the shown gongan becomes the last one when undo removes it', () => {
  const store = createStore();
  store.dispatch(editGongan('Add', composition => growComposition(composition, LANCARAN, 3), 2));

  store.dispatch(editUndone());

  expect(store.select(selectGonganIndex)).toBe(1);
});

test.each([
  ['follows playback at first', [], true],
  ['stays put while a step is selected', [moveCursor(TRACK.id, 0)], false],
  ['stays on a gongan that the user chose', [gonganChosen(1)], false],
  ['stays on a looped gongan', [gonganLoopToggled()], false],
  [
    'follows again once the keypad closes',
    [moveCursor(TRACK.id, 0), gonganChosen(1), selectionCleared()],
    true,
  ],
])('the view %s', (_, actions, expected) => {
  const store = createStore();

  actions.forEach(action => store.dispatch(action));

  expect(store.select(selectIsFollowingPlayback)).toBe(expected);
});

describe('the schedule', () => {
  test('loops the whole composition', () => {
    expect(createStore().select(selectEditorSchedule)).toMatchObject({
      loopStartBeat: 0,
      loopEndBeat: 32,
    });
  });

  test('loops the shown gongan on request', () => {
    const store = createStore();

    store.dispatch(gonganChosen(1));
    store.dispatch(gonganLoopToggled());

    expect(store.select(selectEditorSchedule)).toMatchObject({
      loopStartBeat: 16,
      loopEndBeat: 32,
    });
  });

  test('is the same object after the view alone changes', () => {
    const store = createStore();
    const schedule = store.select(selectEditorSchedule);

    store.dispatch(gonganFollowed(1));
    store.dispatch(moveCursor(TRACK.id, 3));

    expect(store.select(selectEditorSchedule)).toBe(schedule);
  });

  test('follows the tuning setting', () => {
    const store = createStore();

    store.dispatch(settingsChanged({ tuning: 'slendro' }));

    expect(store.select(selectEditorSchedule).tracks[0].events[0].sampleId).toContain('slendro');
  });
});
