import { act, fireEvent, screen } from '@testing-library/react-native';
import { createNotatedTrack, createPiece } from '../../../test/factories';
import { renderInApp } from '../../../test/renderInApp';
import { compositionOpened, selectComposition } from '../../modules/composition/compositionSlice';
import type { Track } from '../../modules/composition/track';
import { createRange } from '../../utils/arrays';
import { ArrangeSheet } from './ArrangeSheet';

async function renderSheet(tracks: Track[]) {
  const { store } = await renderInApp(<ArrangeSheet trackId={tracks[0].id} onClose={jest.fn()} />);
  await act(async () => store.dispatch(compositionOpened({ composition: createPiece(tracks) })));
  return store;
}

function createTracks(trackCount: number) {
  return createRange(trackCount).map(() => createNotatedTrack());
}

test('adds only the ticked parts', async () => {
  const store = await renderSheet(createTracks(1));

  for (const name of ['Slenthem', 'Bonang panerus', 'Kendhang']) {
    fireEvent.press(screen.getByRole('checkbox', { name }));
  }
  fireEvent.press(screen.getByRole('button', { name: 'Add 3 parts' }));

  expect(selectComposition(store.getState()).tracks.map(track => track.instrument)).toEqual([
    'saron',
    'saronDemung',
    'saronPeking',
    'bonangBarung',
  ]);
});

test('derives the bonang in the chosen style', async () => {
  const store = await renderSheet(createTracks(1));

  fireEvent.press(screen.getByRole('radio', { name: 'Imbal' }));
  fireEvent.press(screen.getByRole('button', { name: 'Add 6 parts' }));

  expect(selectComposition(store.getState()).tracks).toContainEqual(
    expect.objectContaining({ instrument: 'bonangPanerus', subdivision: 2, octave: -1 }),
  );
});

test('leaves an instrument that already has a track unticked', async () => {
  await renderSheet([createNotatedTrack(), createNotatedTrack('slenthem')]);

  expect(screen.getByRole('checkbox', { name: 'Slenthem' })).not.toBeChecked();
});

test('refuses more parts than there are free tracks', async () => {
  await renderSheet(createTracks(11));

  fireEvent.press(screen.getByRole('checkbox', { name: 'Kendhang' }));

  expect(screen.getByText('There is room for 1 more track. Untick 1 part.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 2 parts' })).toBeDisabled();
});

test('explains a full composition', async () => {
  await renderSheet(createTracks(12));

  expect(screen.getByText(/^A composition holds 12 tracks/)).toBeOnTheScreen();
});
