import type { Step, Subdivision } from '../composition/track';
import { areCyclesEqual, type Cycle } from '../cycle/cycleShape';
import { LADRANG, LANCARAN } from '../cycle/forms';
import { KENDHANG_STROKES } from '../instruments/kendhang';

interface DrumPattern {
  readonly subdivision: Subdivision;
  /** One gongan, end-aligned. */
  readonly strokes: readonly Step[];
  /** The last beats of the buka, one stroke each. Empty if unknown. */
  readonly leadIn: readonly Step[];
}

// The patterns are for the two-drum set, kendhang kalih.
const KALIH_STROKES = KENDHANG_STROKES.filter(stroke => stroke.drum !== 'ciblon');

/** The light strokes k (ket) and o (thong) were not recorded on these drums, and become rests. */
function parseStrokes(text: string): Step[] {
  return [...text.replaceAll(' ', '')].map(symbol => {
    const stroke = KALIH_STROKES.find(candidate => candidate.symbol === symbol);
    return stroke ? { degree: stroke.degree, octave: 0 } : null;
  });
}

const LANCARAN_PATTERN: DrumPattern = {
  subdivision: 1,
  strokes: parseStrokes('pppp pbpp pbpp pbpp'),
  leadIn: parseStrokes('ttpb .p.p'),
};

const LADRANG_PATTERN: DrumPattern = {
  subdivision: 2,
  strokes: parseStrokes(`${'kobp '.repeat(12)}pbpo bopb kobp kobp`),
  leadIn: [],
};

export function findDrumPattern(cycle: Cycle): DrumPattern | null {
  if (areCyclesEqual(cycle, LANCARAN)) {
    return LANCARAN_PATTERN;
  }
  return areCyclesEqual(cycle, LADRANG) ? LADRANG_PATTERN : null;
}
