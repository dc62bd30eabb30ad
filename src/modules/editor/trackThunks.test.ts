import { createEditorStore } from '../../../test/editorStore';
import { createNotatedTrack, createPiece } from '../../../test/factories';
import { settingsChanged } from '../settings/settingsSlice';
import { selectSelection, selectSilentNoteCount, selectTracks } from './editorSelectors';
import {
  addInstrumentTrack,
  randomizeTracks,
  replaceAllSilentNotes,
  setSubdivision,
} from './trackThunks';

test('addInstrumentTrack selects the first step of an empty track', () => {
  const store = createEditorStore(createPiece([]));

  store.dispatch(addInstrumentTrack('gender'));

  expect(store.select(selectSelection)).toMatchObject({
    track: { instrument: 'gender', steps: Array(16).fill(null) },
    stepIndex: 0,
  });
});

test('setSubdivision returns how many notes it removed', () => {
  const track = createNotatedTrack('saron', '12.3 5... '.repeat(4), { subdivision: 2 });

  expect(createEditorStore(createPiece([track])).dispatch(setSubdivision(track.id, 1))).toBe(8);
});

test('randomizeTracks with a track id leaves the other tracks alone', () => {
  const [first, second] = [createNotatedTrack(), createNotatedTrack()];
  const store = createEditorStore(createPiece([first, second]));

  store.dispatch(randomizeTracks(() => 0.9, second.id));

  expect(store.select(selectTracks)).toEqual([first, { ...second, steps: Array(16).fill(null) }]);
});

test('replaceAllSilentNotes reaches every track', () => {
  const tracks = ['saron', 'gender'].map(instrument =>
    createNotatedTrack(instrument, '4747'.repeat(4)),
  );
  const store = createEditorStore(createPiece(tracks));
  store.dispatch(settingsChanged({ tuning: 'slendro' }));

  store.dispatch(replaceAllSilentNotes());

  expect(store.select(selectSilentNoteCount)).toBe(0);
});
