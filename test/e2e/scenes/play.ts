import type { Page } from '@playwright/test';
import { createCycle, STROKES } from '../../../src/modules/cycle/cycleShape';
import { LADRANG } from '../../../src/modules/cycle/forms';
import { createRange } from '../../../src/utils/arrays';
import { chooseOption, pressButton } from '../fixtures';
import { seedLibrary } from '../steps/library';
import { chooseMoreInstrument, getButton, openCycleEditor } from '../steps/play';
import type { Scene } from './scene';

const LONGEST_SHAPE = {
  ...LADRANG,
  id: '6c617261-7300-4000-8000-0000000000aa',
  name: 'A very long cycle for the slow procession at the end of dusk',
  builtin: false,
  ...createCycle(createRange(64).map(index => (index === 63 ? 'gong' : STROKES[3 - (index % 3)]))),
};

function createInstrumentScene(sceneName: string, instrument: string, tuning = 'Pélog'): Scene {
  return {
    name: `play-${sceneName}`,
    setUp: async page => {
      await pressButton(page, 'Dismiss hint');
      await chooseOption(page, tuning);
      await chooseOption(page, instrument);
    },
  };
}

async function openSeededShapes(page: Page) {
  await seedLibrary(page, { shapes: [LONGEST_SHAPE], settings: { hintDismissed: true } });
  await chooseOption(page, 'Mine');
}

export const playScenes: Scene[] = [
  { name: 'play-first-run', setUp: page => getButton(page, 'Saron 1').waitFor() },
  {
    name: 'play-playing',
    setUp: async page => {
      await pressButton(page, 'Dismiss hint');
      await pressButton(page, 'Play cycle');
      await page.getByRole('group', { name: 'Cycle wheel' }).getByText('of 16').waitFor();
      await pressButton(page, 'Saron 5');
    },
  },
  createInstrumentScene('saron-slendro', 'Saron', 'Sléndro'),
  createInstrumentScene('bonang', 'Bonang barung'),
  createInstrumentScene('gender-slendro', 'Gendér', 'Sléndro'),
  createInstrumentScene('gambang', 'Gambang'),
  createInstrumentScene('kenong', 'Kenong'),
  createInstrumentScene('kempul-slendro', 'Kempul', 'Sléndro'),
  createInstrumentScene('gong', 'Gong ageng'),
  createInstrumentScene('kendhang', 'Kendhang'),
  { name: 'play-more-instruments', setUp: page => pressButton(page, 'More instruments') },
  { name: 'play-kethuk', setUp: page => chooseMoreInstrument(page, 'Kethuk') },
  {
    name: 'play-loading',
    hasSpinner: true,
    setUp: async page => {
      await page.route('**/samples/gambang*', () => {});
      await chooseOption(page, 'Gambang');
      await page.getByText('Loading the gambang').waitFor();
    },
  },
  {
    name: 'play-load-failed',
    setUp: async page => {
      await page.route('**/samples/gambang*', route => route.fulfill({ body: 'damaged' }));
      await chooseOption(page, 'Gambang');
      await getButton(page, 'Try again').waitFor();
    },
  },
  { name: 'play-edited', setUp: page => pressButton(page, 'Beat 2, empty') },
  { name: 'play-no-shapes', setUp: page => chooseOption(page, 'Mine') },
  { name: 'play-shapes', setUp: openSeededShapes },
  {
    name: 'play-64-beats',
    setUp: async page => {
      await openSeededShapes(page);
      await chooseOption(page, LONGEST_SHAPE.name);
    },
  },
  {
    name: 'play-editor',
    setUp: async page => {
      await chooseOption(page, 'Ladrang');
      await openCycleEditor(page);
      await pressButton(page, 'Beat 4, empty');
    },
  },
];
