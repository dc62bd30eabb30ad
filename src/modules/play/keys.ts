import { INSTRUMENTS, type Articulation, type InstrumentId } from '../instruments/instruments';
import { compareNotes, type Note } from '../instruments/note';
import { getEqualTemperedPitch, getMidiNoteName } from '../instruments/pitch';
import { describeInstrumentNote, getInstrumentSamples, type Sample } from '../instruments/samples';
import { TUNING_DEGREES, type Tuning } from '../instruments/tuning';
import type { Rect } from './rect';

export interface Key {
  readonly note: Note;
  /** null for a Pélog-only key in Sléndro, which is greyed and silent. */
  readonly sample: Sample | null;
}

export interface PlacedKey extends Key {
  /** The touch target. */
  readonly bounds: Rect;
  /** The drawn bar, kettle, gong or drum head, inside `bounds`. */
  readonly body: Rect;
}

/** What holds a group of keys: a trough, a box, a rack or a drum's barrel. */
export interface Stand {
  readonly bounds: Rect;
  readonly keys: readonly PlacedKey[];
}

const SPOKEN_NAMES = ['ji', 'ro', 'lu', 'pat', 'ma', 'nem', 'pi'];

/** Returns the keys from low to high. In Sléndro they include the silent Pélog 4 and 7. */
export function getKeys(
  instrument: InstrumentId,
  tuning: Tuning,
  articulation?: Articulation,
): Key[] {
  const soundingKeys = getInstrumentSamples(instrument, tuning, articulation).map(sample => ({
    note: sample,
    sample,
  }));
  const silentKeys = getInstrumentSamples(instrument, 'pelog', articulation)
    .filter(sample => sample.tuning === 'pelog' && !TUNING_DEGREES[tuning].includes(sample.degree))
    .map(note => ({ note, sample: null }));
  return [...soundingKeys, ...silentKeys].sort((first, second) =>
    compareNotes(first.note, second.note),
  );
}

/** Returns the syllable that players sing for a degree. */
export function getSpokenName(degree: number): string {
  return SPOKEN_NAMES[degree - 1];
}

/** Returns "Saron high 1", "Kendhang dha", or the name alone for a single-pitch instrument. */
export function getKeyLabel(instrument: InstrumentId, note: Note): string {
  const { name, hasSinglePitch } = INSTRUMENTS[instrument];
  return hasSinglePitch ? name : `${name} ${describeInstrumentNote(instrument, note)}`;
}

/** Returns a note with its measured pitch, such as "5 · 844 Hz · G♯5 +29¢". */
export function describeSample(sample: Sample): string {
  const noteName = describeInstrumentNote(sample.instrument, sample);
  if (sample.measuredHz === null) {
    return noteName;
  }
  const { midiNote, centsFromNearest12TET } = getEqualTemperedPitch(sample.measuredHz);
  const cents = Math.round(centsFromNearest12TET);
  const pitch = `${Math.round(sample.measuredHz)} Hz · ${getMidiNoteName(midiNote)} ${
    cents < 0 ? '−' : '+'
  }${Math.abs(cents)}¢`;
  // The two large gongs belong to neither scale, so they have no degree.
  return sample.tuning === 'both' ? pitch : `${noteName} · ${pitch}`;
}
