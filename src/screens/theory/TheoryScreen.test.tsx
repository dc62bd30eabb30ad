import { useIsFocused } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { pressControls } from '../../../test/pressControls';
import { renderInApp } from '../../../test/renderInApp';
import { TheoryScreen } from './TheoryScreen';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));

beforeEach(() => jest.mocked(useIsFocused).mockReturnValue(true));
afterEach(() => jest.restoreAllMocks());

test('a name in the text plays its instrument', async () => {
  const { services } = await renderInApp(<TheoryScreen />);

  await pressControls(/^Java and Bali,/, 'Hear gambang');

  expect(services.audioEngine.schedule?.tracks).toMatchObject([{ instrument: 'gambang' }]);
});

test('the Next card opens the next article and stops the example', async () => {
  const { store } = await renderInApp(<TheoryScreen />);
  await pressControls(/^Kotekan,/, 'Play Both');

  await pressControls(/^Next: The instrument family,/);

  expect(screen.getByText('Theory · 6 of 7')).toBeOnTheScreen();
  expect(store.getState().playback.status).toBe('stopped');
});

test('the kotekan demo plays polos, sangsih, then both, in one run', async () => {
  const { audioEngine } = (await renderInApp(<TheoryScreen />)).services;
  const startPlayback = jest.spyOn(audioEngine, 'startPlayback');
  await pressControls(/^Kotekan,/);
  const audibleParts = [];

  for (const label of ['Play Polos', 'Play Sangsih', 'Play Both']) {
    await pressControls(label);
    audibleParts.push(
      audioEngine.schedule?.tracks.filter(track => track.gain > 0).map(track => track.id),
    );
  }

  expect(audibleParts).toEqual([['polos'], ['sangsih'], ['polos', 'sangsih']]);
  expect(startPlayback).toHaveBeenCalledTimes(1);
});

describe('Android’s back button', () => {
  function spyOnBackHandler() {
    jest.replaceProperty(Platform, 'OS', 'android');
    return jest.spyOn(BackHandler, 'addEventListener');
  }

  test('returns from an article to the list', async () => {
    await renderInApp(<TheoryScreen />);
    const addEventListener = spyOnBackHandler();
    await pressControls(/^Kotekan,/);

    await act(async () => addEventListener.mock.lastCall![1]());

    expect(screen.getByLabelText(/^Java and Bali,/)).toBeOnTheScreen();
  });

  test('is left to another tab that has the focus', async () => {
    jest.mocked(useIsFocused).mockReturnValue(false);
    await renderInApp(<TheoryScreen />);
    const addEventListener = spyOnBackHandler();

    await pressControls(/^Kotekan,/);

    expect(addEventListener).not.toHaveBeenCalled();
  });
});
