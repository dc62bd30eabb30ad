import catalog from './catalog.json';
import { ARTICULATIONS, INSTRUMENTS, type Articulation, type InstrumentId } from './instruments';
import { getKendhangStroke } from './kendhang';
import { compareNotes, describeNote, type Note } from './note';
import { TUNINGS, type Tuning } from './tuning';

/** One recorded stroke. */
export interface Sample extends Note {
  /** Stable across releases: saved plug-in state refers to it. */
  readonly id: string;
  readonly instrument: InstrumentId;
  readonly tuning: Tuning | 'both';
  readonly articulation: Articulation;
  /** null for the kendhang. */
  readonly measuredHz: number | null;
  /** The length of the sample in the built bank. */
  readonly durationSeconds: number;
}

export const SAMPLES = catalog as readonly Sample[];

const samplesById = new Map(SAMPLES.map(sample => [sample.id, sample]));

export function getSample(sampleId: string): Sample {
  const sample = samplesById.get(sampleId);
  if (!sample) {
    throw new RangeError(`sampleId is not in the catalog: ${sampleId}`);
  }
  return sample;
}

const sampleListCache = new Map<string, readonly Sample[]>();

/** Returns the notes that an instrument has in a tuning, from low to high. */
export function getInstrumentSamples(
  instrument: InstrumentId,
  tuning: Tuning,
  articulation: Articulation = INSTRUMENTS[instrument].defaultArticulation,
): readonly Sample[] {
  const cacheKey = `${instrument} ${tuning} ${articulation}`;
  let samples = sampleListCache.get(cacheKey);
  if (!samples) {
    samples = SAMPLES.filter(
      sample =>
        sample.instrument === instrument &&
        sample.articulation === articulation &&
        (sample.tuning === tuning || sample.tuning === 'both'),
    ).sort(compareNotes);
    sampleListCache.set(cacheKey, samples);
  }
  return samples;
}

export function hasArticulation(instrument: InstrumentId, articulation: Articulation): boolean {
  return TUNINGS.some(tuning => getInstrumentSamples(instrument, tuning, articulation).length > 0);
}

/** Returns the recorded articulations of an instrument. */
export function getArticulations(instrument: InstrumentId): Articulation[] {
  return ARTICULATIONS.filter(articulation => hasArticulation(instrument, articulation));
}

/**
 * Returns the sample that sounds for `note`, folded by octaves into the instrument's range, or
 * null if the instrument lacks the degree in this tuning.
 */
export function findSample(
  instrument: InstrumentId,
  tuning: Tuning,
  note: Note,
  articulation?: Articulation,
): Sample | null {
  const samples = getInstrumentSamples(instrument, tuning, articulation);
  if (INSTRUMENTS[instrument].hasSinglePitch) {
    return samples[0];
  }
  let nearest: Sample | null = null;
  for (const sample of samples) {
    if (
      sample.degree === note.degree &&
      (!nearest || Math.abs(sample.octave - note.octave) < Math.abs(nearest.octave - note.octave))
    ) {
      nearest = sample;
    }
  }
  return nearest;
}

/** Returns a note as an instrument's player names it: "5", "high 1" or "dha". */
export function describeInstrumentNote(instrument: InstrumentId, note: Note): string {
  return instrument === 'kendhang' ? getKendhangStroke(note.degree).name : describeNote(note);
}
