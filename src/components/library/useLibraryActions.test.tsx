import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createNotatedTrack, createPiece } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakeServices';
import { isWrite } from '../../../test/fakeStorage';
import { createStorage } from '../../../test/libraryApp';
import { pressControls } from '../../../test/pressControls';
import { renderInApp } from '../../../test/renderInApp';
import { SHORT_SHAPE } from '../../../test/storedLibrary';
import { createCycle } from '../../modules/cycle/cycleShape';
import { parseLarasFile } from '../../modules/library/larasFile';
import { settingsChanged } from '../../modules/settings/settingsSlice';
import { useLibraryActions, type LibraryActions } from './useLibraryActions';

const SKETCH = createPiece([createNotatedTrack()], { name: 'Sketch' });
const OTHER = createPiece([], { name: 'Other', tuning: 'slendro' });

/** Renders the provider with `SKETCH` open and never saved. */
async function renderWithUnsavedWork() {
  let actions: LibraryActions;
  function ActionsProbe() {
    actions = useLibraryActions();
    return null;
  }
  const services = createFakeServices(createStorage({ draft: SKETCH, isDraftEdited: true }));
  const { store } = await renderInApp(<ActionsProbe />, services);

  return {
    ...services,
    store,
    getOpenName: () => store.getState().composition.current.name,
    getSavedNames: () => store.getState().library.summaries.map(summary => summary.name),
    /** Starts an action, which then waits at its prompt. Resolves with a spy on its result. */
    async startAction(run: (actions: LibraryActions) => Promise<unknown>) {
      const onResult = jest.fn();
      await act(async () => {
        void run(actions).then(onResult);
      });
      return onResult;
    },
  };
}

async function submitName(name: string) {
  await fireEventAsync.changeText(screen.getByLabelText('Name'), name);
  await pressControls('Save');
}

function flushByLeavingForeground() {
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.calls.at(-1)!;
  return act(async () => onChange('background'));
}

describe('replacing unsaved work', () => {
  test('Cancel keeps it', async () => {
    const app = await renderWithUnsavedWork();
    const onResult = await app.startAction(actions => actions.openComposition(OTHER));
    await pressControls('Cancel');

    expect(onResult).toHaveBeenCalledWith(false);
    expect(app.getOpenName()).toBe('Sketch');
  });

  test('Discard replaces it and saves nothing', async () => {
    const app = await renderWithUnsavedWork();
    await app.startAction(actions => actions.openComposition(OTHER));
    await pressControls('Discard');

    expect(app.getOpenName()).toBe('Other');
    expect(app.getSavedNames()).toEqual([]);
  });

  test('Save asks for a name, then replaces it', async () => {
    const app = await renderWithUnsavedWork();
    await app.startAction(actions => actions.openComposition(OTHER));
    await pressControls('Save');
    await submitName(' Dawn ');

    expect(app.getOpenName()).toBe('Other');
    expect(app.getSavedNames()).toEqual(['Dawn']);
  });

  test('a failed Save keeps it', async () => {
    const app = await renderWithUnsavedWork();
    app.storage.shouldFail = isWrite;
    const onResult = await app.startAction(actions => actions.openComposition(OTHER));
    await pressControls('Save');
    await submitName('Dawn');

    expect(onResult).toHaveBeenCalledWith(false);
    expect(app.getOpenName()).toBe('Sketch');
  });
});

test('a blank name is not accepted', async () => {
  const app = await renderWithUnsavedWork();
  await app.startAction(actions => actions.saveOpenComposition());
  await submitName('  ');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(app.getSavedNames()).toEqual([]);
});

test('Retry completes a failed save under the typed name', async () => {
  const app = await renderWithUnsavedWork();
  app.storage.shouldFail = isWrite;
  await app.startAction(actions => actions.saveOpenComposition());
  await submitName('Dawn');
  app.storage.shouldFail = () => false;
  await pressControls('Retry');

  expect(app.getSavedNames()).toEqual(['Dawn']);
  expect(screen.queryByText(/could not be/)).toBeNull();
});

test('leaving the foreground writes at once', async () => {
  const app = await renderWithUnsavedWork();
  await act(async () => app.store.dispatch(settingsChanged({ tuning: 'slendro' })));
  await flushByLeavingForeground();

  expect(app.storage.entries.get('settings')).toContain('slendro');
});

test('a failed autosave shows a notice until Retry succeeds', async () => {
  const app = await renderWithUnsavedWork();
  app.storage.shouldFail = isWrite;
  await act(async () => app.store.dispatch(settingsChanged({ tuning: 'slendro' })));
  await flushByLeavingForeground();
  await pressControls('Retry');
  expect(screen.getByText(/could not be stored/)).toBeOnTheScreen();

  app.storage.shouldFail = () => false;
  await pressControls('Retry');
  expect(screen.queryByText(/could not be stored/)).toBeNull();
});

test('a cycle without a gong is not saved', async () => {
  const app = await renderWithUnsavedWork();
  await app.startAction(actions =>
    actions.saveCycleShape(createCycle([null, null, null, 'kenong'])),
  );

  expect(screen.getByText('A cycle needs a gong')).toBeOnTheScreen();
  expect(app.store.getState().cycleShapes).toEqual([]);
});

test('shares a file that is named after the composition and holds its shape', async () => {
  const app = await renderWithUnsavedWork();
  const composition = createPiece([], { name: 'Soré' }, SHORT_SHAPE);
  await app.startAction(actions => actions.shareComposition(composition, SHORT_SHAPE));

  const [[path]] = app.share.shareFiles.mock.calls[0];
  const text = Buffer.from(app.files.contentsByPath.get(path)!).toString();
  expect(path).toMatch(/\/Soré\.laras$/);
  expect(parseLarasFile(text)).toEqual({ composition, cycleShape: SHORT_SHAPE });
});
