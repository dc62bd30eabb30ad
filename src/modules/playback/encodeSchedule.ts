/**
 * The binary form of a `Schedule`, which native/core/Schedule.cpp decodes and the plug-in saves.
 * Numbers are little-endian. A string is a u32 byte count and UTF-8.
 *
 *   header  "LRSC", u32 version, f64 tempo, startBeat, loopStartBeat, loopEndBeat and
 *           elapsedBeatLimit (infinity for none), u32 trackCount
 *   track   string id, string instrument, f32 gain, f32 pan,
 *           u32 sampleCount, that many string sample ids, u32 eventCount, that many events
 *   event   f64 beat, f32 gain, u16 index into the track's sample ids, u8 damping
 */

import { weakMapMemoize } from '@reduxjs/toolkit';
import { concatenateBytes } from '../../utils/concatenateBytes';
import type { Damping, Schedule, ScheduleEvent, ScheduleTrack } from './schedule';

const MAGIC = 'LRSC';
const VERSION = 1;
const EVENT_BYTE_COUNT = 15;
const DAMPING_CODES: Record<Damping, number> = { none: 0, sample: 1, track: 2 };

const textEncoder = new TextEncoder();
const encodedEventsCache = new WeakMap<readonly ScheduleEvent[], Uint8Array>();

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value, value >> 8, value >> 16, value >> 24);
}

function encodeString(text: string): Uint8Array {
  const bytes = textEncoder.encode(text);
  return concatenateBytes([encodeUint32(bytes.length), bytes]);
}

/** Its cache never shrinks, so use it only for the catalog's sample and instrument ids. */
export const encodeCatalogId = weakMapMemoize(encodeString);

function encodeEvents(events: readonly ScheduleEvent[]): Uint8Array {
  const indicesBySampleId = new Map<string, number>();
  const view = new DataView(new ArrayBuffer(events.length * EVENT_BYTE_COUNT));
  events.forEach((event, index) => {
    let sampleIndex = indicesBySampleId.get(event.sampleId);
    if (sampleIndex === undefined) {
      sampleIndex = indicesBySampleId.size;
      indicesBySampleId.set(event.sampleId, sampleIndex);
    }
    const byteOffset = index * EVENT_BYTE_COUNT;
    view.setFloat64(byteOffset, event.beat, true);
    view.setFloat32(byteOffset + 8, event.gain, true);
    view.setUint16(byteOffset + 12, sampleIndex, true);
    view.setUint8(byteOffset + 14, DAMPING_CODES[event.damping]);
  });
  return concatenateBytes([
    encodeUint32(indicesBySampleId.size),
    ...[...indicesBySampleId.keys()].map(sampleId => encodeCatalogId(sampleId)),
    encodeUint32(events.length),
    new Uint8Array(view.buffer),
  ]);
}

function encodeTrack(track: ScheduleTrack): Uint8Array[] {
  const encodedEvents = encodedEventsCache.get(track.events) ?? encodeEvents(track.events);
  encodedEventsCache.set(track.events, encodedEvents);
  return [
    encodeString(track.id),
    encodeCatalogId(track.instrument),
    new Uint8Array(Float32Array.of(track.gain, track.pan).buffer),
    encodedEvents,
  ];
}

/** Returns bytes that fill their own `buffer`. A track with unchanged `events` costs one copy. */
export function encodeSchedule(schedule: Schedule): Uint8Array {
  const timing = Float64Array.of(
    schedule.tempo,
    schedule.startBeat,
    schedule.loopStartBeat,
    schedule.loopEndBeat,
    schedule.elapsedBeatLimit ?? Infinity,
  );
  return concatenateBytes([
    textEncoder.encode(MAGIC),
    encodeUint32(VERSION),
    new Uint8Array(timing.buffer),
    encodeUint32(schedule.tracks.length),
    ...schedule.tracks.flatMap(encodeTrack),
  ]);
}
