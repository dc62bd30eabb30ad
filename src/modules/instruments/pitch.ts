export interface EqualTemperedPitch {
  /** The nearest 12-TET note, with A4 = 69 = 440 Hz. */
  readonly midiNote: number;
  /** -50 to 50. */
  readonly centsFromNearest12TET: number;
}

const PITCH_CLASS_NAMES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];

/** Returns the interval from `referenceHz` up to `frequencyHz`, in cents. */
export function getCentsBetween(referenceHz: number, frequencyHz: number): number {
  return 1200 * Math.log2(frequencyHz / referenceHz);
}

export function getEqualTemperedPitch(frequencyHz: number): EqualTemperedPitch {
  const semitones = 69 + getCentsBetween(440, frequencyHz) / 100;
  const midiNote = Math.round(semitones);
  return { midiNote, centsFromNearest12TET: (semitones - midiNote) * 100 };
}

/** Returns the scientific pitch name of a MIDI note, such as "G♯5". */
export function getMidiNoteName(midiNote: number): string {
  return `${PITCH_CLASS_NAMES[midiNote % 12]}${Math.floor(midiNote / 12) - 1}`;
}
