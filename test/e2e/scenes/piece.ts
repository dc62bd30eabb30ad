import type { Page } from '@playwright/test';
import type { Track } from '../../../src/modules/composition/track';
import { createRange } from '../../../src/utils/arrays';
import { createNotatedTrack, createPiece } from '../../factories';
import { chooseOption, openTab, pressButton } from '../fixtures';
import { chooseTrackAction, openInCompose } from '../steps/compose';
import { openPiece } from '../steps/piece';
import type { Scene } from './scene';

async function listenTo(page: Page, name: string) {
  await openPiece(page, name);
  await pressButton(page, 'Listen');
  await page.getByRole('button', { name: 'Finish at the next gong', disabled: false }).waitFor();
}

async function openArrangeSheet(page: Page, tracks: Track[]) {
  await openInCompose(page, createPiece(tracks));
  await chooseTrackAction(page, 'Saron', 'Arrange from melody');
}

export const pieceScenes: Scene[] = [
  {
    name: 'piece-shelf',
    async setUp(page) {
      await openTab(page, 'Library');
      await page.getByRole('button', { name: /^Asmaradana/ }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'piece-kebo-giro', setUp: page => openPiece(page, 'Kebo Giro') },
  {
    name: 'piece-sources',
    async setUp(page) {
      await openPiece(page, 'Gangsaran');
      await page.getByText('K.K. Guntursari').scrollIntoViewIfNeeded();
    },
  },
  { name: 'piece-listening', setUp: page => listenTo(page, 'Wilujeng') },
  {
    name: 'piece-finishing',
    hasSpinner: true,
    async setUp(page) {
      await listenTo(page, 'Asmaradana');
      await pressButton(page, 'Finish at the next gong');
    },
  },
  {
    name: 'piece-other-tuning',
    async setUp(page) {
      await listenTo(page, 'Udan Mas');
      await chooseOption(page, 'Sléndro');
    },
  },
  {
    name: 'piece-bonang-panerus',
    async setUp(page) {
      await openPiece(page, 'Wilujeng');
      await chooseOption(page, 'Bonang panerus');
    },
  },
  {
    name: 'piece-kendhang',
    async setUp(page) {
      await openPiece(page, 'Pangkur');
      await chooseOption(page, 'Kendhang');
    },
  },
  { name: 'arrange-parts', setUp: page => openArrangeSheet(page, [createNotatedTrack()]) },
  {
    name: 'arrange-no-notes',
    setUp: page => openArrangeSheet(page, [createNotatedTrack('saron', '.'.repeat(16))]),
  },
  {
    name: 'arrange-too-many-parts',
    async setUp(page) {
      const others = createRange(9).map(() => createNotatedTrack('gender'));
      await openArrangeSheet(page, [createNotatedTrack(), ...others]);
      await page.getByRole('checkbox', { name: 'Kendhang' }).click();
    },
  },
];
