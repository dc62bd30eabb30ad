import { createTrack, type Track } from '../composition/track';
import { areCyclesEqual } from '../cycle/cycleShape';
import { KETAWANG, LADRANG, LANCARAN } from '../cycle/forms';
import {
  deriveBalungan,
  deriveBonangBarung,
  deriveBonangPanerus,
  deriveKempyang,
  deriveKendhang,
  derivePeking,
  type BonangStyle,
  type Part,
} from './deriveParts';
import { findDrumPattern } from './drumPatterns';
import type { Melody } from './melody';

export const PART_INSTRUMENTS = [
  'saron',
  'saronDemung',
  'slenthem',
  'saronPeking',
  'bonangBarung',
  'bonangPanerus',
  'kempyang',
  'kendhang',
] as const;

export type PartInstrument = (typeof PART_INSTRUMENTS)[number];

interface PartRule {
  readonly derive: (melody: Melody, bonangStyle: BonangStyle) => Part;
  /** Set so that the balungan leads, with the saron at the default volume. */
  readonly volume: number;
}

const PART_RULES: Record<PartInstrument, PartRule> = {
  saron: { derive: deriveBalungan, volume: 0.8 },
  saronDemung: { derive: deriveBalungan, volume: 0.7 },
  slenthem: { derive: deriveBalungan, volume: 0.62 },
  saronPeking: { derive: derivePeking, volume: 0.68 },
  bonangBarung: { derive: deriveBonangBarung, volume: 0.7 },
  bonangPanerus: { derive: deriveBonangPanerus, volume: 0.62 },
  kempyang: { derive: deriveKempyang, volume: 0.65 },
  kendhang: { derive: deriveKendhang, volume: 0.7 },
};

/** Returns why a part cannot be derived, in the user's words, or null if it can. */
export function findPartProblem(
  { track, cycle }: Melody,
  instrument: PartInstrument,
): string | null {
  if (instrument === track.instrument) {
    return 'It already plays this melody';
  }
  if (instrument === 'kempyang' && ![KETAWANG, LADRANG].some(form => areCyclesEqual(cycle, form))) {
    return 'It plays only in Ketawang and Ladrang';
  }
  if (instrument === 'kendhang' && !findDrumPattern(cycle)) {
    return 'We have drum patterns only for Lancaran and Ladrang';
  }
  return null;
}

/** Whether a melody in the lancaran cycle is too dense for one: a bubaran has its own drumming. */
export function isBubaran({ cycle, irama }: Melody): boolean {
  return irama === 'tanggung' && areCyclesEqual(cycle, LANCARAN);
}

/** Returns the parts that the form calls for. */
export function suggestParts(melody: Melody): PartInstrument[] {
  return PART_INSTRUMENTS.filter(
    instrument =>
      !findPartProblem(melody, instrument) && !(instrument === 'kendhang' && isBubaran(melody)),
  );
}

export function suggestBonangStyle({ irama }: Melody): BonangStyle {
  return irama === 'lancar' ? 'gembyang' : 'mipil';
}

/** Returns a new track for each of `instruments` that can be derived, in score order. */
export function arrangeMelody(
  melody: Melody,
  instruments: readonly PartInstrument[] = suggestParts(melody),
  bonangStyle: BonangStyle = suggestBonangStyle(melody),
): Track[] {
  return PART_INSTRUMENTS.filter(
    instrument => instruments.includes(instrument) && !findPartProblem(melody, instrument),
  ).map(instrument => {
    const { derive, volume } = PART_RULES[instrument];
    const { steps, ...settings } = derive(melody, bonangStyle);
    return createTrack(instrument, steps, { ...settings, volume });
  });
}
