import { createRange } from '../../utils/arrays';
import type { Step, Subdivision, Track } from '../composition/track';
import type { Note } from '../instruments/note';
import { getInstrumentSamples } from '../instruments/samples';
import { getImbalFigure, type ImbalFigure } from '../kotekan/imbalFigure';
import { selectToneSet, type ToneSet } from '../kotekan/toneSet';
import { alignToGrid } from './alignment';
import { findDrumPattern } from './drumPatterns';
import {
  getBarungMipil,
  getGembyang,
  getNacahTones,
  getPanerusMipil,
  getPekingNeighbor,
} from './figures';
import { mapGatra, type Melody } from './melody';

export const BONANG_STYLES = ['gembyang', 'mipil', 'imbal'] as const;

export type BonangStyle = (typeof BONANG_STYLES)[number];

/** A part on the grid, with the settings that its technique needs. */
export type Part = Pick<Track, 'steps' | 'subdivision'> &
  Partial<Pick<Track, 'octave' | 'octaveDoubling'>>;

function createAlignedPart(strokes: readonly Step[], subdivision: Subdivision): Part {
  return { steps: alignToGrid(strokes, subdivision), subdivision };
}

/** Returns a lookup that reads the melody once per degree, not once per note. */
function createToneSetLookup({ steps, tuning }: Melody): (degree: number) => ToneSet {
  const toneSets = new Map<number, ToneSet>();
  return degree => {
    const toneSet = toneSets.get(degree) ?? selectToneSet(steps, degree, tuning)!;
    toneSets.set(degree, toneSet);
    return toneSet;
  };
}

export function deriveBalungan({ steps, track }: Melody): Part {
  return { steps, subdivision: track.subdivision };
}

/** Surakarta style: each tone on its beat and, in irama tanggung, again half a beat later. */
export function derivePeking(melody: Melody): Part {
  if (melody.irama === 'lancar') {
    return { steps: melody.tones, subdivision: 1 };
  }
  const getToneSet = createToneSetLookup(melody);
  const getNeighbor = (note: Note): Note =>
    getPekingNeighbor(note, getToneSet(note.degree), melody.tuning);
  const tones = mapGatra(melody, gatra => getNacahTones(gatra, getNeighbor));
  return { steps: tones.flatMap(tone => [tone, tone]), subdivision: 2 };
}

function deriveGembyang(melody: Melody): Part {
  return { steps: mapGatra(melody, getGembyang), subdivision: 1, octaveDoubling: true };
}

function deriveImbal(melody: Melody, player: keyof ImbalFigure): Part {
  // The figure has four strokes, so a gatra holds as many figures as a beat has strokes.
  const subdivision = melody.irama === 'lancar' ? 2 : 4;
  const getToneSet = createToneSetLookup(melody);
  const strokes = mapGatra(melody, ([, , , { degree }]) => {
    const figure = getImbalFigure(getToneSet(degree), degree)[player];
    return createRange(subdivision).flatMap(() => figure);
  });
  return createAlignedPart(strokes, subdivision);
}

export function deriveBonangBarung(melody: Melody, style: BonangStyle): Part {
  switch (style) {
    case 'gembyang':
      return deriveGembyang(melody);
    case 'mipil':
      return createAlignedPart(mapGatra(melody, getBarungMipil), 2);
    case 'imbal':
      return deriveImbal(melody, 'onBeat');
  }
}

export function deriveBonangPanerus(melody: Melody, style: BonangStyle): Part {
  switch (style) {
    case 'gembyang':
      return deriveGembyang(melody);
    case 'mipil':
      return createAlignedPart(mapGatra(melody, getPanerusMipil), 4);
    case 'imbal':
      // Its lower row sounds in the octave of the barung's upper row.
      return { ...deriveImbal(melody, 'offBeat'), octave: -1 };
  }
}

/** Strikes every odd beat. */
export function deriveKempyang(melody: Melody): Part {
  const [{ degree }] = getInstrumentSamples('kempyang', melody.tuning);
  const note = { degree, octave: 0 };
  return { steps: mapGatra(melody, () => [note, null, note, null]), subdivision: 1 };
}

/** The cycle must have a drum pattern. */
export function deriveKendhang({ cycle, tones }: Melody): Part {
  const { strokes, subdivision } = findDrumPattern(cycle)!;
  const gonganIndexes = createRange(tones.length / cycle.beats);
  return createAlignedPart(
    gonganIndexes.flatMap(() => strokes),
    subdivision,
  );
}
