import { clamp, modulo } from '../../utils/math';
import type { PartNote } from './lesson';

/** A key's light grows over this many beats at most, however long the rest before it. */
const MAX_APPROACH_BEAT_COUNT = 4;
/** A key stays lit this far past its beat, for a player who is slightly late. */
const HOLD_BEAT_COUNT = 0.1;

/** Which keys to light at one moment of a part. */
export interface KeyCue {
  readonly nextSampleIds: readonly string[];
  /** Rises from 0 to 1 as the next note approaches. */
  readonly progress: number;
  readonly soundingSampleIds: readonly string[];
  /** Falls from 1 to 0 after a note sounds. */
  readonly soundingLevel: number;
}

/** Returns the cue at `beat`, which is negative in the lead-in and may lie past the loop's end. */
export function getKeyCue(notes: readonly PartNote[], loopBeatCount: number, beat: number): KeyCue {
  'worklet';
  if (notes.length === 0) {
    return { nextSampleIds: [], progress: 0, soundingSampleIds: [], soundingLevel: 0 };
  }
  // Counts notes from the end of the lead-in, through every repeat of the loop.
  const countNotesUntil = (untilBeat: number): number => {
    const loopIndex = Math.max(0, Math.floor(untilBeat / loopBeatCount));
    const index = notes.findIndex(note => note.beat > untilBeat - loopIndex * loopBeatCount);
    return loopIndex * notes.length + (index < 0 ? notes.length : index);
  };
  const getNote = (index: number): PartNote => {
    const note = notes[modulo(index, notes.length)];
    return { ...note, beat: note.beat + Math.floor(index / notes.length) * loopBeatCount };
  };

  const nextIndex = countNotesUntil(beat - HOLD_BEAT_COUNT);
  const next = getNote(nextIndex);
  const approachBeatCount = Math.min(
    next.beat - getNote(nextIndex - 1).beat,
    MAX_APPROACH_BEAT_COUNT,
  );
  const soundingIndex = countNotesUntil(beat) - 1;
  const sounding = getNote(soundingIndex);
  return {
    nextSampleIds: next.sampleIds,
    progress: clamp(1 - (next.beat - beat) / approachBeatCount, 0, 1),
    soundingSampleIds: soundingIndex < 0 ? [] : sounding.sampleIds,
    soundingLevel: clamp(1 - (beat - sounding.beat), 0, 1),
  };
}
