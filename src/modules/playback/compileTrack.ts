import { getStepSamples, type Step, type Track } from '../composition/track';
import { INSTRUMENTS } from '../instruments/instruments';
import type { Sample } from '../instruments/samples';
import type { Tuning } from '../instruments/tuning';
import type { ScheduleEvent, ScheduleTrack } from './schedule';

/** Converts a fader position to a linear gain, on the square law that MIDI volume also uses. */
export function getVolumeGain(volume: number): number {
  return volume * volume;
}

function compileEvents(track: Track, tuning: Tuning): ScheduleEvent[] {
  const damping = INSTRUMENTS[track.instrument].isDamped ? 'track' : 'sample';
  const samplesByNote = new Map<number, Sample[]>();
  const events: ScheduleEvent[] = [];

  track.steps.forEach((step, index) => {
    if (!step) {
      return;
    }
    const noteKey = step.octave * 10 + step.degree;
    let samples = samplesByNote.get(noteKey);
    if (!samples) {
      samples = getStepSamples(track, step, tuning);
      samplesByNote.set(noteKey, samples);
    }
    // Two octaves together have the power of one note.
    const gain = samples.length > 1 ? Math.SQRT1_2 : 1;
    for (const sample of samples) {
      events.push({ beat: index / track.subdivision, sampleId: sample.id, gain, damping });
    }
  });
  return events;
}

// An edit replaces only its own track's steps, so the other tracks' events are reused.
const eventCache = new WeakMap<readonly Step[], Map<string, readonly ScheduleEvent[]>>();

function getEvents(track: Track, tuning: Tuning): readonly ScheduleEvent[] {
  const { instrument, subdivision, octave, articulation, octaveDoubling, steps } = track;
  const cacheKey = [tuning, instrument, subdivision, octave, articulation, octaveDoubling].join();
  const eventsByKey = eventCache.get(steps) ?? new Map<string, readonly ScheduleEvent[]>();
  const events = eventsByKey.get(cacheKey) ?? compileEvents(track, tuning);
  eventCache.set(steps, eventsByKey.set(cacheKey, events));
  return events;
}

/** A track that is not audible keeps its events, at gain 0. */
export function compileTrack(track: Track, tuning: Tuning, isAudible = true): ScheduleTrack {
  return {
    id: track.id,
    instrument: track.instrument,
    gain: isAudible ? getVolumeGain(track.volume) : 0,
    pan: track.pan,
    events: getEvents(track, tuning),
  };
}
