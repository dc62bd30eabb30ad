import { isWrite } from '../../../test/fakeStorage';
import { startApp } from '../../../test/libraryApp';
import { selectIsEdited } from '../composition/compositionSlice';
import { settingsChanged } from '../settings/settingsSlice';
import { AUTOSAVE_DELAY_MS } from './autosave';
import { saveComposition } from './compositionActions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startConnectedApp() {
  const app = await startApp();
  app.autosave.connect();
  return { ...app, getWrittenKeys: () => app.storage.calls.filter(isWrite).map(call => call.key) };
}

test('writes nothing until something changes', async () => {
  const app = await startConnectedApp();
  await app.autosave.flush();

  expect(app.getWrittenKeys()).toEqual([]);
});

test('writes a burst of edits once', async () => {
  const app = await startConnectedApp();
  [110, 120, 130].forEach(app.setTempo);
  await jest.advanceTimersByTimeAsync(10 * AUTOSAVE_DELAY_MS);

  expect(app.getWrittenKeys()).toEqual(['draft']);
  expect((await app.restart()).getOpen().tempo).toBe(130);
});

test('writes during editing that never pauses', async () => {
  const app = await startConnectedApp();
  for (const tempo of [110, 120, 130]) {
    app.setTempo(tempo);
    await jest.advanceTimersByTimeAsync(0.6 * AUTOSAVE_DELAY_MS);
  }

  expect((await app.restart()).getOpen().tempo).toBe(120);
});

test('restores an edited draft as edited', async () => {
  const app = await startConnectedApp();
  app.setTempo(130);
  await app.autosave.flush();

  expect(selectIsEdited((await app.restart()).getState())).toBe(true);
});

test('restores a saved draft as saved', async () => {
  const app = await startConnectedApp();
  app.setTempo(130);
  await app.dispatch(saveComposition('Sketch'));
  await app.autosave.flush();

  expect(selectIsEdited((await app.restart()).getState())).toBe(false);
});

test('a failed write of one record does not hold back another', async () => {
  const app = await startConnectedApp();
  app.storage.shouldFail = call => call.key === 'draft';
  app.setTempo(130);
  app.dispatch(settingsChanged({ tuning: 'slendro' }));

  expect(await app.autosave.flush()).toBe(false);
  expect((await app.restart()).getState().settings.tuning).toBe('slendro');
});
