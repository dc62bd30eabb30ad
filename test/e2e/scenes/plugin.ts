import type { Page } from '@playwright/test';
import { createRange } from '../../../src/utils/arrays';
import { createNotatedTrack, createPiece } from '../../factories';
import { createLargeComposition, LONG_SHAPE } from '../../largeComposition';
import { pressButton } from '../fixtures';
import { getStep, toggleSwitch } from '../steps/compose';
import { corruptRecordings } from '../steps/export';
import {
  chooseComposition,
  chooseHostOption,
  mirrorLibrary,
  openDamagedProject,
  openInPlugin,
  openStandInHost,
  pressCompositionRow,
  SYNC_SWITCH,
} from '../steps/plugin';
import type { Scene } from './scene';

const LONG_NAME = 'Gendhing for the last evening of the rainy season in Klatèn!';

async function showPiece(page: Page) {
  await openStandInHost(page);
  await chooseComposition(page, 'Kebo Giro');
}

async function showSmallestPanel(page: Page) {
  await showPiece(page);
  await chooseHostOption(page, 'Panel size', '320 × 260');
}

async function showPicker(page: Page, compositionCount: number) {
  const names = ['Evening sketch', LONG_NAME];
  const compositions = createRange(compositionCount).map(index =>
    createPiece([createNotatedTrack()], { name: names[index] ?? `Study ${index}` }),
  );
  await mirrorLibrary(page, { compositions });
  await openStandInHost(page);
  await pressButton(page, 'Choose a composition');
}

const SET_UPS: Record<string, Scene['setUp']> = {
  async 'plugin-empty'(page) {
    await openStandInHost(page);
    await page.getByText('A gamelan for this track').waitFor();
  },
  'plugin-picker': page => showPicker(page, 2),
  'plugin-picker-full': page => showPicker(page, 30),
  async 'plugin-picker-error'(page) {
    await openStandInHost(page);
    await page.evaluate(async () =>
      (await caches.open('sharedContainer')).put('/index.json', new Response('{')),
    );
    await pressButton(page, 'Choose a composition');
    await page.getByRole('alert').waitFor();
  },
  async 'plugin-composition-unreadable'(page) {
    await showPicker(page, 1);
    await page.evaluate(async () => {
      const cache = await caches.open('sharedContainer');
      const requests = (await cache.keys()).filter(({ url }) => url.endsWith('.laras'));
      await Promise.all(requests.map(request => cache.put(request, new Response('{'))));
    });
    await pressCompositionRow(page, 'Evening sketch');
    await page.getByText('That composition could not be read.').waitFor();
  },
  async 'plugin-instruments-failed'(page) {
    await corruptRecordings(page);
    await showPiece(page);
    await page.getByText('Some instruments could not be loaded.').waitFor();
  },
  async 'plugin-recording'(page) {
    await showPiece(page);
    await toggleSwitch(page, SYNC_SWITCH);
    await pressButton(page, '● Record');
    await page.getByText('Playing with the host').waitFor();
  },
  async 'plugin-no-transport'(page) {
    await showPiece(page);
    await chooseHostOption(page, 'Kind of host', 'No transport');
    await getStep(page, 'Saron', 2).click();
  },
  async 'plugin-replace-edits'(page) {
    await showPiece(page);
    await pressButton(page, 'Randomize all');
    await page.getByRole('button', { name: 'Composition: ' }).click();
    await pressCompositionRow(page, 'Kebo Giro');
  },
  async 'plugin-full'(page) {
    const composition = { ...createLargeComposition(8), name: LONG_NAME, tuning: 'slendro' };
    await openInPlugin(page, composition, { shapes: [LONG_SHAPE] });
  },
  async 'plugin-damaged'(page) {
    await showPiece(page);
    await openDamagedProject(page);
    await chooseHostOption(page, 'Panel size', '320 × 260');
  },
  'plugin-320x260': showSmallestPanel,
  async 'plugin-320x260-keypad'(page) {
    await showSmallestPanel(page);
    await getStep(page, 'Saron', 2).click();
  },
  async 'plugin-320x260-options'(page) {
    await showSmallestPanel(page);
    await toggleSwitch(page, SYNC_SWITCH);
    await pressButton(page, 'Options');
  },
};

export const pluginScenes: Scene[] = Object.entries(SET_UPS).map(([name, setUp]) => ({
  name,
  setUp,
}));
