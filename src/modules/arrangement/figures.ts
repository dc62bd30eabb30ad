import type { Step } from '../composition/track';
import { compareNotes, type Note } from '../instruments/note';
import { findSample } from '../instruments/samples';
import type { Tuning } from '../instruments/tuning';
import { getTone, type ToneSet } from '../kotekan/toneSet';

// Every figure is end-aligned: its last stroke falls on the seleh.

/** The four tones of a gatra, with rests filled. */
export type Gatra = readonly [Note, Note, Note, Note];

function isHeld(first: Note, second: Note): boolean {
  return first.degree === second.degree;
}

/** Returns the peking's next key above `note` in the tone set, or below it if there is none. */
export function getPekingNeighbor(note: Note, toneSet: ToneSet, tuning: Tuning): Note {
  const index = toneSet.indexOf(note.degree) + note.octave * toneSet.length;
  const above = getTone(toneSet, index + 1);
  const [key, keyAbove] = [note, above].map(tone => findSample('saronPeking', tuning, tone)!);
  return compareNotes(keyAbove, key) > 0 ? above : getTone(toneSet, index - 1);
}

/** Returns the tones that the peking doubles. The first of a held pair gives way to a neighbour. */
export function getNacahTones(gatra: Gatra, getNeighbor: (note: Note) => Note): Note[] {
  const getPair = (first: Note, second: Note): Note[] => [
    isHeld(first, second) ? getNeighbor(second) : first,
    second,
  ];
  return [...getPair(gatra[0], gatra[1]), ...getPair(gatra[2], gatra[3])];
}

/** Bonang barung, two strokes a beat: `2321` gives `2323 2121`, and `3333` gives `333. 33..`. */
export function getBarungMipil([a, b, c, d]: Gatra): Step[] {
  const firstHalf = isHeld(a, b) ? [b, b, b, null] : [a, b, a, b];
  if (!isHeld(c, d)) {
    return [...firstHalf, c, d, c, d];
  }
  const continuesHold = isHeld(a, b) && isHeld(b, c);
  return [...firstHalf, d, d, continuesHold ? null : d, null];
}

/** Bonang panerus, four strokes a beat: `2321` gives `232. 2323 212. 2121`. */
export function getPanerusMipil([a, b, c, d]: Gatra): Step[] {
  const getPair = (first: Note, second: Note): Step[] =>
    isHeld(first, second)
      ? [second, second, second, null, second, second, null, null]
      : [first, second, first, null, first, second, first, second];
  return [...getPair(a, b), ...getPair(c, d)];
}

/** One stroke a beat: the coming seleh on the off-beats, so `.6.5` gives `5.5.`. */
export function getGembyang(gatra: Gatra): Step[] {
  const seleh = { degree: gatra[3].degree, octave: 0 };
  return [seleh, null, seleh, null];
}
