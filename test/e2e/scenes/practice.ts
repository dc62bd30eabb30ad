import { createLargeComposition, LONG_SHAPE } from '../../largeComposition';
import { chooseOption, pressButton } from '../fixtures';
import { openPiece } from '../steps/piece';
import { practiseComposition, practisePiece, waitForGongan } from '../steps/practice';
import type { Scene } from './scene';

export const practiceScenes: Scene[] = [
  {
    name: 'practice-parts',
    setUp: async page => {
      await openPiece(page, 'Kebo Giro');
      await pressButton(page, 'Practise');
    },
  },
  { name: 'practice-listen', setUp: page => practisePiece(page, 'Kebo Giro', 'Kenong') },
  { name: 'practice-barang', setUp: page => practisePiece(page, 'Kebo Giro', 'Bonang barung') },
  {
    name: 'practice-result',
    setUp: async page => {
      await practisePiece(page, 'Kebo Giro', 'Saron');
      await chooseOption(page, 'Play along');
      await pressButton(page, 'Play practice');
      await waitForGongan(page, 1);
      for (const degree of [6, 5, 3, 2]) {
        await pressButton(page, `Saron ${degree}`);
      }
      await page.getByText(/^Gongan \d: /).waitFor();
    },
  },
  {
    name: 'practice-longest',
    setUp: async page => {
      const largest = createLargeComposition(8);
      // A small window mounts only the first tracks.
      const tracks = largest.tracks.filter(track => track.instrument === 'gambang');
      const composition = { ...largest, tracks, name: 'Long title '.repeat(5) + 'again' };
      await practiseComposition(page, composition, 'Gambang', { shapes: [LONG_SHAPE] });
      await chooseOption(page, 'Play alone');
    },
  },
];
