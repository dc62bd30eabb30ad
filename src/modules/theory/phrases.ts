import { createTrack, type Step, type Subdivision } from '../composition/track';
import type { InstrumentId } from '../instruments/instruments';
import { getInstrumentSamples } from '../instruments/samples';
import type { Tuning } from '../instruments/tuning';
import { parseSteps } from '../notation/parseSteps';
import { compileTrack } from '../playback/compileTrack';
import { createLoopSchedule, type Schedule } from '../playback/schedule';

const PHRASE_TEMPO = 132;

interface Phrase {
  readonly steps: readonly Step[];
  readonly subdivision: Subdivision;
}

function createPhrase(notation: string, subdivision: Subdivision = 1): Phrase {
  return { steps: parseSteps(notation), subdivision };
}

const BALUNGAN = createPhrase('2321');
const SCALE = createPhrase("6,123 561'6 5321", 2);
const STROKE = createPhrase('6.');

/** The saron family, the peking and the bonang play their own parts for one gatra, 2321. */
const INSTRUMENT_PHRASES: Record<InstrumentId, Phrase> = {
  saron: BALUNGAN,
  saronDemung: BALUNGAN,
  slenthem: BALUNGAN,
  saronPeking: createPhrase('2233 2211', 2),
  bonangBarung: createPhrase('2323 2121', 2),
  bonangPanerus: createPhrase('232. 2323 212. 2121', 4),
  gender: SCALE,
  genderPanerus: SCALE,
  gambang: { ...SCALE, subdivision: 4 },
  kenong: STROKE,
  kempul: STROKE,
  kethuk: STROKE,
  kempyang: STROKE,
  gongAgeng: STROKE,
  gongSuwukan: STROKE,
  kendhang: createPhrase('3321 .2.2', 2),
};

/** It uses only the degrees that both tunings have. */
export const COMPARISON_PHRASE = createPhrase('3565 3212 3532 1.');

function compilePhrase(instrument: InstrumentId, phrase: Phrase, tuning: Tuning): Schedule {
  const { steps, subdivision } = phrase;
  const track = compileTrack(createTrack(instrument, steps, { subdivision, pan: 0 }), tuning);
  const beatCount = steps.length / subdivision;
  return { ...createLoopSchedule([track], beatCount, PHRASE_TEMPO), elapsedBeatLimit: beatCount };
}

export function compileInstrumentPhrase(instrument: InstrumentId, tuning: Tuning): Schedule {
  return compilePhrase(instrument, INSTRUMENT_PHRASES[instrument], tuning);
}

export function compileComparisonPhrase(tuning: Tuning): Schedule {
  return compilePhrase('saron', COMPARISON_PHRASE, tuning);
}

/** Plays the saron's middle octave upwards. */
export function compileScale(tuning: Tuning): Schedule {
  const steps = getInstrumentSamples('saron', tuning).filter(sample => sample.octave === 0);
  return compilePhrase('saron', { steps, subdivision: 1 }, tuning);
}
