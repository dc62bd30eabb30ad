/** Writes the bytes of a Standard MIDI File, format 1. */

export const TICKS_PER_BEAT = 480;
export const BEND_CENTER = 8192;

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
const PROGRAM_CHANGE = 0xc0;
const PITCH_BEND = 0xe0;
const META = 0xff;
const META_TYPES = { name: 0x03, marker: 0x06, end: 0x2f, tempo: 0x51, timeSignature: 0x58 };
const CONTROLLERS = { dataMsb: 6, dataLsb: 38, rpnLsb: 100, rpnMsb: 101 };
const NULL_RPN = 127;
const DEFAULT_RELEASE_VELOCITY = 64;

const textEncoder = new TextEncoder();

function encodeBigEndian(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => {
    return (value >> (8 * (byteCount - 1 - index))) & 0xff;
  });
}

function encodeChunk(type: string, contents: readonly number[]): number[] {
  return [...textEncoder.encode(type), ...encodeBigEndian(contents.length, 4)].concat(contents);
}

/** One track. Call its methods in ascending `tick` order, and `writeEnd` last. */
export class MidiTrackWriter {
  readonly bytes: number[] = [];
  private tick = 0;

  constructor(name: string) {
    this.writeMeta(0, META_TYPES.name, textEncoder.encode(name));
  }

  writeTempo(beatsPerMinute: number): void {
    this.writeMeta(0, META_TYPES.tempo, encodeBigEndian(Math.round(60e6 / beatsPerMinute), 3));
  }

  writeCommonTime(): void {
    // 4 over 2², a click every 24 clocks, and 8 thirty-second notes to a beat.
    this.writeMeta(0, META_TYPES.timeSignature, [4, 2, 24, 8]);
  }

  writeMarker(tick: number, text: string): void {
    this.writeMeta(tick, META_TYPES.marker, textEncoder.encode(text));
  }

  writeProgram(tick: number, channel: number, program: number): void {
    this.advanceTo(tick);
    this.bytes.push(PROGRAM_CHANGE | channel, program);
  }

  /** Sets RPN 0, then deselects it so that later data entry cannot change it. */
  writeBendRange(tick: number, channel: number, semitoneCount: number): void {
    const status = CONTROL_CHANGE | channel;
    this.writeMessage(tick, status, CONTROLLERS.rpnMsb, 0);
    this.writeMessage(tick, status, CONTROLLERS.rpnLsb, 0);
    this.writeMessage(tick, status, CONTROLLERS.dataMsb, semitoneCount);
    this.writeMessage(tick, status, CONTROLLERS.dataLsb, 0);
    this.writeMessage(tick, status, CONTROLLERS.rpnMsb, NULL_RPN);
    this.writeMessage(tick, status, CONTROLLERS.rpnLsb, NULL_RPN);
  }

  /** `bend` is 0 to 16383. */
  writeBend(tick: number, channel: number, bend: number): void {
    this.writeMessage(tick, PITCH_BEND | channel, bend & 0x7f, bend >> 7);
  }

  writeNoteOn(tick: number, channel: number, key: number, velocity: number): void {
    this.writeMessage(tick, NOTE_ON | channel, key, velocity);
  }

  writeNoteOff(tick: number, channel: number, key: number): void {
    this.writeMessage(tick, NOTE_OFF | channel, key, DEFAULT_RELEASE_VELOCITY);
  }

  writeEnd(tick: number): void {
    this.writeMeta(tick, META_TYPES.end, []);
  }

  private writeMessage(tick: number, status: number, first: number, second: number): void {
    this.advanceTo(tick);
    this.bytes.push(status, first, second);
  }

  private writeMeta(tick: number, type: number, contents: Uint8Array | number[]): void {
    this.advanceTo(tick);
    this.bytes.push(META, type);
    this.writeVariableLength(contents.length);
    this.bytes.push(...contents);
  }

  private advanceTo(tick: number): void {
    this.writeVariableLength(tick - this.tick);
    this.tick = tick;
  }

  /** Seven bits to a byte, most significant first. The top bit marks every byte but the last. */
  private writeVariableLength(value: number, continuationBit = 0): void {
    if (value > 0x7f) {
      this.writeVariableLength(value >> 7, 0x80);
    }
    this.bytes.push((value & 0x7f) | continuationBit);
  }
}

export function encodeMidiFile(tracks: readonly MidiTrackWriter[]): Uint8Array {
  const format = 1;
  const header = [format, tracks.length, TICKS_PER_BEAT].flatMap(word => encodeBigEndian(word, 2));
  const trackChunks = tracks.map(track => encodeChunk('MTrk', track.bytes));
  return new Uint8Array(encodeChunk('MThd', header).concat(...trackChunks));
}
