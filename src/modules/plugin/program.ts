/**
 * The binary form of what an instance plays, which native/plugin/Program.cpp decodes and host
 * projects store. Numbers are little-endian. A string is a u32 byte count and UTF-8.
 *
 *   u8 version, u8 isSyncEnabled, u8 countInBarCount, u8 isStartLocked, f32 noteGain, f32 notePan,
 *   128 string sample ids (empty for a silent note), the output of `encodeSchedule`
 */

import { createRange } from '../../utils/arrays';
import { concatenateBytes } from '../../utils/concatenateBytes';
import { encodeCatalogId, encodeSchedule } from '../playback/encodeSchedule';
import type { Schedule } from '../playback/schedule';
import { MIDI_NOTE_COUNT, type NoteMap } from './noteMap';

const VERSION = 1;

export interface Program {
  readonly isSyncEnabled: boolean;
  readonly countInBarCount: number;
  readonly isStartLocked: boolean;
  /** Its instrument must be one of the schedule's. Empty if MIDI notes are silent. */
  readonly noteMap: NoteMap;
  /** Linear, 0 to 1, at full velocity. */
  readonly noteGain: number;
  readonly notePan: number;
  readonly schedule: Schedule;
}

export function encodeProgram(program: Program): Uint8Array {
  return concatenateBytes([
    Uint8Array.of(
      VERSION,
      Number(program.isSyncEnabled),
      program.countInBarCount,
      Number(program.isStartLocked),
    ),
    new Uint8Array(Float32Array.of(program.noteGain, program.notePan).buffer),
    ...createRange(MIDI_NOTE_COUNT).map(note => encodeCatalogId(program.noteMap[note]?.id ?? '')),
    encodeSchedule(program.schedule),
  ]);
}
