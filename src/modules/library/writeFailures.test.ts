import { createNotatedTrack, createPiece } from '../../../test/factories';
import { isWrite } from '../../../test/fakeStorage';
import { createStorage, startApp, type LibraryApp } from '../../../test/libraryApp';
import { SHORT_SHAPE } from '../../../test/storedLibrary';
import { createRange } from '../../utils/arrays';
import type { Composition } from '../composition/composition';
import { selectIsEdited } from '../composition/compositionSlice';
import { KETAWANG, LANCARAN } from '../cycle/forms';
import { settingsChanged } from '../settings/settingsSlice';
import {
  addComposition,
  deleteComposition,
  renameComposition,
  saveComposition,
} from './compositionActions';
import { addCycleShape, deleteCycleShape, renameCycleShape } from './shapeActions';

const EDITED_TEMPO = 140;
const TRACKS = [createNotatedTrack()];
const OPEN = createPiece(
  TRACKS,
  { name: 'Open', updatedAt: '2027-01-03T00:00:00.000Z' },
  SHORT_SHAPE,
);
const OTHER = createPiece(
  TRACKS,
  { name: 'Other', updatedAt: '2027-01-02T00:00:00.000Z' },
  SHORT_SHAPE,
);
const IMPORTED = {
  composition: createPiece(TRACKS, { name: 'Imported', cycleShapeId: 'imported' }),
  cycleShape: { ...LANCARAN, id: 'imported', name: 'Imported shape', builtin: false },
};

const OPERATIONS = {
  save: () => saveComposition(),
  'save a copy': () => saveComposition('Copy'),
  rename: () => renameComposition(OPEN.id, 'Renamed'),
  duplicate: () => addComposition({ composition: OTHER, cycleShape: SHORT_SHAPE }),
  import: () => addComposition(IMPORTED),
  delete: () => deleteComposition(OTHER.id),
  'add a shape': () => addCycleShape(KETAWANG, 'Added'),
  'rename a shape': () => renameCycleShape(SHORT_SHAPE.id, 'Renamed'),
  'delete a shape': () => deleteCycleShape(SHORT_SHAPE.id),
  'change a setting': () => settingsChanged({ tuning: 'slendro' }),
};

async function startEditedApp() {
  const app = await startApp(
    createStorage({
      compositions: [OPEN, OTHER],
      shapes: [SHORT_SHAPE],
      draft: { ...OPEN, tempo: EDITED_TEMPO },
      isDraftEdited: true,
    }),
  );
  app.storage.calls.length = 0;
  return app;
}

function countWrites(app: LibraryApp) {
  return app.storage.calls.filter(isWrite).length;
}

function pickContent({ name, tempo, gonganCount, tracks }: Composition) {
  return { name, tempo, gonganCount, tracks };
}

/** Returns what the user has, without the ids and dates that differ between runs. */
async function readContents(app: LibraryApp) {
  const { library, cycleShapes, settings } = app.getState();
  const saved = await Promise.all(library.summaries.map(({ id }) => app.readSaved(id)));
  return {
    saved: saved.map(composition => pickContent(composition!)),
    open: pickContent(app.getOpen()),
    isEdited: selectIsEdited(app.getState()),
    shapeNames: cycleShapes.map(shape => shape.name),
    settings,
  };
}

describe.each(Object.entries(OPERATIONS))('%s', (operationName, createAction) => {
  async function attemptOperation(app: LibraryApp) {
    try {
      await app.dispatch(createAction());
      return true;
    } catch {
      return false;
    }
  }

  async function runWithoutFailure() {
    const app = await startEditedApp();
    await app.dispatch(createAction());
    await app.autosave.flush();
    expect(countWrites(app)).toBeGreaterThan(0);
    return { writeCount: countWrites(app), contents: await readContents(await app.restart()) };
  }

  test('completes on a retry, whichever write fails', async () => {
    const expected = await runWithoutFailure();

    for (const writeIndex of createRange(expected.writeCount)) {
      const app = await startEditedApp();
      app.storage.shouldFail = call => isWrite(call) && countWrites(app) === writeIndex + 1;
      if (!(await attemptOperation(app))) {
        expect(app.getOpen()).toEqual({ ...OPEN, tempo: EDITED_TEMPO });
        expect(selectIsEdited(app.getState())).toBe(true);
        await app.dispatch(createAction());
      }
      if (!(await app.autosave.flush())) {
        await app.autosave.flush();
      }

      expect(await readContents(await app.restart())).toEqual(expected.contents);
    }
  });

  test('loses nothing, whichever write the app is killed before', async () => {
    const { writeCount } = await runWithoutFailure();

    for (const writeIndex of createRange(writeCount)) {
      const app = await startEditedApp();
      app.storage.shouldFail = call => isWrite(call) && countWrites(app) > writeIndex;
      await attemptOperation(app);
      await app.autosave.flush();
      const restarted = await app.restart();
      const { summaries, unreadableRecords } = restarted.getState().library;

      expect(unreadableRecords).toEqual([]);
      expect(restarted.getOpen()).toMatchObject({ tempo: EDITED_TEMPO, tracks: TRACKS });
      expect(summaries.map(summary => summary.id)).toEqual(
        expect.arrayContaining(operationName === 'delete' ? [OPEN.id] : [OPEN.id, OTHER.id]),
      );
      for (const { trackCount, ...fields } of summaries) {
        expect(trackCount).toBe(TRACKS.length);
        expect(await restarted.readSaved(fields.id)).toMatchObject({ ...fields, tracks: TRACKS });
      }
    }
  });
});
