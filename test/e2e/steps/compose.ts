import type { Page } from '@playwright/test';
import type { Composition } from '../../../src/modules/composition/composition';
import type { LibraryContents } from '../../storedLibrary';
import { matchLabel, openTab, pressButton } from '../fixtures';
import { seedLibrary } from './library';

/** Restarts the app with `draft` open in Compose. */
export async function openInCompose(
  page: Page,
  draft: Composition,
  contents: LibraryContents = {},
) {
  await seedLibrary(page, { draft, ...contents });
  await openTab(page, 'Compose');
}

/** Adds a track, which leaves its first step selected and the keypad open. */
export async function addTrack(page: Page, instrumentName: string) {
  await pressButton(page, 'Add an instrument');
  await pressButton(page, instrumentName);
}

/** Presses one keypad key for each digit or dot of `notation`, such as `.6.5 .3.2`. */
export async function enterNotes(page: Page, notation: string) {
  for (const symbol of notation.replaceAll(' ', '')) {
    await pressButton(page, `Enter ${symbol === '.' ? 'rest' : symbol}`);
  }
}

/** Locates one step, counted from 1 in the shown gongan. */
export function getStep(page: Page, trackName: string, stepNumber: number) {
  return page.getByRole('button', { name: new RegExp(`^${trackName} step ${stepNumber},`) });
}

/** Locates the drawing that stands for a track's steps while they are too narrow for digits. */
export function getContour(page: Page, trackName: string) {
  return page.getByRole('button', { name: new RegExp(`^${trackName} steps,`) });
}

export function getSteps(page: Page, trackName: string) {
  return page.getByRole('button', { name: new RegExp(`^${trackName} step `) });
}

/** Returns the shown gongan of a track, one entry per step, such as "rest" or "high 1". */
export async function readSteps(page: Page, trackName: string) {
  await getStep(page, trackName, 1).waitFor();
  return getSteps(page, trackName).evaluateAll(cells =>
    cells.map(cell => cell.getAttribute('aria-label')!.replace(/^.* step \d+, /, '')),
  );
}

export async function toggleSwitch(page: Page, name: string) {
  await page.getByRole('switch', { name: matchLabel(name) }).click();
}

export async function chooseSubdivision(page: Page, trackName: string, subdivision: number) {
  await page.getByRole('button', { name: `${trackName} subdivision` }).click();
  await pressButton(page, `${subdivision}×`);
}

/** Presses an item of a track's options, such as "Arrange from melody". */
export async function chooseTrackAction(page: Page, trackName: string, action: string) {
  await pressButton(page, `${trackName} options`);
  await pressButton(page, action);
}

/** Presses an item of the composition's menu, such as "Save a copy". */
export async function chooseCompositionAction(page: Page, action: string) {
  await pressButton(page, 'Composition actions');
  await pressButton(page, action);
}
