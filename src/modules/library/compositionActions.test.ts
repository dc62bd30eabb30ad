import fc from 'fast-check';
import { createCompositionArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { createNotatedTrack, createPiece } from '../../../test/factories';
import { createStorage, startApp } from '../../../test/libraryApp';
import { SHORT_SHAPE } from '../../../test/storedLibrary';
import { createRange } from '../../utils/arrays';
import { editUndone, selectIsEdited } from '../composition/compositionSlice';
import { selectCycleShape } from '../composition/selectCycleShape';
import { createTrack } from '../composition/track';
import { createCycle } from '../cycle/cycleShape';
import { LANCARAN } from '../cycle/forms';
import { settingsChanged } from '../settings/settingsSlice';
import {
  addComposition,
  deleteComposition,
  openBlankComposition,
  openRecord,
  renameComposition,
  saveComposition,
  selectIsInLibrary,
} from './compositionActions';

const SKETCH = createPiece([createNotatedTrack()], { name: 'Sketch', tempo: 100 });
const SHORT_PIECE = createPiece([createNotatedTrack()], { name: 'Walk' }, SHORT_SHAPE);

function startWithSketchOpen() {
  return startApp(createStorage({ compositions: [SKETCH], draft: SKETCH }));
}

describe('saving', () => {
  test('then loading is the identity', async () => {
    await fc.assert(
      fc.asyncProperty(createCompositionArbitrary(), async ({ composition, shape }) => {
        const app = await startApp();
        app.dispatch(openRecord({ composition, cycleShape: shape }));
        const { id, updatedAt } = await app.dispatch(saveComposition(composition.name));

        const restarted = await app.restart();
        expect(await restarted.readSaved(id)).toEqual({ ...composition, id, updatedAt });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the largest composition stays readable under the entry size limit', async () => {
    const tracks = createRange(12).map(() =>
      createTrack('saron', new Array(2048).fill({ degree: 7, octave: 3 }), { subdivision: 4 }),
    );
    const app = await startApp();
    app.dispatch(openRecord({ composition: createPiece(tracks), cycleShape: LANCARAN }));
    const { id } = await app.dispatch(saveComposition('Largest'));

    expect((await (await app.restart()).readSaved(id))?.tracks).toEqual(tracks);
  });

  test('replaces the saved version and records the tuning', async () => {
    const app = await startWithSketchOpen();
    app.setTempo(140);
    app.dispatch(settingsChanged({ tuning: 'slendro' }));
    await app.dispatch(saveComposition());

    expect(app.getNames()).toEqual(['Sketch']);
    expect(await app.readSaved(SKETCH.id)).toMatchObject({ tempo: 140, tuning: 'slendro' });
    expect(selectIsEdited(app.getState())).toBe(false);
  });

  test('under a new name leaves the original and opens the copy', async () => {
    const app = await startWithSketchOpen();
    app.setTempo(140);
    const copy = await app.dispatch(saveComposition('Sketch'));

    expect(await app.readSaved(SKETCH.id)).toEqual(SKETCH);
    expect(app.getOpen()).toMatchObject({ id: copy.id, name: 'Sketch (2)', tempo: 140 });
  });

  test('keeps undo working', async () => {
    const app = await startWithSketchOpen();
    app.setTempo(140);
    await app.dispatch(saveComposition('Copy'));
    app.dispatch(editUndone());

    expect(app.getOpen()).toMatchObject({ name: 'Copy', tempo: 100 });
  });

  test('leaves an edit made during the write unsaved', async () => {
    const app = await startWithSketchOpen();
    const saving = app.dispatch(saveComposition());
    app.setTempo(140);
    await saving;

    expect(app.getOpen().tempo).toBe(140);
    expect(selectIsEdited(app.getState())).toBe(true);
  });

  test('does not rename a composition that was opened during the write', async () => {
    const app = await startWithSketchOpen();
    const saving = app.dispatch(saveComposition());
    app.dispatch(openBlankComposition());
    await saving;

    expect(selectIsInLibrary(app.getState())).toBe(false);
  });
});

describe('opening', () => {
  test('sets the tuning', async () => {
    const app = await startApp();
    app.dispatch(
      openRecord({ composition: { ...SKETCH, tuning: 'slendro' }, cycleShape: LANCARAN }),
    );

    expect(app.getState().settings.tuning).toBe('slendro');
  });

  test('a blank composition uses the last tempo that the user set', async () => {
    const app = await startApp(createStorage({ settings: { tempoDefault: 66 } }));

    expect(app.getOpen().tempo).toBe(66);
  });
});

describe('adding', () => {
  test('never overwrites a composition with the same id and name', async () => {
    const app = await startWithSketchOpen();
    await app.dispatch(
      addComposition({ composition: { ...SKETCH, tempo: 50 }, cycleShape: LANCARAN }),
    );

    expect(app.getNames().sort()).toEqual(['Sketch', 'Sketch (2)']);
    expect(await app.readSaved(SKETCH.id)).toEqual(SKETCH);
  });

  test('twice at once gives two names', async () => {
    const app = await startApp();
    const record = { composition: SKETCH, cycleShape: LANCARAN };
    await Promise.all([app.dispatch(addComposition(record)), app.dispatch(addComposition(record))]);

    expect((await app.restart()).getNames().sort()).toEqual(['Sketch', 'Sketch (2)']);
  });

  test('lists an unknown shape once', async () => {
    const app = await startApp();
    await app.dispatch(addComposition({ composition: SHORT_PIECE, cycleShape: SHORT_SHAPE }));
    await app.dispatch(addComposition({ composition: SHORT_PIECE, cycleShape: SHORT_SHAPE }));

    expect(app.getState().cycleShapes).toMatchObject([{ markers: SHORT_SHAPE.markers }]);
  });

  test('never overwrites a shape with the same id and other strokes', async () => {
    const app = await startApp(createStorage({ shapes: [SHORT_SHAPE] }));
    const cycle = createCycle([null, null, null, null, null, null, null, 'gong']);
    const cycleShape = { ...SHORT_SHAPE, ...cycle };
    const added = await app.dispatch(addComposition({ composition: SHORT_PIECE, cycleShape }));

    expect(app.getState().cycleShapes).toMatchObject([
      SHORT_SHAPE,
      { ...cycle, id: added.cycleShapeId, name: 'Short walk (2)' },
    ]);
  });
});

describe('renaming', () => {
  test('to its own name adds no number', async () => {
    const app = await startWithSketchOpen();
    await app.dispatch(renameComposition(SKETCH.id, ' Sketch '));

    expect(app.getNames()).toEqual(['Sketch']);
  });

  test('the open composition renames it and leaves its edits unsaved', async () => {
    const app = await startWithSketchOpen();
    app.setTempo(140);
    await app.dispatch(renameComposition(SKETCH.id, 'Dawn'));

    expect(await app.readSaved(SKETCH.id)).toEqual({ ...SKETCH, name: 'Dawn' });
    expect(app.getOpen()).toMatchObject({ name: 'Dawn', tempo: 140 });
    expect(selectIsEdited(app.getState())).toBe(true);
  });
});

describe('deleting the open composition', () => {
  test('closes it', async () => {
    const app = await startWithSketchOpen();
    await app.dispatch(deleteComposition(SKETCH.id));

    expect(app.getNames()).toEqual([]);
    expect(app.getOpen().tracks).toEqual([]);
    expect(selectCycleShape(app.getState())).toBe(LANCARAN);
  });

  test('keeps its unsaved edits open', async () => {
    const app = await startWithSketchOpen();
    app.setTempo(140);
    await app.dispatch(deleteComposition(SKETCH.id));

    expect(app.getOpen()).toEqual({ ...SKETCH, tempo: 140 });
    expect(selectIsEdited(app.getState())).toBe(true);
    expect(selectIsInLibrary(app.getState())).toBe(false);
  });
});
