import { WaveFile } from 'wavefile';

/** Parses a stereo 16-bit WAV file with an independent library. Frames are from -1 to 1. */
export function readWav(bytes: Uint8Array) {
  const wav = new WaveFile(bytes);
  const format = wav.fmt as { sampleRate: number; numChannels: number; bitsPerSample: number };
  const [left, right] = (wav.getSamples(false, Float32Array) as unknown as Float32Array[]).map(
    channel => channel.map(value => value / 32768),
  );
  return {
    sampleRate: format.sampleRate,
    channelCount: format.numChannels,
    bitDepth: format.bitsPerSample,
    frameCount: left.length,
    left,
    right,
    mono: left.map((value, index) => (value + right[index]) / 2),
  };
}
