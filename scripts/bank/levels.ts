import type { Articulation, InstrumentId } from '../../src/modules/instruments/instruments';
import type { Sample } from '../../src/modules/instruments/samples';
import { convertDbToGain, measureLoudness, measurePeak } from './loudness';

export const PEAK_CEILING_DBFS = -1;

/** The loudness of each instrument's open stroke. docs/recordings.md explains the balance. */
const OPEN_STROKE_LUFS: Record<InstrumentId, number> = {
  gongAgeng: -11,
  gongSuwukan: -14,
  kempul: -17,
  kenong: -19,
  kethuk: -20,
  kempyang: -24,
  slenthem: -18,
  saronDemung: -19,
  saron: -20,
  saronPeking: -24,
  bonangBarung: -21,
  bonangPanerus: -24,
  gender: -20,
  genderPanerus: -23,
  gambang: -22,
  kendhang: -20,
};

const ARTICULATION_OFFSET_DB: Record<Articulation, number> = { open: 0, muted: -3, soft: -6 };

type Stroke = Pick<Sample, 'instrument' | 'articulation'>;

export function getTargetLoudness({ instrument, articulation }: Stroke): number {
  return OPEN_STROKE_LUFS[instrument] + ARTICULATION_OFFSET_DB[articulation];
}

/** Scales a note to its target loudness, or as near to it as the peak ceiling allows. */
export function normalizeLoudness(frames: Float32Array, stroke: Stroke): Float32Array {
  const gain = Math.min(
    convertDbToGain(getTargetLoudness(stroke) - measureLoudness(frames)),
    convertDbToGain(PEAK_CEILING_DBFS) / measurePeak(frames),
  );
  const scaled = new Float32Array(frames.length);
  for (let index = 0; index < frames.length; index++) {
    scaled[index] = frames[index] * gain;
  }
  return scaled;
}
