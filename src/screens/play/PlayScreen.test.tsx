import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakeServices';
import { renderInApp } from '../../../test/renderInApp';
import { getSample } from '../../modules/instruments/samples';
import { PlayScreen } from './PlayScreen';

async function renderPlay(services = createFakeServices()) {
  await renderInApp(<PlayScreen />, services);
  for (const view of screen.root.findAll(node => node.type === 'View' && node.props.onLayout)) {
    await fireEventAsync(view, 'layout', { nativeEvent: { layout: { width: 358, height: 300 } } });
  }
  return services;
}

async function pressButton(name: string) {
  await fireEventAsync.press(screen.getByRole('button', { name }));
}

async function activateKey(name: string) {
  await fireEventAsync(screen.getByRole('button', { name }), 'accessibilityAction');
  await act(async () => {});
}

test("strikes a key on a screen reader's action", async () => {
  const { audioEngine } = await renderPlay();

  await activateKey('Saron 5');

  expect(audioEngine.playedSampleIds.map(getSample)).toMatchObject([
    { instrument: 'saron', degree: 5 },
  ]);
});

test('sounds a key that was struck while loading once its samples arrive', async () => {
  const services = createFakeServices();
  let finishLoading;
  const loading = new Promise(resolve => (finishLoading = resolve));
  jest.spyOn(services.audioEngine, 'loadSamples').mockReturnValue(loading);
  await renderPlay(services);
  await activateKey('Saron 5');
  expect(services.audioEngine.playedSampleIds).toEqual([]);

  await act(async () => finishLoading());

  expect(services.audioEngine.playedSampleIds).toHaveLength(1);
});

test('loads a failed instrument on "Try again"', async () => {
  const services = createFakeServices();
  jest.spyOn(services.audioEngine, 'loadSamples').mockRejectedValueOnce(new Error('read failed'));
  await renderPlay(services);

  await pressButton('Try again');

  expect(services.audioEngine.loadedInstruments).toContain('saron');
  expect(screen.queryByText('The saron could not be loaded')).toBeNull();
});

test('plays a haptic tick when a beat is tapped', async () => {
  const { haptics } = await renderPlay();

  await pressButton('Beat 2, empty');

  expect(haptics.playTick).toHaveBeenCalledTimes(1);
});

test('reshapes the playing cycle without a restart', async () => {
  const { audioEngine } = await renderPlay();
  await pressButton('Play cycle');

  await pressButton('Beat 2, empty');

  const kethuk = audioEngine.schedule.tracks.find(track => track.instrument === 'kethuk');
  expect(kethuk.events.map(event => event.beat)).toContain(1);
  expect(audioEngine.startCount).toBe(1);
});
