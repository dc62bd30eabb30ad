import type { Page } from '@playwright/test';
import { KETAWANG, LADRANG, LANCARAN } from '../../../src/modules/cycle/forms';
import { createRange } from '../../../src/utils/arrays';
import { createNotatedTrack, createPiece } from '../../factories';
import { createStorageEntries, SHORT_SHAPE, type LibraryContents } from '../../storedLibrary';
import { openTab, pressButton } from '../fixtures';
import {
  chooseItemCommand,
  fillStorage,
  importFile,
  seedLibrary,
  seedStorage,
} from '../steps/library';
import { crashLibrary } from '../steps/recovery';
import type { Scene } from './scene';

const DAY_MS = 86_400_000;
const LONG_NAME = 'Gendhing for the last evening of the rainy season in Klatèn!';
const NAMES = ['Evening sketch', 'Slow study', LONG_NAME, 'Market morning', 'Gendér étude'];
const SHAPES = [LANCARAN, KETAWANG, LADRANG, SHORT_SHAPE];

function createContents(compositionCount: number): LibraryContents {
  const compositions = createRange(compositionCount).map(index =>
    createPiece(
      createRange(2 + (index % 5)).map(() => createNotatedTrack('saron', '2126'.repeat(8))),
      {
        name: NAMES[index] ?? `Study ${index}`,
        tuning: index % 2 === 0 ? 'pelog' : 'slendro',
        updatedAt: new Date(Date.now() - index ** 2 * DAY_MS).toISOString(),
      },
      SHAPES[index % SHAPES.length],
    ),
  );
  return { compositions, shapes: [SHORT_SHAPE], draft: compositions[0], isDraftEdited: true };
}

async function showLibrary(page: Page, compositionCount = 4) {
  await seedLibrary(page, createContents(compositionCount));
  await openTab(page, 'Library');
}

async function showUnreadableRecords(page: Page) {
  await seedStorage(page, [
    ...createStorageEntries(createContents(2)),
    ['composition/damaged', '{"formatVersion":1,"compo'],
    ['cycleShapes', '{"formatVersion":2}'],
  ]);
  await openTab(page, 'Library');
}

async function showAbout(page: Page) {
  await openTab(page, 'Library');
  await pressButton(page, 'About Laras');
}

function createScene(name: string, ...steps: ((page: Page) => Promise<unknown>)[]): Scene {
  return {
    name: `library-${name}`,
    async setUp(page) {
      for (const runStep of steps) {
        await runStep(page);
      }
    },
  };
}

export const libraryScenes: Scene[] = [
  createScene('empty', page => openTab(page, 'Library')),
  createScene('list', showLibrary),
  createScene('long', page => showLibrary(page, 40)),
  createScene(
    'no-matches',
    page => showLibrary(page, 40),
    page => page.getByRole('textbox').fill('wayang'),
  ),
  createScene(
    'preview',
    showLibrary,
    page => pressButton(page, 'Play Slow study'),
    page => page.getByRole('progressbar').waitFor({ state: 'hidden' }),
  ),
  createScene('menu', showLibrary, page => pressButton(page, `More for ${LONG_NAME}`)),
  createScene('shape-menu', showLibrary, page => pressButton(page, 'More for Short walk')),
  createScene(
    'rename',
    showLibrary,
    page => chooseItemCommand(page, 'Slow study', 'Rename'),
    page => page.getByRole('textbox', { name: 'Name' }).fill(`${LONG_NAME} Again`),
  ),
  createScene('delete', showLibrary, page => chooseItemCommand(page, 'Evening sketch', 'Delete')),
  createScene('delete-shape', showLibrary, page => chooseItemCommand(page, 'Short walk', 'Delete')),
  createScene('unsaved-work', showLibrary, page => pressButton(page, 'New composition')),
  createScene(
    'import-error',
    showLibrary,
    page => importFile(page, 'notes.txt', 'Rehearsal on Friday'),
    page => page.getByRole('dialog').waitFor(),
  ),
  createScene('save-failure', showLibrary, fillStorage, page =>
    chooseItemCommand(page, 'Slow study', 'Duplicate'),
  ),
  createScene('unreadable', showUnreadableRecords),
  createScene('unreadable-details', showUnreadableRecords, page => pressButton(page, 'Details')),
  createScene('crashed', page => seedLibrary(page, createContents(1)), crashLibrary),
  createScene('about', showAbout),
  createScene('license', showAbout, page => pressButton(page, 'Artistic License 2.0')),
];
