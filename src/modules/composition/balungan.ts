import { INSTRUMENTS } from '../instruments/instruments';
import type { Note } from '../instruments/note';
import type { Step, Track } from './track';

/** Returns the track that kenong and kempul follow, muted or not. */
export function findBalunganTrack(tracks: readonly Track[]): Track | undefined {
  return tracks.find(track => INSTRUMENTS[track.instrument].playsBalungan);
}

/** Returns the steps that fall on a beat. */
export function getBeatSteps(track: Pick<Track, 'steps' | 'subdivision'>): Step[] {
  return track.steps.filter((_, index) => index % track.subdivision === 0);
}

/**
 * Replaces each rest with the note before it. The steps are a loop, so leading rests take the last
 * note. Returns null if there is no note.
 */
export function fillRests(steps: readonly Step[]): Note[] | null {
  const lastNote = steps.filter(step => step !== null).at(-1);
  if (!lastNote) {
    return null;
  }
  let heldNote = lastNote;
  return steps.map(step => (heldNote = step ?? heldNote));
}

/** Whether a balungan of one step per beat has notes on even beats only, as in `.6.5`. */
export function isNibani(beatSteps: readonly Step[]): boolean {
  return beatSteps.every((step, index) => index % 2 === 1 || step === null);
}
