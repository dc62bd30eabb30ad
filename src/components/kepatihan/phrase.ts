import { countMissingGatraBeats, GATRA_BEAT_COUNT } from '../../modules/arrangement/gatra';
import type { Step, Subdivision, Track } from '../../modules/composition/track';
import { getBeatStrokes, type Cycle, type Stroke } from '../../modules/cycle/cycleShape';
import { INSTRUMENTS, type InstrumentId } from '../../modules/instruments/instruments';
import { describeInstrumentNote } from '../../modules/instruments/samples';
import { createRange, splitIntoChunks } from '../../utils/arrays';
import { modulo } from '../../utils/math';

/** A run of whole beats, as it is written. */
export interface Phrase {
  readonly instrument: InstrumentId;
  readonly subdivision: Subdivision;
  /** The playback position of the first step. Negative in a buka. */
  readonly startBeat: number;
  /** The index of the first beat in its gatra. Gatra are counted back from the gong. */
  readonly gatraOffset: number;
  /** Their octaves include the track's. */
  readonly steps: readonly Step[];
  /** One per beat. */
  readonly strokes: readonly (Stroke | null)[];
}

/** Returns `beatCount` beats of a track from `startBeat`, which must lie within one gongan. */
export function createPhrase(
  track: Track,
  cycle: Cycle,
  startBeat: number,
  beatCount: number,
): Phrase {
  const { instrument, subdivision, octave } = track;
  const beatIndex = startBeat % cycle.beats;
  return {
    instrument,
    subdivision,
    startBeat,
    gatraOffset: modulo(beatIndex - cycle.beats, GATRA_BEAT_COUNT),
    steps: track.steps
      .slice(startBeat * subdivision, (startBeat + beatCount) * subdivision)
      .map(step => step && { degree: step.degree, octave: step.octave + octave }),
    strokes: getBeatStrokes(cycle).slice(beatIndex, beatIndex + beatCount),
  };
}

/** Returns a buka of one step per beat, whose last step is the gong before beat 1. */
export function createBukaPhrase(buka: readonly Step[]): Phrase {
  return {
    instrument: 'bonangBarung',
    subdivision: 1,
    startBeat: -buka.length,
    gatraOffset: countMissingGatraBeats(buka.length),
    steps: buka,
    strokes: buka.map((_, index) => (index === buka.length - 1 ? 'gong' : null)),
  };
}

/** Splits a phrase at gatra boundaries into lines of at most `gatraCount` gatra. */
export function splitPhrase(phrase: Phrase, gatraCount: number): Phrase[] {
  const { gatraOffset, subdivision, steps, strokes } = phrase;
  const lineBeatCount = gatraCount * GATRA_BEAT_COUNT;
  return createRange(Math.ceil((gatraOffset + strokes.length) / lineBeatCount)).map(lineIndex => {
    const startIndex = Math.max(0, lineIndex * lineBeatCount - gatraOffset);
    const endIndex = (lineIndex + 1) * lineBeatCount - gatraOffset;
    return {
      ...phrase,
      startBeat: phrase.startBeat + startIndex,
      gatraOffset: lineIndex === 0 ? gatraOffset : 0,
      steps: steps.slice(startIndex * subdivision, endIndex * subdivision),
      strokes: strokes.slice(startIndex, endIndex),
    };
  });
}

/** Returns a phrase in words for a screen reader: "rest, 6, rest, 5 with gong". */
export function describePhrase({ instrument, subdivision, steps, strokes }: Phrase): string {
  const describeStep = (step: Step): string => {
    if (!step) {
      return 'rest';
    }
    return INSTRUMENTS[instrument].hasSinglePitch
      ? 'stroke'
      : describeInstrumentNote(instrument, step);
  };
  return splitIntoChunks(steps, subdivision)
    .map((beatSteps, beatIndex) => {
      const stroke = strokes[beatIndex];
      const suffix = stroke && stroke !== 'kethuk' ? ` with ${stroke}` : '';
      return beatSteps.map(describeStep).join(' ') + suffix;
    })
    .join(', ');
}
