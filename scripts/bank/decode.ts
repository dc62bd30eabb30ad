import loadFlac from 'libflacjs';
import { Decoder } from 'libflacjs/lib/decoder';
import { WaveFile } from 'wavefile';
import { convertToFloat } from './instrumentFile';

/** One array of frames per channel, from -1 to 1. */
export type Channels = readonly Float32Array[];

/** Decodes a 16-bit FLAC file. Returns null if it is truncated or fails its MD5 check. */
export async function decodeFlac(bytes: Uint8Array): Promise<Channels | null> {
  const flac = loadFlac('release');
  if (!flac.isReady()) {
    await new Promise(resolve => flac.on('ready', resolve));
  }
  const decoder = new Decoder(flac, { verify: true });
  try {
    // The decoder reads the whole underlying ArrayBuffer, which a Buffer can share with others.
    if (!decoder.decode(new Uint8Array(bytes)) || !decoder.metadata) {
      return null;
    }
    return decoder.getSamples().map(channel => convertToFloat(new Int16Array(channel.buffer)));
  } finally {
    decoder.destroy();
  }
}

/** Decodes a 16-bit stereo WAV file. It accepts a truncated one, so verify the bytes first. */
export function decodeWav(bytes: Uint8Array): Channels {
  // wavefile declares one Float64Array, whatever the arguments.
  const channels = new WaveFile(bytes).getSamples(false, Int16Array) as unknown as Int16Array[];
  return channels.map(convertToFloat);
}
