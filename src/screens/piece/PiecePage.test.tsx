import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { renderInApp } from '../../../test/renderInApp';
import { findPiece } from '../../modules/repertoire/pieces';
import { selectTuning, settingsChanged } from '../../modules/settings/settingsSlice';
import { PiecePage } from './PiecePage';

// Holds the animation frames, which would otherwise move the notation between assertions.
jest.useFakeTimers();

function pressButton(name: string) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

async function listenTo(pieceId: string) {
  const { services, store } = await renderInApp(
    <PiecePage piece={findPiece(pieceId)!} onPractise={jest.fn()} />,
  );
  await pressButton('Listen');
  return { audioEngine: services.audioEngine, store };
}

test("Listen sets the piece's tuning", async () => {
  const { store } = await listenTo('pangkur');

  expect(selectTuning(store.getState())).toBe('slendro');
});

test('Listen starts with the buka', async () => {
  const { audioEngine } = await listenTo('kebo-giro');

  expect(audioEngine.schedule).toMatchObject({ startBeat: -12, loopEndBeat: 80 });
});

test('finishing sets a limit without a restart', async () => {
  const { audioEngine } = await listenTo('gangsaran');

  await pressButton('Finish at the next gong');

  expect(audioEngine.schedule?.elapsedBeatLimit).toBe(15.125);
  expect(audioEngine.startCount).toBe(1);
});

test('listening again after finishing loops again', async () => {
  const { audioEngine } = await listenTo('gangsaran');

  await pressButton('Finish at the next gong');
  await pressButton('Stop Gangsaran');
  await pressButton('Listen');

  expect(audioEngine.schedule?.elapsedBeatLimit).toBeNull();
});

test('says which notes a change of tuning silences', async () => {
  const { store } = await listenTo('kebo-giro');

  await act(async () => store.dispatch(settingsChanged({ tuning: 'slendro' })));

  expect(screen.getByText(/Sléndro has no 7, so those notes are silent/)).toBeOnTheScreen();
});
