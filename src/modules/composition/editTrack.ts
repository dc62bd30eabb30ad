import { createRange } from '../../utils/arrays';
import { INSTRUMENTS, type InstrumentId } from '../instruments/instruments';
import { hasArticulation } from '../instruments/samples';
import type { Step, Subdivision, Track } from './track';

// Each edit returns `track` itself when it changes nothing, so that it adds no undo entry.

const HIGHEST_PITCHED_DEGREE = 7;

export type TrackSettings = Pick<
  Track,
  'volume' | 'muted' | 'solo' | 'octave' | 'pan' | 'articulation' | 'octaveDoubling'
>;

function areStepsEqual(first: Step, second: Step): boolean {
  return first?.degree === second?.degree && first?.octave === second?.octave;
}

export function countNotes(track: Track): number {
  return track.steps.filter(step => step !== null).length;
}

export function setTrackSettings(track: Track, settings: Partial<TrackSettings>): Track {
  const names = Object.keys(settings) as (keyof TrackSettings)[];
  return names.every(name => settings[name] === track[name]) ? track : { ...track, ...settings };
}

export function setStep(track: Track, stepIndex: number, step: Step): Track {
  if (areStepsEqual(track.steps[stepIndex], step)) {
    return track;
  }
  const steps = [...track.steps];
  steps[stepIndex] = step;
  return { ...track, steps };
}

export function clearSteps(track: Track): Track {
  return countNotes(track) === 0 ? track : { ...track, steps: track.steps.map(() => null) };
}

/** Keeps each note at its time. Lowering the subdivision removes the notes between its steps. */
export function changeSubdivision(track: Track, subdivision: Subdivision): Track {
  if (subdivision === track.subdivision) {
    return track;
  }
  const stride = track.subdivision / subdivision;
  const steps = createRange(track.steps.length / stride).map(index =>
    Number.isInteger(index * stride) ? track.steps[index * stride] : null,
  );
  return { ...track, subdivision, steps };
}

/** Keeps the notes, and the pan and stroke where the user chose them and they still apply. */
export function changeInstrument(track: Track, instrument: InstrumentId): Track {
  if (instrument === track.instrument) {
    return track;
  }
  const previous = INSTRUMENTS[track.instrument];
  const next = INSTRUMENTS[instrument];
  const keepsArticulation =
    track.articulation !== previous.defaultArticulation &&
    hasArticulation(instrument, track.articulation);
  return {
    ...track,
    instrument,
    pan: track.pan === previous.pan ? next.pan : track.pan,
    articulation: keepsArticulation ? track.articulation : next.defaultArticulation,
    // Only the kendhang has an eighth stroke. Elsewhere the count continues with the high 1.
    steps: track.steps.map(step =>
      step && step.degree > HIGHEST_PITCHED_DEGREE ? { degree: 1, octave: 1 } : step,
    ),
  };
}
