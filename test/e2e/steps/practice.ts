import type { Page } from '@playwright/test';
import type { Composition } from '../../../src/modules/composition/composition';
import { pressButton } from '../fixtures';
import type { LibraryContents } from '../../storedLibrary';
import { chooseTrackAction, openInCompose } from './compose';
import { openPiece } from './piece';

export async function practisePiece(page: Page, pieceName: string, partName: string) {
  await openPiece(page, pieceName);
  await pressButton(page, 'Practise');
  await pressButton(page, `Practise ${partName}`);
}

export async function practiseComposition(
  page: Page,
  composition: Composition,
  partName: string,
  contents?: LibraryContents,
) {
  await openInCompose(page, composition, contents);
  await chooseTrackAction(page, partName, 'Practise');
  await pressButton(page, `Practise ${partName}`);
}

/** Resolves within one frame of the gongan's start, which a locator's polling cannot do. */
export async function waitForGongan(page: Page, gonganNumber: number) {
  await page.waitForFunction(
    label => document.body.textContent.includes(label),
    `Gongan ${gonganNumber} of `,
  );
}
