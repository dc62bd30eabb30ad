import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { createNotatedTrack, createPiece } from '../test/factories';
import { FakeSharedContainer } from '../test/fakeSharedContainer';
import { pressControls } from '../test/pressControls';
import { LANCARAN } from './modules/cycle/forms';
import { STOPPED_CLOCK } from './modules/playback/audioEngine';
import { writeMirrorIndex } from './modules/plugin/mirrorFiles';
import { serializeDocument } from './modules/plugin/panelDocument';
import { DEFAULT_INSTANCE_SETTINGS, INITIAL_STATUS } from './modules/plugin/pluginSlice';
import { PluginApp } from './PluginApp';
import { waitForPaint } from './utils/waitForPaint';

const composition = createPiece([createNotatedTrack()], { name: 'Soré' });

function createInstance(status = {}) {
  const text = serializeDocument({
    record: { composition, cycleShape: LANCARAN },
    syncToRecording: true,
    settings: DEFAULT_INSTANCE_SETTINGS,
    isEdited: false,
  });
  return {
    getStatus: () => ({ ...INITIAL_STATUS, ...status }),
    getDocument: () => text,
    getClock: () => STOPPED_CLOCK,
    setPatch: jest.fn(),
    startPreview: jest.fn(),
    stopPreview: jest.fn(),
    playSample: jest.fn(),
  };
}

async function renderPanel(instance = createInstance(), container = new FakeSharedContainer()) {
  await renderAsync(<PluginApp instance={instance} sharedContainer={container} />);
  return instance;
}

test('Retry sends the patch again after an instrument failed to load', async () => {
  const instance = await renderPanel(createInstance({ areInstrumentsLoaded: false }));

  await pressControls('Retry');

  expect(instance.setPatch).toHaveBeenCalledTimes(1);
});

test('Preview is disabled while the host plays the piece', async () => {
  await renderPanel(createInstance({ hostState: 'following', startBar: 2 }));

  expect(screen.getByRole('button', { name: 'Play preview' })).toBeDisabled();
});

test('a composition whose file is missing is reported, and replaces nothing', async () => {
  const container = new FakeSharedContainer();
  await writeMirrorIndex(container, [{ ...composition, name: 'Lost', trackCount: 1 }]);
  const instance = await renderPanel(createInstance(), container);

  await pressControls(/^Composition: Soré,/, /^Lost,/);

  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  expect(instance.setPatch).not.toHaveBeenCalled();
});

test('an edit in one panel does not reach another instance', async () => {
  const instances = [createInstance(), createInstance()];
  const container = new FakeSharedContainer();
  await renderAsync(
    <>
      {instances.map((instance, index) => (
        <PluginApp key={index} instance={instance} sharedContainer={container} />
      ))}
    </>,
  );

  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Randomize all' })[0]);
  await act(waitForPaint);

  expect(instances.map(instance => instance.setPatch.mock.calls.length)).toEqual([1, 0]);
});
