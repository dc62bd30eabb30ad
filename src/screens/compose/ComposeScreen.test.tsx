import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createNotatedTrack, createPiece, KEBO_GIRO_GONGAN } from '../../../test/factories';
import { createLargeComposition, LONG_SHAPE } from '../../../test/largeComposition';
import { renderInApp } from '../../../test/renderInApp';
import { StepGrid } from '../../components/grid/StepGrid';
import { getStepSymbol } from '../../components/grid/stepSymbol';
import { LayoutProvider } from '../../context/LayoutProvider';
import { compositionOpened } from '../../modules/composition/compositionSlice';
import { customShapesChanged } from '../../modules/cycle/cycleShapesSlice';
import { selectTracks } from '../../modules/editor/editorSelectors';
import { selectSummaries } from '../../modules/library/librarySlice';
import { getSample } from '../../modules/instruments/samples';
import { ComposeScreen } from './ComposeScreen';

// Both work as usual. The spies count the renders of grids and of cells that hold a note.
jest.mock('../../components/grid/StepGrid', () => ({
  StepGrid: jest.fn(jest.requireActual('../../components/grid/StepGrid').StepGrid),
}));
jest.mock('../../components/grid/stepSymbol', () => ({
  ...jest.requireActual('../../components/grid/stepSymbol'),
  getStepSymbol: jest.fn(jest.requireActual('../../components/grid/stepSymbol').getStepSymbol),
}));

const Tab = createBottomTabNavigator();
const FRAME_MS = 17;
const TWO_GONGAN = createPiece([
  createNotatedTrack('saron', `${KEBO_GIRO_GONGAN} 1111 1111 1111 1111`),
]);

jest.useFakeTimers();

async function renderCompose(
  composition = createPiece([createNotatedTrack(), createNotatedTrack('gambang')]),
  width = 750,
) {
  const { store, services } = await renderInApp(
    <LayoutProvider width={width} height={1334}>
      <Tab.Navigator screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Compose" component={ComposeScreen} />
      </Tab.Navigator>
    </LayoutProvider>,
  );
  await act(async () => {
    store.dispatch(customShapesChanged([LONG_SHAPE]));
    store.dispatch(compositionOpened({ composition }));
  });
  return { store, ...services };
}

