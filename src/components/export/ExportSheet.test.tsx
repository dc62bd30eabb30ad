import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { createNotatedTrack, createPiece } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakeServices';
import { FakeStorage } from '../../../test/fakeStorage';
import { renderInApp } from '../../../test/renderInApp';
import { createStorageEntries } from '../../../test/storedLibrary';
import { waitForPaint } from '../../utils/waitForPaint';
import { ExportSheet } from './ExportSheet';

const SKETCH = createPiece([createNotatedTrack()], { name: 'Sketch', tempo: 120 });

async function renderSheet(draft = SKETCH) {
  const services = createFakeServices(new FakeStorage(createStorageEntries({ draft })));
  await renderInApp(<ExportSheet onClose={jest.fn()} />, services);
  await screen.findByText('Export');
  return services;
}

const getButton = name => screen.getByRole('button', { name: new RegExp(`^${name}`) });

/** Unlike `fireEventAsync`, it does not wait for the export that the press starts. */
async function pressButton(name) {
  await act(async () => {
    fireEvent.press(getButton(name));
  });
  await act(waitForPaint);
}

/** Makes the next bounce wait, and returns its options once it has started. */
function holdBounce(services) {
  const bounceToFile = jest.spyOn(services.audioEngine, 'bounceToFile');
  bounceToFile.mockImplementationOnce(
    (_, { signal }) => new Promise((__, reject) => signal.addEventListener('abort', reject)),
  );
  return () => bounceToFile.mock.calls[0][1];
}

test('shows length and size before exporting', async () => {
  await renderSheet();

  expect(getButton('Audio')).toHaveTextContent(/7\.1 MB.*4 loops · WAV · 0:40/);
  expect(getButton('Stems')).toHaveTextContent(/14 MB.*1 track and the base · 2 WAV files/);
});

test('exports one loop by choice', async () => {
  const { audioEngine } = await renderSheet();

  await fireEventAsync.press(screen.getByRole('radio', { name: '1 loop' }));
  await pressButton('Audio');

  expect(audioEngine.bounceRequests[0].frameCount).toBe(16 * 44100);
});

test('starts on the gong by choice', async () => {
  const { audioEngine } = await renderSheet();

  await fireEventAsync.press(screen.getByRole('switch', { name: 'Gong on the downbeat' }));
  await pressButton('Audio');

  expect(audioEngine.bounceRequests[0].schedule.startBeat).toBe(15);
});

test('sends all stems to one share sheet', async () => {
  const { share, files } = await renderSheet();

  await pressButton('Stems');

  expect(files.contentsByPath.size).toBe(2);
  expect(share.shareFiles.mock.calls).toEqual([[[...files.contentsByPath.keys()], 'audio/wav']]);
});

test('shows progress', async () => {
  const getOptions = holdBounce(await renderSheet());
  await pressButton('Stems');

  await act(async () => getOptions().onProgress(0.625));

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 62 });
});

test('returns to the choices without an error on Cancel', async () => {
  const getOptions = holdBounce(await renderSheet());
  await pressButton('Audio');

  await pressButton('Cancel');

  expect(getOptions().signal.aborted).toBe(true);
  expect(getButton('Audio')).toBeEnabled();
  expect(screen.queryByText(/failed/)).toBeNull();
});

test('cancels a running export when it closes', async () => {
  const getOptions = holdBounce(await renderSheet());
  await pressButton('Audio');

  await screen.unmountAsync();

  expect(getOptions().signal.aborted).toBe(true);
});

test('exports on a second try once there is space', async () => {
  const { files, share } = await renderSheet();
  files.freeByteCount = 0;
  await pressButton('MIDI');
  expect(screen.getByText('Not enough storage to export')).toBeOnTheScreen();
  files.freeByteCount = 1e9;

  await pressButton('Try again');

  expect(share.shareFiles).toHaveBeenCalledWith(
    [expect.stringMatching(/Sketch\.mid$/)],
    'audio/midi',
  );
});

test('shares the same files again after a cancelled share', async () => {
  const { share, audioEngine } = await renderSheet();
  share.shareFiles.mockResolvedValueOnce('cancelled');
  await pressButton('Audio');
  expect(screen.getByText('Not shared. Your export is still ready.')).toBeOnTheScreen();

  await pressButton('Share again');

  expect(share.shareFiles.mock.calls[1]).toEqual(share.shareFiles.mock.calls[0]);
  expect(audioEngine.bounceRequests).toHaveLength(1);
});

test('reports a share sheet that fails', async () => {
  const { share } = await renderSheet();
  share.shareFiles.mockRejectedValueOnce(new Error('No activity'));

  await pressButton('Audio');

  expect(screen.getByText('Sharing failed – try again')).toBeOnTheScreen();
});

test('saves to the device where the platform needs a button for it', async () => {
  const { share } = await renderSheet();
  share.saveFiles = jest.fn().mockResolvedValue('completed');
  await pressButton('Stems');

  await pressButton('Save to device');

  expect(share.saveFiles.mock.calls).toEqual(share.shareFiles.mock.calls);
  expect(screen.getByText('Your export was saved.')).toBeOnTheScreen();
});

test('starts no export that would remove the files being saved', async () => {
  const { share } = await renderSheet();
  share.saveFiles = () => new Promise(() => {});
  await pressButton('Stems');

  await pressButton('Save to device');

  expect(getButton('Audio')).toBeDisabled();
});

test('withdraws the finished export when an option changes', async () => {
  await renderSheet();
  await pressButton('Audio');

  await fireEventAsync.press(screen.getByRole('radio', { name: '1 loop' }));

  expect(screen.queryByRole('button', { name: 'Share again' })).toBeNull();
});

test('offers no format when nothing is audible', async () => {
  await renderSheet(createPiece([], { baseMuted: true }));

  expect(screen.getByText(/^Nothing to export/)).toBeOnTheScreen();
  expect(screen.queryByText('Audio')).toBeNull();
});

test('offers MIDI of the base alone once the gong cycle is included', async () => {
  await renderSheet(createPiece([]));
  expect(getButton('MIDI')).toBeDisabled();

  await fireEventAsync.press(screen.getByRole('switch', { name: 'Include gong cycle' }));

  expect(getButton('MIDI')).toBeEnabled();
});
