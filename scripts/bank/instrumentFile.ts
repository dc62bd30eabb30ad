/**
 * The sample bank has one file per instrument, `<instrument>.bank`. Integers are little-endian.
 *
 *   header  "LRSB", u32 version, u32 sampleRate, u32 sampleCount
 *   index   per sample: 52 bytes of NUL-padded ASCII id, u32 byteOffset, u32 frameCount, u32 flags
 *   data    mono 16-bit PCM
 *
 * Flag bit 0 exempts the sample from voice stealing.
 */

export const BANK_SAMPLE_RATE = 44100;

const FULL_SCALE = 32768;
const MAGIC = 'LRSB';
const VERSION = 1;
const HEADER_BYTE_COUNT = 16;
const ID_BYTE_COUNT = 52;
const ENTRY_BYTE_COUNT = 64;

export interface BankSample {
  readonly id: string;
  readonly frames: Int16Array;
  readonly isExemptFromStealing: boolean;
}

export function getFrameCount(seconds: number): number {
  return Math.round(seconds * BANK_SAMPLE_RATE);
}

/** Converts 16-bit frames to the range -1 to 1. */
export function convertToFloat(pcm: Int16Array): Float32Array {
  const frames = new Float32Array(pcm.length);
  for (let index = 0; index < frames.length; index++) {
    frames[index] = pcm[index] / FULL_SCALE;
  }
  return frames;
}

/** Converts frames strictly between -1 and 1 to 16 bits. */
export function convertToPcm(frames: Float32Array): Int16Array {
  const { round } = Math;
  const pcm = new Int16Array(frames.length);
  for (let index = 0; index < frames.length; index++) {
    pcm[index] = round(frames[index] * FULL_SCALE);
  }
  return pcm;
}

export function getInstrumentFileName(instrument: string): string {
  return `${instrument}.bank`;
}

export function encodeInstrumentFile(samples: readonly BankSample[]): Uint8Array {
  const dataOffset = HEADER_BYTE_COUNT + samples.length * ENTRY_BYTE_COUNT;
  const dataByteCount = samples.reduce((sum, sample) => sum + sample.frames.byteLength, 0);
  const bytes = new Uint8Array(dataOffset + dataByteCount);
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();

  bytes.set(encoder.encode(MAGIC));
  view.setUint32(4, VERSION, true);
  view.setUint32(8, BANK_SAMPLE_RATE, true);
  view.setUint32(12, samples.length, true);

  let byteOffset = dataOffset;
  samples.forEach((sample, index) => {
    const entryOffset = HEADER_BYTE_COUNT + index * ENTRY_BYTE_COUNT;
    bytes.set(encoder.encode(sample.id), entryOffset);
    view.setUint32(entryOffset + ID_BYTE_COUNT, byteOffset, true);
    view.setUint32(entryOffset + ID_BYTE_COUNT + 4, sample.frames.length, true);
    view.setUint32(entryOffset + ID_BYTE_COUNT + 8, Number(sample.isExemptFromStealing), true);
    new Int16Array(bytes.buffer, byteOffset).set(sample.frames);
    byteOffset += sample.frames.byteLength;
  });
  return bytes;
}

export function decodeInstrumentFile(bytes: Uint8Array): BankSample[] {
  const { buffer } = new Uint8Array(bytes);
  const view = new DataView(buffer);
  return Array.from({ length: view.getUint32(12, true) }, (_, index) => {
    const entryOffset = HEADER_BYTE_COUNT + index * ENTRY_BYTE_COUNT;
    const paddedId = new TextDecoder().decode(new Uint8Array(buffer, entryOffset, ID_BYTE_COUNT));
    const byteOffset = view.getUint32(entryOffset + ID_BYTE_COUNT, true);
    const frameCount = view.getUint32(entryOffset + ID_BYTE_COUNT + 4, true);
    const flags = view.getUint32(entryOffset + ID_BYTE_COUNT + 8, true);
    return {
      id: paddedId.split('\0')[0],
      frames: new Int16Array(buffer, byteOffset, frameCount),
      isExemptFromStealing: (flags & 1) === 1,
    };
  });
}
