import { createNotatedTrack, createPiece } from '../../factories';
import { chooseOption, openTab, pressButton } from '../fixtures';
import { toggleSwitch } from '../steps/compose';
import { enterCell, playKotekan } from '../steps/kotekan';
import { seedLibrary } from '../steps/library';
import type { Scene } from './scene';

export const kotekanScenes: Scene[] = [
  { name: 'kotekan', setUp: page => openTab(page, 'Kotekan') },
  {
    name: 'kotekan-playing',
    setUp: async page => {
      await openTab(page, 'Kotekan');
      await chooseOption(page, 'Empat');
      await playKotekan(page);
    },
  },
  {
    name: 'kotekan-javanese-imbal-muted',
    setUp: async page => {
      await openTab(page, 'Kotekan');
      await chooseOption(page, '8 steps');
      await chooseOption(page, 'Imbal');
      await toggleSwitch(page, 'As played in Java');
      await toggleSwitch(page, 'Mute Panerus');
    },
  },
  {
    name: 'kotekan-unused-notes',
    setUp: async page => {
      await enterCell(page, '1472');
      await chooseOption(page, 'Nyog Cag');
      await chooseOption(page, 'Sléndro');
    },
  },
  { name: 'kotekan-empty-cell', setUp: page => enterCell(page, '....') },
  {
    name: 'kotekan-no-free-tracks',
    setUp: async page => {
      const tracks = Array.from({ length: 11 }, () => createNotatedTrack());
      await seedLibrary(page, { draft: createPiece(tracks) });
      await openTab(page, 'Kotekan');
      await pressButton(page, 'Send to sequencer');
    },
  },
];
