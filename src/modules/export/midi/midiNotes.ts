import type { InstrumentId } from '../../instruments/instruments';
import { getKendhangStroke } from '../../instruments/kendhang';
import { getEqualTemperedPitch } from '../../instruments/pitch';
import { getSample } from '../../instruments/samples';
import { getBaseTrackId } from '../../playback/compileBase';
import type { Schedule, ScheduleTrack } from '../../playback/schedule';
import { getElapsedBeats, getLoopBeatCount } from '../exportJob';
import { DRUM_KEYS_BY_STROKE } from './generalMidi';
import { BEND_CENTER, TICKS_PER_BEAT } from './midiWriter';

export const BEND_RANGE_SEMITONES = 2;

const MAX_VELOCITY = 127;
const ONE_BEAT_TRACK_IDS = [getBaseTrackId('kethuk'), getBaseTrackId('kempul')];

/** Channel allocation sets `channel`, and may change the ticks and the velocity. */
export interface MidiNote {
  readonly instrument: InstrumentId;
  readonly key: number;
  /** null for a drum. */
  readonly bend: number | null;
  velocity: number;
  startTick: number;
  endTick: number;
  channel: number;
}

interface MidiSound extends Pick<MidiNote, 'key' | 'bend'> {
  readonly tickCount: number;
}

function getMidiSound(sampleId: string, tempo: number): MidiSound {
  const { measuredHz, degree, durationSeconds } = getSample(sampleId);
  const tickCount = Math.round(((durationSeconds * tempo) / 60) * TICKS_PER_BEAT);
  if (measuredHz === null) {
    return { key: DRUM_KEYS_BY_STROKE[getKendhangStroke(degree).name], bend: null, tickCount };
  }
  const { midiNote, centsFromNearest12TET } = getEqualTemperedPitch(measuredHz);
  const bendFraction = centsFromNearest12TET / (100 * BEND_RANGE_SEMITONES);
  return { key: midiNote, bend: BEND_CENTER + Math.round(bendFraction * BEND_CENTER), tickCount };
}

export function getTick(schedule: Schedule, beat: number): number {
  return getElapsedBeats(schedule, beat) * TICKS_PER_BEAT;
}

export function getEndTick(schedule: Schedule): number {
  return getLoopBeatCount(schedule) * TICKS_PER_BEAT;
}

/** Returns a track's notes in time order. None sounds past the next step or the end of the loop. */
export function createMidiNotes(schedule: Schedule, track: ScheduleTrack): MidiNote[] {
  const events = [
    ...track.events.filter(event => event.beat >= schedule.startBeat),
    ...track.events.filter(event => event.beat < schedule.startBeat),
  ];
  const lastsOneBeat = ONE_BEAT_TRACK_IDS.includes(track.id);
  const soundsBySampleId = new Map<string, MidiSound>();

  return events.map(({ beat, sampleId, gain }, index) => {
    let sound = soundsBySampleId.get(sampleId);
    if (!sound) {
      sound = getMidiSound(sampleId, schedule.tempo);
      soundsBySampleId.set(sampleId, sound);
    }
    let nextIndex = index + 1;
    while (events[nextIndex]?.beat === beat) {
      nextIndex++;
    }
    const next = events[nextIndex];
    const startTick = getTick(schedule, beat);
    return {
      instrument: track.instrument,
      key: sound.key,
      bend: sound.bend,
      // A General MIDI synthesizer's gain is the square of the velocity.
      velocity: Math.max(1, Math.round(MAX_VELOCITY * Math.sqrt(track.gain * gain))),
      startTick,
      endTick: Math.min(
        startTick + (lastsOneBeat ? TICKS_PER_BEAT : sound.tickCount),
        next ? getTick(schedule, next.beat) : getEndTick(schedule),
      ),
      channel: -1,
    };
  });
}
