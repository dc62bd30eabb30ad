import type { Page } from '@playwright/test';
import { growComposition } from '../../../src/modules/composition/editGongan';
import { LADRANG, LANCARAN } from '../../../src/modules/cycle/forms';
import { createNotatedTrack, createPiece } from '../../factories';
import { createLargeComposition, LONG_SHAPE } from '../../largeComposition';
import { chooseOption, openTab, pressButton } from '../fixtures';
import {
  addTrack,
  chooseSubdivision,
  chooseTrackAction,
  getContour,
  getStep,
  openInCompose,
} from '../steps/compose';
import type { Scene } from './scene';

const SKETCH = growComposition(
  createPiece(
    [
      createNotatedTrack('saron', ".6.5 .3.2 .3.2 .7.1'"),
      createNotatedTrack('bonangBarung', '5.5. 2.2. 2.2. 5.5.', { volume: 0.6 }),
      createNotatedTrack('saronPeking', '66665555 33332222 33332222 66665555', {
        subdivision: 2,
        muted: true,
      }),
      createNotatedTrack('kendhang', '2.2.2.2. 2.1.2.2. 2.1.2.35 2.1.2.78', { subdivision: 2 }),
      createNotatedTrack('gambang', "6,123 2165 1'653 2.2. ".repeat(4), { subdivision: 4 }),
      createNotatedTrack('gongSuwukan', '.... ...1 .... ...1'),
    ],
    { name: 'Evening sketch', tempo: 112 },
  ),
  LANCARAN,
  3,
);

function createSketchScene(name: string, act: (page: Page) => Promise<unknown>): Scene {
  return {
    name: `compose-${name}`,
    async setUp(page) {
      await openInCompose(page, SKETCH, { isDraftEdited: true });
      await act(page);
    },
  };
}

async function reshapeCycle(page: Page) {
  await pressButton(page, 'Change cycle');
  await pressButton(page, 'Beat 2, empty');
}

export const composeScenes: Scene[] = [
  { name: 'compose-empty', setUp: page => openTab(page, 'Compose') },
  createSketchScene('tracks', page => getStep(page, 'Saron', 1).waitFor()),
  createSketchScene('keypad', async page => {
    await pressButton(page, 'Play composition');
    await getStep(page, 'Saron', 10).click();
  }),
  {
    name: 'compose-kendhang',
    async setUp(page) {
      await openTab(page, 'Compose');
      await addTrack(page, 'Kendhang');
      for (const stroke of ['b, dha', 'p, dhung', 'rest', 'tc, ciblon tak', 'th, thung']) {
        await pressButton(page, `Enter ${stroke}`);
      }
    },
  },
  createSketchScene('silent-notes', async page => {
    await chooseOption(page, 'Sléndro');
    await getStep(page, 'Saron', 14).click();
  }),
  createSketchScene('instruments', page => chooseTrackAction(page, 'Saron', 'Change instrument')),
  createSketchScene('track-options', page => pressButton(page, 'Bonang barung options')),
  createSketchScene('notation', page => chooseTrackAction(page, 'Saron', 'Show as notation')),
  createSketchScene('subdivision', page => pressButton(page, 'Saron subdivision, 1×')),
  createSketchScene('notes-removed', page => chooseSubdivision(page, 'Peking', 1)),
  createSketchScene('gongan-menu', page => pressButton(page, 'Gongan actions')),
  createSketchScene('menu', page => pressButton(page, 'Composition actions')),
  createSketchScene('cycle', reshapeCycle),
  createSketchScene('cycle-unsaved', async page => {
    await reshapeCycle(page);
    await pressButton(page, 'Close');
  }),
  {
    name: 'compose-ladrang',
    setUp: page =>
      openInCompose(
        page,
        createPiece(
          [createNotatedTrack('saron', '2123 2126 33.. 6532 5653 2126 2123 2126')],
          {},
          LADRANG,
        ),
      ),
  },
  {
    name: 'compose-full',
    async setUp(page) {
      const composition = {
        ...createLargeComposition(8),
        name: 'Gendhing for a long night '.repeat(3).slice(0, 60),
      };
      await openInCompose(page, composition, { shapes: [LONG_SHAPE], isDraftEdited: true });
      await getContour(page, 'Saron')
        .or(getStep(page, 'Saron', 1))
        .waitFor();
    },
  },
];
