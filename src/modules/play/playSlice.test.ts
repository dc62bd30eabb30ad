import { advanceMarker } from '../cycle/editCycle';
import { KETAWANG, LANCARAN } from '../cycle/forms';
import {
  articulationSelected,
  instrumentSelected,
  playCycleEdited,
  playShapeSelected,
  playSlice,
  selectIsPlayCycleEdited,
  selectPlayCycle,
} from './playSlice';

function reduceActions(...actions) {
  return { play: actions.reduce(playSlice.reducer, undefined), cycleShapes: [] };
}

test('returns to the default stroke with another instrument', () => {
  const state = reduceActions(
    instrumentSelected('kempul'),
    articulationSelected('soft'),
    instrumentSelected('kethuk'),
  );

  expect(state.play.articulation).toBe('muted');
});

test('ignores a stroke that the instrument lacks', () => {
  const state = reduceActions(instrumentSelected('kenong'), articulationSelected('soft'));

  expect(state.play.articulation).toBe('open');
});

test('discards edits when a shape is selected', () => {
  const state = reduceActions(
    playCycleEdited(advanceMarker(LANCARAN, 2)),
    playShapeSelected(KETAWANG),
  );

  expect(selectPlayCycle(state)).toBe(KETAWANG);
});

test('is not edited once the taps restore the shape', () => {
  const restoredCycle = [2, 2, 2, 2, 2].reduce(advanceMarker, LANCARAN);

  expect(selectIsPlayCycleEdited(reduceActions(playCycleEdited(restoredCycle)))).toBe(false);
});

test('shows Lancaran in place of a deleted shape', () => {
  const state = reduceActions(playShapeSelected({ ...KETAWANG, id: 'deleted' }));

  expect(selectPlayCycle(state)).toBe(LANCARAN);
});
