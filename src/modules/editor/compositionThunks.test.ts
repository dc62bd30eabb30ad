import { createEditorStore } from '../../../test/editorStore';
import { createNotatedTrack, createPiece, KEBO_GIRO_GONGAN } from '../../../test/factories';
import { selectComposition, selectIsEdited } from '../composition/compositionSlice';
import { advanceMarker, resizeCycle } from '../cycle/editCycle';
import { LADRANG, LANCARAN } from '../cycle/forms';
import { getBaseTrackId } from '../playback/compileBase';
import { selectTempoDefault } from '../settings/settingsSlice';
import { applyCycleShape, reshapeCycle, setTempo } from './compositionThunks';
import { selectEditorSchedule } from './editorSelectors';

const TWENTY_BEAT_SHAPE = { ...LANCARAN, id: 'twenty', ...resizeCycle(LANCARAN, 20) };

function createStore(gonganCount = 1) {
  const track = createNotatedTrack('saron', KEBO_GIRO_GONGAN.repeat(gonganCount));
  return createEditorStore(createPiece([track]), [TWENTY_BEAT_SHAPE]);
}

test('setTempo also sets the tempo of the next new composition', () => {
  const store = createStore();

  store.dispatch(setTempo(132));

  expect(store.select(selectComposition).tempo).toBe(132);
  expect(store.select(selectTempoDefault)).toBe(132);
});

describe('reshapeCycle', () => {
  test('puts a new marker in the schedule at once', () => {
    const store = createStore();

    store.dispatch(reshapeCycle(advanceMarker(LANCARAN, 2)));

    const kethuk = store
      .select(selectEditorSchedule)
      .tracks.find(track => track.id === getBaseTrackId('kethuk'));
    expect(kethuk.events.map(event => event.beat)).toContain(1);
  });

  test('plays the notes over gongan of the new length', () => {
    const store = createStore(2);

    store.dispatch(reshapeCycle(TWENTY_BEAT_SHAPE));

    expect(store.select(selectEditorSchedule).loopEndBeat).toBe(40);
  });

  test('leaves the composition unedited', () => {
    const store = createStore();

    store.dispatch(reshapeCycle(TWENTY_BEAT_SHAPE));

    expect(store.select(selectIsEdited)).toBe(false);
  });

  test('drops a draft that equals the composition’s shape again', () => {
    const store = createStore();
    store.dispatch(reshapeCycle(TWENTY_BEAT_SHAPE));

    store.dispatch(reshapeCycle(resizeCycle(TWENTY_BEAT_SHAPE, 16)));

    expect(store.getState().editor.draftCycle).toBeNull();
  });
});

test('applyCycleShape replaces the draft', () => {
  const store = createStore();
  store.dispatch(reshapeCycle(TWENTY_BEAT_SHAPE));

  store.dispatch(applyCycleShape(LADRANG));

  expect(store.select(selectEditorSchedule).loopEndBeat).toBe(32);
});

test.each([reshapeCycle, applyCycleShape])(
  '%p refuses to take the notes past 512 beats',
  createThunk => {
    const store = createStore(32);
    const state = store.getState();

    expect(store.dispatch(createThunk(TWENTY_BEAT_SHAPE))).toBe(false);
    expect(store.getState()).toBe(state);
  },
);
