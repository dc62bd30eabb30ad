import { createNotatedTrack, createPiece } from '../../../test/factories';
import { createStorage, startApp } from '../../../test/libraryApp';
import { SHORT_SHAPE } from '../../../test/storedLibrary';
import { editUndone, selectIsEdited } from '../composition/compositionSlice';
import { selectCycleShape } from '../composition/selectCycleShape';
import { LANCARAN } from '../cycle/forms';
import { parseSteps } from '../notation/parseSteps';
import { readSavedComposition } from './compositionStorage';
import {
  addCycleShape,
  deleteCycleShape,
  renameCycleShape,
  selectNamesUsingShape,
} from './shapeActions';

const NOTATION = '2321 3216 5653 2165 .3.2 .1.6';
const WALK = createPiece([createNotatedTrack('saron', NOTATION)], { name: 'Walk' }, SHORT_SHAPE);

function startWithWalk(draft = WALK) {
  return startApp(createStorage({ compositions: [WALK], shapes: [SHORT_SHAPE], draft }));
}

test('numbers a shape that is named like a built-in form', async () => {
  const app = await startApp();

  expect(app.dispatch(addCycleShape(LANCARAN, 'Lancaran'))).toMatchObject({
    name: 'Lancaran (2)',
    builtin: false,
  });
});

test('a saved composition is read with the current name of its shape', async () => {
  const app = await startWithWalk();
  app.dispatch(renameCycleShape(SHORT_SHAPE.id, 'Stroll'));

  expect((await app.dispatch(readSavedComposition(WALK.id)))?.cycleShape.name).toBe('Stroll');
});

test.each([
  ['saved', WALK, ['Walk']],
  ['unsaved', { ...WALK, id: 'unsaved', name: 'Idea' }, ['Idea', 'Walk']],
])('names the users of a shape when the open one is %s', async (_, draft, expectedNames) => {
  const app = await startWithWalk(draft);

  expect(selectNamesUsingShape(app.getState(), SHORT_SHAPE.id)).toEqual(expectedNames);
});

test('deleting a shape moves its compositions to Lancaran with every note', async () => {
  const app = await startWithWalk();
  await app.dispatch(deleteCycleShape(SHORT_SHAPE.id));

  expect(app.getState().cycleShapes).toEqual([]);
  expect(await app.readSaved(WALK.id)).toMatchObject({
    cycleShapeId: LANCARAN.id,
    gonganCount: 2,
    tracks: [{ steps: parseSteps(`${NOTATION} .... ....`) }],
  });
});

test('deleting its shape does not mark the open composition as edited', async () => {
  const app = await startWithWalk();
  await app.dispatch(deleteCycleShape(SHORT_SHAPE.id));

  expect(app.getOpen()).toEqual(await app.readSaved(WALK.id));
  expect(selectIsEdited(app.getState())).toBe(false);
});

test('undo never returns to a deleted shape', async () => {
  const app = await startWithWalk();
  app.setTempo(140);
  await app.dispatch(deleteCycleShape(SHORT_SHAPE.id));
  app.dispatch(editUndone());

  expect(app.getOpen().tempo).toBe(WALK.tempo);
  expect(selectCycleShape(app.getState())).toBe(LANCARAN);
});
