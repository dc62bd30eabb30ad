import {
  createRests,
  createTrack,
  DEFAULT_VOLUME,
  type Step,
  type Track,
} from '../composition/track';
import { compileIntroduction, shiftEvents } from '../arrangement/compileIntroduction';
import type { Composition } from '../composition/composition';
import { getSample } from '../instruments/samples';
import type { Tuning } from '../instruments/tuning';
import { parseSteps } from '../notation/parseSteps';
import { compileSchedule } from '../playback/compileSchedule';
import { compileTrack } from '../playback/compileTrack';
import type { Schedule, ScheduleEvent, ScheduleTrack } from '../playback/schedule';
import { getPracticeTempo, type PracticeSession } from './session';

/** Four tak strokes of the drum, one per beat. */
export const COUNT_IN_STEPS: readonly Step[] = parseSteps('3333');
const COUNT_IN_TRACK_ID = 'countIn';

/** One stroke of the part. */
export interface PartNote {
  /** The position in the lesson's loop. */
  readonly beat: number;
  /** Two for a note that is struck in both octaves. */
  readonly sampleIds: readonly string[];
}

/** What the ensemble plays and what the player must play. The loop always starts at beat 0. */
export interface Lesson {
  readonly schedule: Schedule;
  /** In ascending `beat` order. */
  readonly notes: readonly PartNote[];
  /** The part over the whole composition, for its notation. */
  readonly track: Track;
  /** What leads in. null for a count-in. */
  readonly buka: readonly Step[] | null;
}

/** Returns the composition with no solo, and with the part audible whatever its mixer says. */
function prepareMix({ composition, part }: PracticeSession): Composition {
  const isBasePart = !composition.tracks.some(track => track.id === part.id);
  return {
    ...composition,
    baseMuted: composition.baseMuted && !isBasePart,
    tracks: composition.tracks.map(track =>
      track.id === part.id
        ? { ...track, solo: false, muted: false, volume: Math.max(track.volume, DEFAULT_VOLUME) }
        : { ...track, solo: false },
    ),
  };
}

/** Returns a loop of `beatCount` beats from `startBeat`, moved to start at beat 0. */
function extractLoop(schedule: Schedule, startBeat: number, beatCount: number): Schedule {
  const tracks = schedule.tracks.map(track => ({
    ...track,
    events: shiftEvents(track.events, -startBeat).filter(
      event => event.beat >= 0 && event.beat < beatCount,
    ),
  }));
  return { ...schedule, loopEndBeat: beatCount, tracks };
}

function addCountIn(schedule: Schedule, tuning: Tuning): Schedule {
  const startBeat = -COUNT_IN_STEPS.length;
  const drum = compileTrack(createTrack('kendhang', COUNT_IN_STEPS), tuning);
  const countIn = { ...drum, id: COUNT_IN_TRACK_ID, events: shiftEvents(drum.events, startBeat) };
  return { ...schedule, startBeat, tracks: [...schedule.tracks, countIn] };
}

/** Silences a track from beat 0 on. Its share of the lead-in still sounds. */
function removePart(schedule: Schedule, partId: string): Schedule {
  const tracks = schedule.tracks.map(track =>
    track.id === partId ? { ...track, events: track.events.filter(({ beat }) => beat < 0) } : track,
  );
  return { ...schedule, tracks };
}

function groupEventsByBeat(events: readonly ScheduleEvent[]): PartNote[] {
  const sampleIdsByBeat = new Map<number, string[]>();
  for (const { beat, sampleId } of events) {
    sampleIdsByBeat.set(beat, [...(sampleIdsByBeat.get(beat) ?? []), sampleId]);
  }
  return [...sampleIdsByBeat].map(([beat, sampleIds]) => ({ beat, sampleIds }));
}

/** Writes out one of the base's parts, which have no track in the composition. */
function notateBasePart({ instrument, events }: ScheduleTrack, beatCount: number): Track {
  const steps = createRests(beatCount);
  for (const { beat, sampleId } of events) {
    const { degree, octave } = getSample(sampleId);
    steps[beat] = { degree, octave };
  }
  return createTrack(instrument, steps);
}

export function compileLesson(session: PracticeSession, tuning: Tuning): Lesson {
  const { composition, shape, part, stage, loopedGonganIndex } = session;
  const findPart = ({ tracks }: Schedule): ScheduleTrack =>
    tracks.find(({ id }) => id === part.id)!;

  const whole = compileSchedule(prepareMix(session), shape, tuning);
  const loop =
    loopedGonganIndex === null
      ? whole
      : extractLoop(whole, loopedGonganIndex * shape.beats, shape.beats);
  const buka = loopedGonganIndex === null ? session.buka : null;
  const schedule = {
    ...(buka ? compileIntroduction(loop, buka, shape, tuning) : addCountIn(loop, tuning)),
    tempo: getPracticeTempo(session),
  };

  return {
    schedule: stage === 'alone' ? removePart(schedule, part.id) : schedule,
    notes: groupEventsByBeat(findPart(loop).events),
    track:
      composition.tracks.find(track => track.id === part.id) ??
      notateBasePart(findPart(whole), whole.loopEndBeat),
    buka,
  };
}