async function pressControl(label) {
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

async function runAccessibilityAction(label, actionName = 'activate') {
  await act(async () =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

async function playBeats(audioEngine, beatCount, frameCount = 4) {
  for (let frame = 0; frame < frameCount; frame++) {
    audioEngine.advanceClock(beatCount / frameCount);
    await act(async () => jest.advanceTimersByTime(3 * FRAME_MS));
  }
}

function getRenderedTrackNames() {
  return [...new Set(StepGrid.mock.calls.map(([props]) => props.trackName))];
}

describe('rendering', () => {
  test('an edit renders only its own row', async () => {
    await renderCompose();
    await runAccessibilityAction('Saron step 1, rest');
    StepGrid.mockClear();

    await pressControl('Enter 3');

    expect(getRenderedTrackNames()).toEqual(['Saron']);
  });

  test('an edit of 12 tracks at 4x over 64 beats renders two cells', async () => {
    await renderCompose(createLargeComposition(1));
    await runAccessibilityAction('Saron steps, 256 notes');
    getStepSymbol.mockClear();

    await pressControl('Enter 6');

    expect(getStepSymbol.mock.calls.map(([, note]) => note.degree)).toEqual([6, 2]);
  });

  test('playback within a gongan renders no row', async () => {
    const { audioEngine } = await renderCompose();
    await pressControl('Play composition');
    await playBeats(audioEngine, 1);
    StepGrid.mockClear();

    await playBeats(audioEngine, 12, 24);

    expect(getRenderedTrackNames()).toEqual([]);
  });
});

test('a key sounds its note in the chosen octave', async () => {
  const { audioEngine } = await renderCompose();
  await runAccessibilityAction('Gambang step 1, rest');

  await pressControl('High');
  await pressControl('Enter high 2');

  expect(audioEngine.playedSampleIds.map(getSample)).toMatchObject([
    { instrument: 'gambang', degree: 2, octave: 1 },
  ]);
});

test('a step of a later gongan is edited in that gongan', async () => {
  const { store } = await renderCompose(TWO_GONGAN);
  await pressControl('Gongan 2');

  await runAccessibilityAction('Saron step 2, 1', 'longpress');

  expect(selectTracks(store.getState())[0].steps).toEqual(
    TWO_GONGAN.tracks[0].steps.with(17, null),
  );
});

test('a screen reader can clear a step', async () => {
  await renderCompose();

  await runAccessibilityAction('Saron step 2, 6', 'longpress');

  expect(screen.getByLabelText('Saron step 2, rest')).toBeOnTheScreen();
});

test('a screen reader can lower a track’s volume', async () => {
  const { store } = await renderCompose(
    createPiece([createNotatedTrack('saron', undefined, { volume: 0.8 })]),
  );

  await runAccessibilityAction('Saron volume', 'decrement');

  expect(selectTracks(store.getState())[0].volume).toBe(0.7);
});

test('a screen reader opens a row too dense for digits into cells', async () => {
  await renderCompose(
    createPiece([createNotatedTrack('gambang', '1235'.repeat(16), { subdivision: 4 })]),
    320,
  );

  await runAccessibilityAction('Gambang steps, 64 notes');

  expect(screen.getByLabelText('Gambang step 1, 1')).toBeSelected();
});

test('opening a composition loads its instruments before Play is pressed', async () => {
  const { audioEngine } = await renderCompose();

  expect([...audioEngine.loadedInstruments]).toEqual(
    expect.arrayContaining(['saron', 'gambang', 'gongAgeng']),
  );
});

describe('during playback', () => {
  test('an edit reaches the engine without a restart', async () => {
    const { audioEngine } = await renderCompose();
    await pressControl('Play composition');
    await runAccessibilityAction('Saron step 1, rest');

    await pressControl('Enter 3');

    expect(audioEngine.schedule.tracks[0].events[0].beat).toBe(0);
    expect(audioEngine.startCount).toBe(1);
  });

  test('the view turns to the sounding gongan', async () => {
    const { audioEngine } = await renderCompose(TWO_GONGAN);
    await pressControl('Play composition');

    await playBeats(audioEngine, 24);

    expect(screen.getByLabelText('Gongan 2')).toBeChecked();
  });

  test('the view stays put while the user is editing', async () => {
    const { audioEngine } = await renderCompose(TWO_GONGAN);
    await pressControl('Play composition');
    await runAccessibilityAction('Saron step 1, rest');

    await playBeats(audioEngine, 24);

    expect(screen.getByLabelText('Gongan 1')).toBeChecked();
  });

  test('an added instrument that fails to load is reported', async () => {
    const { audioEngine } = await renderCompose();
    await pressControl('Play composition');
    jest.spyOn(audioEngine, 'loadSamples').mockRejectedValue(new Error('read failed'));
    await pressControl('Add an instrument');

    await pressControl(/^Demung/);

    expect(screen.getByText(/^An instrument could not be loaded/)).toBeOnTheScreen();
  });

  test('opening another composition stops the previous one', async () => {
    const { audioEngine, store } = await renderCompose();
    await pressControl('Play composition');

    await act(async () => store.dispatch(compositionOpened({ composition: TWO_GONGAN })));

    expect(audioEngine.schedule).toBeNull();
  });
});

test('the offer to undo a removal is withdrawn at the next edit', async () => {
  await renderCompose();
  await pressControl('Gambang options');
  await pressControl('Remove');
  expect(screen.getByText('Gambang removed')).toBeOnTheScreen();

  await pressControl('Mute Saron');

  expect(screen.queryByText('Gambang removed')).toBeNull();
});

test('a failure to share the notation is reported', async () => {
  const { share } = await renderCompose();
  share.shareText.mockRejectedValue(new Error('No share target'));
  await pressControl('Saron options');

  await pressControl('Share as notation');

  expect(screen.getByText('The notation could not be shared. Try again.')).toBeOnTheScreen();
});

test('Save a copy adds the composition to the library under a new name', async () => {
  const { store } = await renderCompose();
  await pressControl('Composition actions');
  await pressControl('Save a copy');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Second take');
  await act(async () => fireEvent(screen.getByLabelText('Name'), 'submitEditing'));

  expect(selectSummaries(store.getState())).toMatchObject([{ name: 'Second take' }]);
});

test('Share file sends a .laras file', async () => {
  const { share } = await renderCompose();
  await pressControl('Composition actions');

  await pressControl(/^Share file,/);

  expect(JSON.stringify(share.shareFiles.mock.calls)).toContain('.laras');
});

test('Arrange from melody adds parts after the melody', async () => {
  const { store } = await renderCompose(createPiece([createNotatedTrack()]));
  await pressControl('Saron options');
  await pressControl(/^Arrange from melody,/);

  await pressControl(/^Add \d+ parts$/);

  expect(selectTracks(store.getState()).length).toBeGreaterThan(1);
});
