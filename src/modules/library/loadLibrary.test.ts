import { createNotatedTrack, createPiece } from '../../../test/factories';
import { FakeStorage, MAX_ENTRY_BYTE_COUNT } from '../../../test/fakeStorage';
import { createStorage, startApp, type LibraryApp } from '../../../test/libraryApp';
import { SHORT_SHAPE } from '../../../test/storedLibrary';
import { selectIsEdited } from '../composition/compositionSlice';
import { selectCycleShape } from '../composition/selectCycleShape';
import { KETAWANG } from '../cycle/forms';
import { settingsChanged } from '../settings/settingsSlice';
import { openRecord, saveComposition } from './compositionActions';
import { getCompositionKey, readSavedComposition } from './compositionStorage';
import { addCycleShape, deleteCycleShape } from './shapeActions';
import { deleteDamagedRecords } from './unreadableRecords';

const SKETCH = createPiece([createNotatedTrack()], {
  name: 'Sketch',
  updatedAt: '2027-01-05T00:00:00.000Z',
});
const WALK = createPiece(
  [createNotatedTrack()],
  { name: 'Walk', updatedAt: '2027-01-04T00:00:00.000Z' },
  SHORT_SHAPE,
);
const SKETCH_KEY = getCompositionKey(SKETCH.id);
const KEYS = ['settings', 'cycleShapes', 'draft', SKETCH_KEY];

function createFullStorage() {
  return createStorage({
    compositions: [WALK, SKETCH],
    shapes: [SHORT_SHAPE],
    draft: { ...SKETCH, tempo: 55 },
    isDraftEdited: true,
    settings: { tempoDefault: 55 },
  });
}

async function changeEverything(app: LibraryApp) {
  app.dispatch(settingsChanged({ tuning: 'slendro' }));
  app.dispatch(addCycleShape(KETAWANG, 'Added'));
  app.setTempo(140);
  await app.dispatch(saveComposition());
  app.setTempo(150);
  await app.autosave.flush();
}

function getShapeNames(app: LibraryApp) {
  return app.getState().cycleShapes.map(shape => shape.name);
}

test('lists the newest composition first', async () => {
  expect((await startApp(createFullStorage())).getNames()).toEqual(['Sketch', 'Walk']);
});

test('reads only the open composition when the index is current', async () => {
  const { storage } = await (await startApp(createFullStorage())).restart();

  expect(storage.calls.filter(call => call.key?.startsWith('composition/'))).toMatchObject([
    { key: SKETCH_KEY },
  ]);
});

test('rebuilds a damaged index', async () => {
  const storage = createFullStorage();
  storage.entries.set('compositionIndex', '[');
  const app = await startApp(storage);

  expect(app.getNames()).toEqual(['Sketch', 'Walk']);
  expect(app.getState().library.unreadableRecords).toEqual([]);
});

describe.each([
  ['damaged', '{"formatVersion":1,"compo'],
  ['damaged', '{"formatVersion":1}'],
  ['newer', '{"formatVersion":2}'],
  ['unavailable', ' '.repeat(MAX_ENTRY_BYTE_COUNT + 1)],
])('a record that is %s (case %#)', (cause, text) => {
  function startWithUnreadable(key: string) {
    const storage = createFullStorage();
    storage.entries.set(key, text);
    return startApp(storage);
  }

  test.each(KEYS)('is reported, and the rest load: %s', async key => {
    const app = await startWithUnreadable(key);

    expect(app.getState().library.unreadableRecords).toMatchObject([{ key, cause }]);
    expect(app.getNames()).toContain('Walk');
  });

  test.each(KEYS)('is never overwritten, and new work is kept: %s', async key => {
    const app = await startWithUnreadable(key);
    await changeEverything(app);
    const restarted = await app.restart();

    expect(restarted.storage.entries.get(key) === text).toBe(true);
    expect(restarted.getState().settings.tuning).toBe('slendro');
    expect(getShapeNames(restarted)).toContain('Added');
    expect(restarted.getOpen().tempo).toBe(150);
    expect(await restarted.readSaved(restarted.getOpen().id)).toMatchObject({ tempo: 140 });
  });
});

