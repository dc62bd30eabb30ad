import { createNotatedTrack, createPiece } from '../../../test/factories';
import { createStorage, startApp } from '../../../test/libraryApp';
import { deleteComposition, renameComposition } from '../library/compositionActions';
import { getMirrorFileName, readMirroredComposition, readMirrorIndex } from './mirrorFiles';
import { mirrorLibrary } from './mirrorLibrary';

const first = createPiece([createNotatedTrack()], {
  name: 'First',
  updatedAt: '2027-01-02T00:00:00Z',
});
const second = createPiece([], { name: 'Second', updatedAt: '2027-01-01T00:00:00Z' });

async function startMirroredApp() {
  const app = await startApp(createStorage({ compositions: [first, second] }));
  const container = app.services.sharedContainer;
  const mirror = () => app.dispatch(mirrorLibrary());
  const readNames = async () => (await readMirrorIndex(container)).map(summary => summary.name);
  const readFirst = async () => (await readMirroredComposition(container, first.id)).composition;
  await mirror();
  container.writeFile.mockClear();
  return { dispatch: app.dispatch, container, mirror, readNames, readFirst };
}

test('copies every saved composition', async () => {
  const { readNames, readFirst } = await startMirroredApp();

  expect(await readNames()).toEqual(['First', 'Second']);
  expect(await readFirst()).toEqual(first);
});

test('rewrites only the composition that changed', async () => {
  const { dispatch, container, mirror, readFirst } = await startMirroredApp();

  await dispatch(renameComposition(first.id, 'Renamed'));
  await mirror();

  expect((await readFirst()).name).toBe('Renamed');
  expect(container.writeFile).not.toHaveBeenCalledWith(
    getMirrorFileName(second.id),
    expect.anything(),
  );
});

test('removes a deleted composition', async () => {
  const { dispatch, container, mirror, readNames } = await startMirroredApp();

  await dispatch(deleteComposition(first.id));
  await mirror();

  expect(await readNames()).toEqual(['Second']);
  expect(await container.listFiles()).not.toContain(getMirrorFileName(first.id));
});

test('keeps the old copy after a failed write, and replaces it the next time', async () => {
  const { dispatch, container, mirror, readNames, readFirst } = await startMirroredApp();
  await dispatch(renameComposition(first.id, 'Renamed'));
  container.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await mirror();
  expect(await readNames()).toEqual(['First', 'Second']);

  await mirror();
  expect((await readFirst()).name).toBe('Renamed');
});

test('rebuilds a damaged index', async () => {
  const { container, mirror, readNames } = await startMirroredApp();
  container.textsByName.set('index.json', '{');

  await mirror();

  expect(await readNames()).toEqual(['First', 'Second']);
});

test('restores a missing file', async () => {
  const { container, mirror, readFirst } = await startMirroredApp();
  container.textsByName.delete(getMirrorFileName(first.id));

  await mirror();

  expect(await readFirst()).toEqual(first);
});

test('an id cannot name a file outside the container', () => {
  expect(getMirrorFileName('../é')).toBe('_46__46__47__233_.laras');
});
