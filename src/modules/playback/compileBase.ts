import { lruMemoize } from '@reduxjs/toolkit';
import { fillRests, getBeatSteps, isNibani } from '../composition/balungan';
import { DEFAULT_VOLUME, type Step, type Subdivision, type Track } from '../composition/track';
import {
  areCyclesEqual,
  STROKE_INSTRUMENTS,
  STROKES,
  type Cycle,
  type Stroke,
} from '../cycle/cycleShape';
import { LANCARAN } from '../cycle/forms';
import { INSTRUMENTS } from '../instruments/instruments';
import { findSample, type Sample } from '../instruments/samples';
import type { Tuning } from '../instruments/tuning';
import { getVolumeGain } from './compileTrack';
import type { ScheduleEvent, ScheduleTrack } from './schedule';

/** Played when there is no melody, or the instrument lacks the melody's degree. */
const FALLBACK_DEGREE = 6;
const NIBANI_PHRASE_BEAT_COUNT = 8;

export function getBaseTrackId(stroke: Stroke): string {
  return `base:${stroke}`;
}

export const BASE_TRACK_IDS: readonly string[] = STROKES.map(getBaseTrackId);

/** Returns the degree that kenong and kempul follow on each beat. Empty without a melody. */
function getMelodyDegrees(
  cycle: Cycle,
  steps: readonly Step[],
  subdivision: Subdivision,
): number[] {
  const degrees = (fillRests(steps) ?? [])
    .filter((_, index) => index % subdivision === 0)
    .map(note => note.degree);
  if (!areCyclesEqual(cycle, LANCARAN) || !isNibani(getBeatSteps({ steps, subdivision }))) {
    return degrees;
  }
  // In a nibani lancaran, both anticipate the last tone of the phrase.
  return degrees.map(
    (_, index) =>
      degrees[index - (index % NIBANI_PHRASE_BEAT_COUNT) + NIBANI_PHRASE_BEAT_COUNT - 1],
  );
}

function getStrokeSample(stroke: Stroke, tuning: Tuning, degree: number, isSanga: boolean): Sample {
  const instrument = STROKE_INSTRUMENTS[stroke];
  // In sléndro sanga the kenong answers 1 with 5.
  const playedDegree = stroke === 'kenong' && isSanga && degree === 1 ? 5 : degree;
  return (
    findSample(instrument, tuning, { degree: playedDegree, octave: 0 }) ??
    findSample(instrument, tuning, { degree: FALLBACK_DEGREE, octave: 0 })!
  );
}

export interface BaseOptions {
  readonly gonganCount?: number;
  /** The track whose melody kenong and kempul follow. */
  readonly balungan?: Track;
  readonly isMuted?: boolean;
}

// Most edits leave these arguments alone, and unchanged events need no encoding.
const getStrokeEvents = lruMemoize(
  (
    cycle: Cycle,
    tuning: Tuning,
    gonganCount: number,
    melodySteps: readonly Step[] = [],
    melodySubdivision: Subdivision = 1,
  ): ScheduleEvent[][] => {
    const degrees = getMelodyDegrees(cycle, melodySteps, melodySubdivision);
    // A composition names no pathet, but a sléndro melody that ends on 5 is in sanga.
    const isSanga = tuning === 'slendro' && degrees.at(-1) === 5;

    return STROKES.map(stroke => {
      const markers = cycle.markers.filter(
        marker => marker.stroke === stroke || (stroke === 'kenong' && marker.stroke === 'gong'),
      );
      const events: ScheduleEvent[] = [];
      for (let gonganIndex = 0; gonganIndex < gonganCount; gonganIndex++) {
        for (const marker of markers) {
          const beat = gonganIndex * cycle.beats + marker.beat - 1;
          const sample = getStrokeSample(stroke, tuning, degrees[beat] ?? FALLBACK_DEGREE, isSanga);
          events.push({ beat, sampleId: sample.id, gain: 1, damping: 'sample' });
        }
      }
      return events;
    });
  },
);

/** Returns one track per stroke. A gong marker sounds both the gong and the kenong. */
export function compileBase(
  cycle: Cycle,
  tuning: Tuning,
  { gonganCount = 1, balungan, isMuted = false }: BaseOptions = {},
): ScheduleTrack[] {
  const strokeEvents = getStrokeEvents(
    cycle,
    tuning,
    gonganCount,
    balungan?.steps,
    balungan?.subdivision,
  );
  return STROKES.map((stroke, index) => {
    const instrument = STROKE_INSTRUMENTS[stroke];
    return {
      id: getBaseTrackId(stroke),
      instrument,
      gain: isMuted ? 0 : getVolumeGain(DEFAULT_VOLUME),
      pan: INSTRUMENTS[instrument].pan,
      events: strokeEvents[index],
    };
  });
}
