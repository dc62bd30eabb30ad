import type { Page } from '@playwright/test';
import type { Composition } from '../../../src/modules/composition/composition';
import { createNotatedTrack, createPiece } from '../../factories';
import { createLargeComposition, LONG_SHAPE } from '../../largeComposition';
import { pressButton } from '../fixtures';
import { openInCompose } from '../steps/compose';
import { corruptRecordings, downloadExport, startExport } from '../steps/export';
import type { Scene } from './scene';

const SKETCH = createPiece(
  (['saron', 'bonangBarung', 'kendhang'] as const).map(id => createNotatedTrack(id)),
  { name: 'Evening sketch', tempo: 112 },
);

const LONGEST = {
  ...createLargeComposition(8),
  name: 'Gendhing for a long night '.repeat(3).slice(0, 60),
  tempo: 40,
};

const CROWDED = {
  ...LONGEST,
  tuning: 'slendro' as const,
  tracks: LONGEST.tracks.map(track => ({ ...track, octaveDoubling: true })),
};

function createExportScene(
  name: string,
  composition: Composition,
  act: (page: Page) => Promise<unknown> = async () => {},
): Scene {
  return {
    name: `export-${name}`,
    async setUp(page) {
      await openInCompose(page, composition, {
        shapes: [LONG_SHAPE],
        settings: { tuning: composition.tuning },
      });
      await pressButton(page, 'Export');
      await page.getByRole('dialog', { name: 'Export' }).waitFor();
      await act(page);
    },
  };
}

export const exportScenes: Scene[] = [
  createExportScene('formats', SKETCH),
  createExportScene('base-only', createPiece([])),
  createExportScene('nothing-audible', createPiece([], { baseMuted: true })),
  createExportScene('progress', LONGEST, async page => {
    await startExport(page, 'Audio');
    await page.getByText(/^[1-9]\d%$/).waitFor();
  }),
  createExportScene('shared', SKETCH, page => downloadExport(page, 'Audio')),
  createExportScene('saved', SKETCH, async page => {
    await page.evaluate(() => {
      window.showDirectoryPicker = () => navigator.storage.getDirectory();
    });
    await downloadExport(page, 'MIDI');
    await pressButton(page, 'Save to device');
    await page.getByText('Your export was saved.').waitFor();
  }),
  createExportScene('save-cancelled', SKETCH, async page => {
    await page.evaluate(() => {
      window.showDirectoryPicker = () => Promise.reject(new DOMException('', 'AbortError'));
    });
    await downloadExport(page, 'MIDI');
    await pressButton(page, 'Save to device');
    await page.getByText('Not saved.').waitFor();
  }),
  createExportScene('share-failed', SKETCH, async page => {
    await page.evaluate(() => {
      URL.createObjectURL = () => {
        throw new Error('createObjectURL is unavailable');
      };
    });
    await startExport(page, 'MIDI');
    await page.getByText('Sharing failed – try again').waitFor();
  }),
  createExportScene('midi-warning', CROWDED, async page => {
    await downloadExport(page, 'MIDI');
    await page.getByText('MIDI has too few channels').waitFor();
  }),
  createExportScene('no-space', LONGEST, async page => {
    await startExport(page, 'Stems');
    await page.getByText('Not enough storage to export').waitFor();
  }),
  createExportScene('failed', SKETCH, async page => {
    await corruptRecordings(page);
    await startExport(page, 'Audio');
    await page.getByText('Export failed – try again').waitFor();
  }),
];
