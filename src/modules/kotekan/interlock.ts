import { createTrack, type Step, type Track } from '../composition/track';
import type { InstrumentId } from '../instruments/instruments';
import { findSample, type Sample } from '../instruments/samples';
import type { Tuning } from '../instruments/tuning';
import { compileTrack } from '../playback/compileTrack';
import { createLoopSchedule, type Schedule } from '../playback/schedule';
import { deriveParts, type Parts } from './deriveParts';
import { PARTS, type Part, type Pattern } from './pattern';
import { getDegreeReplacedByFour } from './toneSet';

const PART_PANS: Record<Part, number> = { polos: -0.6, sangsih: 0.6 };
/** The lower full octave of the bonang and the gendér. Figures rise from it. */
const LOWER_OCTAVE = -1;

/** A pattern as two ordinary tracks. Their step 0 is the pattern's first stroke. */
export interface Interlock extends Omit<Parts, Part> {
  readonly tracks: Record<Part, Track>;
  readonly beatCount: number;
  readonly tuning: Tuning;
}

interface Player {
  readonly instrument: InstrumentId;
  readonly octave: number;
}

function getPlayer({ technique, voice }: Pattern, part: Part): Player {
  if (voice === 'gender') {
    return { instrument: 'gender', octave: LOWER_OCTAVE };
  }
  if (technique !== 'javaneseImbal') {
    return { instrument: 'bonangBarung', octave: LOWER_OCTAVE };
  }
  // The upper octave of the barung has the same pitches as the lower octave of the panerus.
  return part === 'polos'
    ? { instrument: 'bonangBarung', octave: LOWER_OCTAVE + 1 }
    : { instrument: 'bonangPanerus', octave: LOWER_OCTAVE };
}

/** Returns the cell as the voice plays it. A pélog gendér has no 4, and plays its neighbour. */
export function getPlayedMelody({ cell, voice }: Pattern, tuning: Tuning): Step[] {
  const melody = cell.map(degree => (degree === null ? null : { degree, octave: 0 }));
  if (voice !== 'gender' || tuning !== 'pelog') {
    return melody;
  }
  const substitute = { degree: getDegreeReplacedByFour(melody), octave: 0 };
  return melody.map(step => (step?.degree === 4 ? substitute : step));
}

/** Returns what polos strikes for a step of the cell, or null if the step is silent. */
export function findCellSample(pattern: Pattern, stepIndex: number, tuning: Tuning): Sample | null {
  const step = getPlayedMelody(pattern, tuning)[stepIndex];
  const { instrument, octave } = getPlayer(pattern, 'polos');
  return step && findSample(instrument, tuning, { degree: step.degree, octave });
}

export function createInterlock(pattern: Pattern, tuning: Tuning): Interlock {
  const melody = getPlayedMelody(pattern, tuning);
  const { polos, sangsih, ...timing } = deriveParts(melody, pattern.technique, tuning);
  const createPartTrack = (part: Part, steps: readonly Step[]): Track => {
    const { instrument, octave } = getPlayer(pattern, part);
    // The id is constant so that an edit during playback damps the part's ringing notes.
    return createTrack(instrument, steps, {
      id: part,
      octave,
      subdivision: timing.subdivision,
      pan: PART_PANS[part],
    });
  };
  return {
    ...timing,
    tracks: {
      polos: createPartTrack('polos', polos),
      sangsih: createPartTrack('sangsih', sangsih),
    },
    beatCount: polos.length / timing.subdivision,
    tuning,
  };
}

/** Returns a loop of the two parts, in the order of `PARTS`. */
export function compileInterlock(
  { tracks, beatCount, tuning }: Interlock,
  tempo: number,
  mutedParts: readonly Part[] = [],
): Schedule {
  return createLoopSchedule(
    PARTS.map(part => compileTrack(tracks[part], tuning, !mutedParts.includes(part))),
    beatCount,
    tempo,
  );
}
