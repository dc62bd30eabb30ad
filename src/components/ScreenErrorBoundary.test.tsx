import { act, fireEvent, screen } from '@testing-library/react-native';
import { createNotatedTrack } from '../../test/factories';
import { renderInApp } from '../../test/renderInApp';
import { useAppSelector } from '../context/store';
import { editComposition, selectComposition } from '../modules/composition/compositionSlice';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { Text } from './Text';

test('recovers from a crashed screen with the draft intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function FaultyScreen() {
    const trackCount = useAppSelector(selectComposition).tracks.length;
    if (isBroken && trackCount > 0) {
      throw new Error('render failed');
    }
    return <Text>{trackCount} track</Text>;
  }
  const { store } = await renderInApp(
    <ScreenErrorBoundary>
      <FaultyScreen />
    </ScreenErrorBoundary>,
  );
  const tracks = [createNotatedTrack()];
  act(() => store.dispatch(editComposition('Add track', current => ({ ...current, tracks }))));

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('1 track')).toBeOnTheScreen();
});
