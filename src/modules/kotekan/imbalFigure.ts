import type { Step } from '../composition/track';
import { getTone, type ToneSet } from './toneSet';

/** Four strokes of each player, all in octave 0. The fourth stroke falls on the target's beat. */
export interface ImbalFigure {
  /** Strokes 2 and 4: the bonang barung. */
  readonly onBeat: readonly Step[];
  /** Strokes 1 and 3: the bonang panerus, in the same sounding octave. */
  readonly offBeat: readonly Step[];
}

/** Returns the Javanese imbal that ends on `degree`, such as `2.5.` with `.1.3` for 3. */
export function getImbalFigure(toneSet: ToneSet, degree: number): ImbalFigure {
  const targetIndex = toneSet.indexOf(degree);
  const partnerIndex = targetIndex < 2 ? targetIndex + 2 : targetIndex - 2;
  // The off-beat player is one key above the other, except against the top tone.
  const neighborIndex = targetIndex === toneSet.length - 1 ? targetIndex - 1 : targetIndex + 1;
  return {
    onBeat: [null, getTone(toneSet, partnerIndex), null, getTone(toneSet, targetIndex)],
    offBeat: [getTone(toneSet, partnerIndex + 1), null, getTone(toneSet, neighborIndex), null],
  };
}
