import type { Step, Track } from '../../modules/composition/track';
import type { Cycle } from '../../modules/cycle/cycleShape';
import { createRange, splitIntoChunks } from '../../utils/arrays';
import { createBukaPhrase, createPhrase, type Phrase } from './phrase';

/** The longest gongan: 64 beats at 4x. Longer tracks turn pages, which bounds the cost. */
const MAX_PAGE_STEP_COUNT = 256;

export interface Score {
  readonly track: Track;
  readonly cycle: Cycle;
  /** One step per beat, ending on the gong. It lights at negative positions. */
  readonly buka?: readonly Step[] | null;
  /** Replaces "Gongan 1", "Gongan 2" and so on. */
  readonly gonganLabels?: readonly string[];
}

/** A gongan or the buka. */
export interface Section {
  readonly label: string | null;
  readonly phrase: Phrase;
}

/** Returns the indexes of the gongan on each page. */
export function splitIntoPages({ track, cycle }: Score): number[][] {
  const gonganStepCount = cycle.beats * track.subdivision;
  return splitIntoChunks(
    createRange(track.steps.length / gonganStepCount),
    Math.floor(MAX_PAGE_STEP_COUNT / gonganStepCount),
  );
}

/** Returns what one page shows. The first begins with the buka. */
export function createSections(score: Score, pageIndex: number): Section[] {
  const { track, cycle, buka, gonganLabels } = score;
  const pages = splitIntoPages(score);
  const isSoleSection = pages.flat().length === 1 && !buka?.length;
  const sections = pages[pageIndex].map(gonganIndex => ({
    label: gonganLabels?.[gonganIndex] ?? (isSoleSection ? null : `Gongan ${gonganIndex + 1}`),
    phrase: createPhrase(track, cycle, gonganIndex * cycle.beats, cycle.beats),
  }));
  if (!buka?.length || pageIndex > 0) {
    return sections;
  }
  const label = 'Buka, the opening solo';
  return [{ label, phrase: createBukaPhrase(buka) }, ...sections];
}
