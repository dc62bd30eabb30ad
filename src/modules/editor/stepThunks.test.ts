import { createEditorStore } from '../../../test/editorStore';
import { createNotatedTrack, createPiece, KEBO_GIRO_GONGAN } from '../../../test/factories';
import { selectGonganIndex, selectSelection, selectTracks } from './editorSelectors';
import { gonganLoopToggled } from './editorSlice';
import { clearStep, enterStep, moveCursor } from './stepThunks';

const TRACK = createNotatedTrack('saron', KEBO_GIRO_GONGAN.repeat(4), { subdivision: 2 });
const NOTE = { degree: 1, octave: 1 };

function createStoreAt(stepIndex) {
  const store = createEditorStore(createPiece([TRACK]));
  store.dispatch(moveCursor(TRACK.id, stepIndex));
  return store;
}

test('enterStep writes the selected step', () => {
  const store = createStoreAt(35);

  store.dispatch(enterStep(NOTE));

  expect(store.select(selectTracks)[0].steps).toEqual(TRACK.steps.with(35, NOTE));
});

test.each([
  ['to the next step', 4, 5, 0],
  ['into the next gongan', 31, 32, 1],
  ['from the last step to the first', 63, 0, 0],
])('enterStep advances %s', (_, stepIndex, expectedStepIndex, expectedGonganIndex) => {
  const store = createStoreAt(stepIndex);

  store.dispatch(enterStep(NOTE));

  expect(store.select(selectSelection).stepIndex).toBe(expectedStepIndex);
  expect(store.select(selectGonganIndex)).toBe(expectedGonganIndex);
});

test('enterStep stays within a looped gongan', () => {
  const store = createStoreAt(63);
  store.dispatch(gonganLoopToggled());

  store.dispatch(enterStep(NOTE));

  expect(store.select(selectSelection).stepIndex).toBe(32);
});

test('clearStep leaves a rest', () => {
  const store = createStoreAt(0);

  store.dispatch(clearStep(TRACK.id, 1));

  expect(store.select(selectTracks)[0].steps).toEqual(TRACK.steps.with(1, null));
});