describe.each([
  ['every read', ({ method }) => method === 'getItem'],
  ['the list of keys', ({ method }) => method === 'getAllKeys'],
])('after a start on which %s failed', (_, shouldFail) => {
  async function restartAfterFailure() {
    const storage = createFullStorage();
    storage.shouldFail = shouldFail;
    const app = await startApp(storage);
    await changeEverything(app);
    return app.restart();
  }

  test('the old and the new shapes are listed', async () => {
    expect(getShapeNames(await restartAfterFailure())).toEqual(['Short walk', 'Added']);
  });

  test('the old and the new compositions are listed', async () => {
    expect((await restartAfterFailure()).getNames()).toEqual(
      expect.arrayContaining(['Sketch', 'Walk', 'Untitled']),
    );
  });

  test('the old draft is in the library once, and the new one is open', async () => {
    const app = await (await restartAfterFailure()).restart();
    const recovered = app
      .getState()
      .library.summaries.filter(({ name }) => /^Recovered/.test(name));

    expect(recovered).toMatchObject([{ name: 'Recovered: Sketch' }]);
    expect(await app.readSaved(recovered[0].id)).toMatchObject({
      tempo: 55,
      tracks: SKETCH.tracks,
    });
    expect(app.getOpen().tempo).toBe(150);
  });

  test('a shape that is then deleted stays deleted', async () => {
    const app = await restartAfterFailure();
    await app.dispatch(deleteCycleShape(SHORT_SHAPE.id));
    await app.autosave.flush();

    expect(getShapeNames(await app.restart())).toEqual(['Added']);
  });
});

test('a composition that is damaged after it was indexed is reported by name', async () => {
  const app = await startApp(createFullStorage());
  app.storage.entries.set(SKETCH_KEY, '');

  expect(await app.readSaved(SKETCH.id)).toBeUndefined();
  expect(app.getState().library.unreadableRecords).toMatchObject([{ name: 'Sketch' }]);
});

test('deleting damaged records leaves newer ones', async () => {
  const newerEntry: [string, string] = ['settings', '{"formatVersion":2}'];
  const app = await startApp(new FakeStorage([['draft', '{'], newerEntry]));
  await app.dispatch(deleteDamagedRecords());

  expect([...app.storage.entries]).toEqual([newerEntry]);
  expect(app.getState().library.unreadableRecords).toMatchObject([{ key: 'settings' }]);
});

describe('when the list of shapes lacks its shape', () => {
  function startWithoutShapes(draft?: typeof WALK) {
    const storage = createStorage({ compositions: [WALK], shapes: [SHORT_SHAPE], draft });
    storage.entries.delete('cycleShapes');
    return startApp(storage);
  }

  test('a saved composition opens with its notes and strokes', async () => {
    const app = await startWithoutShapes();
    app.dispatch(openRecord((await app.dispatch(readSavedComposition(WALK.id)))!));

    expect(app.getOpen()).toEqual(WALK);
    expect(selectCycleShape(app.getState()).markers).toEqual(SHORT_SHAPE.markers);
  });

  test('the draft returns with its notes and strokes', async () => {
    const app = await startWithoutShapes(WALK);

    expect(app.getOpen()).toEqual(WALK);
    expect(selectCycleShape(app.getState()).markers).toEqual(SHORT_SHAPE.markers);
  });
});

test('a save that the draft missed wins over the draft', async () => {
  const app = await startApp(createFullStorage());
  app.setTempo(140);
  await app.dispatch(saveComposition());
  const restarted = await app.restart();

  expect(restarted.getOpen().tempo).toBe(140);
  expect(selectIsEdited(restarted.getState())).toBe(false);
});

test('a draft counts as unsaved when its saved version is damaged', async () => {
  const app = await startApp(createStorage({ compositions: [SKETCH], draft: SKETCH }));
  app.storage.entries.set(SKETCH_KEY, '{');

  expect(selectIsEdited((await app.restart()).getState())).toBe(true);
});
