import { getInstrumentSamples } from '../../src/modules/instruments/samples';
import type { ScheduleTrack } from '../../src/modules/playback/schedule';

export const SARON_SAMPLE = getInstrumentSamples('saron', 'slendro')[3];

/** Returns a centered track at full volume that strikes one sample on each of `beats`. */
export function createScheduleTrack(
  beats: number[],
  fields: Partial<ScheduleTrack> = {},
  sample = SARON_SAMPLE,
): ScheduleTrack {
  return {
    id: 'track',
    instrument: sample.instrument,
    gain: 1,
    pan: 0,
    events: beats.map(beat => ({ beat, sampleId: sample.id, gain: 1, damping: 'track' })),
    ...fields,
  };
}
