import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { pressControls } from '../../../test/pressControls';
import { renderInApp } from '../../../test/renderInApp';
import { getSample } from '../../modules/instruments/samples';
import { settingsChanged } from '../../modules/settings/settingsSlice';
import { KotekanScreen } from './KotekanScreen';

test('entering a note sounds it and selects the next step', async () => {
  const { services } = await renderInApp(<KotekanScreen />);
  await pressControls('Cell step 4, 5');
  const playSample = jest.spyOn(services.audioEngine, 'playSample');

  await pressControls('Enter 7');

  expect(getSample(playSample.mock.calls[0][0])).toMatchObject({
    instrument: 'bonangBarung',
    degree: 7,
  });
  expect(screen.getByLabelText('Cell step 4, 7')).not.toBeChecked();
  expect(screen.getByLabelText('Cell step 1, 1')).toBeChecked();
});

test('a step sounds in a tuning that has not rendered yet', async () => {
  const { services, store } = await renderInApp(<KotekanScreen />);
  const playSample = jest.spyOn(services.audioEngine, 'playSample');

  await act(async () => {
    store.dispatch(settingsChanged({ tuning: 'slendro' }));
    fireEvent.press(screen.getByLabelText('Cell step 4, 5'));
  });

  expect(getSample(playSample.mock.calls[0][0]).tuning).toBe('slendro');
});

test('a long press clears a step', async () => {
  await renderInApp(<KotekanScreen />);

  await fireEventAsync(screen.getByLabelText('Cell step 2, 2'), 'longPress');

  expect(screen.getByLabelText('Cell step 2, rest')).toBeOnTheScreen();
});

test('shortening the cell and lengthening it again keeps its second half', async () => {
  await renderInApp(<KotekanScreen />);
  await pressControls('8 steps', /^Cell step 7,/, 'Enter 7');

  await pressControls('4 steps', '8 steps');

  expect(screen.getByLabelText('Cell step 7, 7')).toBeOnTheScreen();
});

test('shows the figure of the selected step', async () => {
  await renderInApp(<KotekanScreen />);

  await pressControls('Cell step 4, 5');

  expect(screen.getByLabelText('Polos: rest, 5, rest, 6, 5, rest, 6, 5')).toBeOnTheScreen();
});

test('an edit reaches the engine without restarting playback', async () => {
  const { services } = await renderInApp(<KotekanScreen />);
  await pressControls('Play kotekan');
  const startPlayback = jest.spyOn(services.audioEngine, 'startPlayback');

  await pressControls('Gendér', 'Mute Polos');

  expect(startPlayback).not.toHaveBeenCalled();
  expect(
    services.audioEngine.schedule?.tracks.map(track => [track.instrument, track.gain > 0]),
  ).toEqual([
    ['gender', false],
    ['gender', true],
  ]);
});

test('Javanese imbal drops the Balinese names of the parts', async () => {
  await renderInApp(<KotekanScreen />);

  await pressControls('Imbal', /^As played in Java,/);

  expect(screen.getByLabelText('Barung: rest, 3, rest, 1, rest, 3, rest, 1')).toBeOnTheScreen();
  expect(screen.queryByText(/Polos|Sangsih/)).toBeNull();
});

test('a cell of rests cannot be sent', async () => {
  await renderInApp(<KotekanScreen />);

  await pressControls('Cell step 1, 1', 'Enter rest', 'Enter rest', 'Enter rest', 'Enter rest');

  expect(screen.getByLabelText('Send to sequencer')).toBeDisabled();
});
