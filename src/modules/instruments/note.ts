/** A kepatihan note. */
export interface Note {
  /** 1 to 7. For the kendhang, 1 to 8 selects a drum stroke. */
  readonly degree: number;
  /** 0 is the middle octave, -1 a dot below, 1 a dot above. */
  readonly octave: number;
}

const OCTAVE_PREFIXES: Record<number, string> = {
  [-2]: 'very low ',
  [-1]: 'low ',
  1: 'high ',
  2: 'very high ',
};

/** Returns a note in words, such as "5" or "high 1". */
export function describeNote(note: Note): string {
  return `${OCTAVE_PREFIXES[note.octave] ?? ''}${note.degree}`;
}

/** Orders notes from low to high. */
export function compareNotes(first: Note, second: Note): number {
  return first.octave - second.octave || first.degree - second.degree;
}
