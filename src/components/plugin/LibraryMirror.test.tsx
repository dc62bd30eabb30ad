import { act } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakeServices';
import { renderInApp } from '../../../test/renderInApp';
import { saveComposition } from '../../modules/library/compositionActions';
import { selectSummaries } from '../../modules/library/librarySlice';
import { readMirrorIndex } from '../../modules/plugin/mirrorFiles';
import { LibraryMirror } from './LibraryMirror';

test('a saved composition reaches the container', async () => {
  const { store, services } = await renderInApp(<LibraryMirror />);

  await act(() => store.dispatch(saveComposition('Soré')));

  expect(await readMirrorIndex(services.sharedContainer)).toMatchObject([{ name: 'Soré' }]);
});

test.each([
  ['fails', () => Promise.reject(new Error('No App Group'))],
  ['never answers', () => new Promise<string[]>(() => {})],
])('a save succeeds while the container %s', async (_, listFiles) => {
  const services = createFakeServices();
  services.sharedContainer.listFiles.mockImplementation(listFiles);
  const { store } = await renderInApp(<LibraryMirror />, services);

  await act(() => store.dispatch(saveComposition('Soré')));

  expect(selectSummaries(store.getState())).toMatchObject([{ name: 'Soré' }]);
});
