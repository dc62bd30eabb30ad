import { readSavedComposition } from '../../src/modules/library/compositionStorage';
import { selectSummaries } from '../../src/modules/library/librarySlice';
import { measurePeak } from '../audio/measureLevel';
import { createSeededRandom } from '../seededRandom';
import { SimulatedApp } from './SimulatedApp';
import { listUserActions } from './userActions';

const ACTION_COUNT = 5000;
const STORAGE_FAILURE_RATE = 0.05;
const INTERRUPTION_RATE = 0.02;
const KILL_RATE = 0.01;
const FRAME_COUNT_PER_ACTION = 2048;
/** Longer than the gong, which rings on when struck by hand. */
const DECAY_FRAME_COUNT = 13 * 44100;

let app: SimulatedApp;
const exceptions: unknown[] = [];
let injectedFailureCount = 0;
let soundingActionCount = 0;

/** Renaming and deleting a shape may change the name and the padding, but never a note. */
function getMusic({ tempo, baseMuted, tracks }) {
  const listNotes = steps =>
    steps.flatMap((step, index) => (step ? `${index} ${step.degree} ${step.octave}` : []));
  return {
    tempo,
    baseMuted,
    tracks: tracks.map(track => ({ ...track, steps: listNotes(track.steps).join() })),
  };
}

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const random = createSeededRandom(2027);
  app = await SimulatedApp.launch();
  app.storage.shouldFail = () => random() < STORAGE_FAILURE_RATE;

  for (let index = 0; index < ACTION_COUNT; index++) {
    const actions = listUserActions(app, random);
    try {
      await actions[Math.floor(random() * actions.length)]();
    } catch (error) {
      // The screens catch a failed write and offer Retry.
      if (error.message.startsWith('Injected failure')) {
        injectedFailureCount++;
      } else {
        exceptions.push(error);
      }
    }
    soundingActionCount += Number(
      measurePeak(app.engine.renderFrames(FRAME_COUNT_PER_ACTION).left) > 0,
    );
    if (random() < INTERRUPTION_RATE) {
      app.interrupt();
    }
    if (random() < KILL_RATE) {
      await app.relaunch();
    }
  }
  app.storage.shouldFail = () => false;
}, 900_000);

afterAll(() => jest.useRealTimers());

describe('after 5,000 random actions with storage failures and interruptions', () => {
  test('the run has met failures, sound and saves', () => {
    expect(injectedFailureCount).toBeGreaterThan(20);
    expect(soundingActionCount).toBeGreaterThan(1000);
    expect(app.savedCompositions.size).toBeGreaterThan(20);
  });

  test('no action has thrown', () => {
    expect(exceptions).toEqual([]);
  });

  test('the sound dies away once playback stops', () => {
    app.transport.stop();
    app.engine.renderFrames(DECAY_FRAME_COUNT);

    expect(measurePeak(app.engine.renderFrames(44100).left)).toBe(0);
  });

  test('the library lists every saved composition and no deleted one', async () => {
    await app.relaunch();

    const listedIds = selectSummaries(app.store.getState()).map(summary => summary.id);

    // It may also list a draft that it recovered after a failed read.
    expect(listedIds).toEqual(expect.arrayContaining([...app.savedCompositions.keys()]));
    expect(listedIds.filter(id => app.deletedIds.has(id))).toEqual([]);
  });

  test('every saved composition has all its music', async () => {
    for (const [id, expectedComposition] of app.savedCompositions) {
      const { composition } = await app.store.dispatch(readSavedComposition(id));

      expect(getMusic(composition)).toEqual(getMusic(expectedComposition));
    }
  });
});
