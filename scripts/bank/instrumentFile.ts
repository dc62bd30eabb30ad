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
